import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { INTERESTS } from '../../../functions/common/interests';
import { ChipRow } from '../../components/ChipRow';
import { ExpandableList } from '../../components/explore/ExpandableList';
import { RecentSearches } from '../../components/explore/RecentSearches';
import { TrendingTopics } from '../../components/explore/TrendingTopics';
import { Section } from '../../components/Section';
import {
  clearRecentSearches,
  useExplorePosts,
  useRecentSearches,
} from '../../hooks/discovery/useExplore';
import { useOwnProfile } from '../../hooks/useAccount';
import { spacing } from '../../theme';
import { capitalizeWord } from '../../utils/format';
import { LiveSessionList } from '../live/LiveSessionList';
import { PostGrid } from '../post/PostGrid';
import { NoTopicPosts } from './NoTopicPosts';

const ALL_INTERESTS = '';

export function ExploreOverview({ onSearch }) {
  const navigation = useNavigation();
  const [interest, setInterest] = useState(ALL_INTERESTS);
  const postsQuery = useExplorePosts(interest);
  const recentSearches = useRecentSearches();
  const ownInterests = useOwnProfile().interests;
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const { trendingTopics = [], liveSessions = [] } = postsQuery.firstPage ?? {};
  const interestOptions = [...new Set([ALL_INTERESTS, ...ownInterests, ...INTERESTS])].map(
    (value) => ({ value, label: capitalizeWord(value) || 'All' }),
  );
  const overview = (
    <View style={styles.overview}>
      <RecentSearches texts={recentSearches} onSelect={onSearch} onClear={clearRecentSearches} />
      <View style={styles.sections}>
        <TrendingTopics
          topics={trendingTopics}
          onOpenTopic={(tag) => navigation.push('Hashtag', { tag })}
        />
        {liveSessions.length > 0 && (
          <Section title="Live and upcoming">
            <ExpandableList items={liveSessions} itemsName="rooms">
              {(sessions) => <LiveSessionList sessions={sessions} />}
            </ExpandableList>
          </Section>
        )}
        {postsQuery.data?.length > 0 && <Section title="Popular now" />}
      </View>
    </View>
  );

  return (
    <>
      <ChipRow options={interestOptions} value={interest} onChange={setInterest} />
      <PostGrid
        key={interest}
        ref={listRef}
        query={postsQuery}
        source="explore"
        ListHeaderComponent={interest === ALL_INTERESTS ? overview : null}
        emptyView={<NoTopicPosts tag={interest} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  overview: { paddingBottom: spacing.sm },
  sections: { gap: spacing.lg, paddingTop: spacing.lg, paddingHorizontal: spacing.gutter },
});
