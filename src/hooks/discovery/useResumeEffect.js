import { useEffect, useEffectEvent } from 'react';
import { useConnectionStore } from '../../stores/connectionStore';
import { getCurrentTime } from '../time';

/** Calls `onResume` when the app returns from at least `minBackgroundMs` in the background. */
export function useResumeEffect(onResume, minBackgroundMs) {
  const handleResume = useEffectEvent(onResume);

  useEffect(() => {
    let backgroundedAt = getCurrentTime();
    return useConnectionStore.subscribe(({ isForeground }, previousState) => {
      if (isForeground === previousState.isForeground) return;
      if (!isForeground) backgroundedAt = getCurrentTime();
      else if (getCurrentTime() - backgroundedAt >= minBackgroundMs) handleResume();
    });
  }, [minBackgroundMs]);
}
