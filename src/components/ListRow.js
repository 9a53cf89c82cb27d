import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';

/** A bordered row, with `children` under its subtitle. With `onPress` and no `trailing` element it shows a chevron. */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  titleLineCount,
  subtitle,
  trailing,
  onPress,
  style,
  children,
  ...props
}) {
  const Container = onPress ? PressableScale : View;
  const chevron = onPress && <ChevronRight size={sizes.iconMedium} color={colors.textMuted} />;
  return (
    <Container style={[styles.row, style]} {...(onPress && { onPress })} {...props}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <AppText
          weight="bold"
          color={tone === 'danger' ? 'danger' : 'text'}
          align="left"
          numberOfLines={titleLineCount}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  text: { flex: 1 },
});
