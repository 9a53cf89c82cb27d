import { createRefusal } from '../core/refusal.js';

/** A user who is hidden by a block is refused like a missing one, so a block is not revealed. */
export function createUserNotFoundRefusal(userIdOrHandle) {
  return createRefusal('not-found', 'user-not-found', `user ${userIdOrHandle} is not available`);
}
