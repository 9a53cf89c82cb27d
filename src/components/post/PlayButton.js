import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { ActivityIndicator } from 'react-native';
import { colors, radii, sizes } from '../../theme';
import { TouchTarget } from './TouchTarget';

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
    <TouchTarget
      aria-label={isPlaying ? 'Pause' : 'Play'}
      onPress={onPress}
      style={{ width: size, height: size, borderRadius: radii.full, backgroundColor: colors[fill] }}
    >
      {isLoading && isPlaying ? (
        <ActivityIndicator color={colors.white} />
      ) : (
        <Icon size={size * 0.42} color={colors.white} fill={colors.white} />
      )}
    </TouchTarget>
  );
}
