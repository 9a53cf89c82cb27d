import { useScrollToTop } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ChipRow } from '../../components/ChipRow';
import { EmptyView } from '../../components/EmptyView';
import { useFeed, useFollowingFeedInvalidation } from '../../hooks/discovery/useFeed';
import { spacing } from '../../theme';
import { PostFeed } from '../post/PostFeed';
import { FeedHeader } from './FeedHeader';
import { SuggestedCreators } from './SuggestedCreators';

const FILTER_OPTIONS = [
  { value: 'following', label: 'Everyone' },
  { value: 'subscriptions', label: 'Subscriptions', icon: Star },
];

export function FollowingFeed({ navigation }) {
  const [feed, setFeed] = useState('following');
  const feedQuery = useFeed(feed);
  // Keeps the story bar on screen while the filtered feed loads.
  const unfilteredPage = useFeed('following').firstPage;
  const listRef = useRef(null);
  useScrollToTop(listRef);
  useFollowingFeedInvalidation();

  const emptyViews = {
    following: <SuggestedCreators feedQuery={feedQuery} />,
    subscriptions: (
      <EmptyView
        icon={Star}
        tone="credit"
        title="No posts from subscriptions"
        message="Subscribe to a creator and everything they post collects here."
        actionLabel="Find creators"
        onAction={() => navigation.navigate('Explore')}
      />
    ),
  };

  return (
    <PostFeed
      ref={listRef}
      query={feedQuery}
      source="following"
      emptyView={emptyViews[feed]}
      ListHeaderComponent={
        <FeedHeader firstPage={feedQuery.firstPage ?? unfilteredPage}>
          <ChipRow options={FILTER_OPTIONS} value={feed} onChange={setFeed} style={styles.filter} />
        </FeedHeader>
      }
    />
  );
}

const styles = StyleSheet.create({ filter: { marginBottom: spacing.sm } });
