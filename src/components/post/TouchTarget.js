import { StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import { PressableScale } from '../PressableScale';

/** A button without a frame, which centers its children in at least the minimum touch size. */
export function TouchTarget({ style, ...props }) {
  return <PressableScale style={[styles.target, style]} {...props} />;
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
