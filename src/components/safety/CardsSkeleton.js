import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Skeleton } from '../Skeleton';

export function CardsSkeleton({ cardHeight = 148 }) {
  return (
    <View style={styles.cards}>
      {Array.from({ length: 3 }, (_, index) => (
        <Skeleton key={index} height={cardHeight} radius="card" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.sm } });
