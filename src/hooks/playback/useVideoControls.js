import { useEffect, useState } from 'react';
import { getSavedPosition, savePosition } from '../../stores/playbackPositionStore';
import { clampPosition } from '../../utils/postDisplay';
import { useVideoPlayback } from './useVideoPlayback';

/** Adds the viewer's controls to a post's video. A long video starts where it was left. */
export function useVideoControls(post, shouldAutoplay) {
  const isLong = post.kind === 'long_video';
  const [isPlayRequested, setIsPlayRequested] = useState(null);
  const [hasEnded, setHasEnded] = useState(false);
  const [rate, setRate] = useState(1);
  const shouldPlay = !hasEnded && (isPlayRequested ?? shouldAutoplay);

  const playback = useVideoPlayback(post.media[0].full, {
    shouldPlay,
    rate,
    isLooping: post.kind === 'short_video',
    startSec: isLong ? getSavedPosition(post.id) : 0,
    onEnd: () => setHasEnded(post.kind !== 'short_video'),
  });

  const { positionSec } = playback;
  useEffect(() => {
    if (isLong) savePosition(post, positionSec);
  }, [isLong, post, positionSec]);

  function seekTo(targetSec) {
    setHasEnded(targetSec >= post.durationSec);
    playback.seekTo(clampPosition(targetSec, post.durationSec));
  }

  function togglePlayback() {
    if (hasEnded) seekTo(0);
    setIsPlayRequested(!shouldPlay);
  }

  return { ...playback, shouldPlay, rate, setRate, seekTo, togglePlayback };
}
