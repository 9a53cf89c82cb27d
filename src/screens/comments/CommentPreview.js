import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PressableScale } from '../../components/PressableScale';
import { RowsSkeleton } from '../../components/RowsSkeleton';
import { Section } from '../../components/Section';
import { useComments } from '../../hooks/comments/useComments';
import { useOwnProfile } from '../../hooks/useAccount';
import { colors, radii, sizes, spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatQuantity } from '../../utils/format';
import { CommentItem } from './CommentItem';

const PREVIEW_COMMENT_COUNT = 3;
const PREVIEW_LINE_COUNT = 3;

/** The newest comments of a post, with buttons that open the full list and the composer. */
export function CommentPreview({ post }) {
  const navigation = useNavigation();
  const profile = useOwnProfile();
  const isPublished = post.status === 'published';
  const commentsQuery = useComments(post.id, { isEnabled: isPublished && !post.isLocked });
  const openComments = (params) => navigation.push('Comments', { postId: post.id, ...params });

  if (!isPublished) return null;
  if (post.isLocked) {
    return <Notice icon={Lock} message={getErrorMessage({ reason: 'comments-locked' })} />;
  }

  return (
    <Section title="Comments">
      {commentsQuery.isLoading && post.commentCount > 0 && <RowsSkeleton rowCount={1} />}
      {commentsQuery.data?.slice(0, PREVIEW_COMMENT_COUNT).map((comment) => (
        <CommentItem
          key={comment.id}
          comment={comment}
          postAuthorId={post.author.id}
          numberOfLines={PREVIEW_LINE_COUNT}
        />
      ))}
      {post.commentCount > 0 && (
        <Button
          label={`View ${formatQuantity(post.commentCount, 'comment')}`}
          variant="text"
          isCompact
          onPress={() => openComments()}
        />
      )}
      {post.areCommentsEnabled ? (
        <PressableScale
          aria-label="Add a comment"
          onPress={() => openComments({ isComposing: true })}
          style={styles.prompt}
        >
          <Avatar user={profile} size={32} />
          <AppText color="textMuted">Add a comment…</AppText>
        </PressableScale>
      ) : (
        <Notice
          icon={MessageCircleOff}
          message={getErrorMessage({ reason: 'comments-disabled' })}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  prompt: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.surface,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
