import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PlayButton } from '../../components/post/PlayButton';
import { PostImage } from '../../components/post/PostImage';
import { RateButton } from '../../components/post/RateButton';
import { Scrubber } from '../../components/post/Scrubber';
import { SkipButton } from '../../components/post/SkipButton';
import { Waveform } from '../../components/post/Waveform';
import { useAudioPlayback } from '../../hooks/playback/useAudioPlayback';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatDuration } from '../../utils/format';

const SKIP_SEC = 15;

export function AudioPlayer({ post }) {
  const playback = useAudioPlayback(post);
  const { durationSec } = post;
  const { feed, waveform } = post.media[0];

  return (
    <View style={styles.player}>
      <View style={styles.cover}>
        <PostImage post={post} link={feed} />
      </View>
      <Scrubber
        positionSec={playback.positionSec}
        durationSec={durationSec}
        onSeek={playback.seekTo}
      >
        {(shownSec) => (
          <>
            <Waveform levels={waveform} fraction={shownSec / durationSec} height={48} />
            <View style={styles.times}>
              <AppText variant="badge">{formatDuration(shownSec)}</AppText>
              <AppText variant="badge" color="textMuted">
                {formatDuration(durationSec)}
              </AppText>
            </View>
          </>
        )}
      </Scrubber>
      <View style={styles.controls}>
        <RateButton rate={playback.rate} onChange={playback.setRate} />
        <SkipButton playback={playback} offsetSec={-SKIP_SEC} />
        <PlayButton
          isPlaying={playback.isPlaying}
          isLoading={playback.isLoading}
          size={64}
          onPress={playback.togglePlayback}
        />
        <SkipButton playback={playback} offsetSec={SKIP_SEC} />
        <View style={styles.spacer} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { gap: spacing.md, padding: spacing.gutter, backgroundColor: colors.surface },
  cover: {
    width: '60%',
    aspectRatio: 1,
    alignSelf: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.media,
    overflow: 'hidden',
  },
  times: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.xs },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  spacer: { width: sizes.touchTarget },
});
