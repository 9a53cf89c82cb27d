import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { PressableScale } from '../PressableScale';

export function CreateTile({ icon, tone, name, limit, isDisabled = false, onPress }) {
  return (
    <PressableScale
      aria-label={`${name}, ${limit}`}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, isDisabled && styles.disabled]}
    >
      <IconTile icon={icon} tone={tone} size={44} />
      <View>
        <AppText variant="label" align="center">
          {name}
        </AppText>
        <AppText variant="caption" color="textMuted" align="center">
          {limit}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  disabled: { opacity: 0.45 },
});
