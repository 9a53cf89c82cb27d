import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

const TOKEN_STORAGE_KEY = 'fondly:dev:pushToken';

/** Implements `Push`. Its messages are those that the dev push gateway received for its token. */
export function createFakePush({ fixtures }) {
  const listeners = new Set();
  const getToken = () => AsyncStorage.getItem(TOKEN_STORAGE_KEY);

  return {
    async register() {
      const token = (await getToken()) ?? randomUUID();
      await AsyncStorage.setItem(TOKEN_STORAGE_KEY, token);
      return { token, platform: 'ios', channelId: null };
    },
    unregister: () => AsyncStorage.removeItem(TOKEN_STORAGE_KEY),
    isDenied: async () => false,
    onMessage(onOpen, recipientId) {
      const handleMessage = (data) => data.recipientId === recipientId && onOpen(data);
      listeners.add(handleMessage);
      return () => listeners.delete(handleMessage);
    },

    listMessages: async () => fixtures.listPushMessages(await getToken()),
    /** @param {'follow' | 'love' | 'subscriber' | 'comment' | 'live'} type */
    sendTestMessage: async (type) => fixtures.sendTestPush(await getToken(), type),
    /** Acts as a tap on the message in the phone's notification tray. */
    openMessage: ({ data }) => listeners.forEach((listener) => listener(data)),
  };
}
