import { DAY_MS } from './time.js';

const MIB = 1024 ** 2;
const GIB = 1024 ** 3;

export const STORY_LIFETIME_MS = DAY_MS;
export const MAX_SCHEDULE_DAYS = 75;
export const MAX_ALT_TEXT_LENGTH = 1000;
export const UNPUBLISHED_STATUSES = ['uploading', 'processing', 'scheduled', 'failed'];

// A recorder that is stopped at a limit overshoots it by a few frames.
const DURATION_TOLERANCE_SEC = 0.5;
const MAX_IMAGE_BYTES = 100 * MIB;

/**
 * `maxBytes` limits a video or audio file before trimming. A phone's 4K 60 fps video takes about
 * 0.4 GiB a minute. An audio post may carry one image as its cover, after the audio file.
 */
export const POST_KINDS = {
  short_video: { mediaTypes: ['video'], maxDurationSec: 180, maxBytes: 16 * GIB, isVertical: true },
  long_video: { mediaTypes: ['video'], maxDurationSec: 7200, maxBytes: 64 * GIB },
  image: { mediaTypes: ['image'], maxFileCount: 10 },
  story: { mediaTypes: ['image', 'video'], maxDurationSec: 60, maxBytes: 16 * GIB },
  audio: { mediaTypes: ['audio'], maxDurationSec: 3600, maxBytes: 4 * GIB },
};

export function getMaxFileBytes(kind, mediaType) {
  return mediaType === 'image' ? MAX_IMAGE_BYTES : POST_KINDS[kind].maxBytes;
}

export function isTooLong(kind, durationSec) {
  return durationSec > POST_KINDS[kind].maxDurationSec + DURATION_TOLERANCE_SEC;
}

/** `size` is the upright size, after any rotation tag is applied. */
export function hasAllowedOrientation(kind, size) {
  return !POST_KINDS[kind].isVertical || size.height > size.width;
}

/** Returns whether a post of `kind` can consist of files of `mediaTypes`, in that order. */
export function hasAllowedMediaTypes(kind, mediaTypes) {
  const { mediaTypes: allowedTypes, maxFileCount = 1 } = POST_KINDS[kind];
  const hasCover = kind === 'audio' && mediaTypes.at(-1) === 'image';
  const mainTypes = hasCover ? mediaTypes.slice(0, -1) : mediaTypes;
  return (
    mainTypes.length >= 1 &&
    mainTypes.length <= maxFileCount &&
    mainTypes.every((mediaType) => allowedTypes.includes(mediaType))
  );
}
