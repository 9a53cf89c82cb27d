import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCents } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { TextTabs } from '../TextTabs';
import { AmountRow } from './AmountRow';
import { DailyBars, SERIES_COLORS } from './DailyBars';

const RANGE_OPTIONS = [7, 30, 90].map((value) => ({ value, label: `${value} days` }));

const formatDay = ({ date }) => dayjs(date).format('MMM D');

/** Shows the totals of a range of days, or of the one day that was tapped. */
export function EarningsChart({ days }) {
  const [dayCount, setDayCount] = useState(30);
  const [selectedIndex, setSelectedIndex] = useState(null);

  const rangeDays = days.slice(-dayCount);
  const selectedDay = rangeDays[selectedIndex];
  const sumField = (field) =>
    (selectedDay ? [selectedDay] : rangeDays).reduce((sum, day) => sum + day[field], 0);
  const loveCents = sumField('loveCents');
  const subscriptionCents = sumField('subscriptionCents');
  const periodText = selectedDay ? formatDay(selectedDay) : `Last ${dayCount} days`;
  const totalText = formatCents(loveCents + subscriptionCents);

  function changeRange(nextDayCount) {
    setDayCount(nextDayCount);
    setSelectedIndex(null);
  }

  return (
    <Card>
      <TextTabs options={RANGE_OPTIONS} value={dayCount} onChange={changeRange} />
      <View>
        <AppText variant="caption" color="textMuted">
          {periodText}
        </AppText>
        <AppText variant="title">{totalText}</AppText>
      </View>
      <DailyBars
        days={rangeDays}
        selectedIndex={selectedIndex}
        valueText={`${periodText}: ${totalText}`}
        onSelect={(index) => setSelectedIndex(index === selectedIndex ? null : index)}
      />
      <View style={styles.axis}>
        {[formatDay(rangeDays[0]), 'Days in UTC', formatDay(rangeDays.at(-1))].map((label) => (
          <AppText key={label} variant="badge" weight="semibold" color="textMuted">
            {label}
          </AppText>
        ))}
      </View>
      <AmountRow label="Loves" cents={loveCents} markerColor={SERIES_COLORS.loveCents} />
      <AmountRow
        label="Subscriptions"
        cents={subscriptionCents}
        markerColor={SERIES_COLORS.subscriptionCents}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
