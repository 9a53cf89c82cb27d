import { useMutation, useQuery } from '@tanstack/react-query';
import { getContactDiscovery, setContactDiscovery } from '../../services/friendService';
import { queryClient } from '../../stores/queryClient';

const QUERY_KEY = ['contactDiscovery'];

/** Whether people who have the user's sign-in address can find them. */
export function useContactDiscovery() {
  const query = useQuery({ queryKey: QUERY_KEY, queryFn: getContactDiscovery });
  const mutation = useMutation({
    mutationFn: setContactDiscovery,
    onSuccess: (_response, isEnabled) => queryClient.setQueryData(QUERY_KEY, { isEnabled }),
  });
  return {
    query,
    isEnabled: mutation.isPending ? mutation.variables : query.data?.isEnabled,
    isSaving: mutation.isPending,
    setEnabled: (isEnabled) => mutation.mutate(isEnabled),
  };
}
