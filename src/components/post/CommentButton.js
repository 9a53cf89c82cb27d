import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { formatCount, formatQuantity } from '../../utils/format';
import { AppText } from '../AppText';
import { PressableScale } from '../PressableScale';

/** `variant` is `inline`, or `overlay` for the stacked form over a video. */
export function CommentButton({ post, variant = 'inline', onPress }) {
  const Icon = post.areCommentsEnabled ? MessageCircle : MessageCircleOff;
  return (
    <PressableScale
      aria-label={formatQuantity(post.commentCount, 'comment')}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      <Icon size={variant === 'overlay' ? 30 : sizes.icon} color={colors.text} />
      <AppText variant="label">{formatCount(post.commentCount)}</AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inline: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.sm },
  overlay: { gap: 2 },
});
