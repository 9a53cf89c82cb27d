import path from 'node:path';
import { logger } from 'firebase-functions/v2';
import { MAX_TASK_ATTEMPTS, TASK_QUEUES } from '../core/taskQueues.js';
import { MediaError } from '../media/MediaError.js';
import { processMedia, withTemporaryDirectory } from '../media/processMedia.js';
import { encodeSegment } from '../media/videoEncoding.js';
import { SEGMENT_DURATION_SEC } from '../media/videoPlan.js';
import { assembleVideo } from '../media/videoProcessor.js';
import { deleteUnusedAttemptFiles } from './mediaCleanup.js';
import { getWorkingKey } from './mediaKeys.js';
import { storeOutput } from './storeOutput.js';
import {
  failAttempt,
  getAttemptPost,
  getStallDeadline,
  isInStatus,
  updateAttempt,
} from './uploadAttempt.js';

// One long video occupies at most this many instances, so other creators' posts are not delayed.
const PARALLEL_SEGMENT_COUNT = 4;

export const processingTasks = {
  processUpload: { queue: 'mediaQueue', handler: createTaskHandler(processUpload) },
  encodeVideoSegment: { queue: 'mediaQueue', handler: createTaskHandler(encodeVideoSegment) },
  assembleLongVideo: { queue: 'largeMediaQueue', handler: createTaskHandler(assembleLongVideo) },
};

export function enqueueProcessingTask({ tasks }, name, payload) {
  const deduplicationKey = [
    payload.attempt.postId,
    payload.attempt.attemptId,
    payload.segmentIndex,
  ].join(':');
  return tasks.enqueue(name, payload, { deduplicationKey });
}

/** Runs `runStep` in a temporary directory. A bad file, or an error on the last delivery, fails the post. */
function createTaskHandler(runStep) {
  return async (context, payload, { retryCount }) => {
    const { attempt } = payload;
    const post = await getAttemptPost(context, attempt);
    if (isInStatus(post, attempt, 'processing')) {
      try {
        await withTemporaryDirectory((directory) =>
          runStep(context, { ...payload, post, directory }),
        );
      } catch (error) {
        if (!(error instanceof MediaError) && retryCount < MAX_TASK_ATTEMPTS - 1) throw error;
        await failProcessing(context, attempt, error);
      }
    }
    // This delivery, or one that crashed, may have stored files after the attempt's own cleanup.
    await deleteUnusedAttemptFiles(context, attempt);
  };
}

function failProcessing(context, attempt, error) {
  const isFileFault = error instanceof MediaError;
  const message = `processing of post ${attempt.postId} failed: ${error.message}`;
  logger[isFileFault ? 'debug' : 'error'](message);
  const failureReason = isFileFault ? error.reason : 'processing-failed';
  return failAttempt(context, attempt, { status: 'processing', failureReason });
}

async function processUpload(context, { attempt, post, directory }) {
  const files = await Promise.all(
    post.upload.files.map(async (file) => ({
      ...file,
      source: await signInputUrl(context, file.key),
      read: () => context.objectStorage.get(file.key),
    })),
  );
  const request = {
    kind: post.kind,
    files,
    directory,
    maxInlineVideoSec: SEGMENT_DURATION_SEC + 1,
  };
  const { output, plan } = await processMedia(context, request);

  if (output) {
    await storeOutput(context, attempt, { output, directory });
  } else if (plan.segments.length === 0) {
    await enqueueProcessingTask(context, 'assembleLongVideo', { attempt, plan });
  } else {
    for (const segmentIndex of plan.segments.slice(0, PARALLEL_SEGMENT_COUNT).keys()) {
      await enqueueProcessingTask(context, 'encodeVideoSegment', { attempt, plan, segmentIndex });
    }
  }
}

async function encodeVideoSegment(context, { attempt, plan, segmentIndex, post, directory }) {
  const segment = plan.segments[segmentIndex];
  const outputPath = path.join(directory, segment.name);
  const source = await signInputUrl(context, post.upload.files[0].key);
  await encodeSegment(context, { source, plan, segment, outputPath });
  await context.objectStorage.putFile(
    getWorkingKey(attempt, segment.name),
    outputPath,
    'video/mp4',
  );

  const encodedCount = await recordEncodedSegment(context, { attempt, plan, segmentIndex });
  const nextIndex = segmentIndex + PARALLEL_SEGMENT_COUNT;
  if (encodedCount === plan.segments.length) {
    await enqueueProcessingTask(context, 'assembleLongVideo', { attempt, plan });
  } else if (nextIndex < plan.segments.length) {
    await enqueueProcessingTask(context, 'encodeVideoSegment', {
      attempt,
      plan,
      segmentIndex: nextIndex,
    });
  }
}

/** Returns how many of the plan's segments are stored. */
async function recordEncodedSegment(context, { attempt, plan, segmentIndex }) {
  let encodedIndexes = [];
  await updateAttempt(context, attempt, 'processing', (transaction, postRef, post) => {
    encodedIndexes = [...new Set([...(post.upload.encodedIndexes ?? []), segmentIndex])];
    transaction.update(postRef, {
      'upload.encodedIndexes': encodedIndexes,
      'upload.processingProgress': encodedIndexes.length / (plan.segments.length + 1),
      stallsAt: getStallDeadline(context, 'processing'),
    });
  });
  return encodedIndexes.length;
}

async function assembleLongVideo(context, { attempt, plan, post, directory }) {
  const source = await signInputUrl(context, post.upload.files[0].key);
  const segmentSources = await Promise.all(
    plan.segments.map(({ name }) => signInputUrl(context, getWorkingKey(attempt, name))),
  );
  const output = await assembleVideo(context, { source, plan, segmentSources, directory });
  await storeOutput(context, attempt, { output, directory });
}

/** ffmpeg sends range requests for as long as the task runs. */
function signInputUrl({ objectStorage }, key) {
  return objectStorage.signUrl(key, { ttlSeconds: TASK_QUEUES.largeMediaQueue.timeoutSeconds });
}
