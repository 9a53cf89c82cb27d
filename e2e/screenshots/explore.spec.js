import { fixtures, getCallableUrl, navigate, test } from '../support/app.js';
import { getButton } from '../support/buttons.js';
import { patchResponse } from '../support/conversation.js';
import { suspendCallable } from '../support/discovery.js';
import {
  takeScreenshots,
  takeScreenshotsWithText,
  takeStateScreenshots,
} from '../support/screenshot.js';
import { createExtremeCreator } from './sampleData.js';

const EXPLORE = { route: 'Tabs', params: { screen: 'Explore' } };

const typeSearch = (page, text) => page.getByRole('searchbox').fill(text);

test('Explore', async ({ openApp }) => {
  const page = await openApp({ id: 'sam' });
  await takeStateScreenshots(page, 'explore/explore', { ...EXPLORE, callable: 'getExplore' });
  await takeScreenshotsWithText(page, 'Trending today', 'explore/explore');

  await getButton(page, 'Travel').click();
  await takeScreenshots(page, 'explore/interest');
});

test('Explore with extreme topics', async ({ openApp }) => {
  const page = await openApp({ id: 'sam' });
  const tags = ['averyveryverylonghashtagthatkeepsgoing', 'رمضان_كريم', 'ज़िंदगी'];
  const trendingTopics = tags.map((tag) => ({ tag, postCount: 1000 }));
  await patchResponse(page, 'getExplore', { trendingTopics, liveSessions: [] });

  await navigate(page, EXPLORE.route, EXPLORE.params);

  await takeScreenshotsWithText(page, 'Trending today', 'explore/explore-extreme');
});

test('search', async ({ openApp }) => {
  await createExtremeCreator();
  const page = await openApp({ id: 'sam' }, EXPLORE);
  await page.getByRole('searchbox').focus();
  await takeScreenshotsWithText(page, 'Start with @', 'explore/search-start');

  for (const [text, expectedText, name] of [
    ['zzz', 'No results for', 'search-empty'],
    ['عبد الرحمن', 'Creators', 'search-extreme'],
    ['h', 'Hashtags', 'search'],
  ]) {
    await typeSearch(page, text);
    await page.keyboard.press('Enter');
    await takeScreenshotsWithText(page, new RegExp(`^${expectedText}`), `explore/${name}`);
  }

  await getButton(page, 'Clear search').click();
  await takeScreenshotsWithText(page, 'Recent searches', 'explore/search-recent');
});

test('search that does not load', async ({ openApp }) => {
  const page = await openApp({ id: 'sam' }, EXPLORE);
  await page.getByText('Popular now').waitFor();
  await suspendCallable(page, 'searchContent');
  await typeSearch(page, 'may');
  await page.getByLabel('Loading').waitFor();
  await takeScreenshots(page, 'explore/search-loading');

  await page.route(getCallableUrl('searchContent'), (request) => request.abort());
  await typeSearch(page, 'maya');
  await takeScreenshotsWithText(page, 'Retry', 'explore/search-error');

  await page.context().setOffline(true);
  await typeSearch(page, 'maya okafor');
  await takeScreenshotsWithText(page, 'back online', 'explore/search-offline');
});

test('hashtag page', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser());
  await takeStateScreenshots(page, 'explore/hashtag', {
    route: 'Hashtag',
    params: { tag: 'ज़िंदगी' },
    callable: 'listHashtagPosts',
  });
  await takeScreenshotsWithText(page, 'Be the first to post with', 'explore/hashtag-empty');

  await navigate(page, 'Hashtag', { tag: 'hiking' });
  await takeScreenshotsWithText(page, 'Newest first', 'explore/hashtag');
});
