import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';
import { EmptyView } from '../../components/EmptyView';
import { ExpandableList } from '../../components/explore/ExpandableList';
import { TopicRow } from '../../components/explore/TopicRow';
import { RowsSkeleton } from '../../components/RowsSkeleton';
import { Section } from '../../components/Section';
import { useSearchResults } from '../../hooks/discovery/useExplore';
import { spacing } from '../../theme';
import { addTopicCovers } from '../../utils/topicCovers';
import { PostGrid } from '../post/PostGrid';
import { FollowableUserRow } from '../profile/FollowableUserRow';

export function SearchResults({ text, onOpenResult }) {
  const navigation = useNavigation();
  const resultsQuery = useSearchResults(text);
  const { creators = [], topics = [], items = [] } = resultsQuery.firstPage ?? {};

  function openTopic(tag) {
    onOpenResult();
    navigation.push('Hashtag', { tag });
  }

  const matches = (
    <View style={styles.matches}>
      {creators.length > 0 && (
        <Section title="Creators">
          <ExpandableList items={creators} itemsName="creators">
            {(shownCreators) =>
              shownCreators.map((creator) => (
                <FollowableUserRow key={creator.id} user={creator} onOpen={onOpenResult} />
              ))
            }
          </ExpandableList>
        </Section>
      )}
      {topics.length > 0 && (
        <Section title="Hashtags">
          {addTopicCovers(topics, items).map((topic) => (
            <TopicRow key={topic.tag} topic={topic} onPress={() => openTopic(topic.tag)} />
          ))}
        </Section>
      )}
      {items.length > 0 && <Section title="Posts" />}
    </View>
  );
  const skeleton = (
    <View style={styles.skeleton}>
      <RowsSkeleton />
    </View>
  );
  // Placeholder data is the previous text's result, which says nothing about this one.
  const emptyView = resultsQuery.isPlaceholderData ? (
    skeleton
  ) : (
    <EmptyView
      icon={SearchX}
      tone="neutral"
      title={`No results for “${text}”`}
      message="Check the spelling, or try a shorter name or another hashtag."
    />
  );

  return (
    <PostGrid
      query={resultsQuery}
      source="explore"
      ListHeaderComponent={matches}
      emptyView={creators.length + topics.length === 0 ? emptyView : null}
      skeleton={skeleton}
    />
  );
}

const styles = StyleSheet.create({
  matches: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  skeleton: { paddingHorizontal: spacing.gutter },
});
