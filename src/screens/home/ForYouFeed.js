import Sparkles from 'lucide-react-native/icons/sparkles';
import { EmptyView } from '../../components/EmptyView';
import { getCachedFirstPage, useFeed } from '../../hooks/discovery/useFeed';
import { HomeFeed } from './HomeFeed';

export function ForYouFeed({ navigation }) {
  const feedQuery = useFeed('forYou');

  return (
    <HomeFeed
      query={feedQuery}
      source="forYou"
      storyBarPage={feedQuery.firstPage ?? getCachedFirstPage('following')}
      emptyView={
        <EmptyView
          icon={Sparkles}
          title="Nothing here yet"
          message="Be the first to post. Every love it gets pays you."
          actionLabel="Create a post"
          onAction={() => navigation.navigate('Create')}
        />
      }
    />
  );
}
