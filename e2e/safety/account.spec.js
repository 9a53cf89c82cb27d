import { expect, fixtures, navigate, test } from '../support/app.js';

test('deleting an account names the losses, signs out and removes its posts', async ({
  openApp,
}) => {
  const user = await fixtures.createUserWithBalance(750, { credits: 40 });
  const creator = await fixtures.createUser({ subPriceCents: 499 });
  await fixtures.buySubscription(user, creator.id);
  const post = await fixtures.createPublishedPost({ author: user });
  const page = await openApp(user, { route: 'Settings' });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(
    page.getByRole('button', { name: `${creator.displayName} $4.99 a month` }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText('You give up $7.50 in earnings and 40 unspent loves.')).toBeVisible();
  await page.getByRole('button', { name: 'Delete forever' }).click();

  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  await expect.poll(() => fixtures.getDocument(`posts/${post.id}`)).toBeNull();
});

test('a final payout below the minimum leaves no earnings to give up', async ({ openApp }) => {
  const user = await fixtures.createUserWithBalance(750);
  const page = await openApp(user, { route: 'DeleteAccount' });

  await page.getByRole('button', { name: 'Request final payout' }).click();
  await expect(page.getByLabel('Balance $7.50')).toBeVisible();
  await page.getByRole('button', { name: 'Request final payout' }).click();
  await page.getByLabel('Name on the account').fill(user.handle);
  await page.getByLabel('PayPal email').fill(user.email);
  await page.getByRole('button', { name: 'Request $7.50' }).click();
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('In review', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('$7.50 payout in review')).toBeVisible();
  await expect(page.getByText('not paid out')).toBeHidden();
});

test('a hidden word hides a comment from the creator', async ({ openApp }) => {
  const creator = await fixtures.createUser();
  const post = await fixtures.createPublishedPost({ author: creator });
  await fixtures.createComment(await fixtures.createUser(), post.id, 'What a SCAM');
  const page = await openApp(creator, { route: 'HiddenWords' });

  await page.getByLabel('Add a word, phrase or emoji').fill('scam');
  await page.getByRole('button', { name: 'Add', exact: true }).click();

  await expect(page.getByLabel('Add a word, phrase or emoji')).toHaveValue('');
  expect((await fixtures.call(creator, 'listComments', { postId: post.id })).items).toEqual([]);
});

test('signing out offline warns of an unsent comment', async ({ openApp }) => {
  const post = await fixtures.createPublishedPost();
  const user = await fixtures.createUser();
  const page = await openApp(user, { route: 'Comments', params: { postId: post.id } });
  await page.getByLabel('Comment', { exact: true }).fill('Written on the train');
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Post comment' }).click();

  await navigate(page, 'Settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('hasn’t been sent yet: 1 love or comment')).toBeVisible();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
});
