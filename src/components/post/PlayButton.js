import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../theme';
import { PressableScale } from '../PressableScale';

/** `fill` is a key of `colors`. */
export function PlayButton({
  isPlaying,
  isLoading = false,
  onPress,
  size = sizes.touchTarget,
  fill = 'primary',
}) {
  const Icon = isPlaying ? Pause : Play;
  return (
    <PressableScale
      aria-label={isPlaying ? 'Pause' : 'Play'}
      onPress={onPress}
      style={[styles.button, { width: size, height: size, backgroundColor: colors[fill] }]}
    >
      {isLoading && isPlaying ? (
        <ActivityIndicator color={colors.white} />
      ) : (
        <Icon size={size * 0.42} color={colors.white} fill={colors.white} />
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
