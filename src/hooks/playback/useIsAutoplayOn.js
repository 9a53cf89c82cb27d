import { usePreferences } from '../usePreferences';

/** Returns false until the preference is known, so that Data saver never lets a download start. */
export function useIsAutoplayOn() {
  const { data } = usePreferences('data');
  return data !== undefined && !data?.isAutoplayOff;
}
