/**
 * A pending post is a draft of this device or an unpublished post on the server:
 * `{ id, kind, details, state, fraction?, failureReason?, draft?, post? }`.
 *
 * `state` is `draft`, `offline`, `waitingForWifi`, `queued`, `uploading`, `reconnecting`,
 * `uploadingElsewhere`, `processing`, `failed` or `scheduled`.
 */

/** @param {?('offline' | 'waitingForWifi')} pauseState Why uploads cannot run now. */
export function describeDraft(draft, progress, pauseState) {
  const { id, kind, details, upload } = draft;
  return {
    id,
    kind,
    details,
    draft,
    state:
      upload?.phase === 'queued'
        ? getQueuedState(progress, pauseState)
        : (upload?.phase ?? 'draft'),
    fraction: progress?.fraction ?? 0,
    failureReason: upload?.failureReason,
  };
}

export function describeServerPost(post) {
  const { id, kind, status, failureReason, caption, access, areCommentsEnabled, scheduledAt } =
    post;
  return {
    id,
    kind,
    details: { caption, access, areCommentsEnabled, scheduledAt },
    post,
    state: status === 'uploading' ? 'uploadingElsewhere' : status,
    fraction: post.upload?.processingProgress ?? 0,
    failureReason,
  };
}

function getQueuedState(progress, pauseState) {
  if (pauseState) return pauseState;
  if (!progress) return 'queued';
  return progress.isReconnecting ? 'reconnecting' : 'uploading';
}
