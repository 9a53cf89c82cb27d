import { usePreventRemove } from '@react-navigation/native';
import { confirmAction } from '../../stores/overlayStore';
import { SESSION_NOUNS } from '../../utils/sessionStatus';
import { useEndSession } from './useSession';

/** Asks the host before ending the session. Going back asks too, since it would abandon the room. */
export function useEndConfirmation({ id, type }) {
  const ending = useEndSession(id);

  async function confirmEnd() {
    const isConfirmed = await confirmAction({
      title: `End your ${SESSION_NOUNS[type]}?`,
      message: 'It ends for everyone, and isn’t recorded.',
      confirmLabel: 'End now',
      cancelLabel: 'Stay live',
      isDestructive: true,
    });
    if (isConfirmed) ending.mutate();
  }

  // A host who cannot reach the server may leave: the session then ends by its timeout.
  usePreventRemove(!ending.isError, confirmEnd);
  return { confirmEnd, isEnding: ending.isPending, hasFailed: ending.isError };
}
