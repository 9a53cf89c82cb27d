import { useEffect, useEffectEvent } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

/** Returns a shared value that runs from 0 to 1 while `isRunning`, and then calls `onEnd`. */
export function useStoryProgress({ durationMs, isRunning, onEnd }) {
  const progress = useSharedValue(0);
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    if (!isRunning) return undefined;
    const duration = (1 - progress.get()) * durationMs;
    // The bar shows elapsed time, so reduced motion must not skip its animation.
    progress.set(
      withTiming(1, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
    const timer = setTimeout(() => handleEnd(), duration);
    return () => {
      clearTimeout(timer);
      cancelAnimation(progress);
    };
  }, [progress, durationMs, isRunning]);

  return progress;
}
