import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { SnapCarousel } from './SnapCarousel';
import { TopicRow } from './TopicRow';

const TOPICS_PER_CARD = 2;

export function TrendingTopics({ topics, onOpenTopic }) {
  const rankedTopics = topics.map((topic, index) => ({ ...topic, rank: index + 1 }));
  const topicGroups = Array.from(
    { length: Math.ceil(topics.length / TOPICS_PER_CARD) },
    (_, index) => rankedTopics.slice(index * TOPICS_PER_CARD, (index + 1) * TOPICS_PER_CARD),
  );

  return (
    <SnapCarousel
      title="Trending today"
      items={topicGroups}
      renderItem={(group) => (
        <Card style={styles.card}>
          {group.map((topic) => (
            <TopicRow key={topic.tag} topic={topic} onPress={() => onOpenTopic(topic.tag)} />
          ))}
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: spacing.sm, padding: spacing.sm } });
