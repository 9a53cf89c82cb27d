import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '../../functions/common/time';
import { reportError } from '../adapters/crashReporting';
import { showErrorToast } from './overlayStore';

/** A refusal is expected and is shown to the user. Any other error is a defect. */
function reportUnexpectedError(error) {
  if (!error.reason) reportError(error);
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: MINUTE_MS,
      gcTime: 30 * MINUTE_MS,
      refetchOnWindowFocus: false,
      retry: (failureCount, error) => error.reason === 'unreachable' && failureCount < 1,
    },
    // Offline, a mutation fails at once. Work that must wait belongs in the offline queue.
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({ onError: reportUnexpectedError }),
  mutationCache: new MutationCache({
    onError(error, _variables, _context, mutation) {
      reportUnexpectedError(error);
      if (!mutation.meta?.showsErrorInline) showErrorToast(error);
    },
  }),
});
