import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { generateAudio, removeTemporaryFiles, tools } from '../../../../test/support/mediaFiles.js';
import { createInputOptions, runFfmpeg } from '../ffmpeg.js';

let server;

afterEach(() => server.close());
afterAll(removeTemporaryFiles);

/** Serves an MP3 whose first response ends halfway, and decodes it. Later requests get `laterStatus`. */
async function decodeInterruptedDownload(laterStatus) {
  const file = await readFile(await generateAudio({ durationSec: 4 }));
  server = createServer((request, response) => {
    const offset = Number(request.headers.range.match(/\d+/)[0]);
    response.writeHead(offset === 0 ? 206 : laterStatus, {
      'content-length': file.length - offset,
      'content-range': `bytes ${offset}-${file.length - 1}/${file.length}`,
    });
    if (offset > 0) response.end(file.subarray(offset));
    else response.write(file.subarray(0, file.length / 2), () => response.socket.end());
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const url = `http://127.0.0.1:${server.address().port}/original?X-Amz-Signature=secret`;
  return runFfmpeg(tools, [...createInputOptions(url), '-f', 'u8', '-']);
}

test('a download that drops once is resumed', async () => {
  expect(await decodeInterruptedDownload(206)).toHaveLength(4 * 8000);
});

test('a storage outage is a retryable error that omits the signature', async () => {
  await expect(decodeInterruptedDownload(503)).rejects.toMatchObject({
    name: 'Error',
    message: expect.stringMatching(/failed to read its input(?!.*secret)/s),
  });
});
