import { useConnection } from '../useConnection';
import { usePreferences } from '../usePreferences';

/** Returns why uploads cannot run now, `offline` or `waitingForWifi`, or null when they can. */
export function useUploadPauseState() {
  const { isOnline, isWifi } = useConnection();
  const { data: preferences } = usePreferences('data');
  // Until the preference is known, mobile data is not spent.
  const isWifiRequired = preferences === undefined || preferences?.isUploadWifiOnly;

  if (!isOnline) return 'offline';
  return isWifiRequired && !isWifi ? 'waitingForWifi' : null;
}
