import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Skeleton } from '../Skeleton';

export function OfferSkeleton() {
  return (
    <View style={styles.skeleton}>
      <View style={styles.header}>
        <Skeleton width={72} height={72} radius="full" />
        <Skeleton width="50%" height={44} />
      </View>
      <Skeleton width="100%" height={108} radius="card" />
      <Skeleton width="100%" height={sizes.control} radius="control" />
      <Skeleton width="100%" height={80} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
