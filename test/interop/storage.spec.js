// One contract for the production ObjectStorage, run against the dev stand-in and against a real S3 server.
import { randomBytes, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { createFakeMediaStore, STORAGE_CREDENTIALS } from '../../dev/FakeMediaStore.js';
import { startHttpServer } from '../../dev/stack/httpServer.js';
import { LOOPBACK } from '../../dev/stack/machine.js';
import { MINUTE_MS } from '../../functions/common/time.js';
import { listFileParts } from '../../functions/common/uploadParts.js';
import { createObjectStorage } from '../../functions/src/adapters/objectStorage.js';
import { assembleVideo, planVideo } from '../../functions/src/media/videoProcessor.js';
import {
  createTemporaryDirectory,
  generateVideo,
  removeTemporaryFiles,
  tools,
  writeTemporaryFile,
} from '../support/mediaFiles.js';
import { startSeaweedFs } from './seaweedFs.js';

const MIB = 1024 * 1024;
const systemClock = { now: () => Date.now() };

const START_HOST_BY_NAME = {
  async FakeMediaStore() {
    const { handleRequest } = createFakeMediaStore({ clock: systemClock });
    const { port, stop } = await startHttpServer(handleRequest, { port: 0, bindAddress: LOOPBACK });
    return { bucketUrl: `http://${LOOPBACK}:${port}/fondly`, stop };
  },
  SeaweedFS: () => startSeaweedFs(STORAGE_CREDENTIALS),
};

for (const [hostName, startHost] of Object.entries(START_HOST_BY_NAME)) {
  test.describe(hostName, () => {
    let host;
    let storage;
    let prefix;
    let key;

    const createStorage = (clock) =>
      createObjectStorage({ ...STORAGE_CREDENTIALS, bucketUrl: host.bucketUrl, clock });

    async function putPart(uploadId, content, { partNumber, offset, sizeBytes }) {
      const url = await storage.signPartUrl(key, { uploadId, partNumber, sizeBytes });
      return fetch(url, { method: 'PUT', body: content.subarray(offset, offset + sizeBytes) });
    }

    test.describe.configure({ mode: 'default' });
    test.beforeAll(async () => {
      test.setTimeout(2 * MINUTE_MS);
      host = await startHost();
      await host.waitUntilReady?.();
      storage = createStorage(systemClock);
    });
    test.beforeEach(() => {
      prefix = `uploads/${randomUUID()}/`;
      key = `${prefix}attempt/original-0`;
    });
    test.afterAll(async () => {
      await host.stop();
      removeTemporaryFiles();
    });

    test('a signed link serves a byte range with the stored content type', async () => {
      await storage.put(key, Buffer.from('0123456789'), 'video/mp4');

      const response = await fetch(await storage.signUrl(key), { headers: { range: 'bytes=2-4' } });

      expect([response.status, await response.text()]).toEqual([206, '234']);
      expect(response.headers.get('content-type')).toBe('video/mp4');
    });

    test('a link signed 11 minutes ago is refused', async () => {
      await storage.put(key, Buffer.from('a'), 'image/jpeg');

      const url = await createStorage({ now: () => Date.now() - 11 * MINUTE_MS }).signUrl(key);

      expect((await fetch(url)).status).toBe(403);
    });

    for (const [description, editUrl] of Object.entries({
      'another key': (url) => url.replace('original-0', 'original-1'),
      'a longer expiry': (url) => url.replace('Expires=600', 'Expires=6000'),
      'no signature': (url) => url.split('?')[0],
    })) {
      test(`a link edited to have ${description} is refused`, async () => {
        await storage.put(key, Buffer.from('a'), 'image/jpeg');

        expect((await fetch(editUrl(await storage.signUrl(key)))).status).toBe(403);
      });
    }

    test('a read link cannot write', async () => {
      const response = await fetch(await storage.signUrl(key), { method: 'PUT', body: 'a' });

      expect(response.status).toBe(403);
    });

    test('a part URL refuses a body of another size', async () => {
      const uploadId = await storage.createMultipartUpload(key);
      const url = await storage.signPartUrl(key, { uploadId, partNumber: 1, sizeBytes: 3 });

      expect((await fetch(url, { method: 'PUT', body: 'four' })).status).toBe(403);
    });

    test('an upload resumes from its stored parts and is joined in order', async () => {
      const content = randomBytes(11 * MIB);
      const [first, second, third] = listFileParts(content.length);
      const uploadId = await storage.createMultipartUpload(key);
      await putPart(uploadId, content, third);
      await putPart(uploadId, content, first);
      expect(await storage.listPartNumbers(key, uploadId)).toEqual([1, 3]);
      expect(await storage.has(key)).toBe(false);

      await putPart(uploadId, content, second);
      await storage.completeMultipartUpload(key, uploadId);

      expect(await storage.has(key)).toBe(true);
      expect(content.equals(await storage.get(key))).toBe(true);
    });

    test('more than one page of parts is listed', async () => {
      test.slow();
      const uploadId = await storage.createMultipartUpload(key);
      const partNumbers = Array.from({ length: 1001 }, (_, index) => index + 1);
      for (const partNumber of partNumbers) {
        await putPart(uploadId, Buffer.from('a'), { partNumber, offset: 0, sizeBytes: 1 });
      }

      expect(await storage.listPartNumbers(key, uploadId)).toEqual(partNumbers);
    });

    test('an empty file can be uploaded', async () => {
      const uploadId = await storage.createMultipartUpload(key);
      await putPart(uploadId, Buffer.alloc(0), listFileParts(0)[0]);

      await storage.completeMultipartUpload(key, uploadId);

      expect(await storage.get(key)).toHaveLength(0);
    });

    test('a file of several parts is stored from disk', async () => {
      const filePath = await writeTemporaryFile('media.mp4', randomBytes(17 * MIB));

      await storage.putFile(key, filePath, 'video/mp4');

      expect((await readFile(filePath)).equals(await storage.get(key))).toBe(true);
    });

    test('removing a prefix removes its objects and unfinished uploads only', async () => {
      const siblingKey = `${prefix.slice(0, -1)}-sibling/media.jpg`;
      await storage.put(siblingKey, Buffer.from('a'), 'image/jpeg');
      await storage.put(`${prefix}media.jpg`, Buffer.from('a'), 'image/jpeg');
      const uploadId = await storage.createMultipartUpload(key);

      await storage.removePrefix(prefix);

      expect(await storage.has(`${prefix}media.jpg`)).toBe(false);
      expect(await storage.has(siblingKey)).toBe(true);
      expect((await putPart(uploadId, Buffer.from('a'), listFileParts(1)[0])).status).toBe(404);
    });

    test('ffmpeg processes a video through a signed link', async () => {
      await storage.putFile(key, await generateVideo({ durationSec: 2 }), 'video/mp4');
      const source = await storage.signUrl(key);

      const plan = await planVideo(tools, 'story', { source });
      const output = await assembleVideo(tools, {
        source,
        plan,
        directory: createTemporaryDirectory(),
      });

      expect(output.durationSec).toBe(2);
    });
  });
}
