import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { formatCents } from '../../utils/format';
import { AppText } from '../AppText';

export const SERIES_COLORS = { loveCents: 'accent', subscriptionCents: 'credit' };

const CHART_HEIGHT = 120;
const MIN_SEGMENT_HEIGHT = 2;
const STEP_BY_ACTION = { increment: 1, decrement: -1 };

/** Stacked bars, one per day. A series that refunds made negative on a day is drawn as zero. */
export function DailyBars({ days, selectedIndex, valueText, onSelect }) {
  const [width, setWidth] = useState(1);
  const maxCents = Math.max(
    ...days.map((day) => Math.max(day.loveCents, 0) + Math.max(day.subscriptionCents, 0)),
  );
  const getHeight = (cents) =>
    cents > 0 ? Math.max((cents / maxCents) * CHART_HEIGHT, MIN_SEGMENT_HEIGHT) : 0;
  const selectDay = (index) => onSelect(Math.min(Math.max(index, 0), days.length - 1));

  if (maxCents === 0) {
    return (
      <View style={[styles.chart, styles.empty]}>
        <AppText variant="caption" color="textMuted" align="center">
          Nothing earned on these days. Loves and subscriptions show up here as they arrive.
        </AppText>
      </View>
    );
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Daily earnings"
      aria-valuetext={valueText}
      accessibilityActions={Object.keys(STEP_BY_ACTION).map((name) => ({ name }))}
      onAccessibilityAction={({ nativeEvent }) =>
        selectDay((selectedIndex ?? days.length) + STEP_BY_ACTION[nativeEvent.actionName])
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        selectDay(Math.floor((nativeEvent.locationX / width) * days.length))
      }
    >
      <View style={styles.scale}>
        <AppText variant="badge" weight="semibold" color="textMuted" align="right">
          {formatCents(maxCents)}
        </AppText>
      </View>
      <View style={styles.chart}>
        {days.map((day, index) => (
          <View key={day.date} style={[styles.column, index === selectedIndex && styles.selected]}>
            {Object.entries(SERIES_COLORS).map(([field, color]) => (
              <View
                key={field}
                style={[
                  styles.segment,
                  { height: getHeight(day[field]), backgroundColor: colors[color] },
                ]}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    minHeight: CHART_HEIGHT + 2 * MIN_SEGMENT_HEIGHT,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.border,
    // `locationX` is relative to the touched view, which must be the whole chart.
    pointerEvents: 'none',
  },
  empty: { flexDirection: 'column', justifyContent: 'center' },
  scale: { borderBottomWidth: 1, borderColor: colors.border, pointerEvents: 'none' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  selected: { backgroundColor: colors.border },
  segment: { width: '68%' },
});
