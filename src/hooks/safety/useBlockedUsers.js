import { useMutation, useQuery } from '@tanstack/react-query';
import { getBlockImpact, listBlockedUsers, unblockUser } from '../../services/blockService';
import { queryClient } from '../../stores/queryClient';
import { usePagedQuery } from '../usePagedQuery';

const queryKey = ['blockedUsers'];

export function useBlockedUsers() {
  return usePagedQuery({ queryKey, fetchPage: listBlockedUsers });
}

export function useUnblockUser() {
  return useMutation({ mutationFn: unblockUser, onSuccess: invalidateBlockedUsers });
}

export function useBlockImpact(userId) {
  return useQuery({
    queryKey: ['blockImpact', userId],
    queryFn: () => getBlockImpact(userId),
    gcTime: 0,
  });
}

export function invalidateBlockedUsers() {
  return queryClient.invalidateQueries({ queryKey });
}
