import { Image } from 'expo-image';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii, spacing } from '../../theme';

const DRIFT_DURATION_MS = 16_000;

/** Drifts between the vertical offsets `fromY` and `toY`. */
export function PhotoColumn({ photos, fromY, toY }) {
  const offsetY = useSharedValue(fromY);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  useEffect(() => {
    const drift = withTiming(toY, {
      duration: DRIFT_DURATION_MS,
      easing: Easing.inOut(Easing.sin),
    });
    offsetY.set(withRepeat(drift, -1, true));
  }, [offsetY, toY]);

  return (
    <Animated.View style={[styles.column, animatedStyle]}>
      {photos.map((photo, index) => (
        <Image key={index} source={photo} style={styles.photo} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: spacing.sm },
  photo: { width: '100%', aspectRatio: 2 / 3, borderRadius: radii.media },
});
