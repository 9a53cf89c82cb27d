// S3 requires at least 5 MiB for every part but the last, and allows 10,000 parts.
const MIN_PART_BYTES = 5 * 1024 * 1024;
export const MAX_PART_COUNT = 10_000;

/** How many part URLs one request signs. */
export const PART_BATCH_SIZE = 10;

/** Returns the byte ranges in which a file is uploaded. An empty file is one empty part. */
export function listFileParts(fileSizeBytes) {
  const partBytes = Math.max(MIN_PART_BYTES, Math.ceil(fileSizeBytes / MAX_PART_COUNT));
  return Array.from({ length: Math.max(1, Math.ceil(fileSizeBytes / partBytes)) }, (_, index) => ({
    partNumber: index + 1,
    offset: index * partBytes,
    sizeBytes: Math.min(partBytes, fileSizeBytes - index * partBytes),
  }));
}
