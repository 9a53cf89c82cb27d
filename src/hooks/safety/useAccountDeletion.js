import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { deleteAccount, getDeletionSummary } from '../../services/accountDeletionService';
import { signOutUser } from '../../services/authService';
import { showToast } from '../overlays';

/** Reloads when the user returns from a final payout or from their subscriptions. */
export function useDeletionSummary() {
  return useQuery({
    queryKey: ['deletionSummary'],
    queryFn: getDeletionSummary,
    enabled: useIsFocused(),
    staleTime: 0,
    gcTime: 0,
  });
}

export function useDeleteAccount() {
  return useMutation({
    mutationFn: deleteAccount,
    async onSuccess() {
      await signOutUser();
      showToast('Your account has been deleted');
    },
  });
}
