import { writeTemporaryFile, removeTemporaryFiles } from '../../test/support/mediaFiles.js';
import {
  chooseFiles,
  clickButton,
  composePost,
  dragBy,
  holdUploadAtPart,
  openComposer,
} from '../publishing/composer.js';
import { fixtures, navigate, test } from '../support/app.js';
import { takeScreenshots } from '../support/screenshot.js';

const getPhotoPath = (name) => `dev/seed/photos/${name}.jpg`;

test.afterAll(removeTemporaryFiles);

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
  await clickButton(page, 'Minute later');
  await takeScreenshots(page, 'publishing/schedule');
  await clickButton(page, 'Schedule');
  await page.getByRole('heading', { name: 'Scheduled' }).waitFor();
  await takeScreenshots(page, 'publishing/drafts');
  await clickButton(page, /^Launch day/);
  await takeScreenshots(page, 'publishing/edit-scheduled');
});
