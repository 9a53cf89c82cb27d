import * as Notifications from 'expo-notifications';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

/**
 * @typedef {object} Push
 * @property {() => Promise<?{ token: string, platform: 'ios' | 'android' }>} register Asks for
 *   permission and resolves with the native device token, or with null when permission is denied.
 * @property {() => Promise<void>} unregister Invalidates the token and dismisses shown messages.
 * @property {() => Promise<boolean>} isDenied
 * @property {(onOpen: (data: object) => void) => Function} onMessage Reports each message that the
 *   user opens, including one that launched the app. Returns the unsubscribe function.
 */

/** @type {Push} */
export const push = {
  async register() {
    // Android shows the permission prompt only after a channel exists. iOS ignores this call.
    await Notifications.setNotificationChannelAsync('default', {
      name: 'Activity',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    const currentPermission = await Notifications.getPermissionsAsync();
    const { granted } =
      !currentPermission.granted && currentPermission.canAskAgain
        ? await Notifications.requestPermissionsAsync()
        : currentPermission;
    if (!granted) return null;
    const { data: token, type: platform } = await Notifications.getDevicePushTokenAsync();
    return { token, platform };
  },

  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  async isDenied() {
    return !(await Notifications.getPermissionsAsync()).granted;
  },

  onMessage(onOpen) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      onOpen(response.notification.request.content.data);
    }

    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
