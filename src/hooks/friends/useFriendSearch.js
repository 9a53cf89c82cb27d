import { useMutation } from '@tanstack/react-query';
import { findFriends } from '../../services/friendService';

/** A mutation, so that contacts are read only on a tap and the result is never cached. */
export function useFriendSearch() {
  return useMutation({ mutationFn: findFriends, meta: { showsErrorInline: true } });
}
