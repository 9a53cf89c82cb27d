import { useEffect, useEffectEvent } from 'react';
import { SECOND_MS } from '../../../functions/common/time';
import { listAwaitedUserIds } from '../../utils/sessionStatus';
import { useAccount, useUserId } from '../useAccount';

const RELOAD_DELAYS_MS = [4 * SECOND_MS, 12 * SECOND_MS];

/**
 * Reloads the members while a connection is overdue. Connections follow the member list and retry by
 * themselves, but a listener that misses a write reports no error and stays stale until the next one.
 */
export function useMembersReload(room, { remoteMediaByUserId, signals }) {
  const userId = useUserId();
  const { hiddenUserIds } = useAccount();
  const awaitedKey = listAwaitedUserIds({ members: room.members, remoteMediaByUserId, signals })
    .filter((id) => id !== userId && !hiddenUserIds.includes(id))
    .join();

  const reloadMembers = useEffectEvent(() => room.reloadMembers());
  useEffect(() => {
    if (!awaitedKey) return undefined;
    const timers = RELOAD_DELAYS_MS.map((delayMs) => setTimeout(() => reloadMembers(), delayMs));
    return () => timers.forEach(clearTimeout);
  }, [awaitedKey]);
}
