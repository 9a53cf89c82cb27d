import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../hooks/playback/useLayoutSize';
import { colors, radii, sizes, spacing } from '../../theme';
import { TimelineHandle } from './TimelineHandle';

const TICK_COUNT = 31;
const MAJOR_TICK_INTERVAL = 5;

/** A filmstrip, or a ruler without `frames`, with `range` highlighted. `handles` are TimelineHandle props. */
export function Timeline({ durationSec, range, positionSec, frames, handles }) {
  const [trackSize, handleLayout] = useLayoutSize();
  const toPercent = (timeSec) => `${(100 * timeSec) / durationSec}%`;
  const [left, right] = [toPercent(range.startSec), toPercent(durationSec - range.endSec)];

  return (
    <View style={styles.timeline}>
      <View testID="timeline-track" style={styles.track} onLayout={handleLayout}>
        {frames.map((frame, index) => (
          <Image key={index} source={frame} style={styles.frame} />
        ))}
        {frames.length === 0 &&
          Array.from({ length: TICK_COUNT }, (_, index) => (
            <View
              key={index}
              style={[styles.tick, index % MAJOR_TICK_INTERVAL === 0 && styles.majorTick]}
            />
          ))}
        <View style={[styles.overlay, styles.shade, { left: 0, width: left }]} />
        <View style={[styles.overlay, styles.shade, { right: 0, width: right }]} />
        <View style={[styles.overlay, styles.selection, { left, right }]} />
        <View style={[styles.overlay, styles.playhead, { left: toPercent(positionSec) }]} />
      </View>
      {trackSize &&
        handles.map((handle) => (
          <TimelineHandle
            key={handle.label}
            pixelsPerSec={trackSize.width / durationSec}
            {...handle}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The side margins keep the handles inside this view, and clear of Android's back gesture.
  timeline: { height: 56, marginHorizontal: -spacing.gutter },
  track: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: sizes.touchTarget,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  frame: { flex: 1, height: '100%' },
  tick: { width: 2, height: 10, borderRadius: radii.full, backgroundColor: colors.textMuted },
  majorTick: { height: 24 },
  overlay: { position: 'absolute', top: 0, bottom: 0 },
  shade: { backgroundColor: colors.scrim },
  selection: { borderTopWidth: 3, borderBottomWidth: 3, borderColor: colors.accent },
  playhead: { width: 2, backgroundColor: colors.white },
});
