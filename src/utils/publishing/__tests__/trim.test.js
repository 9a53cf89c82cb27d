import { createInitialTrim, getCoverTime, moveTrimEnd, moveTrimStart } from '../trim';

const file = { durationSec: 200, trim: { startSec: 50, endSec: 100 } };

test('a file above the limit starts out trimmed to it', () => {
  expect(createInitialTrim('story', 61)).toEqual({ startSec: 0, endSec: 60 });
});

test('a recording that overshoots the limit by a few frames is not trimmed', () => {
  expect(createInitialTrim('story', 60.2)).toBeNull();
});

test('the start stays a second before the end', () => {
  expect(moveTrimStart('story', file, 150)).toEqual({ startSec: 99, endSec: 100 });
});

test('the end follows the start at the limit', () => {
  expect(moveTrimStart('story', file, 10)).toEqual({ startSec: 10, endSec: 70 });
});

test('the start follows the end at the limit', () => {
  expect(moveTrimEnd('story', file, 999)).toEqual({ startSec: 140, endSec: 200 });
});

test('a range that covers the whole file is no trim', () => {
  expect(moveTrimStart('audio', { ...file, trim: { startSec: 5, endSec: 200 } }, -1)).toBeNull();
});

test('the cover stays inside the trim', () => {
  expect(getCoverTime({ ...file, coverTimeSec: 10 })).toBe(50);
});
