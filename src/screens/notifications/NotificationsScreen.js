import { ScreenLayout } from '../../components/ScreenLayout';

export function NotificationsScreen() {
  return <ScreenLayout title="Notifications" />;
}
