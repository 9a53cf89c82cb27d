import { getNextPlaybackRate } from '../../utils/postDisplay';
import { AppText } from '../AppText';
import { TouchTarget } from './TouchTarget';

export function RateButton({ rate, onChange }) {
  return (
    <TouchTarget aria-label={`Speed ${rate}×`} onPress={() => onChange(getNextPlaybackRate(rate))}>
      <AppText variant="barLabel" color="white">
        {rate}×
      </AppText>
    </TouchTarget>
  );
}
