import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, gradients, radii } from '../../theme';
import { Avatar } from '../Avatar';
import { MediaImage } from '../MediaImage';

const PHOTO_HEIGHT_RATIO = 0.32;
const INITIALS_HERO_HEIGHT = 168;

export function ProfileHero({ profile }) {
  const { height } = useWindowDimensions();
  if (profile.avatar) {
    return (
      <MediaImage
        link={profile.avatar}
        alt={`Photo of ${profile.displayName}`}
        style={[styles.photo, { height: height * PHOTO_HEIGHT_RATIO }]}
      />
    );
  }
  return (
    <LinearGradient colors={gradients.brand} start={[0, 0]} end={[1, 1]}>
      <View style={styles.initials}>
        <Avatar user={profile} size={96} />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  photo: { backgroundColor: colors.surfaceRaised },
  initials: {
    height: INITIALS_HERO_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    // The panel below overlaps the hero by its corner radius.
    paddingBottom: radii.sheet,
  },
});
