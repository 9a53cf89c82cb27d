import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Caption } from '../../components/post/Caption';
import { CommentButton } from '../../components/post/CommentButton';
import { ExclusiveBadge } from '../../components/post/ExclusiveBadge';
import { LockedMedia } from '../../components/post/LockedMedia';
import { OverlayAuthor } from '../../components/post/OverlayAuthor';
import { PostImage } from '../../components/post/PostImage';
import { Scrim } from '../../components/post/Scrim';
import { usePostNavigation } from '../../hooks/playback/usePostNavigation';
import { sizes, spacing } from '../../theme';
import { getFullScreenFit } from '../../utils/postDisplay';
import { CaptureBlock } from './CaptureBlock';
import { LoveButton } from './LoveButton';
import { PostMenuButton } from './PostMenuButton';
import { ShareButton } from './ShareButton';
import { ShortVideoPlayer } from './ShortVideoPlayer';

export const ShortVideoPage = memo(function ShortVideoPage({
  post,
  height,
  isFirst,
  isCurrent,
  shouldAutoplay,
}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { openAuthor, openComments, openDetail, openSubscribeSheet } = usePostNavigation(post);

  return (
    <View role="article" aria-hidden={!isCurrent} style={{ height }}>
      <CaptureBlock post={post} />
      {post.isLocked ? (
        <LockedMedia post={post} onSubscribe={openSubscribeSheet} isFullScreen />
      ) : (
        <PostImage post={post} link={post.media[0].poster} contentFit={getFullScreenFit(post)} />
      )}
      {isCurrent && !post.isLocked ? (
        <ShortVideoPlayer key={post.id} post={post} shouldAutoplay={shouldAutoplay} />
      ) : (
        <Scrim edge="bottom" height={post.isLocked ? '35%' : '55%'} />
      )}
      <View
        pointerEvents="box-none"
        style={[styles.overlay, { bottom: insets.bottom + sizes.touchTarget }]}
      >
        <View pointerEvents="box-none" style={styles.summary}>
          <ExclusiveBadge post={post} style={styles.badge} />
          <OverlayAuthor post={post} onPress={openAuthor} />
          <Caption text={post.caption} linkColor="white" numberOfLines={2} onPress={openDetail} />
        </View>
        <View style={styles.actions}>
          <LoveButton post={post} variant="overlay" />
          <CommentButton post={post} variant="overlay" onPress={openComments} />
          <ShareButton post={post} />
          <PostMenuButton post={post} onDeleted={isFirst ? navigation.goBack : undefined} />
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
  },
  summary: { flex: 1, gap: spacing.xs },
  badge: { alignSelf: 'flex-start' },
  actions: { alignItems: 'center', gap: spacing.sm },
});
