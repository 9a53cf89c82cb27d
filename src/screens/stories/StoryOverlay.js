import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Caption } from '../../components/post/Caption';
import { ExclusiveBadge } from '../../components/post/ExclusiveBadge';
import { OverlayAuthor } from '../../components/post/OverlayAuthor';
import { PlayButton } from '../../components/post/PlayButton';
import { Scrim } from '../../components/post/Scrim';
import { StorySegments } from '../../components/stories/StorySegments';
import { usePostNavigation } from '../../hooks/playback/usePostNavigation';
import { spacing } from '../../theme';
import { CreditBalance } from '../post/CreditBalance';
import { LoveButton } from '../post/LoveButton';
import { PostMenuButton } from '../post/PostMenuButton';

/** The header and footer over a story. `segments` are the props of `StorySegments`. */
export function StoryOverlay({ story, segments, isHidden, isPaused, onTogglePause, onClose }) {
  const insets = useSafeAreaInsets();
  const { openAuthor, openDetail } = usePostNavigation(story);

  return (
    <View pointerEvents="box-none" style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}>
      <Scrim edge="top" height={insets.top + 130} />
      <Scrim edge="bottom" height={insets.bottom + 240} />
      <View style={[styles.header, { top: insets.top + spacing.sm }]}>
        <StorySegments {...segments} />
        <View style={styles.controls}>
          <OverlayAuthor post={story} onPress={openAuthor} style={styles.fill} />
          <PlayButton isPlaying={!isPaused} fill="transparent" onPress={onTogglePause} />
          <PostMenuButton post={story} onDeleted={segments.count === 1 ? onClose : undefined} />
          <IconButton icon={X} label="Close" onPress={onClose} />
        </View>
      </View>
      <View
        pointerEvents="box-none"
        style={[styles.footer, { bottom: insets.bottom + spacing.md }]}
      >
        <View pointerEvents="box-none" style={styles.summary}>
          <ExclusiveBadge post={story} />
          <Caption text={story.caption} linkColor="white" numberOfLines={2} onPress={openDetail} />
          {!story.isOwn && <CreditBalance />}
        </View>
        <LoveButton post={story} variant="overlay" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0 },
  header: { position: 'absolute', left: spacing.md, right: spacing.md, gap: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  footer: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
  },
  summary: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
});
