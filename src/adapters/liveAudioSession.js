import { requireNativeModule } from 'expo';
import { AppRegistry, PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

const BLUETOOTH_PERMISSION_API_LEVEL = 31;
const isAndroid = Platform.OS === 'android';

let activeSession = null;
let bluetoothRequest;

// LiveRoomService runs this task, and Android fires timers in the background only while it is pending.
if (isAndroid) AppRegistry.registerHeadlessTask('LiveRoom', () => async () => activeSession?.ended);

export async function startAudioSession({ title, usesMicrophone }) {
  activeSession ??= createSession();
  if (isAndroid) {
    await requireNativeModule('LiveRoomService').start(title, usesMicrophone);
    await requestBluetoothOnce();
  }
  // With `video`, sound goes to a connected headset or else the loudspeaker, never the earpiece.
  if (activeSession) InCallManager.start({ media: 'video' });
}

export async function stopAudioSession() {
  activeSession?.end();
  activeSession = null;
  InCallManager.stop();
  if (isAndroid) await requireNativeModule('LiveRoomService').stop();
}

function createSession() {
  const session = {};
  session.ended = new Promise((resolve) => {
    session.end = resolve;
  });
  return session;
}

/** Without this permission a Bluetooth headset is not used. A refusal changes nothing else. */
async function requestBluetoothOnce() {
  if (Platform.Version < BLUETOOTH_PERMISSION_API_LEVEL) return;
  bluetoothRequest ??= PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
  await bluetoothRequest;
}
