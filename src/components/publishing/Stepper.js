import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

/** Steps a time. `onStep` receives -1 for earlier and 1 for later. */
export function Stepper({ label, value, onStep }) {
  return (
    <View style={styles.stepper}>
      <IconButton icon={Minus} label={`${label} earlier`} onPress={() => onStep(-1)} />
      <View style={styles.text}>
        <AppText variant="badge" weight="semibold" color="textMuted" numberOfLines={1}>
          {label}
        </AppText>
        <AppText variant="barLabel" aria-live="polite" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </AppText>
      </View>
      <IconButton icon={Plus} label={`${label} later`} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  text: { flex: 1, alignItems: 'center' },
});
