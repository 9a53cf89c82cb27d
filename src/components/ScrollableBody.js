import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { colors, spacing } from '../theme';

// Also keeps the hint or error under the focused field visible.
const FIELD_CLEARANCE = 56;

/**
 * Scrolls the focused field clear of the keyboard and of `footer`, which rides on the keyboard.
 * @param {number} props.bottomInset Distance from the footer to the bottom of the window.
 */
export function ScrollableBody({ footer, bottomInset, children }) {
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={styles.footer}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  footer: { backgroundColor: colors.background },
});
