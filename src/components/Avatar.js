import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme';
import { getInitials } from '../utils/format';
import { AppText } from './AppText';
import { MediaImage } from './MediaImage';

const INITIALS_SIZE_RATIO = 0.38;

/** `user` has `displayName`, and either `avatar` (a media link) or `avatarKey`. */
export function Avatar({ user, size = 40, style }) {
  const link = user.avatar ?? (user.avatarKey ? { key: user.avatarKey } : null);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }, style]}>
      <AppText
        weight="bold"
        color="accent"
        allowFontScaling={false}
        style={{ fontSize: size * INITIALS_SIZE_RATIO, lineHeight: size / 2 }}
      >
        {getInitials(user.displayName)}
      </AppText>
      {link && <MediaImage link={link} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSurface,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
});
