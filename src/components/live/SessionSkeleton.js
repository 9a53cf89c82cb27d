import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Skeleton } from '../Skeleton';

export function SessionSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton width={96} height={96} radius="full" />
      <Skeleton width="35%" height={14} />
      <Skeleton width="65%" height={18} />
      <Skeleton width="50%" height={28} style={styles.status} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: spacing.md },
  status: { marginTop: spacing.xl },
});
