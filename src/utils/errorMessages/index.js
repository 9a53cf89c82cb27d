import { accountMessages } from './account';
import { billingMessages } from './billing';
import { conversationMessages } from './conversation';
import { discoveryMessages } from './discovery';
import { earningsMessages } from './earnings';
import { liveMessages } from './live';
import { postMessages } from './post';
import { publishingMessages } from './publishing';
import { safetyMessages } from './safety';

/** Maps a refusal's `reason` to the user's words: a string, or a function of its `details`. */
const MESSAGES_BY_REASON = {
  ...accountMessages,
  ...billingMessages,
  ...conversationMessages,
  ...discoveryMessages,
  ...earningsMessages,
  ...liveMessages,
  ...postMessages,
  ...publishingMessages,
  ...safetyMessages,
};

/** @param {{ reason?: string, details?: object }} error */
export function getErrorMessage({ reason, details }) {
  const message = MESSAGES_BY_REASON[reason] ?? 'Something went wrong. Please try again.';
  return typeof message === 'function' ? message(details) : message;
}
