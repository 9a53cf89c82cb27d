import { callFunction } from './callFunction';

export function listPayouts(cursor) {
  return callFunction('listPayouts', { cursor });
}

export function requestPayout(request) {
  return callFunction('requestPayout', request);
}

export function listOpenPayouts(cursor) {
  return callFunction('listOpenPayouts', { cursor });
}

export function reviewPayout(decision) {
  return callFunction('reviewPayout', decision);
}
