import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { formatDuration } from '../../utils/format';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { PlayButton } from './PlayButton';
import { ProgressLine } from './ProgressLine';
import { RateButton } from './RateButton';
import { Scrubber } from './Scrubber';
import { SkipButton } from './SkipButton';

const SKIP_SEC = 10;
const HIDE_DELAY_MS = 4000;

/** Covers a video with its controls. They hide during playback, and a tap brings them back. */
export function VideoControls({ playback, durationSec, isFullScreen, onToggleFullScreen }) {
  const [isShown, setIsShown] = useState(true);
  const [isTouched, setIsTouched] = useState(false);
  const { shouldPlay, isLoading, positionSec } = playback;

  useEffect(() => {
    if (!isShown || !shouldPlay || isLoading || isTouched) return undefined;
    const timer = setTimeout(() => setIsShown(false), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isShown, shouldPlay, isLoading, isTouched]);

  function seekTo(targetSec) {
    setIsTouched(false);
    playback.seekTo(targetSec);
  }

  if (!isShown && shouldPlay && !isLoading) {
    return (
      <Pressable
        role="button"
        aria-label="Show controls"
        onPress={() => setIsShown(true)}
        style={[StyleSheet.absoluteFill, styles.hiddenLayer]}
      >
        {!isFullScreen && <ProgressLine fraction={positionSec / durationSec} />}
      </Pressable>
    );
  }

  return (
    <View
      onTouchStart={() => setIsTouched(true)}
      onTouchEnd={() => setIsTouched(false)}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      <Pressable
        accessible={false}
        onPress={() => setIsShown(!shouldPlay)}
        style={StyleSheet.absoluteFill}
      />
      <View pointerEvents="box-none" style={styles.transport}>
        <SkipButton playback={playback} offsetSec={-SKIP_SEC} />
        <PlayButton
          isPlaying={shouldPlay}
          isLoading={isLoading}
          size={60}
          fill="scrim"
          onPress={playback.togglePlayback}
        />
        <SkipButton playback={playback} offsetSec={SKIP_SEC} />
      </View>
      <View style={styles.bar}>
        <View style={styles.scrubber}>
          <Scrubber
            positionSec={positionSec}
            durationSec={durationSec}
            onDragStart={() => setIsTouched(true)}
            onSeek={seekTo}
          >
            {(shownSec) => (
              <>
                <AppText variant="badge" color="white" style={styles.time}>
                  {formatDuration(shownSec)} / {formatDuration(durationSec)}
                </AppText>
                <ProgressLine fraction={shownSec / durationSec} hasThumb />
              </>
            )}
          </Scrubber>
        </View>
        <RateButton rate={playback.rate} onChange={playback.setRate} />
        <IconButton
          icon={isFullScreen ? Minimize : Maximize}
          label={isFullScreen ? 'Exit full screen' : 'Full screen'}
          onPress={onToggleFullScreen}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hiddenLayer: { justifyContent: 'flex-end' },
  layer: { justifyContent: 'center', backgroundColor: colors.scrimLight },
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  bar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.xs,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
  },
  scrubber: { flex: 1, marginRight: spacing.md },
  time: { position: 'absolute', bottom: 30 },
});
