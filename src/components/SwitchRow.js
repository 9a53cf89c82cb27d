import { Switch } from 'react-native';
import { colors } from '../theme';
import { ListRow } from './ListRow';

export function SwitchRow({ value, onChange, isDisabled = false, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: colors.border, true: colors.primary }}
          ios_backgroundColor={colors.border}
          thumbColor={colors.white}
        />
      }
    />
  );
}
