import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { motion } from '../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export function PressableScale({ role = 'button', style, ...props }) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const animateTo = (value) => scale.set(withTiming(value, { duration: motion.pressMs }));

  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => animateTo(motion.pressScale)}
      onPressOut={() => animateTo(1)}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}
