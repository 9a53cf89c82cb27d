import { StyleSheet, View } from 'react-native';
import { useLocalPendingPosts } from '../../hooks/publishing/usePendingPosts';
import { spacing } from '../../theme';
import { PendingPostCard } from './PendingPostCard';

/** This device's running and failed uploads. */
export function UploadStatusList() {
  const uploads = useLocalPendingPosts().filter(({ state }) => state !== 'draft');
  if (uploads.length === 0) return null;
  return (
    <View style={styles.list}>
      {uploads.map((pendingPost) => (
        <PendingPostCard key={pendingPost.id} pendingPost={pendingPost} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
