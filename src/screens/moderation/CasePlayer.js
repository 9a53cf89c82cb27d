import { useIsFocused } from '@react-navigation/native';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { Notice } from '../../components/Notice';

/** Plays reported video or audio with the system's controls. */
export function CasePlayer({ url, label, style }) {
  const player = useVideoPlayer(url);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  if (status === 'error') {
    return <Notice tone="danger" message="This didn’t play. Reload the media to try again." />;
  }
  return (
    <VideoView
      player={player}
      nativeControls
      // Android's full screen is another activity, which the capture block does not cover.
      fullscreenOptions={{ enable: false }}
      allowsVideoFrameAnalysis={false}
      playsInline
      surfaceType="textureView"
      aria-label={label}
      style={style}
    />
  );
}
