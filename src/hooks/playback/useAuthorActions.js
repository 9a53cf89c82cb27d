import { useNavigation } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { confirmAction, showToast } from '../overlays';
import { useDeletePost, useUpdatePost } from './postMutations';

/** Returns the menu actions that only a post's author has. */
export function useAuthorActions(post, onDeleted) {
  const navigation = useNavigation();
  const updateMutation = useUpdatePost();
  const deleteMutation = useDeletePost();
  const { id: postId, areCommentsEnabled } = post;

  function updatePost(changes, successMessage) {
    updateMutation.mutate(
      { postId, ...changes },
      {
        onSuccess: () => showToast(successMessage),
        onError: ({ reason }) => reason === 'price-required' && offerPriceEditor(),
      },
    );
  }

  async function makeFree() {
    const isConfirmed = await confirmAction({
      title: 'Make this post free?',
      message: 'Everyone will be able to see it, comment on it and share its files.',
      confirmLabel: 'Make free',
    });
    if (isConfirmed) updatePost({ access: 'free' }, 'This post is now free.');
  }

  function makeExclusive() {
    updatePost({ access: 'exclusive' }, 'Only subscribers can see this post now.');
  }

  async function offerPriceEditor() {
    const isConfirmed = await confirmAction({
      title: 'Set a price first',
      message: 'Exclusive posts are for subscribers, so you need a monthly price.',
      confirmLabel: 'Set a price',
    });
    if (isConfirmed) navigation.navigate('PriceEditor');
  }

  function toggleComments() {
    const message = areCommentsEnabled ? 'Comments are off.' : 'Comments are on.';
    updatePost({ areCommentsEnabled: !areCommentsEnabled }, message);
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: 'Delete this post?',
      message: 'It will be gone for good, with its comments. You keep what it earned.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(postId, { onSuccess: () => onDeleted?.() });
  }

  return [
    post.status === 'published' &&
      post.kind !== 'story' && {
        label: 'Reach report',
        icon: ChartNoAxesColumn,
        onPress: () => navigation.navigate('ReachReport', { postId }),
      },
    {
      label: 'Edit caption',
      icon: Pencil,
      onPress: () => navigation.navigate('EditCaption', { postId }),
    },
    post.access === 'free'
      ? { label: 'Make exclusive', icon: Lock, onPress: makeExclusive }
      : { label: 'Make free', icon: LockOpen, onPress: makeFree },
    areCommentsEnabled
      ? { label: 'Turn off comments', icon: MessageCircleOff, onPress: toggleComments }
      : { label: 'Turn on comments', icon: MessageCircle, onPress: toggleComments },
    { label: 'Delete post', icon: Trash2, isDestructive: true, onPress: confirmDeletion },
  ];
}
