import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { PlayIndicator } from '../../components/post/PlayIndicator';
import { ProgressLine } from '../../components/post/ProgressLine';
import { VideoSurface } from '../../components/post/VideoSurface';
import { useVideoPlayback } from '../../hooks/playback/useVideoPlayback';
import { spacing } from '../../theme';

/** Plays a card's video, muted at first. After an error the poster stays, and opening it explains. */
export function FeedVideoPreview({ post }) {
  const [isMuted, setIsMuted] = useState(true);
  const { player, positionSec, error } = useVideoPlayback(post.media[0].full, {
    shouldPlay: true,
    isLooping: true,
    isMuted,
  });

  return (
    <>
      <VideoSurface player={player} contentFit="cover" />
      {error ? (
        <PlayIndicator />
      ) : (
        <IconButton
          icon={isMuted ? VolumeX : Volume2}
          label={isMuted ? 'Turn sound on' : 'Turn sound off'}
          variant="overlay"
          onPress={() => setIsMuted(!isMuted)}
          style={styles.sound}
        />
      )}
      <ProgressLine fraction={positionSec / post.durationSec} style={styles.progress} />
    </>
  );
}

const styles = StyleSheet.create({
  sound: { position: 'absolute', right: spacing.sm, bottom: spacing.md },
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
