import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { readFileSync } from 'node:fs';
import { Switch } from 'react-native';
import { fixtures, renderApp, setOnline } from '../../../../test/support/renderApp';
import { localFiles } from '../../../adapters/localFiles';
import { addAssets } from '../../../stores/draftFiles';
import { createDraft, removeDraft, updateDraft } from '../../../stores/draftStore';

const adapters = { localFiles: { ...localFiles, getFrames: async () => [] } };

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  // A handler's promise is not awaited, because it can be waiting for a dialog.
  await act(async () => void fireEvent.press(button));
}

function createPhotoAsset() {
  const file = new File(Paths.cache, 'picked.jpg');
  file.write(readFileSync('dev/seed/photos/cat.jpg'));
  return { uri: file.uri, type: 'image', width: 400, height: 300 };
}

async function openComposer(tileName) {
  const user = await fixtures.createUser();
  await renderApp({ user, route: 'Create', adapters });
  await pressButton(new RegExp(`^${tileName},`));
  return user;
}

async function openCropStep() {
  await openComposer('Image');
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [createPhotoAsset()] });
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'Next' });
}

test('going live is disabled offline, and posting is not', async () => {
  await renderApp({ user: await fixtures.createUser(), route: 'Create' });

  await setOnline(false);

  expect(screen.getByRole('button', { name: /^Go Live/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: /^Image/ })).toBeEnabled();
});

test('a denied camera is explained with a Settings link, and the library stays usable', async () => {
  await openComposer('Image');
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });

  await pressButton('Take a photo');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose from library' })).toBeEnabled();
});

test('a denied camera offers Settings when a photo is added to others', async () => {
  await openCropStep();
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await pressButton('Add photos');

  fireEvent.press(screen.getByText('Take a photo'));

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('a paused recording stays paused when the system resumes the recorder', async () => {
  const { mockRecorder } = jest.requireMock('expo-audio');
  await openComposer('Audio');
  await pressButton('Record audio');
  await pressButton('Start recording');
  await pressButton('Pause recording');

  await act(async () => mockRecorder.record());

  expect(mockRecorder.isRecording).toBe(false);
});

test('a denied microphone is explained with a Settings link', async () => {
  await openComposer('Audio');
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await pressButton('Record audio');

  await pressButton('Start recording');

  expect(await screen.findByText('Microphone access is off')).toBeOnTheScreen();
});

test('the Exclusive switch is disabled until a price is set', async () => {
  await openCropStep();

  await pressButton('Next');

  // iOS's host switch has no accessibility state, so the component's own props are read.
  const switchProps = screen.UNSAFE_getAllByType(Switch).map(({ props }) => props);
  expect(switchProps[0]).toMatchObject({ 'aria-label': 'Exclusive', disabled: true });
  expect(screen.getByRole('button', { name: 'Set your price' })).toBeOnTheScreen();
});

test('discarding a draft deletes its staged file', async () => {
  await openCropStep();
  await pressButton('Back');

  fireEvent.press(await screen.findByText('Discard'));

  await waitFor(async () => expect(await localFiles.listIds()).toEqual([]));
});

test('a draft that is discarded during staging leaves no file', async () => {
  await renderApp({ user: await fixtures.createUser(), adapters });
  const draftId = createDraft('image');

  const staging = addAssets(draftId, [createPhotoAsset(), createPhotoAsset()]);
  removeDraft(draftId);
  await staging;

  expect(await localFiles.listIds()).toEqual([]);
});

test('a photo is uploaded by the phone’s file adapter, scheduled and opened for editing', async () => {
  await openCropStep();
  await pressButton('Next');
  fireEvent.changeText(screen.getByLabelText('Caption'), 'Soon');
  fireEvent(screen.getByLabelText('Post later'), 'valueChange', true);

  await pressButton('Schedule');
  await pressButton(/^Soon/);

  expect(await screen.findByRole('button', { name: 'Save changes' })).toBeOnTheScreen();
});

test('a screen reader can move a trim handle', async () => {
  const { navigate } = await renderApp({ user: await fixtures.createUser(), adapters });
  const draftId = await act(async () => createDraft('story'));
  await act(async () =>
    updateDraft(draftId, { files: [{ id: 'clip.mp4', mediaType: 'video', durationSec: 8 }] }),
  );
  await navigate('Compose', { draftId });
  fireEvent(await screen.findByTestId('timeline-track'), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });

  fireEvent(screen.getByLabelText('Start'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByText(/0:07 selected/)).toBeOnTheScreen();
});

test('a photo taken while Android ended the app is added to the open draft', async () => {
  const user = await openComposer('Image');
  screen.unmount();
  getPendingResultAsync.mockResolvedValueOnce({ assets: [createPhotoAsset()] });

  await renderApp({ user, route: 'Drafts' });

  expect(await screen.findByRole('button', { name: /^Image/ })).toBeOnTheScreen();
});

test('a photo is removed only after a confirmation', async () => {
  await openCropStep();

  await pressButton('Remove photo');
  expect(await localFiles.listIds()).toHaveLength(1);
  await pressButton('Remove');

  expect(await screen.findByRole('button', { name: 'Choose from library' })).toBeOnTheScreen();
});

test('the empty story ring opens the story composer', async () => {
  await renderApp({ user: await fixtures.createUser(), adapters });

  await pressButton('Add a story');

  expect(await screen.findByText('Add to your story')).toBeOnTheScreen();
});

test('a picker that fails is explained', async () => {
  await openComposer('Image');
  launchImageLibraryAsync.mockRejectedValueOnce(new Error('no space left on device'));

  await pressButton('Choose from library');

  expect(await screen.findByText(/Check that your phone has free space/)).toBeOnTheScreen();
});
