import { removeTemporaryFiles, writeTemporaryFile } from '../../test/support/mediaFiles.js';
import { chooseFiles, composePost, openComposer } from '../publishing/composer.js';
import { fixtures, test } from '../support/app.js';
import { clickButton } from '../support/buttons.js';
import { dragBy } from '../support/gestures.js';
import { takeScreenshots } from '../support/screenshot.js';

const PHOTO_PATHS = ['summit-sunset', 'two-dogs', 'fig-bowl'].map(
  (name) => `dev/seed/photos/${name}.jpg`,
);

test.afterAll(removeTemporaryFiles);

/** The browser's picker is always permitted and never fails, so the step after it reports the failure. */
function failStaging(page, errorFields) {
  return page.evaluate((fields) => {
    globalThis.fondlyDev.adapters.localFiles.stage = () =>
      Promise.reject(Object.assign(new Error('staging failed'), fields));
  }, errorFields);
}

test('the Create sheet', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser());
  await clickButton(page, 'Create');
  await takeScreenshots(page, 'composer/create');

  await page.context().setOffline(true);
  await page.getByText('Needs a connection').first().waitFor();
  await takeScreenshots(page, 'composer/create-offline');
});

test('picking and cropping photos', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser());
  await openComposer(page, 'Image');
  await takeScreenshots(page, 'composer/pick');

  await chooseFiles(page, PHOTO_PATHS);
  await clickButton(page, 'Photo 3');
  await clickButton(page, '4:5');
  await takeScreenshots(page, 'composer/crop');

  await clickButton(page, 'Remove photo');
  await takeScreenshots(page, 'composer/remove');
});

test('details', async ({ openApp }) => {
  const interests = ['travel', 'nature', 'food', 'art'];
  const page = await openApp(await fixtures.createUser({ interests }));
  await composePost(page, 'Image', PHOTO_PATHS, 'Three good things from the weekend #travel');
  await takeScreenshots(page, 'composer/details');

  await clickButton(page, /^Add alt text/);
  await takeScreenshots(page, 'composer/alt-text');
});

test('invalid details', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser());
  const caption = Array.from({ length: 31 }, (_, index) => `#tag${index}`).join(' ');
  await composePost(page, 'Image', PHOTO_PATHS[0], caption);
  await takeScreenshots(page, 'composer/details-invalid');
});

test('scheduling an exclusive post', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser({ subPriceCents: 9900 }));
  await composePost(page, 'Image', PHOTO_PATHS[0], 'مرحبا بالجميع من الجبال');
  await page.getByRole('switch', { name: 'Exclusive' }).click();
  await page.getByRole('switch', { name: 'Post later' }).click();
  await page.setViewportSize({ width: 360, height: 640 });
  await clickButton(page, 'Minute later');
  await takeScreenshots(page, 'composer/schedule');
});

test('trimming a video', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser());
  await openComposer(page, 'Short Video');
  await chooseFiles(page, 'dev/seed/media/two-dogs-vertical.mp4');
  await dragBy(page, page.getByRole('slider', { name: 'Start' }), 70);
  await page.getByTestId('timeline-track').locator('img').first().waitFor();
  await takeScreenshots(page, 'composer/trim');

  await page.getByRole('tab', { name: 'Cover' }).click();
  await takeScreenshots(page, 'composer/cover');

  await clickButton(page, 'Back');
  await takeScreenshots(page, 'composer/leave-menu');
});

test('recording audio', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser(), { permissions: ['microphone'] });
  await openComposer(page, 'Audio');
  await clickButton(page, 'Record audio');
  await takeScreenshots(page, 'composer/record-idle');

  await clickButton(page, 'Start recording');
  await page.getByText('0:03').waitFor();
  await takeScreenshots(page, 'composer/record');

  await clickButton(page, 'Done');
  await clickButton(page, 'End earlier');
  await takeScreenshots(page, 'composer/trim-audio');
});

test('a file without a preview', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser());
  await openComposer(page, 'Long Video');
  await chooseFiles(page, await writeTemporaryFile('clip.mp4', 'text'));
  await page.getByText('No preview').waitFor();
  await takeScreenshots(page, 'composer/no-preview');
});

test('a denied microphone', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser());
  await openComposer(page, 'Audio');
  await clickButton(page, 'Record audio');
  await clickButton(page, 'Start recording');
  await page.getByText('Microphone access is off').waitFor();
  await takeScreenshots(page, 'composer/microphone-denied');
});

test('a denied camera', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser());
  await openComposer(page, 'Story');
  await failStaging(page, { reason: 'capture-camera-denied' });
  await chooseFiles(page, PHOTO_PATHS[0], 'Take a photo');
  await page.getByText('Camera access is off').waitFor();
  await takeScreenshots(page, 'composer/camera-denied');
});

test('a failed capture', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser());
  await openComposer(page, 'Story');
  await failStaging(page, {});
  await chooseFiles(page, PHOTO_PATHS[0], 'Take a photo');
  await page.getByText('We couldn’t add that.').waitFor();
  await takeScreenshots(page, 'composer/capture-failed');
});
