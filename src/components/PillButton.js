import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '../theme';
import { PressableScale } from './PressableScale';

/** A slim rounded row inside a full-size touch target. `style` applies to the row. */
export function PillButton({ style, children, ...props }) {
  return (
    <PressableScale style={styles.target} {...props}>
      <View style={[styles.pill, style]}>{children}</View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: { flexDirection: 'row', alignItems: 'center', gap: 6, borderRadius: radii.full },
});
