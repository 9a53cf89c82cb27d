import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SECOND_MS } from '../../../functions/common/time';
import { LockedMedia } from '../../components/post/LockedMedia';
import { recordPostView } from '../../hooks/discovery/recordPostView';
import { usePostNavigation } from '../../hooks/playback/usePostNavigation';
import { useIsOverlayOpen, useIsScreenActive } from '../../hooks/playback/useScreenState';
import { markStorySeen } from '../../hooks/playback/useStories';
import { useStoryProgress } from '../../hooks/playback/useStoryProgress';
import { CaptureBlock } from '../post/CaptureBlock';
import { StoryImage } from './StoryImage';
import { StoryOverlay } from './StoryOverlay';
import { StoryVideo } from './StoryVideo';

const STILL_DURATION_SEC = 6;
const LONG_PRESS_DELAY_MS = 250;

/** One story with its timer, which waits for the media, a long press, a menu or a sheet. */
export function StorySlide({ story, index, count, onPrevious, onNext, onClose }) {
  const { openSubscribeSheet } = usePostNavigation(story);
  const [isLongPressed, setIsLongPressed] = useState(false);
  const [isPaused, setIsPaused] = useState(false);
  const [isReady, setIsReady] = useState(story.isLocked);
  const isScreenActive = useIsScreenActive();
  const isOverlayOpen = useIsOverlayOpen();
  const shouldPlay = isScreenActive && !isOverlayOpen && !isLongPressed && !isPaused;
  const isVideo = story.media[0]?.type === 'video';

  const progress = useStoryProgress({
    durationMs: (isVideo ? story.durationSec : STILL_DURATION_SEC) * SECOND_MS,
    isRunning: shouldPlay && isReady,
    // A video ends by itself, so that drift between it and the timer cannot cut it short.
    onEnd: () => !isVideo && onNext(),
  });

  useEffect(() => {
    markStorySeen(story);
    recordPostView(story.id, 'following');
  }, [story]);

  const longPressProps = {
    role: 'button',
    delayLongPress: LONG_PRESS_DELAY_MS,
    onLongPress: () => setIsLongPressed(true),
    onPressOut: () => setIsLongPressed(false),
    style: styles.fill,
  };

  return (
    <View style={styles.fill}>
      <CaptureBlock post={story} />
      <View style={[StyleSheet.absoluteFill, styles.halves]}>
        <Pressable aria-label="Previous story" onPress={onPrevious} {...longPressProps} />
        <Pressable aria-label="Next story" onPress={onNext} {...longPressProps} />
      </View>
      {story.isLocked && <LockedMedia post={story} onSubscribe={openSubscribeSheet} isFullScreen />}
      {story.media[0]?.type === 'image' && <StoryImage story={story} onReadyChange={setIsReady} />}
      {isVideo && (
        <StoryVideo
          story={story}
          shouldPlay={shouldPlay}
          onReadyChange={setIsReady}
          onEnd={onNext}
        />
      )}
      <StoryOverlay
        story={story}
        segments={{ index, count, progress }}
        isHidden={isLongPressed}
        isPaused={isPaused}
        onTogglePause={() => setIsPaused(!isPaused)}
        onClose={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, halves: { flexDirection: 'row' } });
