import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const PHOTO_HEIGHT_RATIO = 0.28;
const INITIALS_HEIGHT = 152;

/** Returns the height of a profile's hero, which extends under the status bar. */
export function useHeroHeight({ hasPhoto }) {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return insets.top + (hasPhoto ? Math.round(height * PHOTO_HEIGHT_RATIO) : INITIALS_HEIGHT);
}
