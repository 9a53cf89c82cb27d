import { useMutation } from '@tanstack/react-query';
import { getBlockImpact, listBlockedUsers, unblockUser } from '../../services/blockService';
import { queryClient } from '../../stores/queryClient';
import { describeBlockImpact } from '../../utils/blockImpact';
import { usePagedQuery } from '../usePagedQuery';

const queryKey = ['blockedUsers'];

export function useBlockedUsers() {
  return usePagedQuery({ queryKey, fetchPage: listBlockedUsers });
}

export function useUnblockUser() {
  return useMutation({ mutationFn: unblockUser, onSuccess: invalidateBlockedUsers });
}

/** Loads the warning about subscriptions that blocking a user would end. */
export function useBlockWarning() {
  return useMutation({
    mutationFn: async (userId) => describeBlockImpact(await getBlockImpact(userId)),
  });
}

export function invalidateBlockedUsers() {
  return queryClient.invalidateQueries({ queryKey });
}
