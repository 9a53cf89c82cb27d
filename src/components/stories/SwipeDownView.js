import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DISMISS_DISTANCE = 120;

/** Follows a downward drag, and calls `onDismiss` when it is released far enough. */
export function SwipeDownView({ onDismiss, children }) {
  const offsetY = useSharedValue(0);
  const drag = Gesture.Pan()
    .activeOffsetY(20)
    .failOffsetX([-30, 30])
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else offsetY.set(withTiming(0));
    });
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[styles.view, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ view: { flex: 1 } });
