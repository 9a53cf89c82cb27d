import { lovePost } from '../services/loveService';
import { getErrorMessage } from '../utils/errorMessages';
import { createAccountStore } from './createAccountStore';
import {
  enqueueAction,
  findAction,
  MAX_QUEUED_ACTION_COUNT,
  removeAction,
  updateAction,
  useOfflineQueueStore,
} from './offlineQueueStore';
import { showToast } from './overlayStore';
import { queryClient } from './queryClient';

export const WALLET_QUERY_KEY = ['wallet'];

/**
 * The account's latest loves as `{ postId, loveCount }`, where `loveCount` includes that love. They
 * override post cards, because the server folds a love into a card's count seconds later.
 */
export const useOwnLovesStore = createAccountStore('ownLoves', { loves: [] });

/**
 * Returns the wallet's credits less those that queued loves reserve. Once the wallet has changed
 * since a love was sent, it already includes that love's debit.
 */
export function subtractReservedCredits(credits, actions) {
  if (credits === undefined) return undefined;
  const reservingLoves = actions.filter(
    ({ type, creditsAtSend = credits }) => type === 'love' && creditsAtSend === credits,
  );
  return credits - reservingLoves.length;
}

/** Returns false, and queues nothing, when the wallet is known to have no credit left. */
export function queueLove({ id: postId, loveCount }) {
  const { actions } = useOfflineQueueStore.getState();
  if (subtractReservedCredits(getWalletCredits(), actions) <= 0) return false;

  enqueueAction({ id: getLoveActionId(postId), type: 'love', postId });
  useOwnLovesStore.setState(({ loves }) => ({
    loves: [...loves, { postId, loveCount: loveCount + 1 }].slice(-MAX_QUEUED_ACTION_COUNT),
  }));
  return true;
}

export function getLoveActionId(postId) {
  return `love_${postId}`;
}

export const loveActionHandler = {
  send({ id, postId, creditsAtSend = getWalletCredits() }) {
    updateAction(id, { creditsAtSend });
    return lovePost(postId);
  },

  onSuccess({ id }, { credits }) {
    // The response can precede the wallet listener; a wallet that has changed is already newer.
    const { creditsAtSend } = findAction(id);
    queryClient.setQueryData(WALLET_QUERY_KEY, (wallet) =>
      wallet && wallet.credits === creditsAtSend ? { ...wallet, credits } : wallet,
    );
    removeAction(id);
  },

  onRefusal({ id, postId }, error) {
    removeAction(id);
    useOwnLovesStore.setState(({ loves }) => ({
      loves: loves.filter((love) => love.postId !== postId),
    }));
    const message = `${getErrorMessage(error)} Your love wasn’t sent, and no credit was spent.`;
    showToast(message, { isError: true });
  },
};

function getWalletCredits() {
  return queryClient.getQueryData(WALLET_QUERY_KEY)?.credits;
}
