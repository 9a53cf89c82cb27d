import { AppError } from '../utils/AppError';
import { createAccountStore } from './createAccountStore';

export const MAX_QUEUED_ACTION_COUNT = 200;

/**
 * Every love and comment passes through this queue, online too, so none is lost with the process.
 * An action is `{ id, type, postId, isDelayed }` and the fields of its type. One that has a
 * `refusal` waits for the user and is not sent.
 */
export const useOfflineQueueStore = createAccountStore('offlineQueue', { actions: [] });

export function enqueueAction(action) {
  if (useOfflineQueueStore.getState().actions.length >= MAX_QUEUED_ACTION_COUNT) {
    throw new AppError('queue-full', `the queue holds ${MAX_QUEUED_ACTION_COUNT} actions`);
  }
  setActions((actions) => [...actions, { ...action, isDelayed: false }]);
}

export function findAction(id) {
  return useOfflineQueueStore.getState().actions.find((action) => action.id === id);
}

export function updateAction(id, fields) {
  setActions((actions) =>
    actions.map((action) => (action.id === id ? { ...action, ...fields } : action)),
  );
}

export function removeAction(id) {
  setActions((actions) => actions.filter((action) => action.id !== id));
}

/** A delayed action is shown as pending. */
export function markActionsDelayed() {
  if (useOfflineQueueStore.getState().actions.every(({ isDelayed }) => isDelayed)) return;
  setActions((actions) => actions.map((action) => ({ ...action, isDelayed: true })));
}

function setActions(updateActions) {
  useOfflineQueueStore.setState(({ actions }) => ({ actions: updateActions(actions) }));
}
