import Heart from 'lucide-react-native/icons/heart';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { colors } from '../../theme';

const RISE_MS = 2200;
const RISE_DISTANCE = 280;
const REDUCED_MOTION_OFFSET = 48;
const MAX_DRIFT = 56;
const HEART_COLORS = [colors.accent, colors.primary, colors.credit];

/** Rises and fades once. With reduced motion it only fades. */
export function RisingHeart({ delayMs = 0 }) {
  const isMotionReduced = useReducedMotion();
  const [seed] = useState(Math.random);
  const progress = useSharedValue(0);

  useEffect(() => {
    const reduceMotion = ReduceMotion.Never;
    const rise = withTiming(1, {
      duration: RISE_MS,
      easing: Easing.out(Easing.quad),
      reduceMotion,
    });
    progress.set(withDelay(delayMs, rise, reduceMotion));
  }, [progress, delayMs]);

  const animatedStyle = useAnimatedStyle(() => {
    const value = progress.get();
    const opacity = interpolate(value, [0, 0.05, 0.7, 1], [0, 1, 1, 0]);
    if (isMotionReduced) return { opacity, transform: [{ translateY: -REDUCED_MOTION_OFFSET }] };
    const sway = Math.sin((value + seed) * 2 * Math.PI) * 12 * value;
    return {
      opacity,
      transform: [
        { translateY: -RISE_DISTANCE * value },
        { translateX: sway - MAX_DRIFT * seed * value },
        { scale: interpolate(value, [0, 0.25, 1], [0.5, 1.15, 0.85]) },
      ],
    };
  });

  const color = HEART_COLORS[Math.floor(seed * 100) % HEART_COLORS.length];
  return (
    <Animated.View testID="rising-heart" style={[styles.heart, animatedStyle]}>
      <Heart size={28} color={color} fill={color} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ heart: { position: 'absolute', top: 8, left: 8 } });
