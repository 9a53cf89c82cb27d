import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { gradients } from '../../theme';
import { Avatar } from '../Avatar';
import { MediaImage } from '../MediaImage';

/** A user's avatar as a rectangle. The initials stay beneath it, for while it loads and offline. */
export function ProfilePhoto({ user: { avatar, displayName }, initialsSize, style }) {
  return (
    <LinearGradient
      aria-hidden
      colors={avatar ? gradients.accentCard : gradients.brand}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.photo, style]}
    >
      <Avatar user={{ displayName }} size={initialsSize} />
      {avatar && <MediaImage link={avatar} style={StyleSheet.absoluteFill} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ photo: { alignItems: 'center', justifyContent: 'center' } });
