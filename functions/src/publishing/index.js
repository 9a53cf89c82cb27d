import { cancelPost, deleteUnpublishedPosts, failStalledPosts } from './cleanupService.js';
import { deleteUnusedAttemptFiles } from './mediaCleanup.js';
import { enqueueProcessingTask, processingTasks } from './processingTasks.js';
import { publishDuePosts, updateScheduledPost } from './scheduledPosts.js';
import {
  attemptInputSchema,
  postIdInputSchema,
  signUploadPartsInputSchema,
  startUploadInputSchema,
  updateScheduledPostInputSchema,
} from './schemas.js';
import { startUpload } from './startUpload.js';
import { completeUpload, signUploadParts } from './uploadService.js';

export const callables = {
  // Every resume after a dropped connection calls it again.
  startUpload: {
    input: startUploadInputSchema,
    rateLimit: { limit: 600, windowSeconds: 3600 },
    handler: startUpload,
  },
  signUploadParts: { input: signUploadPartsInputSchema, handler: signUploadParts },
  completeUpload: {
    input: attemptInputSchema,
    rateLimit: { limit: 120, windowSeconds: 3600 },
    handler: completeUpload,
  },
  cancelPost: { input: postIdInputSchema, handler: cancelPost },
  updateScheduledPost: { input: updateScheduledPostInputSchema, handler: updateScheduledPost },
};

export const eventHandlers = {
  uploadCompleted: (context, attempt) =>
    enqueueProcessingTask(context, 'processUpload', { attempt }),
  uploadAttemptEnded: deleteUnusedAttemptFiles,
  accountDeleted: deleteUnpublishedPosts,
};

export const tasks = processingTasks;

export const schedules = {
  publishDuePosts: { schedule: 'every 1 minutes', handler: publishDuePosts },
  failStalledPosts: { schedule: 'every 10 minutes', handler: failStalledPosts },
};
