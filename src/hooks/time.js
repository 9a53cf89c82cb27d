import { useEffect, useState } from 'react';
import { getAdapters } from '../adapters/registry';

export function getCurrentTime() {
  return getAdapters().clock.now();
}

/** Returns the current time, and renders again every `intervalMs`. */
export function useCurrentTime(intervalMs) {
  const [now, setNow] = useState(getCurrentTime);
  useEffect(() => {
    const timer = setInterval(() => setNow(getCurrentTime()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
