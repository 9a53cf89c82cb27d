import { useEffect } from 'react';
import { reportError } from '../../adapters/crashReporting';
import { getAdapters } from '../../adapters/registry';
import { useIsScreenVisible } from './useScreenState';

let requestCount = 0;

/** Blocks screen capture while the calling component is mounted on a visible screen. */
export function useCaptureBlock() {
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (!isVisible) return undefined;
    changeRequestCount(1);
    return () => changeRequestCount(-1);
  }, [isVisible]);
}

function changeRequestCount(change) {
  const wasBlocked = requestCount > 0;
  requestCount += change;
  const isBlocked = requestCount > 0;
  if (isBlocked === wasBlocked) return;
  getAdapters().screenCapture.setBlocked(isBlocked).catch(reportError);
}
