import { useScrollToTop } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRef } from 'react';
import { EmptyView } from '../../components/EmptyView';
import { useFeed } from '../../hooks/discovery/useFeed';
import { PostFeed } from '../post/PostFeed';
import { FeedHeader } from './FeedHeader';

export function ForYouFeed({ navigation }) {
  const feedQuery = useFeed('forYou');
  const listRef = useRef(null);
  useScrollToTop(listRef);

  return (
    <PostFeed
      ref={listRef}
      query={feedQuery}
      source="forYou"
      ListHeaderComponent={<FeedHeader firstPage={feedQuery.firstPage} />}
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
