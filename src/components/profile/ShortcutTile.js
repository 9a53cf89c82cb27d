import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { PressableScale } from '../PressableScale';

export function ShortcutTile({ icon, tone, label, onPress }) {
  return (
    <PressableScale aria-label={label} onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} tone={tone} size={36} />
      <AppText variant="caption" weight="bold" align="center" style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  // Makes the tiles equally wide. Larger text exceeds it, and the row wraps.
  label: { minWidth: 65 },
});
