import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { Share } from 'react-native';
import { fixtures, renderApp, setOnline } from '../../../../test/support/renderApp';
import { useOverlayStore } from '../../../stores/overlayStore';
import * as captionUtils from '../../../utils/caption';

const findButton = (name) => screen.findByRole('button', { name });

async function renderPost(route, postOptions, params) {
  const author = await fixtures.createUser({ subPriceCents: 499 });
  const post = await fixtures.createPublishedPost({ author, ...postOptions });
  const routeParams = { postId: post.id, userId: author.id, ...params };
  await renderApp({ user: author, route, params: routeParams });
  return post;
}

afterEach(() => {
  jest.restoreAllMocks();
  // A dialog that a test leaves open would pause the next test's story.
  useOverlayStore.setState(useOverlayStore.getInitialState());
});

test('a love renders no other card again', async () => {
  const [author, viewer] = [await fixtures.createUser(), await fixtures.createUser({ credits: 5 })];
  for (const caption of ['Other', 'Loved']) await fixtures.createPublishedPost({ author, caption });
  await fixtures.followUser(viewer, author.id);
  await renderApp({ user: viewer });
  await screen.findByText('Other');
  await findButton(/^5 loves left/);
  const splitCaption = jest.spyOn(captionUtils, 'splitCaption');

  fireEvent.press(screen.getAllByRole('button', { name: 'Love, 0 loves' })[0]);
  await waitFor(async () => expect(await fixtures.getCredits(viewer.id)).toBe(4));
  await findButton(/^4 loves left/);

  expect(splitCaption).not.toHaveBeenCalledWith('Other');
});

test('an exclusive post shares only its link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const post = await renderPost('PostDetail', { access: 'exclusive' });

  fireEvent.press(await findButton('Share'));

  const message = `${post.author.displayName} on Fondly: fondly://post/${post.id}`;
  await waitFor(() => expect(share).toHaveBeenCalledWith({ message }));
});

test('an exclusive image is kept out of the disk cache', async () => {
  const post = await renderPost('PostDetail', { access: 'exclusive' });
  await findButton('Share');

  const images = screen.UNSAFE_getAllByProps({ recyclingKey: post.media[0].feedKey });

  expect(images[0].props.cachePolicy).toBe('memory');
});

test('playing an audio post activates the lock-screen controls', async () => {
  const post = await renderPost('PostDetail', { kind: 'audio', caption: 'Groove' });

  fireEvent.press(await findButton('Play'));

  await findButton('Pause');
  expect(createAudioPlayer.mock.results.at(-1).value.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    expect.objectContaining({ title: 'Groove', artist: post.author.displayName }),
    expect.anything(),
  );
});

test('the audio player keeps the audio session active', async () => {
  await renderPost('PostDetail', { kind: 'audio' });

  fireEvent.press(await findButton('Play'));

  await findButton('Pause');
  expect(createAudioPlayer.mock.lastCall[1]).toMatchObject({ keepAudioSessionActive: true });
});

test('a video that loaded before its listener was added plays, at its own pitch', async () => {
  await renderPost('PostDetail', { kind: 'long_video' });

  await waitFor(() =>
    expect(screen.UNSAFE_getByType('VideoView').props.player).toMatchObject({
      playing: true,
      preservesPitch: true,
    }),
  );
});

test('a screen reader can move the position of a video', async () => {
  await renderPost('PostDetail', { kind: 'long_video' });

  fireEvent(await screen.findByLabelText('Position'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByText('0:10 / 0:45')).toBeOnTheScreen();
});

test('the author of a failed post is offered Retry', async () => {
  const author = await fixtures.createUser();
  const post = await fixtures.createPublishedPost({ author });
  await fixtures.updateDocument(`posts/${post.id}`, {
    status: 'failed',
    media: [],
    publishedAt: null,
  });

  await renderApp({ user: author, route: 'PostDetail', params: { postId: post.id } });

  await screen.findByText(/^Not published/);
  expect(await findButton('Retry')).toBeOnTheScreen();
});

test('a caption with 31 hashtags cannot be saved', async () => {
  await renderPost('EditCaption');
  const caption = Array.from({ length: 31 }, (_, index) => `#tag${index}`).join(' ');

  fireEvent.changeText(await screen.findByLabelText('Caption'), caption);

  expect(screen.getByText('Use at most 30 hashtags.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('making a post exclusive without a price offers the price editor', async () => {
  const author = await fixtures.createUser();
  const post = await fixtures.createPublishedPost({ author });
  await renderApp({ user: author, route: 'PostDetail', params: { postId: post.id } });

  fireEvent.press(await findButton('Post options'));
  fireEvent.press(screen.getByText('Make exclusive'));

  expect(await findButton('Set a price')).toBeOnTheScreen();
});

test('saving a post offline is explained and undone', async () => {
  await renderPost('PostDetail');
  const saveButton = await findButton('Save post');
  await setOnline(false);

  fireEvent.press(saveButton);

  await screen.findByText(/We couldn’t reach Fondly/);
  expect(await findButton('Save post')).toBeOnTheScreen();
});

test('a tap on the right half shows the next story', async () => {
  const author = await fixtures.createUser();
  for (const caption of ['First', 'Second']) {
    await fixtures.createPublishedPost({ author, kind: 'story', caption });
  }
  await renderApp({ user: author, route: 'StoryViewer', params: { userId: author.id } });

  fireEvent.press(await findButton('Next story'));

  expect(screen.getByLabelText('Story 2 of 2')).toBeOnTheScreen();
});

test('a video story pauses during a long press', async () => {
  await renderPost('StoryViewer', { kind: 'story', mediaType: 'video' });
  const getPlayer = () => screen.UNSAFE_getByType('VideoView').props.player;
  await waitFor(() => expect(getPlayer().playing).toBe(true));

  fireEvent(await findButton('Next story'), 'longPress');

  expect(getPlayer().playing).toBe(false);
});

test('the short video pager starts at the opened post', async () => {
  await renderPost('ShortVideos', { kind: 'short_video', caption: 'Opened' });

  fireEvent(await screen.findByTestId('short-video-pager'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 900 } },
  });

  expect(await screen.findByText('Opened')).toBeOnTheScreen();
});

test('the image viewer offers to unlock a post that the viewer cannot access', async () => {
  const post = await fixtures.createPublishedPost({ access: 'exclusive' });
  const params = { postId: post.id, index: 0 };

  await renderApp({ user: await fixtures.createUser(), route: 'ImageViewer', params });

  expect(await findButton('Unlock for $4.99/month')).toBeOnTheScreen();
});

test.each([
  ['ImageViewer', 'Share'],
  ['SavedPosts', 'Explore posts'],
  ['DataSaver', 'Upload on Wi-Fi only'],
])('%s renders', async (route, expectedLabel) => {
  await renderPost(route, {}, { index: 0 });

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('a tap on the caption of a story opens the whole post', async () => {
  await renderPost('StoryViewer', { kind: 'story', caption: 'Read on' });

  fireEvent.press(await screen.findByText('Read on'));

  expect(await screen.findByRole('heading', { name: 'Post' })).toBeOnTheScreen();
});
