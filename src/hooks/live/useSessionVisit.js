import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { HEARTBEAT_INTERVAL_MS, isPresent } from '../../../functions/common/liveSessions';
import { HOUR_MS, SECOND_MS } from '../../../functions/common/time';
import { reportError } from '../../adapters/crashReporting';
import { listenToMember, listenToSessionBlock, sendHeartbeat } from '../../services/roomService';
import { joinSession, leaveSession } from '../../services/sessionService';
import { useActiveVisitStore } from '../../stores/activeVisitStore';
import { pauseAudio } from '../../stores/audioPlayerStore';
import { getExitReason } from '../../utils/sessionStatus';
import { useUserId } from '../useAccount';
import { useConnection, useIsOnline } from '../useConnection';
import { useLiveQuery } from '../useLiveQuery';

// Joining again renews the TURN credentials, which last six hours.
const ADMISSION_RENEWAL_MS = 5 * HOUR_MS;
const REJOIN_INTERVAL_MS = 3 * SECOND_MS;

/**
 * Joins a session for as long as the component is mounted. `exitReason` is set once the user is refused
 * or ejected; `admissionQuery.data` holds the transport and ICE configuration.
 */
export function useSessionVisit(sessionId) {
  const userId = useUserId();
  const [joinId] = useState(randomUUID);
  const isSuperseded = useIsSuperseded(joinId);

  const admissionQuery = useQuery({
    queryKey: ['sessionAdmission', joinId],
    queryFn: ({ signal }) => joinUnlessAborted({ sessionId, joinId }, signal),
    staleTime: Infinity,
    gcTime: 0,
    // A paused fetch resumes only in the foreground, and would block a rejoin from the background.
    networkMode: 'always',
    retry: false,
  });
  const isAdmitted = admissionQuery.data !== undefined;
  const { member, block } = useOwnMembership({ sessionId, userId, joinId }, isAdmitted);

  const { error: joinError, refetch } = admissionQuery;
  const exitReason = getExitReason({ joinId, joinError, member, block, isSuperseded });
  const isVisiting = isAdmitted && !exitReason;
  const hasTimedOut = isVisiting && member?.status === 'left';

  useEffect(() => {
    if (!isVisiting) return undefined;
    const rejoinSession = () => refetch({ cancelRefetch: false });
    if (hasTimedOut) rejoinSession();
    const timer = setInterval(
      rejoinSession,
      hasTimedOut ? REJOIN_INTERVAL_MS : ADMISSION_RENEWAL_MS,
    );
    return () => clearInterval(timer);
  }, [isVisiting, hasTimedOut, refetch]);

  useEffect(
    () => (isVisiting ? () => announceDeparture({ sessionId, joinId }) : undefined),
    [isVisiting, sessionId, joinId],
  );

  useEffect(() => pauseAudio(), []);
  useHeartbeat(sessionId, userId, isVisiting && isPresent(member));

  return { joinId, admissionQuery, member, exitReason };
}

/** Listens to the user's member and block documents, which stay readable after an ejection. */
function useOwnMembership({ sessionId, userId, joinId }, isEnabled) {
  const { failedListenerCount } = useConnection();
  const memberQuery = useLiveQuery({
    queryKey: ['sessionMember', joinId],
    subscribe: (observer) => listenToMember(sessionId, userId, observer),
    isEnabled,
  });
  const blockQuery = useLiveQuery({
    queryKey: ['sessionBlock', joinId],
    subscribe: (observer) => listenToSessionBlock(sessionId, userId, observer),
    isEnabled,
  });

  // The commit that denies the room's listeners can leave this one without a snapshot, so it restarts.
  const restartListener = useEffectEvent(() => memberQuery.isError || memberQuery.refetch());
  useEffect(() => {
    if (failedListenerCount > 0) restartListener();
  }, [failedListenerCount]);

  return { member: memberQuery.data, block: blockQuery.data };
}

function useIsSuperseded(joinId) {
  const [isSuperseded, setIsSuperseded] = useState(false);
  useEffect(() => {
    useActiveVisitStore.setState({ joinId });
    return useActiveVisitStore.subscribe(() => setIsSuperseded(true));
  }, [joinId]);
  return isSuperseded;
}

function useHeartbeat(sessionId, userId, isEnabled) {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isEnabled || !isOnline) return undefined;
    const reportPresence = () =>
      sendHeartbeat(sessionId, userId).catch((error) => error.reason ?? reportError(error));
    reportPresence();
    const timer = setInterval(reportPresence, HEARTBEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [sessionId, userId, isEnabled, isOnline]);
}

async function joinUnlessAborted(visit, signal) {
  const admission = await joinSession(visit);
  if (signal.aborted) announceDeparture(visit);
  return admission;
}

function announceDeparture(visit) {
  // If this request is lost, the missing heartbeat has the same effect.
  leaveSession(visit).catch(() => {});
}
