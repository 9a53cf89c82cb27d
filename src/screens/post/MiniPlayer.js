import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { PlayButton } from '../../components/post/PlayButton';
import { PostImage } from '../../components/post/PostImage';
import { ProgressLine } from '../../components/post/ProgressLine';
import { PressableScale } from '../../components/PressableScale';
import {
  stopAudio,
  useAudioPlayback,
  useCurrentAudioPost,
} from '../../hooks/playback/useAudioPlayback';
import { colors, radii, sizes, spacing } from '../../theme';
import { getPostTitle } from '../../utils/postDisplay';

export function MiniPlayer() {
  const post = useCurrentAudioPost();
  return post && <MiniPlayerBar post={post} />;
}

function MiniPlayerBar({ post }) {
  const navigation = useNavigation();
  const { isPlaying, isLoading, positionSec, togglePlayback } = useAudioPlayback(post);

  return (
    <View role="region" aria-label="Now playing" style={styles.player}>
      <View style={styles.row}>
        <PressableScale
          onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
          style={styles.summary}
        >
          <View style={styles.cover}>
            <PostImage post={post} link={post.access === 'free' ? post.media[0].feed : null} />
          </View>
          <View style={styles.text}>
            <AppText variant="barLabel" align="left" numberOfLines={1}>
              {getPostTitle(post)}
            </AppText>
            <AppText
              variant="badge"
              weight="semibold"
              color="textMuted"
              align="left"
              numberOfLines={1}
            >
              {post.author.displayName}
            </AppText>
          </View>
        </PressableScale>
        <PlayButton
          isPlaying={isPlaying}
          isLoading={isLoading}
          fill="transparent"
          onPress={togglePlayback}
        />
        <IconButton icon={X} label="Stop listening" color="textMuted" onPress={stopAudio} />
      </View>
      <ProgressLine fraction={positionSec / post.durationSec} />
    </View>
  );
}

const styles = StyleSheet.create({
  player: { backgroundColor: colors.surfaceRaised },
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: spacing.lg },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cover: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.small,
    overflow: 'hidden',
  },
  text: { flex: 1 },
});
