import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Caption } from '../../components/post/Caption';
import { ExclusiveBadge } from '../../components/post/ExclusiveBadge';
import { spacing } from '../../theme';
import { formatDate } from '../../utils/format';
import { CommentPreview } from '../comments/CommentPreview';
import { PublishingStatus } from '../create/PublishingStatus';
import { PostActions } from './PostActions';

/** Everything below the media of Post Detail. */
export function PostDetailBody({ post }) {
  if (post.status !== 'published') {
    return (
      <View style={[styles.content, styles.unpublished]}>
        <PublishingStatus postId={post.id} />
        <Caption text={post.caption} />
      </View>
    );
  }
  return (
    <>
      <PostActions post={post} style={styles.actions} />
      <View style={styles.content}>
        <Caption text={post.caption} />
        <View style={styles.details}>
          <ExclusiveBadge post={post} />
          <AppText variant="caption" color="textMuted">
            {formatDate(post.publishedAt)}
          </AppText>
        </View>
        <CommentPreview post={post} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingLeft: spacing.gutter, paddingRight: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  unpublished: { paddingTop: spacing.md },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
