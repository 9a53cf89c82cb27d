import { Image } from 'expo-image';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { PostImage } from '../../components/post/PostImage';
import { PressableScale } from '../../components/PressableScale';
import { usePostNavigation } from '../../hooks/playback/usePostNavigation';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatDuration } from '../../utils/format';
import { describeMediaItem } from '../../utils/postDisplay';
import { CaptureBlock } from './CaptureBlock';

export const TILE_ASPECT_RATIO = 4 / 5;
export const TILE_MARGIN = 2;

export const PostTile = memo(function PostTile({ post, source }) {
  const { openMedia } = usePostNavigation(post, source);
  const badge = getBadge(post);

  return (
    <PressableScale
      aria-label={`${describeMediaItem(post)}${post.isLocked ? ', locked' : ''}`}
      onPress={openMedia}
      style={styles.tile}
    >
      <CaptureBlock post={post} />
      {post.isLocked ? (
        <>
          <Image source={{ uri: post.preview }} blurRadius={4} style={StyleSheet.absoluteFill} />
          <View style={styles.lock}>
            <Lock size={sizes.iconMedium} color={colors.credit} />
          </View>
        </>
      ) : (
        <PostImage post={post} link={post.media[0]?.feed} />
      )}
      {badge && <Badge {...badge} tone="overlay" style={styles.badge} />}
    </PressableScale>
  );
});

function getBadge({ kind, durationSec, mediaCount }) {
  if (durationSec) {
    return { icon: kind === 'audio' ? AudioLines : Play, label: formatDuration(durationSec) };
  }
  return mediaCount > 1 ? { icon: Images, label: mediaCount } : null;
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: TILE_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    margin: TILE_MARGIN,
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.small,
    overflow: 'hidden',
  },
  lock: { padding: spacing.md, backgroundColor: colors.scrim, borderRadius: radii.full },
  badge: { position: 'absolute', left: spacing.xs, bottom: spacing.xs },
});
