import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { MAX_SCHEDULE_DAYS } from '../../../functions/common/postKinds';
import { spacing } from '../../theme';
import { formatDay } from '../../utils/scheduleOptions';
import { ChipRow } from '../ChipRow';
import { Stepper } from './Stepper';

const MINUTE_STEP = 5;

/** Chooses a day and a time in the phone's time zone. `value` and `now` are epoch milliseconds. */
export function SchedulePicker({ value, now, dayCount = MAX_SCHEDULE_DAYS, onChange }) {
  const time = dayjs(value);
  const today = dayjs(now).startOf('day');
  const dayOptions = Array.from({ length: dayCount }, (_, index) => {
    const day = today.add(index, 'day');
    return { value: day.valueOf(), label: formatDay(day.valueOf(), now) };
  });

  return (
    <>
      <ChipRow
        options={dayOptions}
        value={time.startOf('day').valueOf()}
        onChange={(day) => onChange(dayjs(day).hour(time.hour()).minute(time.minute()).valueOf())}
        style={styles.days}
      />
      <View style={styles.steppers}>
        <Stepper
          label="Hour"
          value={time.format('h A')}
          onStep={(step) => onChange(time.add(step, 'hour').valueOf())}
        />
        <Stepper
          label="Minute"
          value={time.format('mm')}
          onStep={(step) => onChange(time.add(step * MINUTE_STEP, 'minute').valueOf())}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  days: { marginHorizontal: -spacing.gutter },
  steppers: { flexDirection: 'row', gap: spacing.sm },
});
