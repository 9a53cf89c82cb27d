import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { INTERESTS } from '../../../functions/common/interests';
import { ChipRow } from '../../components/ChipRow';
import { useExplorePosts } from '../../hooks/discovery/useExplore';
import { useOwnProfile } from '../../hooks/useAccount';
import { spacing } from '../../theme';
import { INTEREST_ICONS } from '../../theme/interestIcons';
import { capitalizeWord } from '../../utils/format';
import { PostGrid } from '../post/PostGrid';
import { ExploreHighlights } from './ExploreHighlights';
import { NoTopicPosts } from './NoTopicPosts';

const ALL_INTERESTS = '';

export function ExploreOverview() {
  const [interest, setInterest] = useState(ALL_INTERESTS);
  const postsQuery = useExplorePosts(interest);
  const ownInterests = useOwnProfile().interests;
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const interestOptions = [...new Set([ALL_INTERESTS, ...ownInterests, ...INTERESTS])].map(
    (value) => ({ value, label: capitalizeWord(value) || 'All', icon: INTEREST_ICONS[value] }),
  );

  return (
    <>
      <ChipRow
        options={interestOptions}
        value={interest}
        onChange={setInterest}
        style={styles.interests}
      />
      <PostGrid
        key={interest}
        ref={listRef}
        query={postsQuery}
        source="explore"
        ListHeaderComponent={
          interest === ALL_INTERESTS ? <ExploreHighlights query={postsQuery} /> : null
        }
        emptyView={<NoTopicPosts tag={interest} />}
      />
    </>
  );
}

const styles = StyleSheet.create({ interests: { marginBottom: spacing.sm } });
