import { create, windowedFiniteBatchScheduler } from '@yornaath/batshit';
import { MAX_SIGNED_KEY_COUNT } from '../../functions/common/limits';
import { callFunction } from './callFunction';

const linkBatcher = create({
  fetcher: async (keys) => (await callFunction('signMediaKeys', { keys })).links,
  resolver: (links, key) => links.find((link) => link.key === key) ?? null,
  scheduler: windowedFiniteBatchScheduler({ windowMs: 20, maxBatchSize: MAX_SIGNED_KEY_COUNT }),
});

/** Resolves with a fresh link, or null when access is refused. Simultaneous requests share one call. */
export function signMediaKey(key) {
  return linkBatcher.fetch(key);
}
