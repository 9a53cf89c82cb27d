import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';

const BAR_COUNT = 36;
const HEIGHT = 112;
const BAR_WIDTH = 4;

/** Draws the recent input levels, adding a bar whenever `timeSec` advances. */
export function LevelMeter({ level, timeSec }) {
  const [history, setHistory] = useState({ timeSec, levels: Array(BAR_COUNT).fill(0) });
  if (timeSec !== history.timeSec) {
    setHistory({ timeSec, levels: [...history.levels.slice(1), level] });
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Microphone level"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(level * 100)}
      style={styles.meter}
    >
      {history.levels.map((barLevel, index) => (
        <View
          key={index}
          style={[styles.bar, { height: Math.max(BAR_WIDTH, barLevel * HEIGHT) }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { height: HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bar: { width: BAR_WIDTH, borderRadius: radii.full, backgroundColor: colors.accent },
});
