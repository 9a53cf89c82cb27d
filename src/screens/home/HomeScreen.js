import { ScreenLayout } from '../../components/ScreenLayout';

export function HomeScreen() {
  return <ScreenLayout title="Home" />;
}
