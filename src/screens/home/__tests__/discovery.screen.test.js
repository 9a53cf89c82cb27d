import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { MINUTE_MS } from '../../../../functions/common/time';
import { fixtures, renderApp, setOnline } from '../../../../test/support/renderApp';
import * as feedService from '../../../services/feedService';
import { useConnectionStore } from '../../../stores/connectionStore';
import { queryClient } from '../../../stores/queryClient';

const EXPLORE_TAB = { route: 'Tabs', params: { screen: 'Explore' } };
const EMPTY_PAGE = { items: [], nextCursor: null, suggestedCreators: [] };

let user;
let post;

beforeAll(async () => {
  user = await fixtures.createUser();
  post = await fixtures.createPublishedPost({ caption: '#figs' });
});

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

function typeSearch(text) {
  fireEvent(screen.getByLabelText('Search'), 'focus');
  fireEvent.changeText(screen.getByLabelText('Search'), text);
}

describe('For You', () => {
  let now;
  let getFeed;

  const setForeground = (isForeground) =>
    act(async () => useConnectionStore.setState({ isForeground }));
  const countFirstPageRequests = () =>
    getFeed.mock.calls.filter(([feed, cursor]) => feed === 'forYou' && !cursor).length;

  beforeEach(async () => {
    now = Date.now();
    getFeed = jest.spyOn(feedService, 'getFeed').mockResolvedValue(EMPTY_PAGE);
    await renderApp({
      user: await fixtures.createUser(),
      route: 'Tabs',
      params: { screen: 'Home', params: { screen: 'ForYou' } },
      adapters: { clock: { now: () => now } },
    });
    await screen.findByText('Nothing here yet');
  });

  afterEach(() => getFeed.mockRestore());

  test.each([
    ['is kept', 29, 1],
    ['reloads', 30, 2],
  ])('%s after %i minutes in the background', async (_outcome, minutes, expectedCount) => {
    await setForeground(false);

    now += minutes * MINUTE_MS;
    await setForeground(true);

    expect(countFirstPageRequests()).toBe(expectedCount);
  });

  test.each([
    ['reloads', 1, 2],
    ['is kept', 2, 1],
  ])('%s on reconnection when %i pages are loaded', async (_outcome, pageCount, expectedCount) => {
    const data = {
      pages: Array(pageCount).fill(EMPTY_PAGE),
      pageParams: Array(pageCount).fill(null),
    };
    queryClient.setQueryData(['posts', 'feed', 'forYou'], data, { updatedAt: 1 });

    await setOnline(false);
    await setOnline(true);

    expect(countFirstPageRequests()).toBe(expectedCount);
  });
});

test('an empty Following feed suggests creators', async () => {
  await renderApp({ user });

  expect(await screen.findByText('Suggested creators')).toBeOnTheScreen();
});

test('a search leads to a hashtag page', async () => {
  await renderApp({ user, ...EXPLORE_TAB });

  typeSearch('FIG');
  await screen.findByText('Hashtags');
  await pressButton(/^#figs,/);

  expect(await screen.findByText('Newest first')).toBeOnTheScreen();
});

test('cancelling a search returns to the selected interest', async () => {
  await renderApp({ user, ...EXPLORE_TAB });
  await pressButton('Music');
  typeSearch('FIG');

  await pressButton('Cancel search');

  expect(screen.getByRole('button', { name: 'Music' })).toBeSelected();
});

test('one recent search can be removed', async () => {
  await renderApp({ user: await fixtures.createUser(), ...EXPLORE_TAB });
  for (const text of ['tea', 'figs']) {
    typeSearch(text);
    fireEvent(screen.getByLabelText('Search'), 'submitEditing');
  }
  await pressButton('Clear search');

  await pressButton('Remove “tea” from recent searches');

  expect(screen.getAllByRole('button', { name: /^Remove “/ })).toHaveLength(1);
});

test('a profile without followers says so', async () => {
  await renderApp({ user, route: 'Profile', params: { handle: post.author.handle } });

  await pressButton('0 Followers');

  expect(await screen.findByText('No followers yet')).toBeOnTheScreen();
});

test('an unknown handle is explained', async () => {
  await renderApp({ user, route: 'Profile', params: { handle: 'no_such_handle' } });

  expect(await screen.findByText('This account isn’t available')).toBeOnTheScreen();
});

test('the own profile shares its link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await renderApp({ user, route: 'Tabs', params: { screen: 'OwnProfile' } });

  await pressButton('Share profile');

  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining(`fondly://profile/${user.handle}`),
  });
});

test('a blank name cannot be saved', async () => {
  await renderApp({ user, route: 'EditProfile' });

  fireEvent.changeText(screen.getByLabelText('Name'), '  ');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('the Reach report of a post without followers has no delivery', async () => {
  await renderApp({ user: post.author, route: 'ReachReport', params: { postId: post.id } });

  expect(await screen.findByText('0 of 0 followers')).toBeOnTheScreen();
});

test('the Reach report of a deleted post is explained', async () => {
  await renderApp({ user, route: 'ReachReport', params: { postId: 'deleted' } });

  expect(await screen.findByText('This post isn’t available')).toBeOnTheScreen();
});

test('a post after the ranked ones is explained by its date', async () => {
  const params = { postId: post.id, ranking: { score: null } };

  await renderApp({ user, route: 'RankingReasons', params });

  expect(await screen.findByText('It’s next by date')).toBeOnTheScreen();
});

test('an open menu closes when the account is suspended', async () => {
  const viewer = await fixtures.createUser();
  await renderApp({ user: viewer, route: 'Profile', params: { userId: post.author.id } });
  await pressButton('Profile options');
  await screen.findByText('Share profile');

  await fixtures.updateDocument(`privateUserData/${viewer.id}`, { suspendedAt: Date.now() });

  await waitFor(() => expect(screen.queryByText('Share profile')).toBeNull());
});

test('a screen that throws is replaced by a restart button', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ user, route: 'Hashtag', params: undefined });

  await pressButton('Restart Fondly');

  expect(await screen.findByText('Suggested creators')).toBeOnTheScreen();
  consoleError.mockRestore();
});
