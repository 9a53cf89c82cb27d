import { readPhoto } from '../../dev/fixtures/photos.js';
import { openDevice } from '../live/rooms.js';
import { fixtures, test } from '../support/app.js';
import { LONG_NAME } from './sampleData.js';

export const LONG_TITLE =
  'Packing for a three-day ridge walk: every item, its weight, and what stays home';

const AUDIENCE = [
  [{ displayName: 'Priya Nair', avatarPhoto: 'dandelion' }, 'Hello from Mumbai!'],
  [{ displayName: 'عمر فاروق' }, 'ما أجمل هذا المنظر'],
  [
    { displayName: LONG_NAME, avatarPhoto: 'cat' },
    'Which sleeping bag would you take in October? 🥶',
  ],
];

/** `createHost(options?)` creates a user whose sessions end with the test, so that no other picture lists them. */
export const liveTest = test.extend({
  createHost: async ({ openApp: _openApp }, provideFixture) => {
    const hosts = [];
    await provideFixture(async (options) => {
      const defaults = {
        displayName: 'Elena Marsh',
        avatarPhoto: 'summit-sunset',
        subPriceCents: 499,
      };
      hosts.push(await fixtures.createUser({ ...defaults, ...options }));
      return hosts.at(-1);
    });
    for (const host of hosts) {
      for (const { id } of await fixtures.call(host, 'listLiveSessions', { hostId: host.id })) {
        await fixtures.call(host, 'endSession', { sessionId: id });
      }
    }
  },
});

/** Joins three users who each send a message, and returns them. */
export async function addAudience(sessionId) {
  const users = [];
  for (const [options, text] of AUDIENCE) {
    const user = await fixtures.createUser(options);
    await fixtures.joinSession(user, sessionId);
    await fixtures.sendChatMessage(user, sessionId, text);
    users.push(user);
  }
  return users;
}

/** Opens the app with a photo as the camera's picture, which shows how legible the overlays are. */
export async function openCameraDevice(openApp, user) {
  const page = await openDevice(openApp, user);
  const photoBase64 = (await readPhoto('mountain-trail')).toString('base64');
  await page.evaluate(async (base64) => {
    const image = Object.assign(new Image(), { src: `data:image/jpeg;base64,${base64}` });
    await image.decode();
    const { width, height } = image;
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    setInterval(() => canvas.getContext('2d').drawImage(image, 0, 0), 250);
    globalThis.fondlyDev.adapters.liveMedia.captureStream = async () => {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      stream.addTrack(canvas.captureStream().getVideoTracks()[0]);
      return stream;
    };
  }, photoBase64);
  return page;
}

export function makeCaptureFail(page) {
  return page.evaluate(() => {
    globalThis.fondlyDev.adapters.liveMedia.captureStream = () =>
      Promise.reject(new Error('the capture device is in use'));
  });
}
