import { randomUUID } from 'expo-crypto';
import { createPostId } from '../../functions/common/postId';
import { getAdapters } from '../adapters/registry';
import { AppError } from '../utils/AppError';
import { useAuthStore } from './authStore';
import { createAccountStore } from './createAccountStore';

// Keeps this store's AsyncStorage entry far below Android's limit of about 2 MB.
const MAX_DRAFT_COUNT = 50;
const DEFAULT_DETAILS = {
  caption: '',
  access: 'free',
  areCommentsEnabled: true,
  scheduledAt: null,
};

/**
 * A draft is `{ id, kind, files, details, cropAspect, upload, updatedAt }`, and its id becomes the
 * post's. `upload` is null while it is edited, then `{ attemptId, phase }` with a `phase` of `queued`
 * (plus `hasStarted` once the server has the post), `processing`, or `failed` (plus `failureReason`
 * and `failureDetails`). The draft is kept until the post is published or scheduled, so Retry has
 * its files.
 *
 * `cancelledPostIds` are the posts whose `cancelPost` request is still queued.
 */
export const useDraftStore = createAccountStore('drafts', { drafts: [], cancelledPostIds: [] });

function createDraftId() {
  return createPostId(useAuthStore.getState().userId, randomUUID());
}

export function getDraft(draftId) {
  return useDraftStore.getState().drafts.find(({ id }) => id === draftId);
}

/** Returns the new draft's id. */
export function createDraft(kind, details = DEFAULT_DETAILS) {
  const { drafts } = useDraftStore.getState();
  if (drafts.length >= MAX_DRAFT_COUNT) {
    throw new AppError('too-many-drafts', `the draft count has reached ${MAX_DRAFT_COUNT}`);
  }
  const updatedAt = getAdapters().clock.now();
  const draft = {
    id: createDraftId(),
    kind,
    files: [],
    details,
    cropAspect: null,
    upload: null,
    updatedAt,
  };
  useDraftStore.setState({ drafts: [...drafts, draft] });
  return draft.id;
}

/** @param {object | ((draft: object) => object)} change The fields to replace. */
export function updateDraft(draftId, change) {
  const applyChange = (draft) => ({
    ...draft,
    ...(typeof change === 'function' ? change(draft) : change),
    updatedAt: getAdapters().clock.now(),
  });
  useDraftStore.setState(({ drafts }) => ({
    drafts: drafts.map((draft) => (draft.id === draftId ? applyChange(draft) : draft)),
  }));
}

export function removeDraft(draftId) {
  useDraftStore.setState(({ drafts }) => ({ drafts: drafts.filter(({ id }) => id !== draftId) }));
}

export function isDraftEmpty({ files, details }) {
  return files.length === 0 && details.caption.trim() === '';
}

/** Starts an upload, or a new attempt after a failure. */
export function queueDraft(draftId) {
  updateDraft(draftId, { upload: { attemptId: randomUUID(), phase: 'queued' } });
}

/** Stops an upload and makes it a draft again. Returns its new id, which the cancellation cannot affect. */
export function revertToDraft(draftId) {
  const id = createDraftId();
  updateDraft(draftId, { id, upload: null });
  queueCancellation(draftId);
  return id;
}

export function queueCancellation(postId) {
  useDraftStore.setState(({ cancelledPostIds }) => ({
    cancelledPostIds: [...cancelledPostIds, postId],
  }));
}

export function completeCancellation(postId) {
  useDraftStore.setState(({ cancelledPostIds }) => ({
    cancelledPostIds: cancelledPostIds.filter((id) => id !== postId),
  }));
}
