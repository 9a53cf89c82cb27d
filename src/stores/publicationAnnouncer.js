import { SECOND_MS } from '../../functions/common/time';
import { setPublication } from '../services/sessionService';
import { isTransientError } from '../utils/isTransientError';

export const ANNOUNCEMENT_RETRY_MS = 3 * SECOND_MS;

/**
 * Sends the newest announced publication, one request at a time, until the server has answered.
 * It is not a mutation, because React Query pauses retries while the app is in the background.
 */
export function createPublicationAnnouncer() {
  let unsentPublication = null;
  let isSending = false;

  async function sendUntilAnswered() {
    isSending = true;
    while (unsentPublication) {
      const publication = unsentPublication;
      // Any other refusal means that the user's role has changed, which the room shows.
      const shouldRetry = await setPublication(publication).then(() => false, isTransientError);
      if (shouldRetry) await new Promise((resolve) => setTimeout(resolve, ANNOUNCEMENT_RETRY_MS));
      else if (unsentPublication === publication) unsentPublication = null;
    }
    isSending = false;
  }

  return {
    announce(publication) {
      unsentPublication = publication;
      if (!isSending) sendUntilAnswered();
    },
    cancel() {
      unsentPublication = null;
    },
  };
}
