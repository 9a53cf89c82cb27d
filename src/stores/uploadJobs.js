import { create } from 'zustand';
import { cancelPost, listenToAttempt, uploadDraft } from '../services/publishingService';
import { getRetryDelayMs } from '../utils/backoff';
import { completeCancellation, getDraft, removeDraft, updateDraft } from './draftStore';
import { showErrorToast, showToast } from './overlayStore';
import { invalidatePosts } from './postCache';
import { queryClient } from './queryClient';
import { startRetryingListener } from './retryingListener';

// A transport error has no reason. After `upload-ended`, resuming learns the post's new status.
const TRANSIENT_REASONS = [undefined, 'unreachable', 'upload-incomplete', 'upload-ended'];
const COMPLETION_MESSAGES = {
  published: 'Your post is live.',
  scheduled: 'Your post is scheduled.',
};

/** Maps an attempt id to `{ fraction, isReconnecting, finalStatus }`. It changes too often to be persisted. */
export const useUploadProgressStore = create(() => ({}));

// Each job runs until it is done or `signal` aborts, and changes no draft after the abort.

export async function sendDraft(draft, signal) {
  const { attemptId } = draft.upload;
  const onProgress = (fraction) => setProgress(attemptId, { fraction, isReconnecting: false });
  const onStart = () => updateDraft(draft.id, { upload: { ...draft.upload, hasStarted: true } });
  try {
    const completedAttemptId = await retryTransientErrors(
      () => uploadDraft(getDraft(draft.id), { onStart, onProgress, signal }),
      {
        signal,
        onRetry: () => setProgress(attemptId, { isReconnecting: true }),
      },
    );
    if (signal.aborted) return;
    setProgress(completedAttemptId, { fraction: 0, isReconnecting: false });
    updateDraft(draft.id, { upload: { attemptId: completedAttemptId, phase: 'processing' } });
  } catch (error) {
    if (signal.aborted) return;
    const reason = error.reason === 'post-not-found' ? 'upload-deleted' : error.reason;
    failDraft(draft, reason, error.details);
  }
}

export async function watchProcessing(userId, draft, signal) {
  const { attemptId } = draft.upload;
  const stopListener = startRetryingListener(
    (observer) => listenToAttempt(userId, attemptId, observer),
    {
      onData([post]) {
        const fraction = post?.upload?.processingProgress ?? 0;
        if (post?.status === 'failed') failDraft(draft, post.failureReason);
        else if (post?.upload) setProgress(attemptId, { fraction });
        else completeDraft(draft, post);
      },
    },
  );
  signal.addEventListener('abort', stopListener);
}

export async function sendCancellation(postId, signal) {
  try {
    await retryTransientErrors(() => cancelPost(postId), { signal });
  } catch (error) {
    if (signal.aborted) return;
    showErrorToast(error);
  }
  completeCancellation(postId);
}

function setProgress(attemptId, fields) {
  useUploadProgressStore.setState((state) => ({ [attemptId]: { ...state[attemptId], ...fields } }));
}

function failDraft({ id, upload }, failureReason, failureDetails) {
  updateDraft(id, {
    upload: { attemptId: upload.attemptId, phase: 'failed', failureReason, failureDetails },
  });
  showToast('Your post didn’t go through. It’s kept in your drafts.', { isError: true });
}

/** `post` is undefined when it was deleted on another device. */
function completeDraft(draft, post) {
  const status = post?.status ?? 'deleted';
  setProgress(draft.upload.attemptId, { finalStatus: status });
  removeDraft(draft.id);
  invalidatePosts();
  queryClient.invalidateQueries({ queryKey: ['profile'] });
  if (COMPLETION_MESSAGES[status]) showToast(COMPLETION_MESSAGES[status]);
}

async function retryTransientErrors(sendRequest, { signal, onRetry }) {
  for (let failureCount = 0; ; failureCount += 1) {
    try {
      return await sendRequest();
    } catch (error) {
      if (signal.aborted || !TRANSIENT_REASONS.includes(error.reason)) throw error;
      onRetry?.();
      await waitUnlessAborted(getRetryDelayMs(failureCount), signal);
    }
  }
}

function waitUnlessAborted(delayMs, signal) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      signal.removeEventListener('abort', handleAbort);
      resolve();
    }, delayMs);
    function handleAbort() {
      clearTimeout(timer);
      reject(new Error('the job was aborted'));
    }
    signal.addEventListener('abort', handleAbort);
  });
}
