import { expect, fixtures, navigate, signInAs, test } from '../support/app.js';
import { getSubscribeButton } from './purchaseActions.js';

const getPhoto = (page, post) => page.locator(`img[src*="${post.media[0].fullKey}"]`).last();

async function createViewerAndExclusivePost() {
  const viewer = await fixtures.createUser();
  const post = await fixtures.createPublishedPost({ access: 'exclusive' });
  return { viewer, post };
}

/** A locked post opens the Subscribe Sheet by itself. */
const openPost = (openApp, viewer, post) =>
  openApp(viewer, { route: 'PostDetail', params: { postId: post.id } });

test(
  'a failed renewal moves the subscription to grace and its content stays unlocked',
  { tag: '@acceptance' },
  async ({ openApp }) => {
    const { viewer, post } = await createViewerAndExclusivePost();
    const transaction = await fixtures.buySubscription(viewer, post.authorId);
    const page = await openApp(viewer, { route: 'Subscriptions' });
    await expect(page.getByText('Active', { exact: true })).toBeVisible();

    await fixtures.applyStoreAction(transaction, 'failRenewal');

    await expect(page.getByText('Payment due')).toBeVisible();
    const subscription = await fixtures.getDocument(`subscriptions/${viewer.id}_${post.authorId}`);
    expect(subscription.state).toBe('grace');
    await navigate(page, 'PostDetail', { postId: post.id });
    await expect(getPhoto(page, post)).toBeVisible();
  },
);

test('a declined purchase, then a valid one, unlocks the post', async ({ openApp }) => {
  const { viewer, post } = await createViewerAndExclusivePost();
  const page = await openPost(openApp, viewer, post);
  await fixtures.setNextPurchaseOutcome(viewer.id, 'refusal');
  await getSubscribeButton(page).click();
  await expect(page.getByText('The store declined the payment')).toBeVisible();
  await expect(getPhoto(page, post)).toBeHidden();

  await getSubscribeButton(page).click();

  await expect(getPhoto(page, post)).toBeVisible();
  expect(await fixtures.getDocument(`subscriptions/${viewer.id}_${post.authorId}`)).toMatchObject({
    state: 'active',
    sourcePostId: post.id,
  });
});

test('a refund locks the open post again', async ({ openApp }) => {
  const { viewer, post } = await createViewerAndExclusivePost();
  const transaction = await fixtures.buySubscription(viewer, post.authorId);
  const page = await openPost(openApp, viewer, post);
  await expect(getPhoto(page, post)).toBeVisible();

  await fixtures.applyStoreAction(transaction, 'refund');

  await expect(page.getByLabel(/^Locked post by/).last()).toBeAttached();
  await expect(getPhoto(page, post)).toBeHidden();
});

test('a restore by another account on the same phone says whose the subscription is', async ({
  openApp,
}) => {
  const { viewer, post } = await createViewerAndExclusivePost();
  const page = await openPost(openApp, viewer, post);
  await getSubscribeButton(page).click();
  await expect(page.getByText('You’re subscribed to')).toBeVisible();
  await signInAs(page, await fixtures.createUser());
  await page.goto('/');
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await navigate(page, 'Subscriptions');

  await page.getByRole('button', { name: 'Restore purchases' }).click();

  await expect(page.getByText('belong to another Fondly account')).toBeVisible();
  await expect(page.getByText('No subscriptions yet')).toBeVisible();
});
