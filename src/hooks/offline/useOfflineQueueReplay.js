import { useEffect } from 'react';
import { commentActionHandler } from '../../stores/commentActions';
import { loveActionHandler } from '../../stores/loveActions';
import { startQueueReplay } from '../../stores/offlineQueueReplay';
import { useWallet } from '../useWallet';

export function useOfflineQueueReplay() {
  // Keeps the cached wallet current, because queueing a love reads it without subscribing.
  useWallet();
  useEffect(() => startQueueReplay({ love: loveActionHandler, comment: commentActionHandler }), []);
}
