import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlaybackStatus } from '../../components/post/PlaybackStatus';
import { PostImage } from '../../components/post/PostImage';
import { VideoSurface } from '../../components/post/VideoSurface';
import { useVideoPlayback } from '../../hooks/playback/useVideoPlayback';
import { getFullScreenFit } from '../../utils/postDisplay';

export function StoryVideo({ story, shouldPlay, onReadyChange, onEnd }) {
  const { full, poster } = story.media[0];
  const { player, isLoading, error, reloadUrl } = useVideoPlayback(full, { shouldPlay, onEnd });
  const contentFit = getFullScreenFit(story);

  const isReady = !isLoading && !error;
  useEffect(() => {
    onReadyChange(isReady);
  }, [isReady, onReadyChange]);

  return (
    <>
      <View pointerEvents="none" style={StyleSheet.absoluteFill}>
        <PostImage post={story} link={poster} contentFit={contentFit} />
      </View>
      <VideoSurface player={player} contentFit={contentFit} />
      <PlaybackStatus isLoading={isLoading} error={error} onRetry={reloadUrl} />
    </>
  );
}
