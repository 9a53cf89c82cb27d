import { useFocusEffect } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useUploadOutcome } from '../../hooks/publishing/useUploadOutcome';
import { spacing } from '../../theme';
import { DraftThumbnail } from './DraftThumbnail';
import { PendingPostCard } from './PendingPostCard';

const COVER_SIZE = 200;

/** Replaces Post Detail until the post is published. Offline, the post document does not exist yet. */
export function UploadScreen({ navigation, route }) {
  const { postId } = route.params;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { pendingPost, finalStatus } = useUploadOutcome(postId);
  const isPending = Boolean(pendingPost);
  const hasFailed = pendingPost?.state === 'failed';

  useFocusEffect(
    useCallback(() => {
      if (isPending) return;
      if (finalStatus === 'published') navigation.replace('PostDetail', { postId });
      else if (finalStatus === 'scheduled') navigation.popTo('Drafts');
      else navigation.goBack();
    }, [navigation, postId, isPending, finalStatus]),
  );

  const browseButton = (
    <Button label="Keep browsing" variant="secondary" onPress={() => navigation.popTo('Tabs')} />
  );
  return (
    <ScreenLayout title={hasFailed ? 'Not posted' : 'Posting'} isScrollable footer={browseButton}>
      {pendingPost && (
        <View style={styles.content}>
          <View style={styles.cover}>
            <DraftThumbnail draft={pendingPost.draft} size={COVER_SIZE} />
          </View>
          <PendingPostCard pendingPost={pendingPost} hasThumbnail={false} />
          <AppText variant="caption" color="textMuted" align="center">
            {hasFailed
              ? 'Your caption and edits are kept.'
              : 'This carries on while you use the rest of Fondly.'}
          </AppText>
        </View>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', gap: spacing.lg },
  cover: { alignItems: 'center', paddingBottom: spacing.sm },
});
