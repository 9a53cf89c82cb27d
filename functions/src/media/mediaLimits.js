import { getMaxFileBytes, isTooLong, POST_KINDS } from '../../common/postKinds.js';
import { MediaError } from './MediaError.js';

const MIN_RANGE_SEC = 0.2;

export function assertFileSize(kind, { mediaType, sizeBytes }) {
  const maxBytes = getMaxFileBytes(kind, mediaType);
  if (sizeBytes === 0) throw new MediaError('file-empty', 'the file is empty (0 bytes)');
  if (sizeBytes > maxBytes) {
    const message = `sizeBytes must be at most ${maxBytes}, received ${sizeBytes}`;
    throw new MediaError('file-too-large', message);
  }
}

/** Returns the part of a file that is served as `{ startSec, durationSec }`, or refuses its length. */
export function resolveRange(kind, sourceDurationSec, trim) {
  const startSec = trim?.startSec ?? 0;
  const durationSec = Math.min(trim?.endSec ?? Infinity, sourceDurationSec) - startSec;
  if (durationSec < MIN_RANGE_SEC) {
    const message = `duration must be at least ${MIN_RANGE_SEC} s, received ${durationSec} s`;
    throw new MediaError('too-short', message);
  }
  if (isTooLong(kind, durationSec)) {
    const { maxDurationSec } = POST_KINDS[kind];
    const message = `${kind} duration must be at most ${maxDurationSec} s, received ${durationSec} s`;
    throw new MediaError('too-long', message);
  }
  return { startSec, durationSec };
}
