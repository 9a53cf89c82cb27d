import { useEventListener } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';
import { pauseAudio } from '../../stores/audioPlayerStore';
import { usePlayerStatus } from './usePlayerStatus';
import { useRenewedUrl } from './useRenewedUrl';
import { useIsScreenActive } from './useScreenState';

const PLAYER_SETTINGS = {
  // With iOS's default, a muted video would stop another app's music.
  audioMixingMode: 'auto',
  // Android's default is false.
  preservesPitch: true,
  timeUpdateEventInterval: 0.25,
};

/**
 * Plays a video link while `shouldPlay` is true and the screen is active. Nothing downloads before
 * that. Each renewed URL gets a new player, which continues at the same position.
 */
export function useVideoPlayback(
  link,
  { shouldPlay, isMuted = false, isLooping = false, rate = 1, startSec = 0, onEnd },
) {
  const isPlaying = useIsScreenActive() && shouldPlay;
  const { url, error: linkError, renewer, reloadUrl } = useRenewedUrl(link, isPlaying);
  const player = useVideoPlayer(url);
  const { status, hasLoaded } = usePlayerStatus(player, renewer.recoverFromError);
  const [positionSec, setPositionSec] = useState(startSec);

  const restorePosition = useEffectEvent(() => {
    if (url && positionSec > 0) configurePlayer(player, { currentTime: positionSec });
  });
  useEffect(() => restorePosition(), [player]);

  useEffect(() => {
    if (!isPlaying || !hasLoaded) {
      player.pause();
      return;
    }
    // Only a player that should play is configured: on iOS, `playbackRate` starts it, and `muted`
    // changes the category of the audio session that a live room or the recorder may be using.
    configurePlayer(player, {
      ...PLAYER_SETTINGS,
      muted: isMuted,
      loop: isLooping,
      playbackRate: rate,
    });
    player.play();
  }, [player, isPlaying, hasLoaded, isMuted, isLooping, rate]);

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
    isLoading,
    error,
    seekTo,
    reloadUrl,
  };
}

function configurePlayer(player, properties) {
  Object.assign(player, properties);
}
