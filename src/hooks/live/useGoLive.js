import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { createSession, getLiveCapabilities, startSession } from '../../services/sessionService';
import { invalidateSessionLists } from '../../stores/sessionCache';

export function useLiveCapabilities() {
  return useQuery({ queryKey: ['liveCapabilities'], queryFn: getLiveCapabilities });
}

/** Creates a session from the form, or starts `scheduledSessionId`. Resolves with the session's id. */
export function useGoLive(scheduledSessionId) {
  const [requestId] = useState(randomUUID);
  return useMutation({
    async mutationFn(details) {
      if (!scheduledSessionId) return (await createSession({ requestId, ...details })).sessionId;
      await startSession({ sessionId: scheduledSessionId });
      return scheduledSessionId;
    },
    onSuccess: invalidateSessionLists,
    meta: { showsErrorInline: true },
  });
}
