import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Skeleton } from './Skeleton';

export function CardsSkeleton({ heights = [148, 148, 148] }) {
  return (
    <View style={styles.cards}>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} radius="card" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.md } });
