import { Pressable, StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { PlayIndicator } from '../../components/post/PlayIndicator';
import { PostImage } from '../../components/post/PostImage';
import { colors, spacing } from '../../theme';
import { formatDuration } from '../../utils/format';
import { describeMediaItem, getFrameAspectRatio } from '../../utils/postDisplay';
import { FeedVideoPreview } from './FeedVideoPreview';

/** Shows the poster. Only the card with `shouldPlay` holds a player. */
export function FeedVideo({ post, shouldPlay, onPress }) {
  return (
    <View style={[styles.frame, { aspectRatio: getFrameAspectRatio(post) }]}>
      <Pressable
        role="button"
        aria-label={describeMediaItem(post)}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      >
        <PostImage post={post} link={post.media[0].feed} />
      </Pressable>
      {shouldPlay ? <FeedVideoPreview post={post} /> : <PlayIndicator />}
      <Badge label={formatDuration(post.durationSec)} tone="overlay" style={styles.duration} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.black },
  duration: { position: 'absolute', top: spacing.md, right: spacing.md },
});
