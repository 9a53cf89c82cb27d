import { useShallow } from 'zustand/react/shallow';
import {
  pauseAudio,
  playAudio,
  seekAudio,
  setAudioRate,
  useAudioPlayerStore,
} from '../../stores/audioPlayerStore';
import { getSavedPosition } from '../../stores/playbackPositionStore';

export { stopAudio } from '../../stores/audioPlayerStore';

export function useCurrentAudioPost() {
  return useAudioPlayerStore((state) => state.post);
}

export function useIsAudioPlaying() {
  return useAudioPlayerStore((state) => state.isPlaying);
}

/** Returns the state and controls of one audio post. Another post's progress causes no render. */
export function useAudioPlayback(post) {
  const state = useAudioPlayerStore(
    useShallow(({ post: currentPost, isPlaying, isLoading, positionSec, rate }) =>
      currentPost?.id === post.id
        ? { isPlaying, isLoading, positionSec, rate }
        : { isPlaying: false, isLoading: false, positionSec: getSavedPosition(post.id), rate },
    ),
  );
  return {
    ...state,
    togglePlayback: () => (state.isPlaying ? pauseAudio() : playAudio(post)),
    seekTo: (positionSec) => seekAudio(post, positionSec),
    setRate: setAudioRate,
  };
}
