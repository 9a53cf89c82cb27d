import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors, gradients } from '../../theme';
import { MediaImage } from '../MediaImage';

const BLUR_RADIUS = 40;

/** Tints the top of a screen that has no video, with the blurred photo of `host` if there is one. */
export function HostBackdrop({ host }) {
  return (
    <View aria-hidden style={styles.backdrop}>
      {Boolean(host?.avatar) && (
        <MediaImage link={host.avatar} blurRadius={BLUR_RADIUS} style={styles.photo} />
      )}
      <LinearGradient colors={gradients.fadeToBackground} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { height: '55%', overflow: 'hidden', backgroundColor: colors.accentSurface },
  photo: { flex: 1, opacity: 0.25 },
});
