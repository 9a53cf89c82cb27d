import { getOutputFormat, listSegments, qualifiesForRemux } from '../videoPlan.js';

const video = {
  codec: 'h264',
  pixelFormat: 'yuv420p',
  width: 1080,
  height: 1920,
  hasSquarePixels: true,
  isHdr: false,
  frameRate: 29.97,
  bitRate: 5_000_000,
};
const audio = { codec: 'aac', channelCount: 2 };

test('1080p H.264 with AAC at 5 Mbit/s qualifies for a remux', () => {
  expect(qualifiesForRemux({ video, audio })).toBe(true);
});

test.each([
  { codec: 'hevc' },
  { bitRate: 17_000_000 },
  { width: 1440 },
  { isHdr: true },
  { frameRate: 240 },
])('a video with %j needs a transcode', (difference) => {
  expect(qualifiesForRemux({ video: { ...video, ...difference }, audio })).toBe(false);
});

test('odd dimensions are made even', () => {
  expect(getOutputFormat({ ...video, width: 361, height: 641 })).toEqual({
    width: 360,
    height: 640,
    frameRate: 30,
  });
});

test('segments cover a trimmed range without a gap', () => {
  expect(listSegments({ startSec: 10, durationSec: 400 }, false)).toMatchObject([
    { startSec: 10, durationSec: 180 },
    { startSec: 190, durationSec: 180 },
    { startSec: 370, durationSec: 40 },
  ]);
});

test('a remainder too short to hold a frame joins the last segment', () => {
  expect(listSegments({ startSec: 0, durationSec: 180.25 }, false)).toMatchObject([
    { durationSec: 180.25 },
  ]);
});
