import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { gradients } from '../../theme';

/** Darkens the `top` or `bottom` edge of media, so that text over it stays readable. */
export function Scrim({ edge, height }) {
  return (
    <LinearGradient
      pointerEvents="none"
      colors={edge === 'top' ? gradients.scrimTop : gradients.scrimBottom}
      style={[styles.scrim, { [edge]: 0, height }]}
    />
  );
}

const styles = StyleSheet.create({ scrim: { position: 'absolute', left: 0, right: 0 } });
