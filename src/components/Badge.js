import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { tones } from '../theme/tones';
import { AppText } from './AppText';

export function Badge({ label, icon: Icon, tone = 'accent', style }) {
  const { fill, content } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      {Icon && <Icon size={12} strokeWidth={2.5} color={colors[content]} />}
      <AppText variant="badge" color={content} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.full,
  },
});
