import { useMutation } from '@tanstack/react-query';
import { listenToPreferences, savePreferences } from '../services/preferenceService';
import { useUserId } from './useAccount';
import { useLiveQuery } from './useLiveQuery';

/** Listens to `users/{uid}/preferences/{name}`. `data` is null until the user has saved it. */
export function usePreferences(name) {
  const userId = useUserId();
  return useLiveQuery({
    queryKey: ['preferences', name],
    subscribe: (observer) => listenToPreferences(userId, name, observer),
    isPersisted: true,
  });
}

export function useSavePreferences(name) {
  const userId = useUserId();
  return useMutation({ mutationFn: (fields) => savePreferences(userId, name, fields) });
}
