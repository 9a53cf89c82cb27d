import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { Section } from '../Section';
import { ExpandableList } from './ExpandableList';
import { TopicRow } from './TopicRow';

export function TrendingTopics({ topics, onOpenTopic }) {
  if (topics.length === 0) return null;

  const renderTopic = (topic, index) => (
    <TopicRow
      key={topic.tag}
      topic={topic}
      rank={index + 1}
      onPress={() => onOpenTopic(topic.tag)}
    />
  );
  return (
    <Section title="Trending today">
      <Card style={styles.card}>
        <ExpandableList items={topics} itemsName="topics">
          {(shownTopics) => shownTopics.map(renderTopic)}
        </ExpandableList>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
});
