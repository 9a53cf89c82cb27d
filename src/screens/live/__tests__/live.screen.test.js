import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { mediaDevices, permissions, RTCPeerConnection } from 'react-native-webrtc';
import { REMINDER_LEAD_MS } from '../../../../functions/common/liveSessions';
import { DAY_MS } from '../../../../functions/common/time';
import { fixtures, renderApp, setOnline } from '../../../../test/support/renderApp';
import * as roomService from '../../../services/roomService';

const findButton = (name) => screen.findByRole('button', { name });
const getCapturedStream = () => mediaDevices.getUserMedia.mock.results.at(-1).value;

async function pressButton(name) {
  fireEvent.press(await findButton(name));
}

async function renderGoLive() {
  const user = await fixtures.createUser();
  await renderApp({ user, route: 'GoLive', params: { type: 'video' } });
}

async function renderSession(session, user) {
  const viewer = user ?? (await fixtures.createUser());
  await renderApp({ user: viewer, route: 'Session', params: { sessionId: session.id } });
  return viewer;
}

jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');

beforeEach(() => jest.clearAllMocks());

describe('Go Live', () => {
  test('a denied camera links to Settings', async () => {
    permissions.request.mockResolvedValueOnce(false);
    permissions.query.mockResolvedValueOnce('denied');
    await renderGoLive();

    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('is disabled offline', async () => {
    await renderGoLive();
    await findButton('Flip camera');

    await setOnline(false);

    expect(await findButton('Go live')).toBeDisabled();
  });

  test('flipping asks for the rear camera', async () => {
    await renderGoLive();

    await pressButton('Flip camera');

    const [track] = (await getCapturedStream()).getVideoTracks();
    expect(track.applyConstraints.mock.calls).toMatchObject([[{ facingMode: 'environment' }]]);
  });

  test('a scheduled room is created for later', async () => {
    await renderGoLive();
    fireEvent.changeText(screen.getByLabelText('Title'), 'Studio tour');
    await pressButton('Later');

    await pressButton('Schedule');

    expect(await findButton('Cancel room')).toBeOnTheScreen();
  });

  test('a start time in the past is explained', async () => {
    await renderGoLive();
    fireEvent.changeText(screen.getByLabelText('Title'), 'Studio tour');
    await pressButton('Later');
    await pressButton('Hour earlier');

    await pressButton('Schedule');

    expect(await screen.findByText('Choose a time within the next 30 days.')).toBeOnTheScreen();
  });
});

test('a host starts a scheduled room from its preview', async () => {
  const session = await fixtures.scheduleSession({ scheduledAt: Date.now() + DAY_MS });
  await renderSession(session, { id: session.hostId });
  await pressButton('Start now');
  await findButton('Flip camera');

  await pressButton('Go live');

  expect(await findButton('End')).toBeOnTheScreen();
});

test('a host is promised no reminder once its time has passed', async () => {
  const session = await fixtures.scheduleSession({ scheduledAt: Date.now() + REMINDER_LEAD_MS });

  await renderSession(session, { id: session.hostId });

  expect(await screen.findByText('Start it whenever you’re ready.')).toBeOnTheScreen();
});

test('a viewer sets a reminder for a scheduled room', async () => {
  await renderSession(await fixtures.scheduleSession({ scheduledAt: Date.now() + DAY_MS }));

  await pressButton('Remind me');

  expect(await findButton('Reminder set')).toBeOnTheScreen();
});

test('a room plays on the loudspeaker, under a foreground service on Android', async () => {
  await renderSession(await fixtures.startSession({ type: 'audio', title: 'Jam' }));

  await waitFor(() => expect(InCallManager.start).toHaveBeenCalledWith({ media: 'video' }));

  const expectedCalls = Platform.OS === 'android' ? [['Jam', false]] : [];
  expect(globalThis.expo.modules.LiveRoomService.start.mock.calls).toEqual(expectedCalls);
});

test('ending a stream releases the camera and shows the summary', async () => {
  const session = await fixtures.startSession();
  await renderSession(session, { id: session.hostId });
  await findButton('Flip camera');

  await pressButton('End');
  await pressButton('End now');

  expect(await screen.findByLabelText('Earned: $0.00')).toBeOnTheScreen();
  expect((await getCapturedStream()).release).toHaveBeenCalledTimes(1);
  expect(InCallManager.stop).toHaveBeenCalled();
});

test('a host who opens another room stays live in their own', async () => {
  const [session, otherSession] = [await fixtures.startSession(), await fixtures.startSession()];
  const options = { route: 'Session', params: { sessionId: session.id } };
  const { navigate } = await renderApp({ user: { id: session.hostId }, ...options });
  await findButton('End');

  await navigate('Session', { sessionId: otherSession.id });
  await screen.findByText('You’re live right now');
  await pressButton('Go back');

  expect(await findButton('End')).toBeOnTheScreen();
});

test('the chat field and Send are inside the view that avoids the keyboard', async () => {
  await renderSession(await fixtures.startSession());
  await findButton('Send');

  const avoidingView = screen
    .UNSAFE_getAllByType(KeyboardAvoidingView)
    .findLast(({ props }) => props.behavior === 'padding');

  expect(within(avoidingView).getByLabelText('Chat message')).toBeOnTheScreen();
  expect(within(avoidingView).getByLabelText('Send')).toBeOnTheScreen();
});

test("chat hides blocked users and the host's hidden words", async () => {
  const [host, viewer, blocked, other] = await Promise.all(
    Array.from({ length: 4 }, () => fixtures.createUser()),
  );
  await fixtures.updateDocument(`users/${host.id}/preferences/safety`, { hiddenWords: 'spoiler' });
  await fixtures.blockUser(viewer, blocked.id);
  const session = await fixtures.startSession({ host });
  await fixtures.sendChatMessage(blocked, session.id, 'from a blocked user');
  await fixtures.sendChatMessage(other, session.id, 'big SPOILER');
  await fixtures.sendChatMessage(other, session.id, 'hello');

  await renderSession(session, viewer);

  expect(await screen.findByText('hello')).toBeOnTheScreen();
  expect(screen.queryByText('from a blocked user')).toBeNull();
  expect(screen.queryByText('big SPOILER')).toBeNull();
});

test('a muted chat disables the field', async () => {
  const session = await fixtures.startSession();
  const mute = { sessionId: session.id, isChatMuted: true };
  await fixtures.call({ id: session.hostId }, 'setSessionChatMuted', mute);

  await renderSession(session);

  expect(await screen.findByPlaceholderText('Chat is muted')).toBeDisabled();
});

test('a chat message can be reported', async () => {
  const session = await fixtures.startSession();
  await fixtures.sendChatMessage(
    await fixtures.createUser({ displayName: 'Al' }),
    session.id,
    'spam',
  );
  await renderSession(session);
  await pressButton('Al: spam');

  fireEvent.press(screen.getByRole('menuitem', { name: 'Report message' }));

  expect(await screen.findByRole('heading', { name: /Report/ })).toBeOnTheScreen();
});

test('a love without credits opens the Love Store', async () => {
  await renderSession(await fixtures.startSession());
  await findButton('0 loves left. Get more');

  await pressButton('Send a love');

  expect(await screen.findByRole('heading', { name: 'Love Store' })).toBeOnTheScreen();
});

test('a removed viewer can join again', async () => {
  const session = await fixtures.startSession();
  await fixtures.sendChatMessage({ id: session.hostId }, session.id, 'welcome');
  const viewer = await renderSession(session);
  // The emulator can drop a write that commits while the room's listeners are registering.
  await screen.findByText('welcome');
  const removal = { sessionId: session.id, userId: viewer.id, action: 'remove' };
  await fixtures.call({ id: session.hostId }, 'moderateMember', removal);

  await pressButton('Join again');

  expect(await findButton('Send a love')).toBeOnTheScreen();
});

test('the viewer list names those present', async () => {
  const session = await fixtures.startSession();
  await fixtures.joinSession(await fixtures.createUser({ displayName: 'Priya' }), session.id);
  await renderSession(session);

  await pressButton('2 viewers');

  expect(await findButton('Options for Priya')).toBeOnTheScreen();
});

test('a host whose camera fails in the room can retry', async () => {
  const session = await fixtures.startSession();
  mediaDevices.getUserMedia.mockRejectedValueOnce(new Error('the camera is in use'));
  await renderSession(session, { id: session.hostId });

  await pressButton('Retry');

  expect(await findButton('Flip camera')).toBeOnTheScreen();
});

test('a full room says so', async () => {
  const session = await fixtures.startSession();
  await fixtures.updateDocument(`sessions/${session.id}`, { capacity: 0 });

  await renderSession(session);

  expect(await screen.findByText('This room is full')).toBeOnTheScreen();
});

test('a viewer connects although their listener missed the publication', async () => {
  const session = await fixtures.startSession();
  const hostPath = `sessions/${session.id}/members/${session.hostId}`;
  const staleHost = await fixtures.getDocument(hostPath);
  await fixtures.updateDocument(hostPath, { publicationId: 'publication' });
  jest.spyOn(roomService, 'listenToMembers').mockImplementationOnce((_sessionId, { onData }) => {
    onData([staleHost]);
    return () => {};
  });

  await renderSession(session);

  await waitFor(() => expect(RTCPeerConnection).toHaveBeenCalled());
});
