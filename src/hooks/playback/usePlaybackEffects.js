import { useEffect } from 'react';
import { stopAudio, useAudioPlayerStore } from '../../stores/audioPlayerStore';
import { useAccount } from '../useAccount';

/** Stops the audio post at sign-out, and when a block hides its author. */
export function usePlaybackEffects() {
  const hiddenUserIds = useAccount()?.hiddenUserIds ?? [];
  const isAuthorHidden = useAudioPlayerStore(({ post }) => hiddenUserIds.includes(post?.author.id));

  useEffect(() => stopAudio, []);
  useEffect(() => {
    if (isAuthorHidden) stopAudio();
  }, [isAuthorHidden]);
}
