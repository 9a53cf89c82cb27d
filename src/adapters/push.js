import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';

const CHANNEL_ID_STORAGE_KEY = 'fondly:pushChannelId';
const CHANNEL_ID_PREFIX = 'activity-';

/**
 * @typedef {object} Push
 * @property {() => Promise<?{ token: string, platform: 'ios' | 'android', channelId: ?string }>} register
 *   Asks for permission and resolves with the native device token, or with null when permission is
 *   denied. `channelId` is the Android channel that this sign-in's messages must name.
 * @property {() => Promise<void>} unregister Stops the display of messages, dismisses those shown and
 *   invalidates the token. On Android the last step rejects without a network.
 * @property {() => Promise<boolean>} isDenied
 * @property {(onOpen: (data: object) => void, recipientId: string) => Function} onMessage Shows the
 *   messages of `recipientId` in the foreground, and reports each that the user opens, including one
 *   that launched the app. Returns the unsubscribe function.
 */

/** @type {Push} */
export const push = {
  async register() {
    // Android shows the permission prompt only after a channel exists. iOS resolves with null.
    const channel = await setChannel(await getChannelId(), Notifications.AndroidImportance.DEFAULT);
    const currentPermission = await Notifications.getPermissionsAsync();
    const { granted } =
      !currentPermission.granted && currentPermission.canAskAgain
        ? await Notifications.requestPermissionsAsync()
        : currentPermission;
    if (!granted) return null;
    const { data: token, type: platform } = await Notifications.getDevicePushTokenAsync();
    return { token, platform, channelId: channel?.id ?? null };
  },

  async unregister() {
    await AsyncStorage.removeItem(CHANNEL_ID_STORAGE_KEY);
    const channelIds = (await Notifications.getNotificationChannelsAsync())
      .map(({ id }) => id)
      .filter((id) => id.startsWith(CHANNEL_ID_PREFIX));
    // Blocking needs no network. A channel must outlive its token, because expo-notifications shows
    // the messages of a missing channel on a fallback channel.
    for (const id of channelIds) await setChannel(id, Notifications.AndroidImportance.NONE);
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
    for (const id of channelIds) await Notifications.deleteNotificationChannelAsync(id);
  },

  async isDenied() {
    return !(await Notifications.getPermissionsAsync()).granted;
  },

  onMessage(onOpen, recipientId) {
    const isForRecipient = (notification) => getData(notification)?.recipientId === recipientId;

    function handleResponse({ notification }) {
      Notifications.clearLastNotificationResponse();
      if (isForRecipient(notification)) onOpen(getData(notification));
    }

    Notifications.setNotificationHandler({
      handleNotification: async (notification) => ({
        shouldShowBanner: isForRecipient(notification),
        shouldShowList: isForRecipient(notification),
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);

    return () => {
      // Without a handler, no message is shown in the foreground.
      Notifications.setNotificationHandler(null);
      subscription.remove();
    };
  },
};

/** An app can lower a channel's importance but never raise it, so each sign-in has a new channel. */
async function getChannelId() {
  const storedId = await AsyncStorage.getItem(CHANNEL_ID_STORAGE_KEY);
  if (storedId) return storedId;
  const channelId = `${CHANNEL_ID_PREFIX}${randomUUID()}`;
  await AsyncStorage.setItem(CHANNEL_ID_STORAGE_KEY, channelId);
  return channelId;
}

function setChannel(channelId, importance) {
  return Notifications.setNotificationChannelAsync(channelId, { name: 'Activity', importance });
}

function getData(notification) {
  return notification.request.content.data;
}
