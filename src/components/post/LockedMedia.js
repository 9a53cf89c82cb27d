import { BlurView } from 'expo-blur';
import { Image } from 'expo-image';
import Lock from 'lucide-react-native/icons/lock';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatCents } from '../../utils/format';
import { describeContent } from '../../utils/postDisplay';
import { AppText } from '../AppText';
import { Button } from '../Button';

/**
 * Draws the 32 px preview, which is all that a non-subscriber receives. The blur is decoration.
 * @param {boolean} [props.isFullScreen] Fills the screen, and leaves its lower part to an overlay.
 */
export function LockedMedia({ post, onPress, onSubscribe, isFullScreen = false, style }) {
  const { subPriceCents } = post.author;
  return (
    <View pointerEvents="box-none" style={[styles.frame, isFullScreen && styles.fullScreen, style]}>
      <View pointerEvents="none" style={StyleSheet.absoluteFill}>
        <Image source={{ uri: post.preview }} blurRadius={2} style={StyleSheet.absoluteFill} />
        <BlurView intensity={45} tint="dark" style={StyleSheet.absoluteFill} />
        <View style={styles.scrim} />
      </View>
      {onPress && (
        <Pressable
          role="button"
          aria-label={`Locked post by ${post.author.displayName}`}
          onPress={onPress}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View pointerEvents="none" style={styles.summary}>
        <View style={styles.lock}>
          <Lock size={sizes.icon} color={colors.credit} />
        </View>
        <AppText variant="heading" color="white" align="center">
          For subscribers
        </AppText>
        <AppText variant="label" weight="semibold" color="white" align="center">
          {describeContent(post)}
        </AppText>
      </View>
      <Button
        label={subPriceCents ? `Unlock for ${formatCents(subPriceCents)}/month` : 'Unlock'}
        isCompact
        onPress={onSubscribe}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    overflow: 'hidden',
  },
  fullScreen: { flex: 1, paddingTop: 80, paddingBottom: 248 },
  scrim: { flex: 1, backgroundColor: colors.scrimLight },
  summary: { alignItems: 'center', gap: 2 },
  lock: {
    marginBottom: spacing.sm,
    padding: spacing.lg,
    backgroundColor: colors.scrim,
    borderRadius: radii.full,
  },
});
