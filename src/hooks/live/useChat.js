import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { CHAT_INTERVAL_MS } from '../../../functions/common/liveSessions';
import { listenToMessages, sendMessage } from '../../services/roomService';
import { useAccount } from '../useAccount';
import { useRoomQuery } from './useRoom';

/** Returns the newest messages first, without those of blocked users. */
export function useChatMessages(room) {
  const { hiddenUserIds } = useAccount();
  const { data = [] } = useRoomQuery(room, 'messages', listenToMessages);
  return data.filter(({ userId, isHidden }) => !isHidden && !hiddenUserIds.includes(userId));
}

/** Sends messages in order, each at least CHAT_INTERVAL_MS after the last, as the rules require. */
export function useSendMessage(sessionId, member, { onError }) {
  const cooldownRef = useRef(null);
  return useMutation({
    scope: { id: `chat:${sessionId}` },
    async mutationFn(text) {
      await cooldownRef.current;
      await sendMessage(sessionId, member, text);
      cooldownRef.current = new Promise((resolve) => setTimeout(resolve, CHAT_INTERVAL_MS));
    },
    onError: (_error, text) => onError(text),
  });
}
