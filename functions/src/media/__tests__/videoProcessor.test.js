import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import {
  generateAudio,
  generateVideo,
  generateWithFfmpeg,
  getColorAt,
  listFrameColors,
  LOCATION_TAG,
  probeFile,
  writeTemporaryFile,
} from '../../../../test/support/mediaFiles.js';
import { processFile } from './processFile.js';

const HEVC_OPTIONS = ['-c:v', 'libx265', '-preset', 'ultrafast', '-x265-params', 'log-level=none'];

async function getFailureReason(kind, source, options) {
  return processFile(kind, source, options).then(
    () => null,
    (error) => error.reason,
  );
}

describe.each([
  ['an H.264 MP4', 'clip.mp4', undefined],
  ['an HEVC MOV', 'clip.mov', HEVC_OPTIONS],
])('%s with a location tag and a 90 degree rotation', (_description, name, codecOptions) => {
  let sourcePath;
  let result;

  beforeAll(async () => {
    sourcePath = await generateWithFfmpeg(name, [
      ...['-i', await generateVideo({ size: '160x96', codecOptions }), '-c', 'copy'],
      ...['-metadata:s:v', 'rotate=90', '-metadata', `location=${LOCATION_TAG}`],
    ]);
    result = await processFile('short_video', sourcePath);
  });

  test('counts as vertical and is upright', () => {
    expect(result.item).toMatchObject({ width: 96, height: 160 });
  });

  test('has no location in the served file', async () => {
    expect((await probeFile(sourcePath)).tags.location).toBe(LOCATION_TAG);
    expect(await readFile(result.fullPath, 'latin1')).not.toMatch(/loci|xyz|48\.8577/);
  });
});

test('a file that already qualifies is remuxed, not encoded again', async () => {
  const sourcePath = await generateVideo();

  const { fullPath } = await processFile('short_video', sourcePath);

  expect((await probeFile(fullPath)).video.profile).toBe('Constrained Baseline');
});

test('a location in the SEI units of a remuxed video is not served', async () => {
  const seiFilter = `h264_metadata=sei_user_data=${randomUUID()}+GPS48.8577`;
  const args = ['-i', await generateVideo(), '-c', 'copy', '-bsf:v', seiFilter];
  const sourcePath = await generateWithFfmpeg('camcorder.mp4', args);

  const { fullPath } = await processFile('short_video', sourcePath);

  expect(await readFile(sourcePath, 'latin1')).toContain('48.8577');
  expect(await readFile(fullPath, 'latin1')).not.toContain('48.8577');
});

test('a 10-bit HLG HEVC clip becomes 8-bit BT.709 H.264 with AAC', async () => {
  const hlgOptions = [
    '-color_primaries',
    'bt2020',
    '-color_trc',
    'arib-std-b67',
    '-colorspace',
    'bt2020nc',
  ];
  const sourcePath = await generateVideo({
    codecOptions: [...HEVC_OPTIONS, '-pix_fmt', 'yuv420p10le', ...hlgOptions],
  });

  const { fullPath } = await processFile('short_video', sourcePath);

  expect(await probeFile(fullPath)).toMatchObject({
    video: {
      codec_name: 'h264',
      pix_fmt: 'yuv420p',
      color_transfer: 'bt709',
      color_primaries: 'bt709',
    },
    audio: { codec_name: 'aac' },
  });
});

test('a 4K video is reduced to 1080p', async () => {
  const sourcePath = await generateVideo({ size: '2160x3840', durationSec: 1, frameRate: 2 });

  expect((await processFile('short_video', sourcePath)).item).toMatchObject({
    width: 1080,
    height: 1920,
  });
});

test('a WebM without a duration in its header is measured', async () => {
  const sourcePath = await generateVideo({
    name: 'clip.webm',
    codecOptions: ['-c:v', 'libvpx', '-live', 1],
  });

  expect((await processFile('story', sourcePath)).durationSec).toBeCloseTo(2, 0);
});

test('a video without sound is accepted', async () => {
  const sourcePath = await generateVideo({ hasAudio: false });

  const { fullPath } = await processFile('story', sourcePath, { trim: { startSec: 0, endSec: 1 } });

  expect((await probeFile(fullPath)).audio).toBeUndefined();
});

