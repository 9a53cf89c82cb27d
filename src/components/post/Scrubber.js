import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useLayoutSize } from '../../hooks/playback/useLayoutSize';
import { sizes } from '../../theme';
import { formatDuration } from '../../utils/format';
import { clampPosition } from '../../utils/postDisplay';

const ACCESSIBILITY_STEP_SEC = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Seeks on a tap or at the end of a drag. `children(shownSec)` draws the track. */
export function Scrubber({ positionSec, durationSec, onSeek, onDragStart, children }) {
  const [size, handleLayout] = useLayoutSize();
  const [dragSec, setDragSec] = useState(null);
  const getSecondsAt = (x) => clampPosition((x / size.width) * durationSec, durationSec);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .activeOffsetY([-12, 12])
    .onStart(() => onDragStart?.())
    .onUpdate(({ x }) => setDragSec(getSecondsAt(x)))
    .onEnd(({ x }) => onSeek(getSecondsAt(x)))
    .onFinalize(() => setDragSec(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => onSeek(getSecondsAt(x)));

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    onSeek(positionSec + (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_SEC);
  }

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Position"
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSec)}
        aria-valuenow={Math.floor(positionSec)}
        aria-valuetext={`${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={handleLayout}
        style={styles.target}
      >
        {children(clampPosition(dragSec ?? positionSec, durationSec))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
