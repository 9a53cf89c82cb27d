import { useMutation } from '@tanstack/react-query';
import { getAdapters } from '../../adapters/registry';
import { setHandRaised } from '../../services/roomService';
import {
  acceptInvitation,
  becomeListener,
  moderateMember,
  setSessionChatMuted,
} from '../../services/sessionService';
import { useUserId } from '../useAccount';

export function useModerateMember(sessionId) {
  return useMutation({
    mutationFn: ({ userId, action }) => moderateMember({ sessionId, userId, action }),
  });
}

export function useSetChatMuted(sessionId) {
  return useMutation({
    mutationFn: (isChatMuted) => setSessionChatMuted({ sessionId, isChatMuted }),
  });
}

export function useSetHandRaised(sessionId) {
  const userId = useUserId();
  return useMutation({ mutationFn: (isRaised) => setHandRaised(sessionId, userId, isRaised) });
}

/** Resolves with `isMicrophoneDenied`; the user then stays an invited listener. */
export function useAcceptInvitation(sessionId) {
  return useMutation({
    async mutationFn() {
      const isGranted = await getAdapters().liveMedia.requestPermission('microphone');
      if (isGranted) await acceptInvitation({ sessionId });
      return { isMicrophoneDenied: !isGranted };
    },
  });
}

export function useBecomeListener(sessionId) {
  return useMutation({ mutationFn: () => becomeListener({ sessionId }) });
}
