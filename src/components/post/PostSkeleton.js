import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { RowsSkeleton } from '../RowsSkeleton';
import { Skeleton } from '../Skeleton';

export function PostSkeleton({ postCount = 2 }) {
  return Array.from({ length: postCount }, (_, index) => (
    <View key={index} style={styles.post}>
      <RowsSkeleton rowCount={1} />
      <Skeleton radius="media" style={styles.media} />
      <Skeleton width="80%" height={14} />
      <Skeleton width="50%" height={14} />
    </View>
  ));
}

const styles = StyleSheet.create({
  post: { gap: spacing.sm, marginHorizontal: spacing.gutter, marginBottom: spacing.xl },
  media: { aspectRatio: 5 / 4, marginBottom: spacing.xs },
});
