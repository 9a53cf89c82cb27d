import { readFile } from 'node:fs/promises';
import {
  generateAudio,
  generatePhoto,
  generateVideo,
  getColorAt,
  HEIC_PATH,
  listFrameColors,
  removeTemporaryFiles,
} from '../../test/support/mediaFiles.js';
import { expect, fixtures, test } from '../support/app.js';
import { clickButton } from '../support/buttons.js';
import { dragBy, pinchOut } from '../support/gestures.js';
import {
  chooseFiles,
  composePost,
  getCurrentRoute,
  getFirstMedia,
  openComposer,
  waitForOnlyPost,
} from './composer.js';

test.afterAll(removeTemporaryFiles);

async function getColorOfLink({ url }, x) {
  return getColorAt(Buffer.from(await (await fetch(url)).arrayBuffer()), x);
}

async function publishFromEditStep(page) {
  await clickButton(page, 'Next');
  await clickButton(page, 'Publish');
}

test('photos are cropped, published and lead to Post Detail', async ({ openApp }) => {
  const author = await fixtures.createUser();
  const page = await openApp(author);
  await openComposer(page, 'Image');
  await chooseFiles(page, [await generatePhoto(800, 300), await generatePhoto()]);
  await page.getByRole('button', { name: 'Photo 2' }).waitFor();

  await clickButton(page, 'Square');
  await dragBy(page, page.getByLabel('Crop area'), -300);
  await clickButton(page, 'Next');
  await page.getByLabel('Caption', { exact: true }).fill('Two walls #Art');
  await page.getByRole('switch', { name: 'Allow comments' }).click();
  await clickButton(page, 'Publish');

  const post = await waitForOnlyPost(author);
  expect(post).toMatchObject({
    hashtags: ['art'],
    areCommentsEnabled: false,
    media: [
      { width: 300, height: 300 },
      { width: 300, height: 300 },
    ],
  });
  expect(await getColorOfLink((await getFirstMedia(author, post)).full, 0.1)).toBe('blue');
  await expect
    .poll(() => getCurrentRoute(page))
    .toMatchObject({ name: 'PostDetail', params: { postId: post.id } });
});

test('a pinch zooms the crop', async ({ openApp }) => {
  const author = await fixtures.createUser();
  const page = await openApp(author, { hasTouch: true });
  await openComposer(page, 'Image');
  await chooseFiles(page, await generatePhoto(800, 800));

  await pinchOut(page, page.getByLabel('Crop area'));
  await publishFromEditStep(page);

  expect((await waitForOnlyPost(author)).media[0].width).toBeLessThan(400);
});

test('a short video is served without the part that was trimmed away', async ({ openApp }) => {
  const author = await fixtures.createUser();
  const page = await openApp(author);
  await openComposer(page, 'Short Video');
  await chooseFiles(page, await generateVideo({ durationSec: 6, turnsBlueAtSec: 2 }));

  await dragBy(page, page.getByRole('slider', { name: 'Start' }), 150);
  await publishFromEditStep(page);

  const { full } = await getFirstMedia(author, await waitForOnlyPost(author));
  expect(new Set(await listFrameColors(full.url))).toEqual(new Set(['blue']));
});

test('a trimmed long video is encoded in segments and gets the chosen cover', async ({
  openApp,
}) => {
  const author = await fixtures.createUser();
  const page = await openApp(author);
  await openComposer(page, 'Long Video');
  await chooseFiles(
    page,
    await generateVideo({
      size: '160x90',
      durationSec: 200,
      frameRate: 1,
      turnsBlueAtSec: 50,
      hasAudio: false,
    }),
  );

  await clickButton(page, 'End earlier');
  await page.getByRole('tab', { name: 'Cover' }).click();
  await dragBy(page, page.getByRole('slider', { name: 'Cover frame' }), 200);
  await publishFromEditStep(page);

  const post = await waitForOnlyPost(author);
  expect(post.durationSec).toBe(199);
  expect(await getColorOfLink((await getFirstMedia(author, post)).poster)).toBe('blue');
});

test('a 61 s library video opens the trim step and becomes a 60 s story', async ({ openApp }) => {
  const author = await fixtures.createUser();
  const page = await openApp(author);
  await openComposer(page, 'Story');

  await chooseFiles(page, await generateVideo({ durationSec: 61, frameRate: 2, hasAudio: false }));
  await page.getByText('1:00 selected').waitFor();
  await publishFromEditStep(page);

  expect(await waitForOnlyPost(author)).toMatchObject({ kind: 'story', durationSec: 60 });
});

test('a HEIC photo that the device cannot preview becomes a story', async ({ openApp }) => {
  const author = await fixtures.createUser();
  const page = await openApp(author);

  await composePost(page, 'Story', {
    name: 'IMG_0001.HEIC',
    mimeType: 'image/heic',
    buffer: await readFile(HEIC_PATH),
  });
  await clickButton(page, 'Publish');

  expect(await waitForOnlyPost(author)).toMatchObject({
    kind: 'story',
    media: [{ type: 'image', height: 96 }],
  });
});

test('an audio file is trimmed and given a cover', async ({ openApp }) => {
  const author = await fixtures.createUser();
  const page = await openApp(author);
  await openComposer(page, 'Audio');
  await chooseFiles(
    page,
    await generateAudio({ name: 'take.wav', durationSec: 4 }),
    'Choose a file',
  );

  await clickButton(page, 'End earlier');
  await chooseFiles(page, await generatePhoto(), 'Add a cover');
  await page.getByRole('button', { name: 'Remove cover' }).waitFor();
  await publishFromEditStep(page);

  expect(await waitForOnlyPost(author)).toMatchObject({
    durationSec: 3,
    media: [{ type: 'audio', width: 400 }],
  });
});

test('audio is recorded with a level meter and published', async ({ openApp }) => {
  const author = await fixtures.createUser();
  const page = await openApp(author, { permissions: ['microphone'] });
  await openComposer(page, 'Audio');
  await clickButton(page, 'Record audio');

  await clickButton(page, 'Start recording');
  // The fake microphone beeps every 500 ms. A locator polls at that interval and can miss every beep.
  await page.waitForFunction(
    () => document.querySelector('[aria-label="Microphone level"]').ariaValueNow > 0,
  );
  await clickButton(page, 'Done');
  await publishFromEditStep(page);

  expect((await waitForOnlyPost(author)).media[0].waveform).toContain(1);
});

test('a landscape video is refused as a short video before it is uploaded', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser());
  await openComposer(page, 'Short Video');

  await chooseFiles(page, await generateVideo({ size: '160x90' }));

  await expect(page.getByText('Short videos are vertical.')).toBeVisible();
});
