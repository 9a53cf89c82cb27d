import { removeTemporaryFiles, writeTemporaryFile } from '../../test/support/mediaFiles.js';
import {
  chooseFiles,
  composePost,
  suspendUploadAtPart,
  openComposer,
  saveDraftFromEditStep,
} from '../publishing/composer.js';
import { fixtures, navigate, test } from '../support/app.js';
import { clickButton } from '../support/buttons.js';
import { takeListenerStateScreenshots } from '../support/listenerScreenshots.js';
import { takeScreenshots, takeScreenshotsWithText } from '../support/screenshot.js';

const PHOTO_PATH = 'dev/seed/photos/rocket.jpg';

test.afterAll(removeTemporaryFiles);

function waitUntilHidden(page, text) {
  return page.getByText(text).waitFor({ state: 'hidden' });
}

async function savePhotoDraft(page) {
  await openComposer(page, 'Image');
  await chooseFiles(page, 'dev/seed/photos/cat.jpg');
  await page.getByLabel('Crop area').waitFor();
  await saveDraftFromEditStep(page);
}

async function publishUnreadableStory(page) {
  const filePath = await writeTemporaryFile('clip.mp4', 'text');
  await composePost(page, 'Story', filePath, 'مرحبا بالجميع، هذا أول فيديو لي من الجبال هذا العام');
  await clickButton(page, 'Publish');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await waitUntilHidden(page, 'Your post didn’t go through.');
}

test('an upload', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser());
  await composePost(page, 'Image', PHOTO_PATH, 'Three good things from the weekend #travel');
  const { waitUntilSuspended } = await suspendUploadAtPart(page, 1);
  await clickButton(page, 'Publish');
  await waitUntilSuspended();
  await takeScreenshots(page, 'publishing/uploading');

  await clickButton(page, 'Keep browsing');
  await page.context().setOffline(true);
  await takeScreenshots(page, 'publishing/home-offline');
});

test('an upload that waits for Wi-Fi', async ({ openApp }) => {
  const author = await fixtures.createUser();
  await fixtures.updateDocument(`users/${author.id}/preferences/data`, { isUploadWifiOnly: true });
  const page = await openApp(author);
  await page.evaluate(() => globalThis.fondlyDev.adapters.network.overrideState({ isWifi: false }));
  await composePost(page, 'Image', PHOTO_PATH, 'Three good things from the weekend #travel');
  await clickButton(page, 'Publish');
  await takeScreenshotsWithText(page, 'Waiting for Wi-Fi', 'publishing/waiting-for-wifi');
});

test('a failed post', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser());
  await publishUnreadableStory(page);
  await takeScreenshots(page, 'publishing/failed');
});

test('drafts and a scheduled post', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser());
  await savePhotoDraft(page);
  await publishUnreadableStory(page);
  await clickButton(page, 'Keep browsing');
  await composePost(page, 'Image', PHOTO_PATH, 'Launch day, and everything that led up to it');
  await page.getByRole('switch', { name: 'Post later' }).click();
  await clickButton(page, 'Schedule');
  await page.getByRole('heading', { name: 'Scheduled' }).waitFor();
  await waitUntilHidden(page, 'Your post is scheduled.');
  await takeScreenshots(page, 'publishing/drafts');

  await clickButton(page, /^Launch day/);
  await takeScreenshots(page, 'publishing/scheduled');
});

test('no drafts', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser(), { route: 'Drafts' });
  await page.getByText('No drafts').waitFor();
  await takeScreenshots(page, 'publishing/drafts-empty');
});

test('a local draft while offline', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser());
  await savePhotoDraft(page);
  await page.context().setOffline(true);
  await navigate(page, 'Drafts');
  await waitUntilHidden(page, 'Saved to your drafts.');
  await takeScreenshots(page, 'publishing/drafts-local');
});

test('the states of Drafts', async ({ openApp }) => {
  await takeListenerStateScreenshots(await openApp(), 'publishing/drafts', {
    user: await fixtures.createUser(),
    route: 'Drafts',
    collectionName: 'posts',
  });
});

test('the states of a scheduled post', async ({ openApp }) => {
  await takeListenerStateScreenshots(await openApp(), 'publishing/scheduled', {
    user: await fixtures.createUser(),
    route: 'EditScheduledPost',
    params: { postId: 'deleted' },
    collectionName: 'posts',
  });
});

test('a scheduled post that is gone', async ({ openApp }) => {
  const params = { postId: 'deleted' };
  const page = await openApp(await fixtures.createUser(), { route: 'EditScheduledPost', params });
  await page.getByText('No longer scheduled').waitFor();
  await takeScreenshots(page, 'publishing/scheduled-gone');
});
