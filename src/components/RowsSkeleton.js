import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Skeleton } from './Skeleton';

export function RowsSkeleton({ rowCount = 7 }) {
  return Array.from({ length: rowCount }, (_, index) => (
    <View key={index} style={styles.row}>
      <Skeleton width={48} height={48} radius="full" />
      <View style={styles.lines}>
        <Skeleton width="55%" height={14} />
        <Skeleton width="35%" height={12} />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  lines: { flex: 1, gap: spacing.sm },
});
