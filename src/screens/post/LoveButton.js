import { StyleSheet } from 'react-native';
import { Easing, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { LoveHeart } from '../../components/loves/LoveHeart';
import { TouchTarget } from '../../components/post/TouchTarget';
import { useLove } from '../../hooks/loves/useLove';
import { sizes, spacing } from '../../theme';
import { formatCount, formatQuantity } from '../../utils/format';

const ANIMATION_MS = 900;

const VARIANTS = {
  inline: { heartSize: sizes.icon, color: 'text', textVariant: 'label' },
  overlay: { heartSize: 30, color: 'white', textVariant: 'badge' },
};

/** The heart and count of a post card. `overlay` is the stacked form for use over media. */
export function LoveButton({ post, variant = 'inline' }) {
  const { isLoved, isPending, loveCount, sendLove } = useLove(post);
  const progress = useSharedValue(1);
  const { heartSize, color, textVariant } = VARIANTS[variant];

  function handlePress() {
    if (!sendLove()) return;
    progress.set(
      withSequence(
        withTiming(0, { duration: 0 }),
        withTiming(1, { duration: ANIMATION_MS, easing: Easing.linear }),
      ),
    );
  }

  const stateLabel = getStateLabel({ isOwn: post.isOwn, isLoved, isPending });
  return (
    <TouchTarget
      aria-label={`${stateLabel}, ${formatQuantity(loveCount, 'love')}`}
      accessibilityHint={
        isLoved || post.isOwn ? undefined : 'Spends one love and pays the creator 1¢'
      }
      disabled={post.isOwn}
      onPress={handlePress}
      style={styles[variant]}
    >
      <LoveHeart
        size={heartSize}
        color={color}
        isLoved={isLoved}
        isPending={isPending}
        progress={progress}
      />
      <AppText variant={textVariant} color={color}>
        {formatCount(loveCount)}
      </AppText>
    </TouchTarget>
  );
}

function getStateLabel({ isOwn, isLoved, isPending }) {
  if (isOwn) return 'Your post';
  if (isPending) return 'Love pending';
  return isLoved ? 'Loved' : 'Love';
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', justifyContent: 'flex-start', gap: 6, paddingRight: spacing.sm },
  overlay: { gap: 2 },
});
