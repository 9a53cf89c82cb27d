import { getBuyPackButton, getSubscribeButton } from '../billing/purchaseActions.js';
import { composePost } from '../publishing/composer.js';
import { expect, getCallableUrl, test } from '../support/app.js';
import { clickButton } from '../support/buttons.js';
import { createUniqueHandle, signUp } from '../support/signUp.js';

const PHOTO_PATH = `${import.meta.dirname}/../../dev/seed/photos/summit-sunset.jpg`;

const getSharpPhoto = (page) => page.locator('img[src*="/posts/"]').filter({ visible: true });
const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

async function openDashboard(page) {
  await openTab(page, 'Profile');
  await clickButton(page, 'Dashboard');
}

test('a new creator earns from a new subscriber and their love', async ({ openApp }) => {
  const creatorHandle = createUniqueHandle();
  const creatorPage = await openApp();
  const viewerPage = await openApp();

  await test.step('the creator signs up and sets $4.99', async () => {
    await signUp(creatorPage, { handle: creatorHandle, displayName: 'Journey Creator' });
    await openDashboard(creatorPage);
    await clickButton(creatorPage, /^Subscription price/);
    await creatorPage.getByLabel('Monthly price').fill('4.99');
    await clickButton(creatorPage, 'Save price');
    await expect(creatorPage.getByText('$4.99 a month', { exact: true })).toBeVisible();
    await clickButton(creatorPage, 'Back');
  });

  await test.step('the creator publishes an exclusive photo from disk', async () => {
    await composePost(creatorPage, 'Image', [PHOTO_PATH], `Summit #${creatorHandle}`);
    await creatorPage.getByRole('switch', { name: 'Exclusive' }).click();
    await clickButton(creatorPage, 'Publish');
    await expect(getSharpPhoto(creatorPage).first()).toBeVisible({ timeout: 90_000 });
    await clickButton(creatorPage, 'Back');
  });

  await test.step('the viewer signs up and finds the post locked', async () => {
    await signUp(viewerPage, { handle: createUniqueHandle(), displayName: 'Journey Viewer' });
    await openTab(viewerPage, 'Explore');
    await viewerPage.getByRole('searchbox').fill(`@${creatorHandle}`);
    await viewerPage.getByText(`@${creatorHandle}`).filter({ visible: true }).click();
    const followResponse = viewerPage.waitForResponse(getCallableUrl('followUser'));
    await clickButton(viewerPage, 'Follow');
    await (await followResponse).finished();
    await clickButton(viewerPage, 'Back');
    await openTab(viewerPage, 'Home');
    await expect(viewerPage.getByRole('button', { name: 'Unlock for $4.99/month' })).toBeVisible();
  });

  await test.step('the viewer subscribes and sees the photo without a restart', async () => {
    await clickButton(viewerPage, 'Unlock for $4.99/month');
    await getSubscribeButton(viewerPage).click();
    await expect(getSharpPhoto(viewerPage).first()).toBeVisible();
  });

  await test.step('the viewer buys a pack and loves the post', async () => {
    await clickButton(viewerPage, /^Love, /);
    await getBuyPackButton(viewerPage).click();
    await expect(viewerPage.getByText('Love Store')).toBeHidden();
    await clickButton(viewerPage, /^Love, /);
    await expect(viewerPage.getByRole('button', { name: 'Loved, 1 love' })).toBeVisible();
  });

  await test.step('the Dashboard shows both earnings', async () => {
    await openDashboard(creatorPage);
    await expect(creatorPage.getByLabel('Loves $0.01', { exact: true })).toBeVisible();
    await expect(creatorPage.getByLabel('Subscriptions $2.96', { exact: true })).toBeVisible();
    await expect(creatorPage.getByLabel('Balance $2.97')).toBeVisible();
  });
});
