import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';

export const PANEL_OVERLAP = radii.sheet;

/** The part of a profile that overlaps the bottom of its hero. */
export function ProfilePanel({ children }) {
  return <View style={styles.panel}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    marginTop: -PANEL_OVERLAP,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
