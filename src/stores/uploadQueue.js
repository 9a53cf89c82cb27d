import { useDraftStore } from './draftStore';
import { sendDraft, sendCancellation, watchProcessing } from './uploadJobs';

// With two, a photo need not wait for a long video.
const MAX_PARALLEL_UPLOAD_COUNT = 2;

/** A post's next job waits for its previous one, so a cancellation is never sent before a pending request ends. */
const lastJobByPostId = new Map();

/** Runs the jobs that the drafts require, until the returned function is called. */
export function startUploadQueue({ userId, canUpload }) {
  const controllersByKey = new Map();

  function syncJobs(jobs) {
    for (const [key, controller] of controllersByKey) {
      if (jobs.some((job) => job.key === key)) continue;
      controllersByKey.delete(key);
      controller.abort();
    }
    for (const job of jobs) {
      if (!controllersByKey.has(job.key)) controllersByKey.set(job.key, startJob(job));
    }
  }

  const syncWithState = (state) => syncJobs(listJobs(state, { userId, canUpload }));
  syncWithState(useDraftStore.getState());
  const unsubscribe = useDraftStore.subscribe(syncWithState);
  return () => {
    unsubscribe();
    syncJobs([]);
  };
}

function listJobs({ drafts, cancelledPostIds }, { userId, canUpload }) {
  const selectDrafts = (phase) => drafts.filter(({ upload }) => upload?.phase === phase);
  const createJob = ({ id, upload }, run) => ({
    postId: id,
    key: `${upload.attemptId}:${upload.phase}`,
    run,
  });
  return [
    ...selectDrafts('queued')
      .slice(0, canUpload ? MAX_PARALLEL_UPLOAD_COUNT : 0)
      .map((draft) => createJob(draft, (signal) => sendDraft(draft, signal))),
    ...selectDrafts('processing').map((draft) =>
      createJob(draft, (signal) => watchProcessing(userId, draft, signal)),
    ),
    ...cancelledPostIds.map((postId) => ({
      postId,
      key: postId,
      run: (signal) => sendCancellation(postId, signal),
    })),
  ];
}

function startJob({ postId, run }) {
  const controller = new AbortController();
  const previousJob = lastJobByPostId.get(postId) ?? Promise.resolve();
  const job = previousJob.then(async () => {
    if (!controller.signal.aborted) await run(controller.signal);
    if (lastJobByPostId.get(postId) === job) lastJobByPostId.delete(postId);
  });
  lastJobByPostId.set(postId, job);
  return controller;
}
