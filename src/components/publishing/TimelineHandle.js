import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { colors, radii, sizes } from '../../theme';
import { formatDuration } from '../../utils/format';

const GRIP_WIDTH = 14;

// The touch targets of the start and end extend away from each other, so both can be grabbed in a short range.
const TARGET_OFFSETS = { start: 30, center: sizes.touchTarget / 2, end: sizes.touchTarget - 30 };
const GRIP_OFFSETS = { start: GRIP_WIDTH, center: GRIP_WIDTH / 2, end: 0 };

/** `onChange(timeSec, isFinal)` reports a drag as it moves, and with `isFinal` when it ends. */
export function TimelineHandle({ label, edge, timeSec, pixelsPerSec, onChange }) {
  const dragStartSec = useSharedValue(timeSec);
  const getDragTime = ({ translationX }) => dragStartSec.get() + translationX / pixelsPerSec;

  // Each move seeks the player, which only the JS thread can do.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => dragStartSec.set(timeSec))
    .onUpdate((event) => onChange(getDragTime(event), false))
    .onEnd((event) => onChange(getDragTime(event), true));

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        // iOS derives no adjustable trait from `role="slider"`.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={formatDuration(timeSec)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(timeSec + (nativeEvent.actionName === 'increment' ? 1 : -1), true)
        }
        style={[
          styles.target,
          { left: sizes.touchTarget + timeSec * pixelsPerSec - TARGET_OFFSETS[edge] },
        ]}
      >
        <View
          style={[
            styles.grip,
            styles[edge],
            { marginLeft: TARGET_OFFSETS[edge] - GRIP_OFFSETS[edge] },
          ]}
        >
          <View style={styles.notch} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', top: 0, bottom: 0, width: sizes.touchTarget },
  grip: {
    flex: 1,
    width: GRIP_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  start: { borderTopLeftRadius: radii.small, borderBottomLeftRadius: radii.small },
  end: { borderTopRightRadius: radii.small, borderBottomRightRadius: radii.small },
  center: { borderRadius: radii.small, backgroundColor: colors.white },
  notch: { width: 2, height: 18, borderRadius: radii.full, backgroundColor: colors.background },
});
