import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../theme';
import { BackButton } from '../BackButton';
import { ConnectionBanner } from '../ConnectionBanner';

/** The frame of a full-bleed screen: black, with a back button and `headerRight` over the media. */
export function MediaScreenLayout({ headerCenter, headerRight, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      {children}
      <View pointerEvents="box-none" style={[styles.overlay, { top: insets.top }]}>
        <View pointerEvents="box-none" style={styles.header}>
          <BackButton variant="overlay" />
          {headerCenter}
          <View style={styles.right}>{headerRight}</View>
        </View>
        <ConnectionBanner />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.black },
  overlay: { position: 'absolute', left: 0, right: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  right: { minWidth: sizes.touchTarget },
});
