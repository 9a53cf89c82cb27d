import CameraOff from 'lucide-react-native/icons/camera-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import { EmptyView } from '../EmptyView';
import { PermissionNotice } from '../PermissionNotice';

const PERMISSION_NOTICES = {
  camera: {
    icon: CameraOff,
    title: 'Camera access is off',
    message: 'Fondly needs your camera so viewers can see you. Allow it in Settings.',
  },
  microphone: {
    icon: MicOff,
    title: 'Microphone access is off',
    message: 'Fondly needs your microphone so people can hear you. Allow it in Settings.',
  },
};

/** Explains why `useLocalStream` has no stream. It draws nothing while there is no problem. */
export function CaptureProblem({ capture: { deniedPermission, hasFailed, retry } }) {
  if (deniedPermission) return <PermissionNotice {...PERMISSION_NOTICES[deniedPermission]} />;
  if (!hasFailed) return null;
  return (
    <EmptyView
      icon={CameraOff}
      tone="danger"
      title="Your camera or microphone didn’t start"
      message="Another app may be using it. Close that app and try again."
      actionLabel="Retry"
      onAction={retry}
    />
  );
}
