import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlaybackStatus } from '../../components/post/PlaybackStatus';
import { PlayIndicator } from '../../components/post/PlayIndicator';
import { ProgressLine } from '../../components/post/ProgressLine';
import { Scrim } from '../../components/post/Scrim';
import { Scrubber } from '../../components/post/Scrubber';
import { VideoSurface } from '../../components/post/VideoSurface';
import { useVideoControls } from '../../hooks/playback/useVideoControls';
import { spacing } from '../../theme';
import { getFullScreenFit } from '../../utils/postDisplay';

export function ShortVideoPlayer({ post, shouldAutoplay }) {
  const insets = useSafeAreaInsets();
  const playback = useVideoControls(post, shouldAutoplay);
  const { shouldPlay, isLoading, error, positionSec } = playback;
  const { durationSec } = post;

  return (
    <>
      <VideoSurface player={playback.player} contentFit={getFullScreenFit(post)} />
      <Scrim edge="bottom" height="55%" />
      <Pressable
        role="button"
        aria-label={shouldPlay ? 'Pause' : 'Play'}
        onPress={playback.togglePlayback}
        style={StyleSheet.absoluteFill}
      />
      {!shouldPlay && !error && <PlayIndicator />}
      <PlaybackStatus isLoading={isLoading} error={error} onRetry={playback.reloadUrl} />
      <View style={[styles.scrubber, { bottom: insets.bottom }]}>
        <Scrubber positionSec={positionSec} durationSec={durationSec} onSeek={playback.seekTo}>
          {(shownSec) => <ProgressLine fraction={shownSec / durationSec} hasThumb={!shouldPlay} />}
        </Scrubber>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scrubber: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
});
