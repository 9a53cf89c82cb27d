import { useMemo } from 'react';
import { listenToMembers, listenToSession, MEMBER_WINDOW_SIZE } from '../../services/roomService';
import { useAccount, useUserId } from '../useAccount';
import { useLiveQuery } from '../useLiveQuery';

/**
 * Listens to one part of a session. `joinId` in the key keeps an earlier visit's data out. The rules
 * deny a member who has timed out, so the listener stops then and restarts as soon as they rejoin.
 */
export function useRoomQuery(
  { sessionId, joinId, isPresent },
  name,
  listenToPart,
  isEnabled = true,
) {
  return useLiveQuery({
    queryKey: ['room', joinId, name],
    subscribe: (observer) => listenToPart(sessionId, observer),
    isEnabled: isEnabled && isPresent,
  });
}

/**
 * Returns a query for the session and its present members, without users hidden by a block.
 * @param {{ sessionId: string, joinId: string, isPresent: boolean }} visit
 */
export function useRoom(visit) {
  const userId = useUserId();
  const { hiddenUserIds } = useAccount();
  const sessionQuery = useRoomQuery(visit, 'session', listenToSession);
  const membersQuery = useRoomQuery(visit, 'members', listenToMembers);
  const members = useMemo(
    () => membersQuery.data?.filter(({ id }) => !hiddenUserIds.includes(id)),
    [membersQuery.data, hiddenUserIds],
  );
  const session = sessionQuery.data;
  if (!session) return sessionQuery;
  if (!members) return { ...membersQuery, data: undefined };

  const filterByRole = (role) => members.filter((member) => member.role === role);
  const viewers = [...filterByRole('speaker'), ...filterByRole('listener')];
  const isListComplete = membersQuery.data.length < MEMBER_WINDOW_SIZE;
  const room = {
    ...visit,
    session,
    members,
    viewers,
    speakers: [...filterByRole('host'), ...filterByRole('speaker')],
    listeners: filterByRole('listener'),
    viewerCount: isListComplete ? viewers.length : session.viewerCount,
    isHost: session.hostId === userId,
    reloadMembers: membersQuery.refetch,
  };
  return { ...membersQuery, data: room };
}
