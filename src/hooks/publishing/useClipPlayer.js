import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';
import { pauseAudio } from '../../stores/audioPlayerStore';
import { usePlayerStatus } from '../playback/usePlayerStatus';

const TIME_UPDATE_INTERVAL_SEC = 0.1;

function setCurrentTime(player, timeSec) {
  player.currentTime = timeSec;
}

/** Previews a local video or audio file, and stops at the end of `range`. */
export function useClipPlayer(uri, { range, onDurationKnown }) {
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
  });
  const { status } = usePlayerStatus(player);
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const [positionSec, setPositionSec] = useState(0);

  const reportDuration = useEffectEvent(() => onDurationKnown(player.duration));
  useEffect(() => {
    if (status === 'readyToPlay') reportDuration();
  }, [status]);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (!player.playing) return;
    setPositionSec(currentTime);
    if (currentTime >= range.endSec) player.pause();
  });

  function seekTo(timeSec) {
    player.pause();
    setCurrentTime(player, timeSec);
    setPositionSec(timeSec);
  }

  function togglePlayback() {
    if (player.playing) return player.pause();
    const { currentTime } = player;
    const isInRange =
      currentTime >= range.startSec && currentTime < range.endSec - TIME_UPDATE_INTERVAL_SEC;
    if (!isInRange) seekTo(range.startSec);
    pauseAudio();
    return player.play();
  }

  return { player, status, isPlaying, positionSec, seekTo, togglePlayback };
}
