import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ChipRow } from '../../components/ChipRow';
import { EmptyView } from '../../components/EmptyView';
import { useFeed, useFollowingFeedInvalidation } from '../../hooks/discovery/useFeed';
import { spacing } from '../../theme';
import { HomeFeed } from './HomeFeed';
import { SuggestedCreators } from './SuggestedCreators';

const FILTER_OPTIONS = [
  { value: 'following', label: 'Everyone' },
  { value: 'subscriptions', label: 'Subscriptions', icon: Star },
];

export function FollowingFeed({ navigation }) {
  const [feed, setFeed] = useState('following');
  const feedQuery = useFeed(feed);
  const unfilteredQuery = useFeed('following');
  useFollowingFeedInvalidation();

  // The story bar always comes from the unfiltered feed.
  const refreshFeeds = () =>
    Promise.all([feedQuery.refresh(), feed !== 'following' && unfilteredQuery.refresh()]);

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
    <HomeFeed
      query={{ ...feedQuery, refresh: refreshFeeds }}
      source="following"
      storyBarPage={unfilteredQuery.firstPage}
      filter={
        <ChipRow options={FILTER_OPTIONS} value={feed} onChange={setFeed} style={styles.filter} />
      }
      emptyView={emptyViews[feed]}
    />
  );
}

const styles = StyleSheet.create({ filter: { marginBottom: spacing.sm } });
