import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, motion, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { BackButton } from '../BackButton';
import { ConnectionBanner } from '../ConnectionBanner';
import { Scrim } from '../post/Scrim';

export const PROFILE_BAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

/**
 * Replaces `ScreenLayout` for content that starts under the status bar. The top bar is transparent
 * until it has a `title`, and the connection banner is at the bottom, clear of the hero.
 */
export function ProfileFrame({ title, rightButton, children }) {
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <View style={[styles.screen, { paddingBottom: isTab ? 0 : insets.bottom }]}>
      <View style={[styles.top, { paddingTop: insets.top }]}>
        <Scrim edge="top" height={insets.top + spacing.xxl} />
        {Boolean(title) && (
          <Animated.View
            entering={FadeIn.duration(motion.fadeMs)}
            style={[StyleSheet.absoluteFill, styles.backdrop]}
          />
        )}
        <View style={styles.bar}>
          <View style={styles.side}>{!isTab && <BackButton variant="overlay" />}</View>
          <View style={styles.title}>
            <AppText variant="barTitle" align="center" numberOfLines={1}>
              {title}
            </AppText>
          </View>
          <View style={styles.side}>{rightButton}</View>
        </View>
      </View>
      <View style={styles.content}>{children}</View>
      <ConnectionBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  top: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  content: { flex: 1 },
  backdrop: {
    backgroundColor: colors.background,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  bar: {
    height: PROFILE_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  side: { width: sizes.touchTarget },
  title: { flex: 1, pointerEvents: 'none' },
});
