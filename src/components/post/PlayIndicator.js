import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';

/** Marks a video that is not playing. Taps pass through it. */
export function PlayIndicator() {
  return (
    <View pointerEvents="none" style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={styles.circle}>
        <Play size={28} color={colors.white} fill={colors.white} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'center' },
  circle: { padding: spacing.lg, backgroundColor: colors.scrim, borderRadius: radii.full },
});
