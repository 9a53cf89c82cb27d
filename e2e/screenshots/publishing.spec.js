import { writeTemporaryFile, removeTemporaryFiles } from '../../test/support/mediaFiles.js';
import {
  chooseFiles,
  clickButton,
  composePost,
  holdUploadAtPart,
  openComposer,
} from '../publishing/composer.js';
import { fixtures, navigate, test } from '../support/app.js';
import { dragBy } from '../support/gestures.js';
import { takeScreenshots } from '../support/screenshot.js';

const FIRESTORE_LISTEN_PATTERN = /Firestore\/Listen\/channel/;

const getPhotoPath = (name) => `dev/seed/photos/${name}.jpg`;

test.afterAll(removeTemporaryFiles);

function waitUntilHidden(page, text) {
  return page.getByText(text).waitFor({ state: 'hidden' });
}

async function saveDraftFromEditStep(page) {
  await clickButton(page, 'Back');
  await page.getByText('Save draft').click();
}

test('composing photos', async ({ openApp }) => {
  const page = await openApp(
    await fixtures.createUser({ interests: ['travel', 'nature', 'food', 'art'] }),
  );
  await clickButton(page, 'Create');
  await takeScreenshots(page, 'publishing/create');
  await clickButton(page, /^Image,/);
  await takeScreenshots(page, 'publishing/pick');
  await chooseFiles(page, ['summit-sunset', 'two-dogs', 'fig-bowl'].map(getPhotoPath));
  await clickButton(page, 'Photo 3');
  await clickButton(page, '4:5');
  await takeScreenshots(page, 'publishing/crop');
  await clickButton(page, 'Next');
  await page
    .getByLabel('Caption', { exact: true })
    .fill('Three good things from the weekend #travel');
  await takeScreenshots(page, 'publishing/details');
  await clickButton(page, /^Add alt text/);
  await takeScreenshots(page, 'publishing/alt-text');

  const { waitUntilHeld } = await holdUploadAtPart(page, 1);
  await clickButton(page, 'Publish');
  await waitUntilHeld();
  await takeScreenshots(page, 'publishing/uploading');
  await clickButton(page, 'Keep browsing');
  await page.context().setOffline(true);
  await takeScreenshots(page, 'publishing/home-offline');
  await clickButton(page, 'Create');
  await takeScreenshots(page, 'publishing/create-offline');
});

test('composing video and audio', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser({ subPriceCents: 499 }), {
    permissions: ['microphone'],
  });
  await navigate(page, 'Drafts');
  await page.getByText('No drafts').waitFor();
  await takeScreenshots(page, 'publishing/drafts-empty');
  await clickButton(page, 'Back');

  await openComposer(page, 'Short Video');
  await chooseFiles(page, 'dev/seed/media/two-dogs-vertical.mp4');
  await dragBy(page, page.getByRole('slider', { name: 'Start' }), 70);
  await takeScreenshots(page, 'publishing/trim');
  await page.getByRole('tab', { name: 'Cover' }).click();
  await takeScreenshots(page, 'publishing/cover');
  await saveDraftFromEditStep(page);

  await openComposer(page, 'Audio');
  await clickButton(page, 'Record audio');
  await clickButton(page, 'Start recording');
  await page.getByText('0:03').waitFor();
  await takeScreenshots(page, 'publishing/record');
  await clickButton(page, 'Done');
  await clickButton(page, 'End earlier');
  await takeScreenshots(page, 'publishing/trim-audio');
  await saveDraftFromEditStep(page);

  await composePost(
    page,
    'Story',
    await writeTemporaryFile('clip.mp4', 'text'),
    'مرحبا بالجميع، هذا أول فيديو لي من الجبال هذا العام',
  );
  await clickButton(page, 'Publish');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await waitUntilHidden(page, 'Your post didn’t go through.');
  await takeScreenshots(page, 'publishing/failed');
  await clickButton(page, 'Keep browsing');

  await composePost(
    page,
    'Image',
    getPhotoPath('rocket'),
    'Launch day, and everything that led up to it',
  );
  await page.getByRole('switch', { name: 'Exclusive' }).click();
  await page.getByRole('switch', { name: 'Post later' }).click();
  await page.setViewportSize({ width: 360, height: 640 });
  await clickButton(page, 'Minute later');
  await takeScreenshots(page, 'publishing/schedule');
  await clickButton(page, 'Schedule');
  await page.getByRole('heading', { name: 'Scheduled' }).waitFor();
  await waitUntilHidden(page, 'Your post is scheduled.');
  await takeScreenshots(page, 'publishing/drafts');
  await clickButton(page, /^Launch day/);
  await takeScreenshots(page, 'publishing/edit-scheduled');
});

test('drafts without the server', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser());
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await page.route(FIRESTORE_LISTEN_PATTERN, () => {});
  await navigate(page, 'Drafts');
  await page.getByLabel('Loading').last().waitFor();
  await takeScreenshots(page, 'publishing/drafts-loading');

  await clickButton(page, 'Back');
  await openComposer(page, 'Image');
  await chooseFiles(page, getPhotoPath('cat'));
  await page.getByLabel('Crop area').waitFor();
  await saveDraftFromEditStep(page);
  await page.context().setOffline(true);
  await navigate(page, 'Drafts');
  await waitUntilHidden(page, 'Saved to your drafts.');
  await takeScreenshots(page, 'publishing/drafts-offline');
});

test('a denied microphone and a file without a preview', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser());
  await openComposer(page, 'Long Video');
  await chooseFiles(page, await writeTemporaryFile('clip.mp4', 'text'));
  await page.getByText('No preview').waitFor();
  await takeScreenshots(page, 'publishing/no-preview');
  await clickButton(page, 'Back');
  await takeScreenshots(page, 'publishing/leave-menu');
  await page.getByText('Discard').click();

  await openComposer(page, 'Audio');
  await clickButton(page, 'Record audio');
  await clickButton(page, 'Start recording');
  await page.getByText('Microphone access is off').waitFor();
  await takeScreenshots(page, 'publishing/microphone-denied');
});

test('a scheduled post that is gone', async ({ openApp }) => {
  const params = { postId: 'deleted' };
  const page = await openApp(await fixtures.createUser(), { route: 'EditScheduledPost', params });
  await page.getByText('No longer scheduled').waitFor();
  await takeScreenshots(page, 'publishing/scheduled-gone');
});
