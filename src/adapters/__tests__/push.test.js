import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { push } from '../push';

const mockImportancesByChannelId = new Map();

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  // As on Android, the importance of an existing channel can only be lowered.
  async setNotificationChannelAsync(id, { importance }) {
    const currentImportance = mockImportancesByChannelId.get(id) ?? Infinity;
    mockImportancesByChannelId.set(id, Math.min(importance, currentImportance));
    return { id };
  },
  getNotificationChannelsAsync: async () =>
    [...mockImportancesByChannelId.keys()].map((id) => ({ id })),
  deleteNotificationChannelAsync: async (id) => mockImportancesByChannelId.delete(id),
  getPermissionsAsync: async () => ({ granted: true }),
  getDevicePushTokenAsync: async () => ({ data: 'token', type: 'android' }),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
}));

const { DEFAULT, NONE } = Notifications.AndroidImportance;

const createNotification = (recipientId) => ({ request: { content: { data: { recipientId } } } });
const getForegroundHandler = () => Notifications.setNotificationHandler.mock.lastCall[0];

async function unregisterOffline() {
  Notifications.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('no network'));
  await expect(push.unregister()).rejects.toThrow('no network');
}

beforeEach(async () => {
  jest.clearAllMocks();
  mockImportancesByChannelId.clear();
  await AsyncStorage.clear();
});

test('a repeated registration keeps its channel', async () => {
  const expected = await push.register();

  expect(await push.register()).toEqual(expected);
});

test('an offline sign-out blocks the channel and dismisses its messages', async () => {
  const { channelId } = await push.register();

  await unregisterOffline();

  expect(mockImportancesByChannelId.get(channelId)).toBe(NONE);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('the sign-in after an offline sign-out has a channel that is not blocked', async () => {
  await push.register();
  await unregisterOffline();

  const { channelId } = await push.register();

  expect(mockImportancesByChannelId.get(channelId)).toBe(DEFAULT);
});

test("invalidating the token deletes the push channels and no other feature's", async () => {
  mockImportancesByChannelId.set('playback', DEFAULT);
  await push.register();

  await push.unregister();

  expect([...mockImportancesByChannelId]).toEqual([['playback', DEFAULT]]);
});

test.each([
  ['maya', true],
  ['sam', false],
])('with maya signed in, a foreground message for %s is shown: %s', async (userId, expected) => {
  push.onMessage(() => {}, 'maya');

  const behavior = await getForegroundHandler().handleNotification(createNotification(userId));

  expect(behavior).toMatchObject({ shouldShowBanner: expected, shouldShowList: expected });
});

test('no foreground message is shown after unsubscribing', () => {
  const unsubscribe = push.onMessage(() => {}, 'maya');

  unsubscribe();

  expect(getForegroundHandler()).toBeNull();
});

test("another account's message that launched the app opens nothing", () => {
  const onOpen = jest.fn();
  const response = { notification: createNotification('sam') };
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);

  push.onMessage(onOpen, 'maya');

  expect(onOpen).not.toHaveBeenCalled();
});
