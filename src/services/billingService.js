import dayjs from 'dayjs';
import { where } from 'firebase/firestore';
import { callFunction } from './callFunction';
import { listenToCollection } from './firestore';

export function listenToSubscriptions(userId, observer) {
  return listenToCollection('subscriptions', [where('subscriberId', '==', userId)], observer);
}

export function getSubscriptionOffer(creatorId) {
  return callFunction('getSubscriptionOffer', { creatorId });
}

export function listSubscriptions(cursor) {
  return callFunction('listSubscriptions', { cursor });
}

export function listPurchases(cursor) {
  return callFunction('listPurchases', { cursor });
}

export function listSentLoves(cursor) {
  return callFunction('listSentLoves', { cursor });
}

export function getSpending() {
  return callFunction('getSpending', { utcOffsetMinutes: dayjs().utcOffset() });
}
