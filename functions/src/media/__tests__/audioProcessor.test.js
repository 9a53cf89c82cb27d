import {
  generateAudio,
  generatePhoto,
  generateVideo,
  generateWithFfmpeg,
  getColorAt,
  probeFile,
} from '../../../../test/support/mediaFiles.js';
import { processFile } from './processFile.js';

test('an MP3 with embedded cover art keeps its duration and that cover', async () => {
  const sourcePath = await generateWithFfmpeg('song.mp3', [
    ...['-i', await generateAudio({ durationSec: 4 }), '-i', await generatePhoto()],
    ...['-map', 0, '-map', 1, '-c', 'copy', '-disposition:v', 'attached_pic'],
  ]);

  const { durationSec, feedPath } = await processFile('audio', sourcePath);

  expect(durationSec).toBeCloseTo(4, 0);
  expect(await getColorAt(feedPath, 0.9)).toBe('blue');
});

test('audio is served as AAC alone', async () => {
  const { fullPath } = await processFile('audio', await generateAudio({ name: 'take.wav' }));

  expect(await probeFile(fullPath)).toMatchObject({
    audio: { codec_name: 'aac' },
    video: undefined,
  });
});

test('the waveform follows the loudness', async () => {
  const { item } = await processFile(
    'audio',
    await generateAudio({ durationSec: 4, startsAtSec: 2 }),
  );

  expect(item.waveform).toHaveLength(100);
  expect([item.waveform[10], item.waveform[75]]).toEqual([0, expect.closeTo(1, 1)]);
});

test('a trim keeps only the chosen range', async () => {
  const sourcePath = await generateAudio({ name: 'take.wav', durationSec: 6, startsAtSec: 2 });

  const { item, fullPath } = await processFile('audio', sourcePath, {
    trim: { startSec: 2, endSec: 5 },
  });

  expect((await probeFile(fullPath)).durationSec).toBeCloseTo(3, 1);
  expect(Math.min(...item.waveform)).toBeGreaterThan(0.5);
});

test('audio without a cover still has a locked preview', async () => {
  const { item, preview } = await processFile('audio', await generateAudio());

  expect(item.feedName).toBeNull();
  expect(preview).toMatch(/^data:image\/jpeg/);
});

test('audio of more than 60 minutes is refused', async () => {
  const silence = ['-f', 'lavfi', '-i', 'anullsrc=r=1000:cl=mono', '-t', 3602];

  await expect(
    processFile('audio', await generateWithFfmpeg('long.wav', silence)),
  ).rejects.toMatchObject({ reason: 'too-long' });
});

test('a file without sound is refused', async () => {
  const sourcePath = await generateVideo({ hasAudio: false });

  await expect(processFile('audio', sourcePath)).rejects.toMatchObject({ reason: 'no-audio' });
});
