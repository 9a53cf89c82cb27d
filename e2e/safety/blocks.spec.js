import { randomUUID } from 'node:crypto';
import { expect, fixtures, navigate, test } from '../support/app.js';

test('a block empties the open feed of the blocked user', async ({ openApp }) => {
  const [creator, follower] = await Promise.all([fixtures.createUser(), fixtures.createUser()]);
  await fixtures.followUser(follower, creator.id);
  const post = await fixtures.createPublishedPost({ author: creator, caption: randomUUID() });
  const page = await openApp(follower);
  await expect(page.getByText(post.caption)).toBeVisible();

  await fixtures.blockUser(creator, follower.id);

  await expect(page.getByText(post.caption)).toBeHidden();
  await expect(page.getByText(creator.displayName)).toBeHidden();
});

test('a creator is warned before blocking a subscriber, and can unblock them', async ({
  openApp,
}) => {
  const creator = await fixtures.createUser({ subPriceCents: 499 });
  const subscriber = await fixtures.createUser();
  await fixtures.buySubscription(subscriber, creator.id);
  const page = await openApp(creator, { route: 'Profile', params: { userId: subscriber.id } });

  await page.getByRole('button', { name: 'Profile options' }).click();
  await page
    .getByText(/^Block/)
    .last()
    .click();
  await expect(page.getByText('They subscribe to you')).toBeVisible();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByText(`You blocked ${subscriber.displayName}`)).toBeVisible();

  await navigate(page, 'BlockedUsers');
  await page.getByRole('button', { name: `Unblock ${subscriber.displayName}` }).click();
  await page.getByRole('button', { name: 'Unblock', exact: true }).click();

  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
});
