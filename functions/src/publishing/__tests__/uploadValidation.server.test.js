import { clock, fixtures, getRefusalReason } from '../../../../test/support/backend.js';
import { generatePhoto } from '../../../../test/support/mediaFiles.js';
import { createUploadRequest } from '../../../../test/support/nodeUploads.js';
import { DAY_MS } from '../../../common/time.js';
import { createPhotoRequest, startWithoutParts } from './uploadHelpers.js';

let author;

beforeEach(async () => {
  author = await fixtures.createUser();
});

test.each([
  ['price-required', { access: 'exclusive' }],
  [
    'too-many-hashtags',
    { caption: Array.from({ length: 31 }, (_, index) => `#tag${index}`).join(' ') },
  ],
  ['invalid-input', { caption: 'a'.repeat(2201) }],
  ['schedule-too-far', { scheduledAt: clock.now() + 76 * DAY_MS }],
])('details are refused with %s', async (expectedReason, details) => {
  const request = await createPhotoRequest(author, details);

  expect(await getRefusalReason(startWithoutParts(author, request))).toBe(expectedReason);
});

test('an image post of 11 photos is refused', async () => {
  const request = createUploadRequest(author, 'image', Array(11).fill(await generatePhoto()));

  expect(await getRefusalReason(startWithoutParts(author, request))).toBe('invalid-input');
});

test('a photo is refused as a short video', async () => {
  const request = createUploadRequest(author, 'short_video', [
    { path: await generatePhoto(), mediaType: 'image' },
  ]);

  expect(await getRefusalReason(startWithoutParts(author, request))).toBe('invalid-input');
});

test('a file above the size limit is refused before any part is sent', async () => {
  const request = createUploadRequest(author, 'image', [
    { path: await generatePhoto(), sizeBytes: 101 * 2 ** 20 },
  ]);

  expect(await getRefusalReason(startWithoutParts(author, request))).toBe('file-too-large');
});
