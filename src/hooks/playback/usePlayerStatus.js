import { useEffect, useEffectEvent, useState } from 'react';

/** Returns a video player's `status`. `hasLoaded` stays true while the same player buffers again. */
export function usePlayerStatus(player, onError) {
  const [report, setReport] = useState({});
  const handleError = useEffectEvent(() => onError?.());

  useEffect(() => {
    let hasLoaded = false;
    function recordStatus({ status }) {
      hasLoaded ||= status === 'readyToPlay';
      setReport({ player, status, hasLoaded });
      if (status === 'error') handleError();
    }
    const subscription = player.addListener('statusChange', recordStatus);
    // A native player starts loading during render, and can finish before this effect runs.
    recordStatus(player);
    return () => subscription.remove();
  }, [player]);

  return report.player === player ? report : { status: 'loading', hasLoaded: false };
}
