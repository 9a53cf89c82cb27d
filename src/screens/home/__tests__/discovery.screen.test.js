import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { MINUTE_MS } from '../../../../functions/common/time';
import { fixtures, renderApp, setOnline } from '../../../../test/support/renderApp';
import { useConnectionStore } from '../../../stores/connectionStore';
import { queryClient } from '../../../stores/queryClient';

const EXPLORE_TAB = { route: 'Tabs', params: { screen: 'Explore' } };
const FOR_YOU_QUERY_KEY = ['posts', 'feed', 'forYou'];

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

async function renderForYou(adapters) {
  const params = { screen: 'Home', params: { screen: 'ForYou' } };
  await renderApp({ user, route: 'Tabs', params, adapters });
  await screen.findAllByRole('button', { name: 'Post options' });
}

const isForYouFetching = () => queryClient.isFetching({ queryKey: FOR_YOU_QUERY_KEY }) > 0;

test.each([
  [29, false],
  [30, true],
])('after %i minutes in the background, For You reloads: %s', async (minutes, expected) => {
  let now = Date.now();
  await renderForYou({ clock: { now: () => now } });
  act(() => useConnectionStore.setState({ isForeground: false }));

  now += minutes * MINUTE_MS;
  act(() => useConnectionStore.setState({ isForeground: true }));

  expect(isForYouFetching()).toBe(expected);
});

test('a reconnection does not reorder a feed that has several pages', async () => {
  await renderForYou();
  const [page] = queryClient.getQueryData(FOR_YOU_QUERY_KEY).pages;
  const pages = [page, { items: [], nextCursor: null }];
  queryClient.setQueryData(FOR_YOU_QUERY_KEY, { pages, pageParams: [null, {}] }, { updatedAt: 1 });

  await setOnline(false);
  await setOnline(true);

  expect(isForYouFetching()).toBe(false);
  expect(queryClient.getQueryState(FOR_YOU_QUERY_KEY).dataUpdatedAt).toBe(1);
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
  await renderApp({ user, ...EXPLORE_TAB });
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
