import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Radio from 'lucide-react-native/icons/radio';
import { StyleSheet, View } from 'react-native';
import { MAX_SCHEDULE_AHEAD_MS } from '../../../functions/common/liveSessions';
import { DAY_MS, MINUTE_MS } from '../../../functions/common/time';
import { Chip } from '../../components/Chip';
import { SchedulePicker } from '../../components/publishing/SchedulePicker';
import { useCurrentTime } from '../../hooks/time';
import { spacing } from '../../theme';
import { getEarliestStartTime } from '../../utils/scheduleOptions';

/** `value` is the start time in epoch milliseconds, or null for now. */
export function StartTimeField({ value, onChange }) {
  const now = useCurrentTime(MINUTE_MS);
  return (
    <>
      <View style={styles.choices}>
        <Chip label="Now" icon={Radio} isSelected={!value} onPress={() => onChange(null)} />
        <Chip
          label="Later"
          icon={CalendarClock}
          isSelected={Boolean(value)}
          onPress={() => onChange(value ?? getEarliestStartTime(now))}
        />
      </View>
      {value !== null && (
        <SchedulePicker
          value={value}
          now={now}
          dayCount={MAX_SCHEDULE_AHEAD_MS / DAY_MS}
          onChange={onChange}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
