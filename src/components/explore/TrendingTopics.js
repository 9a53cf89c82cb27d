import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Section } from '../Section';
import { TopicRow } from './TopicRow';

const COLLAPSED_TOPIC_COUNT = 3;

export function TrendingTopics({ topics, onOpenTopic }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (topics.length === 0) return null;

  const shownTopics = isExpanded ? topics : topics.slice(0, COLLAPSED_TOPIC_COUNT);
  return (
    <Section title="Trending today">
      <Card style={styles.card}>
        {shownTopics.map((topic, index) => (
          <TopicRow
            key={topic.tag}
            topic={topic}
            rank={index + 1}
            onPress={() => onOpenTopic(topic.tag)}
          />
        ))}
        {topics.length > COLLAPSED_TOPIC_COUNT && (
          <Button
            label={isExpanded ? 'Show fewer topics' : `Show all ${topics.length} topics`}
            variant="text"
            isCompact
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
});
