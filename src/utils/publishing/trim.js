import { isTooLong, POST_KINDS } from '../../../functions/common/postKinds';
import { clamp } from '../clamp';

const MIN_RANGE_SEC = 1;

// `trim` is `{ startSec, endSec }`. Null means the whole file, which the server may then remux.

export function getRange({ trim, durationSec }) {
  return trim ?? { startSec: 0, endSec: durationSec };
}

/** A file above the limit of `kind` starts out trimmed to it. */
export function createInitialTrim(kind, durationSec) {
  return isTooLong(kind, durationSec)
    ? { startSec: 0, endSec: POST_KINDS[kind].maxDurationSec }
    : null;
}

/** Returns the trim with a new start. The end follows when the range would pass the limit. */
export function moveTrimStart(kind, file, timeSec) {
  const { endSec } = getRange(file);
  const startSec = clamp(timeSec, 0, Math.max(0, endSec - MIN_RANGE_SEC));
  return toTrim(file, startSec, Math.min(endSec, startSec + POST_KINDS[kind].maxDurationSec));
}

/** Returns the trim with a new end. The start follows when the range would pass the limit. */
export function moveTrimEnd(kind, file, timeSec) {
  const { startSec } = getRange(file);
  const endSec = clamp(timeSec, startSec + MIN_RANGE_SEC, file.durationSec);
  return toTrim(file, Math.max(startSec, endSec - POST_KINDS[kind].maxDurationSec), endSec);
}

export function getCoverTime(file) {
  const { startSec, endSec } = getRange(file);
  return clamp(file.coverTimeSec ?? 0, startSec, endSec ?? Infinity);
}

function toTrim({ durationSec }, startSec, endSec) {
  return startSec === 0 && endSec === durationSec ? null : { startSec, endSec };
}
