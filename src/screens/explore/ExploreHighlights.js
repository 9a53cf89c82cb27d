import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { MINUTE_MS } from '../../../functions/common/time';
import { SnapCarousel } from '../../components/explore/SnapCarousel';
import { TrendingTopics } from '../../components/explore/TrendingTopics';
import { SessionRow } from '../../components/live/SessionRow';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { useCurrentTime } from '../../hooks/time';
import { spacing } from '../../theme';
import { addTopicCovers } from '../../utils/topicCovers';

/** The sections above Explore's grid. `query` is the paged query of `getExplore`. */
export function ExploreHighlights({ query }) {
  const navigation = useNavigation();
  const now = useCurrentTime(MINUTE_MS);

  if (query.isLoading) {
    return (
      <View style={styles.sections}>
        <Skeleton width="35%" height={12} />
        <Skeleton height={122} radius="card" />
      </View>
    );
  }
  if (!query.firstPage) return null;

  const { trendingTopics, liveSessions, items } = query.firstPage;
  return (
    <View style={styles.sections}>
      <TrendingTopics
        topics={addTopicCovers(trendingTopics, items)}
        onOpenTopic={(tag) => navigation.push('Hashtag', { tag })}
      />
      <SnapCarousel
        title="Live and upcoming"
        items={liveSessions}
        renderItem={(session) => (
          <SessionRow
            session={session}
            now={now}
            onPress={() => navigation.navigate('Session', { sessionId: session.id })}
            style={styles.session}
          />
        )}
      />
      {items.length > 0 && <Section title="Popular now" />}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg, paddingVertical: spacing.sm, paddingHorizontal: spacing.gutter },
  session: { flexGrow: 1 },
});
