import { ScreenLayout } from '../../components/ScreenLayout';

export function OwnProfileScreen() {
  return <ScreenLayout title="OwnProfile" />;
}
