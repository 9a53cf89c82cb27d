import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Card } from '../Card';
import { RowsSkeleton } from '../RowsSkeleton';
import { Skeleton } from '../Skeleton';

const CARD_COUNT = 3;

export function SubscriptionsSkeleton() {
  return (
    <View style={styles.cards}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <RowsSkeleton rowCount={1} />
          <Skeleton width="70%" height={36} />
          <Skeleton width="100%" height={sizes.touchTarget} radius="full" />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.sm } });
