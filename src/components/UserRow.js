import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { PressableScale } from './PressableScale';

/** Shows a user summary. `subtitle` defaults to the handle. */
export function UserRow({ user, subtitle, trailing, onPress, avatarSize = 48, style }) {
  const Identity = onPress ? PressableScale : View;
  return (
    <View style={[styles.row, style]}>
      <Identity style={styles.identity} {...(onPress && { onPress })}>
        <Avatar user={user} size={avatarSize} />
        <View style={styles.text}>
          <AppText weight="bold" align="left" numberOfLines={1}>
            {user.displayName}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle ?? `@${user.handle}`}
          </AppText>
        </View>
      </Identity>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  identity: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});
