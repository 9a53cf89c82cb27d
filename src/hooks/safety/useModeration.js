import { useMutation, useQuery } from '@tanstack/react-query';
import * as moderationService from '../../services/moderationService';
import { queryClient } from '../../stores/queryClient';
import { usePagedQuery } from '../usePagedQuery';

const QUERY_KEY = 'moderation';

export function useIsModerator() {
  return useQuery({ queryKey: ['isModerator'], queryFn: moderationService.fetchIsModerator }).data;
}

export function useCases(queue) {
  return usePagedQuery({
    queryKey: [QUERY_KEY, 'cases', queue],
    fetchPage: (cursor) => moderationService.listCases(queue, cursor),
    staleTime: 0,
  });
}

export function useCase(caseId) {
  return useQuery({
    queryKey: [QUERY_KEY, 'case', caseId],
    queryFn: () => moderationService.getCase(caseId),
    staleTime: 0,
  });
}

export function useAuditLog() {
  return usePagedQuery({
    queryKey: [QUERY_KEY, 'auditLog'],
    fetchPage: moderationService.listAuditLog,
    staleTime: 0,
  });
}

/** A mutation, because each request is logged and so must come from a tap, never from a refetch. */
export function useCaseMedia() {
  return useMutation({ mutationFn: moderationService.getCaseMedia, gcTime: 0 });
}

export const useDismissCase = () => useDecision(moderationService.dismissCase);
export const useApplySanction = () => useDecision(moderationService.applySanction);
export const useReverseSanction = () => useDecision(moderationService.reverseSanction);
export const useRejectAppeal = () => useDecision(moderationService.rejectAppeal);

// Reloads after a refusal too, which usually means that another moderator decided first.
function useDecision(mutationFn) {
  return useMutation({
    mutationFn,
    onSettled() {
      queryClient.invalidateQueries({ queryKey: [QUERY_KEY] });
    },
  });
}
