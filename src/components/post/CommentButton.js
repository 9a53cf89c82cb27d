import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { formatCount, formatQuantity } from '../../utils/format';
import { AppText } from '../AppText';
import { TouchTarget } from './TouchTarget';

/** `variant` is `inline`, or `overlay` for the stacked form over a video. */
export function CommentButton({ post, variant = 'inline', onPress }) {
  const Icon = post.areCommentsEnabled ? MessageCircle : MessageCircleOff;
  return (
    <TouchTarget
      aria-label={formatQuantity(post.commentCount, 'comment')}
      onPress={onPress}
      style={styles[variant]}
    >
      <Icon size={variant === 'overlay' ? 30 : sizes.icon} color={colors.text} />
      <AppText variant={variant === 'overlay' ? 'badge' : 'label'}>
        {formatCount(post.commentCount)}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.sm },
  overlay: { gap: 2 },
});
