import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { PressableScale } from '../../components/PressableScale';
import { ProgressBar } from '../../components/ProgressBar';
import { KIND_PRESENTATION } from '../../components/publishing/kindPresentation';
import { PostThumbnail } from '../../components/publishing/PostThumbnail';
import { usePendingPostActions } from '../../hooks/publishing/usePendingPostActions';
import { spacing } from '../../theme';
import { getStatusText } from '../../utils/publishing/statusText';
import { DraftThumbnail } from './DraftThumbnail';

/** A draft, upload, failed post or scheduled post, with what can be done about it. */
export function PendingPostCard({ pendingPost, hasThumbnail = true }) {
  const { kind, details, state, fraction, draft, post } = pendingPost;
  const actions = usePendingPostActions(pendingPost);
  const isInQueue = draft?.upload?.phase === 'queued';
  const isEditable = state === 'draft' || state === 'scheduled';
  const title = details.caption.trim() || KIND_PRESENTATION[kind].name;
  const Summary = isEditable ? PressableScale : View;
  const thumbnail = draft ? <DraftThumbnail draft={draft} /> : <PostThumbnail post={post} />;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Summary
          style={[styles.row, styles.fill]}
          {...(isEditable && { onPress: actions.editPost })}
        >
          {hasThumbnail && thumbnail}
          <View style={styles.fill}>
            <AppText weight="bold" align="left" numberOfLines={1}>
              {title}
            </AppText>
            <AppText variant="caption" color={state === 'failed' ? 'danger' : 'textMuted'}>
              {getStatusText(pendingPost)}
            </AppText>
          </View>
        </Summary>
        {isInQueue ? (
          <IconButton
            icon={X}
            label="Cancel upload"
            color="textMuted"
            onPress={actions.cancelUpload}
          />
        ) : (
          <IconButton
            icon={Trash2}
            label={`Delete ${title}`}
            color="textMuted"
            isDisabled={actions.isDeleting}
            onPress={actions.deletePost}
          />
        )}
      </View>
      {isInQueue && (
        <ProgressBar
          label="Upload progress"
          fraction={fraction}
          color={state === 'uploading' ? 'accent' : 'textMuted'}
        />
      )}
      {/* Only a split transcode reports progress. Until then the bar stays at the finished upload. */}
      {state === 'processing' && (
        <ProgressBar label="Processing progress" fraction={fraction || 1} color="accent" />
      )}
      {state === 'failed' && (
        <View style={styles.row}>
          <Button
            label="Retry"
            icon={RotateCw}
            isCompact
            onPress={actions.retryPost}
            style={styles.fill}
          />
          {draft && (
            <Button
              label="Edit"
              icon={Pencil}
              variant="secondary"
              isCompact
              onPress={actions.editPost}
              style={styles.fill}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
