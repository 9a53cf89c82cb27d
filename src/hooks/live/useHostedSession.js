import { useEffect, useState } from 'react';
import { useHostedSessionStore } from '../../stores/hostedSessionStore';

/** Marks the session as hosted for as long as the component is mounted. */
export function useHostedSessionMarker(sessionId) {
  useEffect(() => {
    useHostedSessionStore.setState({ sessionId });
    return () => useHostedSessionStore.setState({ sessionId: null });
  }, [sessionId]);
}

/** Read once, at mount, so that a covered screen does not join when the hosted session ends. */
export function useIsHostingAnotherSession(sessionId) {
  const [hostedSessionId] = useState(() => useHostedSessionStore.getState().sessionId);
  return hostedSessionId !== null && hostedSessionId !== sessionId;
}
