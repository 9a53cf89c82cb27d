import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Skeleton } from '../Skeleton';

export function ProfileSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton height={160} radius="sheet" />
      <Skeleton width="55%" height={26} />
      <Skeleton width="30%" height={14} />
      <Skeleton width="90%" height={14} />
      <Skeleton height={64} radius="card" />
      <Skeleton height={sizes.touchTarget} radius="full" />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
