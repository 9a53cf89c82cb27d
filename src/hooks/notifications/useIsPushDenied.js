import { useQuery } from '@tanstack/react-query';
import { getAdapters } from '../../adapters/registry';

/** Returns undefined until the permission is known. It is read again on return from Settings. */
export function useIsPushDenied() {
  return useQuery({
    queryKey: ['isPushDenied'],
    queryFn: () => getAdapters().push.isDenied(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  }).data;
}
