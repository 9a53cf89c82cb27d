import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Radio from 'lucide-react-native/icons/radio';
import { StyleSheet, View } from 'react-native';
import { MINUTE_MS } from '../../../functions/common/time';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { showActionMenu } from '../../hooks/overlays';
import { useCurrentTime } from '../../hooks/time';
import { spacing } from '../../theme';
import {
  formatDay,
  formatTimeOfDay,
  getEarliestStartTime,
  listDayOptions,
  listTimeOptions,
} from '../../utils/scheduleOptions';

const PICKERS = [
  { title: 'Day', icon: Calendar, listOptions: listDayOptions, format: formatDay },
  { title: 'Time', icon: Clock, listOptions: listTimeOptions, format: formatTimeOfDay },
];

/** `value` is the start time in epoch milliseconds, or null for now. */
export function StartTimeField({ value, onChange }) {
  const now = useCurrentTime(MINUTE_MS);

  function openPicker({ title, icon, listOptions, format }) {
    const actions = listOptions(value, now).map((option) => ({
      label: format(option, now),
      icon: option === value ? Check : icon,
      onPress: () => onChange(option),
    }));
    showActionMenu({ title, actions });
  }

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
        <View style={styles.choices}>
          {PICKERS.map((picker) => (
            <Button
              key={picker.title}
              label={picker.format(value, now)}
              aria-label={`${picker.title}: ${picker.format(value, now)}`}
              icon={picker.icon}
              variant="secondary"
              isCompact
              onPress={() => openPicker(picker)}
              style={styles.picker}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  picker: { flexGrow: 1 },
});
