import { useIsFocused } from '@react-navigation/native';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';

/** Plays reported video or audio with the system's controls. */
export function CasePlayer({ url, style }) {
  const player = useVideoPlayer(url);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  return <VideoView player={player} nativeControls aria-label="Reported media" style={style} />;
}
