import { readFileSync, renameSync, writeFileSync } from 'node:fs';

/** Runs at system speed plus an offset. The offset is a file, because each function has its own process. */
export function createSharedClock(offsetFilePath) {
  const getOffset = () => Number(readFileSync(offsetFilePath, 'utf8'));

  function setOffset(offsetMs) {
    writeFileSync(`${offsetFilePath}.next`, String(offsetMs));
    renameSync(`${offsetFilePath}.next`, offsetFilePath);
  }

  return {
    now: () => Date.now() + getOffset(),
    advance: (durationMs) => setOffset(getOffset() + durationMs),
    setTime: (timestamp) => setOffset(timestamp - Date.now()),
    reset: () => setOffset(0),
  };
}

/** Stands still until it is moved. */
export function createManualClock(startTime) {
  let currentTime = startTime;
  return {
    now: () => currentTime,
    advance(durationMs) {
      currentTime += durationMs;
    },
    setTime(timestamp) {
      currentTime = timestamp;
    },
    reset() {
      currentTime = startTime;
    },
  };
}
