import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet } from 'react-native';
import { colors, sizes } from '../../theme';
import { AppText } from '../AppText';
import { TouchTarget } from './TouchTarget';

/** Moves `playback` by `offsetSec`, which is negative to go back. */
export function SkipButton({ playback, offsetSec }) {
  const Icon = offsetSec < 0 ? RotateCcw : RotateCw;
  return (
    <TouchTarget
      aria-label={`Skip ${offsetSec < 0 ? 'back' : 'forward'} ${Math.abs(offsetSec)} seconds`}
      onPress={() => playback.seekTo(playback.positionSec + offsetSec)}
      style={styles.button}
    >
      <Icon size={38} strokeWidth={1.4} color={colors.white} />
      <AppText variant="badge" style={styles.seconds}>
        {Math.abs(offsetSec)}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.control, height: sizes.control },
  seconds: { position: 'absolute' },
});
