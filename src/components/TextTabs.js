import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

/** Centered tabs with a short underline, for `options` of `{ value, label }`. */
export function TextTabs({ options, value, onChange, style }) {
  return (
    <View role="tablist" style={[styles.tabs, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.tab}
          >
            <AppText variant="barLabel" color={isSelected ? 'text' : 'textMuted'} numberOfLines={1}>
              {option.label}
            </AppText>
            <View style={[styles.underline, isSelected && styles.selected]} />
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', justifyContent: 'center' },
  tab: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  underline: { width: 24, height: 3, borderRadius: radii.full },
  selected: { backgroundColor: colors.accent },
});
