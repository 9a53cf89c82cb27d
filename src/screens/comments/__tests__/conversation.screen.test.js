import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { requestPermissionsAsync } from 'expo-contacts';
import { Image } from 'expo-image';
import { Profiler } from 'react';
import { fixtures, renderApp, setOnline } from '../../../../test/support/renderApp';
import { MediaImage } from '../../../components/MediaImage';
import { queryClient } from '../../../stores/queryClient';
import { LoveButton } from '../../post/LoveButton';

const getSendButton = () => screen.getByRole('button', { name: 'Post comment' });

function createPushStub() {
  return {
    register: jest.fn(async () => ({ token: 'device-token', platform: 'android' })),
    unregister: jest.fn(async () => {}),
    isDenied: async () => false,
    onMessage: () => () => {},
  };
}

async function renderComments() {
  const [user, post] = await Promise.all([fixtures.createUser(), fixtures.createPublishedPost()]);
  await renderApp({ user, route: 'Comments', params: { postId: post.id } });
}

test('a love renders no other love button', () => {
  const onOtherRender = jest.fn();
  render(
    <NavigationContainer>
      <LoveButton post={{ id: 'loved', loveCount: 3, isLoved: false }} />
      <Profiler id="other" onRender={onOtherRender}>
        <LoveButton post={{ id: 'other', loveCount: 7, isLoved: false }} />
      </Profiler>
    </NavigationContainer>,
  );
  onOtherRender.mockClear();

  fireEvent.press(screen.getByRole('button', { name: 'Love, 3 loves' }));

  expect(screen.getByRole('button', { name: 'Loved, 4 loves' })).toBeOnTheScreen();
  expect(onOtherRender).not.toHaveBeenCalled();
});

test('an image whose link has no URL is drawn from the disk cache', async () => {
  jest.spyOn(Image, 'getCachePathAsync').mockResolvedValueOnce('/cache/photo');

  render(
    <QueryClientProvider client={queryClient}>
      <MediaImage link={{ key: 'posts/post/feed.jpg' }} />
    </QueryClientProvider>,
  );

  await waitFor(() =>
    expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: 'file:///cache/photo' }),
  );
});

test.each([
  [500, false],
  [501, true],
])('with a comment of %i characters, Post is disabled: %s', async (length, expected) => {
  await renderComments();

  fireEvent.changeText(screen.getByLabelText('Comment'), `${'a'.repeat(length - 2)}😍`);

  expect(screen.getByText(`${length}/500`)).toBeOnTheScreen();
  expect(getSendButton().props.accessibilityState.disabled).toBe(expected);
});

test('an offline comment shows as pending', async () => {
  await renderComments();
  await setOnline(false);

  fireEvent.changeText(screen.getByLabelText('Comment'), 'From the tunnel');
  fireEvent.press(getSendButton());

  expect(await screen.findByText('Pending. Posts when you’re back online.')).toBeOnTheScreen();
});

test('a filter chip hides the other kinds of notification', async () => {
  const [user, follower] = await Promise.all([fixtures.createUser(), fixtures.createUser()]);
  await fixtures.followUser(follower, user.id);
  await renderApp({ user, route: 'Tabs', params: { screen: 'Notifications' } });
  await screen.findByText(/started following you/);

  fireEvent.press(screen.getByRole('button', { name: 'Loves' }));

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
});

test('switching off a notification type saves it as muted', async () => {
  const user = await fixtures.createUser();
  await renderApp({ user, route: 'NotificationPreferences' });

  fireEvent(await screen.findByLabelText('Live now'), 'valueChange', false);

  await waitFor(async () => {
    const preferences = await fixtures.getDocument(`users/${user.id}/preferences/notifications`);
    expect(preferences?.mutedTypes).toEqual(['live']);
  });
});

test('denied contacts access is explained with a Settings link', async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await renderApp({ user: await fixtures.createUser(), route: 'FindFriends' });

  fireEvent.press(screen.getByRole('button', { name: 'Check my contacts' }));

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('a push that launched the app opens its target', async () => {
  const user = await fixtures.createUser();
  const push = createPushStub();
  push.onMessage = (onOpen) => onOpen({ target: { route: 'FindFriends' } });

  await renderApp({ user, adapters: { push } });

  expect(await screen.findByText('See who’s already here')).toBeOnTheScreen();
});

test('a push token that an offline sign-out left valid is revoked on reconnection', async () => {
  const push = createPushStub();
  await renderApp({ user: await fixtures.createUser(), route: 'Settings', adapters: { push } });
  await waitFor(() => expect(push.register).toHaveBeenCalled());
  await setOnline(false);
  push.unregister.mockReset().mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
  fireEvent.press(screen.getByText('Sign out'));
  await screen.findByText('Sign out?');
  fireEvent.press(screen.getAllByText('Sign out').at(-1));
  await screen.findByText('Every love pays.');
  expect(push.unregister).toHaveBeenCalledTimes(1);

  await setOnline(true);

  await waitFor(() => expect(push.unregister).toHaveBeenCalledTimes(2));
});