test('no frame from outside a trim is stored in the served file', async () => {
  const sourcePath = await generateVideo({ durationSec: 4, turnsBlueAtSec: 1.5 });

  const { fullPath } = await processFile('short_video', sourcePath, {
    trim: { startSec: 1.5, endSec: 3.5 },
  });

  expect(await listFrameColors(fullPath)).toEqual(Array(20).fill('blue'));
});

test('frames that a gallery app hid with an edit list are not served', async () => {
  const originalPath = await generateVideo({ durationSec: 4, turnsBlueAtSec: 1.5 });
  const sourcePath = await generateWithFfmpeg('trimmed.mp4', [
    '-ss',
    2,
    '-i',
    originalPath,
    '-c',
    'copy',
  ]);

  const { fullPath } = await processFile('short_video', sourcePath);

  expect(await listFrameColors(sourcePath)).toContain('red');
  expect(await listFrameColors(fullPath)).not.toContain('red');
});

test('frames that an edit list hides at the end are not served', async () => {
  const codecOptions = ['-c:v', 'libx264', '-sc_threshold', 0];
  const bytes = await readFile(
    await generateVideo({ durationSec: 8, turnsBlueAtSec: 4, codecOptions }),
  );
  // The first entry of the video track's `elst` box holds its duration in milliseconds.
  bytes.writeUInt32BE(4000, bytes.indexOf('elst') + 12);

  const { fullPath } = await processFile(
    'short_video',
    await writeTemporaryFile('trimmed.mp4', bytes),
  );

  expect(await listFrameColors(fullPath)).toEqual(Array(40).fill('red'));
});

test.each([
  ['the first frame by default', {}, 'red'],
  ['the chosen frame', { coverTimeSec: 2.5 }, 'blue'],
  ['the last frame when the choice is past the end', { coverTimeSec: 99 }, 'blue'],
  [
    'never a frame that was trimmed away',
    { coverTimeSec: 0, trim: { startSec: 2, endSec: 4 } },
    'blue',
  ],
])('the poster is %s', async (_description, options, expectedColor) => {
  const sourcePath = await generateVideo({ durationSec: 4, turnsBlueAtSec: 2 });

  const { feedPath } = await processFile('short_video', sourcePath, options);

  expect(await getColorAt(feedPath)).toBe(expectedColor);
});

describe('a 61 s video as a story', () => {
  const generateLongClip = () => generateVideo({ durationSec: 61, frameRate: 2, hasAudio: false });

  test('is refused untrimmed', async () => {
    expect(await getFailureReason('story', await generateLongClip())).toBe('too-long');
  });

  test('is accepted when trimmed to 60 s', async () => {
    const trim = { startSec: 1, endSec: 61 };

    expect((await processFile('story', await generateLongClip(), { trim })).durationSec).toBe(60);
  });
});

test('a landscape video is refused as a short video', async () => {
  expect(await getFailureReason('short_video', await generateVideo({ size: '160x90' }))).toBe(
    'not-vertical',
  );
});

test('a trim that starts after the end is refused', async () => {
  const trim = { startSec: 5, endSec: 9 };

  expect(await getFailureReason('story', await generateVideo(), { trim })).toBe('too-short');
});

test('an audio file is refused as a video', async () => {
  expect(await getFailureReason('long_video', await generateAudio())).toBe('no-video');
});

test('a file that is cut off is unreadable', async () => {
  const codecOptions = ['-c:v', 'libx264', '-movflags', '+faststart'];
  const bytes = await readFile(await generateVideo({ durationSec: 10, codecOptions }));
  const sourcePath = await writeTemporaryFile('clip.mp4', bytes.subarray(0, bytes.length / 2));

  expect(await getFailureReason('story', sourcePath)).toBe('file-unreadable');
});

test('a playlist that names another file is not followed', async () => {
  const otherPath = await generateVideo({ name: 'other.ts' });
  const playlist = `#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\n${otherPath}\n#EXT-X-ENDLIST\n`;

  expect(await getFailureReason('story', await writeTemporaryFile('clip.m3u8', playlist))).toBe(
    'file-unreadable',
  );
});
