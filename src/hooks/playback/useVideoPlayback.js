import { useEventListener } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';
import { pauseAudio } from '../../stores/audioPlayerStore';
import { useRenewedUrl } from './useRenewedUrl';
import { useIsScreenActive } from './useScreenState';

const TIME_UPDATE_INTERVAL_SEC = 0.25;

/**
 * Plays a video link while `shouldPlay` is true and the screen is active. Nothing downloads before
 * that. Each renewed URL gets a new player, which continues at the same position.
 */
export function useVideoPlayback(
  link,
  { shouldPlay, isMuted = false, isLooping = false, rate = 1, startSec = 0, onEnd },
) {
  const isPlaying = useIsScreenActive() && shouldPlay;
  const { url, error: linkError, renewer } = useRenewedUrl(link, isPlaying);
  const player = useVideoPlayer(url);
  const { status, hasLoaded } = usePlayerStatus(player, renewer.recoverFromError);
  const [positionSec, setPositionSec] = useState(startSec);

  const restorePosition = useEffectEvent(() => {
    if (url && positionSec > 0) configurePlayer(player, { currentTime: positionSec });
  });
  useEffect(() => restorePosition(), [player]);

  useEffect(() => {
    configurePlayer(player, { muted: isMuted, loop: isLooping });
  }, [player, isMuted, isLooping]);

  useEffect(() => {
    if (!isPlaying || !hasLoaded) {
      player.pause();
      return;
    }
    // On iOS, setting the rate also starts a paused player.
    configurePlayer(player, {
      playbackRate: rate,
      timeUpdateEventInterval: TIME_UPDATE_INTERVAL_SEC,
    });
    player.play();
  }, [player, isPlaying, hasLoaded, rate]);

  useEffect(() => {
    if (isPlaying && !isMuted) pauseAudio();
  }, [isPlaying, isMuted]);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (status === 'readyToPlay') setPositionSec(currentTime);
  });
  useEventListener(player, 'playToEnd', () => hasLoaded && onEnd?.());

  function seekTo(targetSec) {
    setPositionSec(targetSec);
    configurePlayer(player, { currentTime: targetSec });
    renewer.ensureUrl();
  }

  const error = linkError ?? (status === 'error' ? { reason: 'playback-failed' } : null);
  const isLoading = isPlaying && !error && (!hasLoaded || status === 'loading');
  // A poster would flash when a renewed URL loads in the middle of the video.
  const needsPoster = !url || positionSec === 0;
  return {
    player,
    needsPoster,
    positionSec,
    isPlaying,
    isLoading,
    error,
    seekTo,
    retry: renewer.renewUrl,
  };
}

/** `hasLoaded` stays true while the same player buffers again. */
function usePlayerStatus(player, onError) {
  const [report, setReport] = useState({});
  useEventListener(player, 'statusChange', ({ status }) => {
    setReport((previous) => ({
      player,
      status,
      hasLoaded: status === 'readyToPlay' || (previous.player === player && previous.hasLoaded),
    }));
    if (status === 'error') onError();
  });
  return report.player === player ? report : { status: 'loading', hasLoaded: false };
}

function configurePlayer(player, properties) {
  Object.assign(player, properties);
}
