import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';

const BAR_COUNT = 44;
const MIN_BAR_HEIGHT = 3;

/** Draws `levels`, from 0 to 1, as bars. The first `fraction` of them is colored as played. */
export function Waveform({ levels, fraction, height }) {
  return (
    <View pointerEvents="none" style={[styles.row, { height }]}>
      {Array.from({ length: BAR_COUNT }, (_, index) => {
        const level = levels[Math.floor((index * levels.length) / BAR_COUNT)];
        const barHeight = Math.max(MIN_BAR_HEIGHT, level * height);
        const isPlayed = index < fraction * BAR_COUNT;
        return (
          <View
            key={index}
            style={[styles.bar, { height: barHeight }, isPlayed && styles.played]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  bar: { flex: 1, borderRadius: radii.full, backgroundColor: colors.textMuted },
  played: { backgroundColor: colors.accent },
});
