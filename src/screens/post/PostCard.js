import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../components/post/Caption';
import { ExclusiveBadge } from '../../components/post/ExclusiveBadge';
import { ImageCarousel } from '../../components/post/ImageCarousel';
import { LockedMedia } from '../../components/post/LockedMedia';
import { usePostNavigation } from '../../hooks/playback/usePostNavigation';
import { colors, radii, spacing } from '../../theme';
import { CaptureBlock } from './CaptureBlock';
import { FeedAudio } from './FeedAudio';
import { FeedVideo } from './FeedVideo';
import { PostActions } from './PostActions';
import { PostHeader } from './PostHeader';
import { PostMenuButton } from './PostMenuButton';

const MEDIA_COMPONENTS = { image: ImageCarousel, video: FeedVideo, audio: FeedAudio };

/** Memoized, so that a love or a scroll renders only the cards that it changes. */
export const PostCard = memo(function PostCard({ post, source, shouldPlay }) {
  const { openDetail, openMedia, openSubscribeSheet } = usePostNavigation(post, source);
  const Media = MEDIA_COMPONENTS[post.media[0]?.type];

  return (
    <View role="article" style={styles.card}>
      <CaptureBlock post={post} />
      <PostHeader post={post} trailing={<PostMenuButton post={post} />} style={styles.header} />
      {post.isLocked ? (
        <LockedMedia
          post={post}
          onPress={openDetail}
          onSubscribe={openSubscribeSheet}
          style={styles.locked}
        />
      ) : (
        <View>
          {/* The list recycles cards, so the key resets a carousel's page and a video's player. */}
          {Media && <Media key={post.id} post={post} shouldPlay={shouldPlay} onPress={openMedia} />}
          <ExclusiveBadge post={post} style={styles.badge} />
        </View>
      )}
      <PostActions post={post} />
      <Caption text={post.caption} numberOfLines={2} onPress={openDetail} style={styles.caption} />
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.gutter,
    backgroundColor: colors.surface,
    borderRadius: radii.media,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  header: { paddingLeft: spacing.md, paddingRight: spacing.xs },
  locked: { minHeight: 280 },
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
  caption: { marginHorizontal: spacing.md, marginTop: -spacing.xs, marginBottom: spacing.md },
});
