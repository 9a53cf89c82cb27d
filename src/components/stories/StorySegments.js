import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors, radii } from '../../theme';

const MAX_SPACED_COUNT = 30;

/** `progress` is a shared value from 0 to 1 that fills the segment at `index`. */
export function StorySegments({ count, index, progress }) {
  const currentStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return (
    <View
      accessible
      role="img"
      aria-label={`Story ${index + 1} of ${count}`}
      style={[styles.row, count > MAX_SPACED_COUNT && styles.dense]}
    >
      {Array.from({ length: count }, (_, segmentIndex) => (
        <View key={segmentIndex} style={styles.track}>
          {segmentIndex < index && <View style={styles.fill} />}
          {segmentIndex === index && <Animated.View style={[styles.fill, currentStyle]} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
  dense: { gap: 1 },
  track: {
    flex: 1,
    height: 3,
    backgroundColor: colors.glass,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  fill: { flex: 1, backgroundColor: colors.white, transformOrigin: 'left' },
});
