import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { fixtures, renderApp } from '../../../../test/support/renderApp';

let user;
let post;

beforeAll(async () => {
  user = await fixtures.createUser();
  post = await fixtures.createPublishedPost({ caption: '#figs' });
});

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('an empty Following feed suggests creators', async () => {
  await renderApp({ user });

  expect(await screen.findByText('Suggested creators')).toBeOnTheScreen();
});

test('a search leads to a hashtag page', async () => {
  await renderApp({ user, route: 'Tabs', params: { screen: 'Explore' } });

  fireEvent.changeText(screen.getByLabelText('Search'), 'FIG');
  await screen.findByText('Hashtags');
  await pressButton(/^#figs,/);

  expect(await screen.findByText('Newest first')).toBeOnTheScreen();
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
