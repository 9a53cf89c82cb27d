import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';

const THUMB_SIZE = 12;

/** A thin, decorative line for a playback position. `fraction` runs from 0 to 1. */
export function ProgressLine({ fraction, hasThumb = false, style }) {
  return (
    <View pointerEvents="none" style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${Math.min(1, fraction) * 100}%` }]}>
        {hasThumb && <View style={styles.thumb} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 3, backgroundColor: colors.glass },
  fill: { height: '100%', justifyContent: 'center', backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    right: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.white,
  },
});
