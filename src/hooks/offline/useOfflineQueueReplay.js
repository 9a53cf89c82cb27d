import { useEffect } from 'react';
import { commentActionHandler, commentDeletionHandler } from '../../stores/commentActions';
import { loveActionHandler } from '../../stores/loveActions';
import { startQueueReplay } from '../../stores/offlineQueueReplay';
import { useWallet } from '../useWallet';

const HANDLERS_BY_TYPE = {
  love: loveActionHandler,
  comment: commentActionHandler,
  commentDeletion: commentDeletionHandler,
};

export function useOfflineQueueReplay() {
  // Keeps the cached wallet current, because queueing a love reads it without subscribing.
  useWallet();
  useEffect(() => startQueueReplay(HANDLERS_BY_TYPE), []);
}
