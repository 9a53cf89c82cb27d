import { useMutation } from '@tanstack/react-query';
import { updateScheduledPost } from '../../services/publishingService';
import { invalidatePosts } from '../../stores/postCache';

export function useUpdateScheduledPost() {
  return useMutation({ mutationFn: updateScheduledPost, onSuccess: () => void invalidatePosts() });
}
