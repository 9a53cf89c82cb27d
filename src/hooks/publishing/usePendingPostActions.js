import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { cancelPost } from '../../services/publishingService';
import {
  createDraft,
  queueDraft,
  removeDraft,
  revertToDraft,
  queueCancellation,
} from '../../stores/draftStore';
import { confirmAction, showToast } from '../overlays';

export function usePendingPostActions({ id, kind, details, state, draft }) {
  const navigation = useNavigation();

  /** Returns the id of a draft that can be edited. A post from another device keeps only its details. */
  function convertToDraft() {
    if (draft) return draft.upload ? revertToDraft(id) : id;
    const draftId = createDraft(kind, details);
    queueCancellation(id);
    return draftId;
  }

  const editMutation = useMutation({
    async mutationFn() {
      if (state === 'scheduled') navigation.navigate('EditScheduledPost', { postId: id });
      else navigation.navigate('Compose', { draftId: convertToDraft() });
    },
  });

  const deleteMutation = useMutation({
    async mutationFn() {
      // The server could publish such a post at any moment, so its cancellation is never queued.
      if (!draft || state === 'processing') await cancelPost(id);
      else if (draft.upload) queueCancellation(id);
      removeDraft(id);
    },
  });

  return {
    isDeleting: deleteMutation.isPending,
    editPost: () => editMutation.mutate(),
    retryPost: () => (draft ? queueDraft(id) : editMutation.mutate()),
    cancelUpload() {
      revertToDraft(id);
      showToast('Upload cancelled. It’s kept in your drafts.');
    },
    async deletePost() {
      const isConfirmed = await confirmAction({
        title: state === 'draft' ? 'Delete this draft?' : 'Delete this post?',
        message: 'It won’t be published, and you can’t get it back.',
        confirmLabel: 'Delete',
        cancelLabel: 'Keep it',
        isDestructive: true,
      });
      if (isConfirmed) deleteMutation.mutate();
    },
  };
}
