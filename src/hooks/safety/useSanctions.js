import { useMutation } from '@tanstack/react-query';
import { appealSanction, listOwnSanctions } from '../../services/moderationService';
import { queryClient } from '../../stores/queryClient';
import { usePagedQuery } from '../usePagedQuery';

const queryKey = ['ownSanctions'];

export function useOwnSanctions() {
  return usePagedQuery({ queryKey, fetchPage: listOwnSanctions, staleTime: 0 });
}

export function useAppealSanction() {
  return useMutation({
    mutationFn: appealSanction,
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
}
