import { useMutation } from '@tanstack/react-query';
import { signOutUser } from '../../services/authService';
import { unregisterPushDevice } from '../../services/pushService';
import { formatQuantity } from '../../utils/format';
import { useQueuedActionCount } from '../offline/useQueuedActionCount';
import { confirmAction } from '../overlays';
import { useUnsentPostCount } from '../publishing/useUnsentPostCount';

/** `confirmSignOut` names whatever has not been sent yet, because signing out discards it. */
export function useSignOut() {
  const unsentPostCount = useUnsentPostCount();
  const queuedActionCount = useQueuedActionCount();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      await unregisterPushDevice();
      await signOutUser();
    },
  });

  async function confirmSignOut() {
    const unsentItems = [
      unsentPostCount > 0 &&
        formatQuantity(unsentPostCount, 'draft or upload', 'drafts or uploads'),
      queuedActionCount > 0 &&
        formatQuantity(queuedActionCount, 'love or comment', 'loves or comments'),
    ].filter(Boolean);
    const isConfirmed = await confirmAction({
      title: 'Sign out?',
      message:
        unsentItems.length > 0
          ? `You’ll lose what hasn’t been sent yet: ${unsentItems.join(', and ')}.`
          : 'You can sign back in any time with a new code.',
      confirmLabel: 'Sign out',
      isDestructive: unsentItems.length > 0,
    });
    if (isConfirmed) mutate();
  }

  return { confirmSignOut, isPending };
}

/** Signs out of an account that was deleted on another device. It has nothing left to send or unregister. */
export function useSignOutDeletedAccount() {
  return useMutation({ mutationFn: signOutUser });
}
