import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatAge } from '../../utils/format';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Badge } from '../Badge';
import { IconButton } from '../IconButton';
import { PressableScale } from '../PressableScale';

const DELETED_AUTHOR = { displayName: 'Deleted account' };

/** `children` is the comment's text. A queued comment shows its delivery in place of its age. */
export function CommentRow({ comment, now, onOpenAuthor, onOpenMenu, children }) {
  const { delivery } = comment;
  const author = comment.author ?? DELETED_AUTHOR;
  const isMenuAvailable = !delivery || delivery.isDelayed || Boolean(delivery.refusal);

  return (
    <View style={styles.row}>
      <PressableScale
        aria-label={`${author.displayName}’s profile`}
        disabled={!comment.author}
        onPress={onOpenAuthor}
        style={styles.avatar}
      >
        <Avatar user={author} size={36} />
      </PressableScale>
      <View style={styles.content}>
        <View style={styles.header}>
          <AppText
            variant="label"
            color={comment.author ? 'text' : 'textMuted'}
            numberOfLines={1}
            style={styles.name}
          >
            {author.displayName}
          </AppText>
          {comment.isByCreator && <Badge label="Creator" />}
          {comment.isBySubscriber && <Badge label="Subscriber" icon={Star} tone="credit" />}
          {!delivery && (
            <AppText variant="caption" color="textMuted">
              {formatAge(comment.createdAt, now)}
            </AppText>
          )}
        </View>
        {children}
        {delivery && (
          <AppText variant="caption" color={getDeliveryColor(delivery)}>
            {describeDelivery(delivery)}
          </AppText>
        )}
      </View>
      <IconButton
        icon={Ellipsis}
        label={`Options for ${author.displayName}’s comment`}
        color="textMuted"
        isDisabled={!isMenuAvailable}
        onPress={onOpenMenu}
        style={styles.menuButton}
      />
    </View>
  );
}

function describeDelivery({ isDelayed, refusal }) {
  if (refusal) return `Not posted. ${getErrorMessage(refusal)}`;
  return isDelayed ? 'Pending. Posts when you’re back online.' : 'Posting…';
}

function getDeliveryColor({ isDelayed, refusal }) {
  if (refusal) return 'danger';
  return isDelayed ? 'credit' : 'textMuted';
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.xs },
  avatar: { width: sizes.touchTarget, height: sizes.touchTarget, paddingTop: spacing.xs },
  content: { flex: 1, gap: 2 },
  header: {
    minHeight: 22,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  name: { maxWidth: '100%' },
  menuButton: { marginRight: -spacing.sm },
});
