import CameraOff from 'lucide-react-native/icons/camera-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import { Linking } from 'react-native';

const SETTINGS_ACTION = { actionLabel: 'Open Settings', onAction: () => Linking.openSettings() };

export const PERMISSION_PROBLEMS = {
  camera: {
    icon: CameraOff,
    title: 'Camera access is off',
    message: 'Fondly needs your camera so viewers can see you. Allow it in Settings.',
    ...SETTINGS_ACTION,
  },
  microphone: {
    icon: MicOff,
    title: 'Microphone access is off',
    message: 'Fondly needs your microphone so people can hear you. Allow it in Settings.',
    ...SETTINGS_ACTION,
  },
};

const FAILURES = {
  video: { icon: CameraOff, title: 'Your camera didn’t start' },
  audio: { icon: MicOff, title: 'Your microphone didn’t start' },
};

/** Returns why `useLocalStream` has no stream, as the props of `EmptyView`, or null. */
export function getCaptureProblem({ type, deniedPermission, hasFailed, retryCapture }) {
  if (deniedPermission) return PERMISSION_PROBLEMS[deniedPermission];
  if (!hasFailed) return null;
  return {
    ...FAILURES[type],
    tone: 'danger',
    message: 'Another app may be using it. Close that app and try again.',
    actionLabel: 'Retry',
    onAction: retryCapture,
  };
}
