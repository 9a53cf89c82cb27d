import { StyleSheet, View } from 'react-native';
import { PlaybackStatus } from '../../components/post/PlaybackStatus';
import { PostImage } from '../../components/post/PostImage';
import { VideoControls } from '../../components/post/VideoControls';
import { VideoSurface } from '../../components/post/VideoSurface';
import { useIsAutoplayOn } from '../../hooks/playback/useIsAutoplayOn';
import { useLayoutSize } from '../../hooks/playback/useLayoutSize';
import { useVideoControls } from '../../hooks/playback/useVideoControls';
import { colors } from '../../theme';
import { getFrameAspectRatio } from '../../utils/postDisplay';

/**
 * Full screen rotates this view instead of opening the system's player, which on Android is
 * another activity where capture blocking and link renewal would not apply.
 */
export function VideoPlayer({ post, shouldPlay = false, isFullScreen, onToggleFullScreen }) {
  const isAutoplayOn = useIsAutoplayOn();
  const playback = useVideoControls(post, shouldPlay || isAutoplayOn);
  const [size, handleLayout] = useLayoutSize();
  const isRotated = isFullScreen && post.aspectRatio > 1 && size;
  const frameStyle = isFullScreen ? styles.fullScreen : { aspectRatio: getFrameAspectRatio(post) };

  return (
    <View onLayout={handleLayout} style={[styles.frame, frameStyle]}>
      <View style={isRotated ? getRotatedStyle(size) : StyleSheet.absoluteFill}>
        {playback.needsPoster && (
          <PostImage post={post} link={post.media[0].poster} contentFit="contain" />
        )}
        <VideoSurface player={playback.player} contentFit="contain" />
        {!playback.error && (
          <VideoControls
            playback={playback}
            durationSec={post.durationSec}
            isFullScreen={isFullScreen}
            onToggleFullScreen={onToggleFullScreen}
          />
        )}
        <PlaybackStatus error={playback.error} onRetry={playback.reloadUrl} />
      </View>
    </View>
  );
}

function getRotatedStyle({ width, height }) {
  return {
    position: 'absolute',
    left: (width - height) / 2,
    top: (height - width) / 2,
    width: height,
    height: width,
    transform: [{ rotate: '90deg' }],
  };
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.black, overflow: 'hidden' },
  fullScreen: { flex: 1 },
});
