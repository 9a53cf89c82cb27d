import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { gradients, radii } from '../../theme';
import { Avatar } from '../Avatar';
import { MediaImage } from '../MediaImage';

const PHOTO_HEIGHT_RATIO = 0.32;
const INITIALS_HERO_HEIGHT = 168;

/** The initials stay beneath a photo, so that the hero is not blank while it loads or offline. */
export function ProfileHero({ profile: { avatar, displayName } }) {
  const { height } = useWindowDimensions();
  return (
    <LinearGradient
      colors={avatar ? gradients.accentCard : gradients.brand}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.hero, { height: avatar ? height * PHOTO_HEIGHT_RATIO : INITIALS_HERO_HEIGHT }]}
    >
      <Avatar user={{ displayName }} size={96} />
      {avatar && (
        <MediaImage
          link={avatar}
          accessible
          accessibilityLabel={`Photo of ${displayName}`}
          style={StyleSheet.absoluteFill}
        />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    justifyContent: 'center',
    // The panel below overlaps the hero by its corner radius.
    paddingBottom: radii.sheet,
  },
});
