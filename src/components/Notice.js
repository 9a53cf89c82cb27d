import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { tones } from '../theme/tones';
import { AppText } from './AppText';

/** An inline explanation or failure. */
export function Notice({ icon: Icon, title, message, tone = 'neutral', style }) {
  const { fill, content } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[fill] }, style]}
    >
      {Icon && <Icon size={sizes.iconMedium} color={colors[content]} />}
      <View style={styles.text}>
        {Boolean(title) && <AppText variant="label">{title}</AppText>}
        <AppText variant="caption" color={title ? 'textMuted' : 'text'}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  text: { flex: 1, gap: 2 },
});
