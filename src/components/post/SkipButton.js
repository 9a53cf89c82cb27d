import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet } from 'react-native';
import { colors, sizes } from '../../theme';
import { AppText } from '../AppText';
import { PressableScale } from '../PressableScale';

/** Moves `playback` by `offsetSec`, which is negative to go back. */
export function SkipButton({ playback, offsetSec }) {
  const Icon = offsetSec < 0 ? RotateCcw : RotateCw;
  return (
    <PressableScale
      aria-label={`Skip ${offsetSec < 0 ? 'back' : 'forward'} ${Math.abs(offsetSec)} seconds`}
      onPress={() => playback.seekTo(playback.positionSec + offsetSec)}
      style={styles.button}
    >
      <Icon size={38} strokeWidth={1.4} color={colors.white} />
      <AppText variant="caption" weight="bold" allowFontScaling={false} style={styles.seconds}>
        {Math.abs(offsetSec)}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  seconds: { position: 'absolute' },
});
