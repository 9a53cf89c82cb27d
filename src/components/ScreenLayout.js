import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../theme';
import { ConnectionBanner } from './ConnectionBanner';
import { ScreenHeader } from './ScreenHeader';
import { ScrollableBody } from './ScrollableBody';

/**
 * The frame of a screen: safe areas, header, connection banner and keyboard avoidance.
 * @param [props.header] Replaces the default header; null removes it.
 * @param [props.footer] Stays pinned above the keyboard.
 * @param {boolean} [props.isScrollable] Wraps the children in a padded scroll view.
 */
export function ScreenLayout({ title, headerRight, header, footer, isScrollable, children }) {
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  const paddedFooter = Boolean(footer) && <View style={styles.footer}>{footer}</View>;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      {header === undefined ? (
        <ScreenHeader title={title} isTab={isTab} right={headerRight} />
      ) : (
        header
      )}
      <ConnectionBanner />
      {isScrollable ? (
        <ScrollableBody footer={paddedFooter} bottomInset={bottomInset}>
          {children}
        </ScrollableBody>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>{children}</View>
          {paddedFooter}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
