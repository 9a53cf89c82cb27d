import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii } from '../theme';

const PULSE_MS = 800;

/** One pulsing block of a loading placeholder. `radius` is a key of `radii`. */
export function Skeleton({ width, height, radius = 'small', style }) {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true)),
    [opacity],
  );

  const shape = {
    width,
    height,
    borderRadius: radii[radius],
    backgroundColor: colors.surfaceRaised,
  };
  return <Animated.View style={[shape, style, animatedStyle]} />;
}
