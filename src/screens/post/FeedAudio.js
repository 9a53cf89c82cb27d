import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PlayButton } from '../../components/post/PlayButton';
import { PostImage } from '../../components/post/PostImage';
import { Scrim } from '../../components/post/Scrim';
import { Waveform } from '../../components/post/Waveform';
import { useAudioPlayback } from '../../hooks/playback/useAudioPlayback';
import { spacing } from '../../theme';
import { formatDuration } from '../../utils/format';
import { describeMediaItem } from '../../utils/postDisplay';

export function FeedAudio({ post, onPress }) {
  const { isPlaying, isLoading, positionSec, togglePlayback } = useAudioPlayback(post);
  const { feed, waveform } = post.media[0];

  return (
    <View style={styles.frame}>
      <Pressable
        role="button"
        aria-label={describeMediaItem(post)}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      >
        <PostImage post={post} link={feed} />
      </Pressable>
      <Scrim edge="bottom" height="100%" />
      <View style={styles.controls}>
        <PlayButton isPlaying={isPlaying} isLoading={isLoading} onPress={togglePlayback} />
        <View style={styles.waveform}>
          <Waveform levels={waveform} fraction={positionSec / post.durationSec} height={36} />
        </View>
        <AppText variant="badge" color="white">
          {formatDuration(Math.max(0, post.durationSec - positionSec))}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 16 / 9, justifyContent: 'flex-end' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  waveform: { flex: 1 },
});
