import { Linking } from 'react-native';
import { EmptyView } from './EmptyView';

/** Explains a denied permission and links to the phone's Settings. */
export function PermissionNotice({ icon, title, message }) {
  return (
    <EmptyView
      icon={icon}
      title={title}
      message={message}
      actionLabel="Open Settings"
      onAction={() => Linking.openSettings()}
    />
  );
}
