import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import { deleteComment } from '../../services/commentService';
import { discardQueuedComment, removeCachedComment } from '../../stores/commentActions';
import { updateAction } from '../../stores/offlineQueueStore';
import { confirmAction, showActionMenu } from '../../stores/overlayStore';
import { useUserId } from '../useAccount';

const DELETE_DIALOG = {
  title: 'Delete this comment?',
  message: 'This can’t be undone.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

/** Returns a function that shows the actions that the user may take on a comment. */
export function useCommentMenu(postAuthorId) {
  const navigation = useNavigation();
  const userId = useUserId();
  const deleteMutation = useMutation({
    mutationFn: ({ id, postId }) => deleteComment({ postId, commentId: id }),
    onSuccess: (_response, comment) => removeCachedComment(comment),
  });

  async function confirmDeletion(comment) {
    if (!(await confirmAction(DELETE_DIALOG))) return;
    if (comment.delivery) discardQueuedComment(comment);
    else deleteMutation.mutate(comment);
  }

  function reportComment({ id, postId, author }) {
    const target = { targetType: 'comment', targetId: id, parentId: postId };
    navigation.navigate('Report', { ...target, userId: author?.id });
  }

  return function showCommentMenu(comment) {
    const isOwn = comment.author?.id === userId;
    showActionMenu({
      title: isOwn ? 'Your comment' : 'Comment',
      actions: [
        comment.delivery?.refusal && {
          label: 'Try again',
          icon: RotateCw,
          onPress: () => updateAction(comment.id, { refusal: null }),
        },
        !isOwn && { label: 'Report comment', icon: Flag, onPress: () => reportComment(comment) },
        (isOwn || postAuthorId === userId) && {
          label: 'Delete comment',
          icon: Trash,
          isDestructive: true,
          onPress: () => confirmDeletion(comment),
        },
      ],
    });
  };
}
