import Bookmark from 'lucide-react-native/icons/bookmark';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { CommentButton } from '../../components/post/CommentButton';
import { useSavePost } from '../../hooks/playback/postMutations';
import { usePostNavigation } from '../../hooks/playback/usePostNavigation';
import { spacing } from '../../theme';
import { LoveButton } from './LoveButton';
import { ShareButton } from './ShareButton';

export function PostActions({ post, style }) {
  const { openComments } = usePostNavigation(post);
  const saveMutation = useSavePost();
  const { id: postId, isSaved } = post;

  return (
    <View style={[styles.row, style]}>
      <LoveButton post={post} />
      <CommentButton post={post} onPress={openComments} />
      <ShareButton post={post} />
      {post.kind !== 'story' && (
        <IconButton
          icon={Bookmark}
          label={isSaved ? 'Remove from saved' : 'Save post'}
          isFilled={isSaved}
          onPress={() => saveMutation.mutate({ postId, isSaved: !isSaved })}
          style={styles.save}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs, paddingLeft: spacing.md },
  save: { marginLeft: 'auto' },
});
