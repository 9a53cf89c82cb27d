import { MAX_VIEW_BATCH_SIZE } from '../../functions/common/discovery';
import { SECOND_MS } from '../../functions/common/time';
import { recordViews } from '../services/feedService';
import { createAccountStore } from './createAccountStore';

const FLUSH_DELAY_MS = 5 * SECOND_MS;
const MAX_STORED_VIEW_COUNT = 300;

/** A sent view stays stored for a while, so that scrolling back does not send it again. */
const viewStore = createAccountStore('views', { views: [] });

let flushTimer = null;

const listUnsentViews = () => viewStore.getState().views.filter((view) => !view.isSent);

export function enqueueView(postId, source) {
  const { views } = viewStore.getState();
  if (!views.some((view) => view.postId === postId)) {
    viewStore.setState({ views: [...views, { postId, source }].slice(-MAX_STORED_VIEW_COUNT) });
  }
  scheduleFlush();
}

function scheduleFlush() {
  if (listUnsentViews().length > 0) flushTimer ??= setTimeout(flushViews, FLUSH_DELAY_MS);
}

async function flushViews() {
  flushTimer = null;
  const batch = listUnsentViews().slice(0, MAX_VIEW_BATCH_SIZE);
  if (batch.length === 0) return;
  try {
    await recordViews(batch);
  } catch {
    // The viewer cannot act on this failure. The batch stays stored, and the next view retries it.
    return;
  }
  viewStore.setState(({ views }) => ({
    views: views.map((view) => (batch.includes(view) ? { ...view, isSent: true } : view)),
  }));
  scheduleFlush();
}
