import { ScreenLayout } from '../../components/ScreenLayout';

export function ExploreScreen() {
  return <ScreenLayout title="Explore" />;
}
