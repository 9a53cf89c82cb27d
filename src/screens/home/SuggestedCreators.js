import { useNavigation } from '@react-navigation/native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BookUser from 'lucide-react-native/icons/book-user';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { ListRow } from '../../components/ListRow';
import { useIsFollowPending } from '../../hooks/discovery/useFollow';
import { useOwnProfile } from '../../hooks/useAccount';
import { spacing } from '../../theme';
import { SuggestedCreatorCard } from './SuggestedCreatorCard';

const MAX_TWO_COLUMN_FONT_SCALE = 1.5;

/** Fills an empty Following feed. It stays after a follow, so that several can be made in a row. */
export function SuggestedCreators({ feedQuery }) {
  const navigation = useNavigation();
  const { followingCount } = useOwnProfile();
  const [initialFollowingCount] = useState(followingCount);
  const isFollowPending = useIsFollowPending();
  const { fontScale } = useWindowDimensions();
  const cardStyle = { width: fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '48.8%' };
  const creators = feedQuery.firstPage.suggestedCreators;

  if (creators.length === 0) {
    return (
      <EmptyView
        icon={Users}
        title="No posts yet"
        message="Posts from the people you follow appear here, newest first."
        actionLabel="Find creators"
        onAction={() => navigation.navigate('Explore')}
      />
    );
  }

  return (
    <View style={styles.list}>
      <View style={styles.intro}>
        <View style={styles.introText}>
          <AppText variant="heading" role="heading">
            Suggested creators
          </AppText>
          <AppText variant="caption" color="textMuted">
            Follow a few to fill your feed.
          </AppText>
        </View>
        {followingCount > initialFollowingCount && (
          <Button
            label="See posts"
            icon={ArrowUp}
            isCompact
            isLoading={isFollowPending || feedQuery.isFetching}
            onPress={feedQuery.refresh}
          />
        )}
      </View>
      <View style={styles.grid}>
        {creators.map((creator) => (
          <SuggestedCreatorCard key={creator.id} creator={creator} style={cardStyle} />
        ))}
      </View>
      <ListRow
        icon={BookUser}
        title="Find friends"
        subtitle="See which of your contacts are here"
        onPress={() => navigation.navigate('FindFriends')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  intro: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  introText: { flexGrow: 1, flexShrink: 1 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
});
