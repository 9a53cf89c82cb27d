import { expect, fixtures, getCallableUrl, test } from '../support/app.js';
import { waitUntilStored } from '../support/discovery.js';
import { createUniqueHandle } from '../support/signUp.js';

async function openExplore(openApp) {
  return openApp(await fixtures.createUser(), { route: 'Tabs', params: { screen: 'Explore' } });
}

test('a creator is found without the accent, and the search is remembered', async ({ openApp }) => {
  const surname = createUniqueHandle();
  const creator = await fixtures.createUser({ displayName: `Inês ${surname}`, bio: 'Stargazer' });
  const page = await openExplore(openApp);

  await page.getByRole('searchbox').fill(`INES ${surname}`);
  await page.getByText(`@${creator.handle}`).click();
  await expect(page.getByText('Stargazer')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Clear search' }).click();

  await expect(page.getByRole('button', { name: `INES ${surname}`, exact: true })).toBeVisible();
});

test('a hashtag in another script leads to its page', async ({ openApp }) => {
  const tag = `東京${createUniqueHandle()}`;
  await fixtures.createPublishedPost({ caption: `#${tag}` });
  const page = await openExplore(openApp);

  await page.getByRole('searchbox').fill(tag);
  await page.getByRole('button', { name: `#${tag}, 1 post` }).click();

  await expect(page.getByRole('heading', { name: `#${tag}` })).toBeVisible();
  await expect(page.getByText('Newest first')).toBeVisible();
});

test('after an offline restart Explore shows its last results', async ({ openApp }) => {
  await fixtures.createPublishedPost({ caption: '#offline' });
  const page = await openExplore(openApp);
  await waitUntilStored(page, 'trendingTopics');
  await page.route(getCallableUrl('*'), (request) => request.abort());
  await page.reload();
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await page.context().setOffline(true);

  await page.getByRole('tab', { name: 'Explore' }).click();

  await expect(page.getByRole('heading', { name: 'Trending today' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Popular now' })).toBeVisible();
  await expect(page.getByRole('status').getByText('You’re offline')).toBeVisible();
});
