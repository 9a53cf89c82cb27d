import { useMutation } from '@tanstack/react-query';
import { blockUser, getBlockImpact } from '../../services/blockService';
import { describeBlockImpact } from '../../utils/blockImpact';
import { confirmAction, showToast } from '../overlays';
import { invalidateBlockedUsers } from './useBlockedUsers';

/** Returns `blockUser({ id, displayName })`, which asks first and resolves with whether it blocked. */
export function useBlockUser() {
  const { mutateAsync } = useMutation({ mutationFn: confirmAndBlock });
  // The mutation cache has already shown the failure.
  return (user) => mutateAsync(user).catch(() => false);
}

async function confirmAndBlock({ id, displayName }) {
  const subscriptionWarning = describeBlockImpact(await getBlockImpact(id));
  const isConfirmed = await confirmAction({
    title: `Block ${displayName}?`,
    message: [
      'You won’t see each other’s posts, comments, chat or rooms, and you’ll stop following each other.',
      subscriptionWarning,
    ]
      .filter(Boolean)
      .join('\n\n'),
    confirmLabel: 'Block',
    isDestructive: true,
  });
  if (!isConfirmed) return false;

  await blockUser(id);
  invalidateBlockedUsers();
  showToast(`You blocked ${displayName}`);
  return true;
}
