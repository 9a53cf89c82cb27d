import { StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import { getNextPlaybackRate } from '../../utils/postDisplay';
import { AppText } from '../AppText';
import { PressableScale } from '../PressableScale';

export function RateButton({ rate, onChange }) {
  return (
    <PressableScale
      aria-label={`Speed ${rate}×`}
      onPress={() => onChange(getNextPlaybackRate(rate))}
      style={styles.button}
    >
      <AppText variant="label" color="white">
        {rate}×
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
