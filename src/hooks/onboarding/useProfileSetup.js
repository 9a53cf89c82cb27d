import { useMutation, useQuery } from '@tanstack/react-query';
import { normalizeHandle, validateHandle } from '../../../functions/common/handle';
import { checkHandle, createProfile, pickAvatar } from '../../services/accountService';
import { useDebouncedValue } from '../useDebouncedValue';

/** Checks a handle while it is typed. `error` is set when it cannot be used or the check failed. */
export function useHandleAvailability(typedHandle) {
  const handle = normalizeHandle(typedHandle);
  const isSettled = useDebouncedValue(handle) === handle;
  const invalidReason = validateHandle(handle);
  const query = useQuery({
    queryKey: ['handleAvailability', handle],
    queryFn: () => checkHandle(handle),
    enabled: isSettled && !invalidReason,
    networkMode: 'always',
    refetchOnReconnect: true,
    gcTime: 0,
  });

  const reason = handle && isSettled ? (invalidReason ?? query.data?.reason) : null;
  return {
    isAvailable: query.data?.reason === null,
    isChecking: query.isFetching,
    error: reason ? { reason } : query.error,
    retryCheck: query.isError ? query.refetch : null,
  };
}

export function usePickAvatar() {
  return useMutation({ mutationFn: pickAvatar });
}

export function useCreateProfile() {
  return useMutation({ mutationFn: createProfile });
}
