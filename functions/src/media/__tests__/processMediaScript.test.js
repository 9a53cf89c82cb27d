import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import {
  createTemporaryDirectory,
  generateVideo,
  HEIC_PATH,
  removeTemporaryFiles,
  writeTemporaryFile,
} from '../../../../test/support/mediaFiles.js';

afterAll(removeTemporaryFiles);

function runScript(kind, inputPath) {
  const outputDirectory = createTemporaryDirectory();
  const args = ['functions/scripts/processMedia.js', kind, inputPath, outputDirectory];
  const { status, stderr } = spawnSync(process.execPath, args, { encoding: 'utf8' });
  return { status, stderr, names: readdirSync(outputDirectory) };
}

test('a photo story is written as media.jpg', () => {
  expect(runScript('story', HEIC_PATH)).toMatchObject({
    status: 0,
    names: ['feed.jpg', 'media.jpg'],
  });
});

test('a video story is written as media.mp4, without intermediate files', async () => {
  const inputPath = await generateVideo({ codecOptions: ['-c:v', 'mpeg4'] });

  expect(runScript('story', inputPath).names).toEqual(['feed.jpg', 'media.mp4', 'poster.jpg']);
});

test('an unreadable file exits with 1 and the reason', async () => {
  const result = runScript('short_video', await writeTemporaryFile('clip.mp4', 'not a video'));

  expect(result).toEqual({
    status: 1,
    stderr: expect.stringContaining('file-unreadable'),
    names: [],
  });
});
