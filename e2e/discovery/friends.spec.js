import { expect, fixtures, test } from '../support/app.js';
import { getButton } from '../support/buttons.js';

test('a friend who opts in is found in contacts, and only hashes are sent', async ({ openApp }) => {
  const [friend, privateFriend] = [await fixtures.createUser(), await fixtures.createUser()];
  const friendPage = await openApp(friend, { route: 'FindFriends' });
  const optInResponse = friendPage.waitForResponse(/setContactDiscovery/);
  await friendPage.getByRole('switch', { name: 'Let friends find me' }).click();
  await optInResponse;
  const page = await openApp(await fixtures.createUser(), { route: 'FindFriends' });
  await page.evaluate(
    (emails) => globalThis.fondlyDev.adapters.contacts.setAddresses({ emails, phoneNumbers: [] }),
    [` ${friend.email.toUpperCase()} `, privateFriend.email],
  );
  const matchRequest = page.waitForRequest(/matchContacts/);

  await getButton(page, 'Check my contacts').click();

  await expect(page.getByRole('heading', { name: '1 contact on Fondly' })).toBeVisible();
  await expect(page.getByText(`@${friend.handle}`).last()).toBeVisible();
  expect((await matchRequest).postData()).not.toContain('@');
});
