import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Flag from 'lucide-react-native/icons/flag';
import Share2 from 'lucide-react-native/icons/share-2';
import { showActionMenu } from '../overlays';
import { useSavePost } from './postMutations';
import { useAuthorActions } from './useAuthorActions';
import { useShareMenu } from './useShareMenu';

/** Returns the function that opens a post's menu. */
export function usePostMenu(post, onDeleted) {
  const navigation = useNavigation();
  const authorActions = useAuthorActions(post, onDeleted);
  const sharePost = useShareMenu(post);
  const saveMutation = useSavePost();
  const { id: postId, isSaved, ranking } = post;
  const isPublished = post.status === 'published';

  const commonActions = [
    isPublished && { label: 'Share', icon: Share2, onPress: () => sharePost() },
    isPublished &&
      post.kind !== 'story' && {
        label: isSaved ? 'Remove from saved' : 'Save',
        icon: isSaved ? BookmarkX : Bookmark,
        onPress: () => saveMutation.mutate({ postId, isSaved: !isSaved }),
      },
    ranking && {
      label: 'Why am I seeing this?',
      icon: CircleQuestionMark,
      onPress: () => navigation.navigate('RankingReasons', { postId, ranking }),
    },
  ];
  const reportAction = {
    label: 'Report',
    icon: Flag,
    isDestructive: true,
    onPress: () =>
      navigation.navigate('Report', {
        targetType: 'post',
        targetId: postId,
        userId: post.author.id,
      }),
  };

  return () =>
    showActionMenu({
      actions: [...commonActions, ...(post.isOwn ? authorActions : [reportAction])],
    });
}
