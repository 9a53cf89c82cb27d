import { createHash } from 'node:crypto';
import { getFunctions } from 'firebase-admin/functions';
import { TASK_QUEUES } from '../core/taskQueues.js';

/**
 * `enqueue(name, payload, { delaySeconds, deduplicationKey })` runs a task of the registry on its queue.
 * Of several tasks with the same `name` and `deduplicationKey`, only the first runs.
 */
export function createTaskQueue(app, taskDefinitions) {
  return {
    async enqueue(name, payload, { delaySeconds, deduplicationKey } = {}) {
      const { queue = 'defaultQueue' } = taskDefinitions[name];
      const options = {
        // Cloud Tasks would otherwise dispatch a task again after 10 minutes.
        dispatchDeadlineSeconds: TASK_QUEUES[queue].timeoutSeconds,
        ...(delaySeconds && { scheduleDelaySeconds: delaySeconds }),
        ...(deduplicationKey && { id: createTaskId(name, deduplicationKey) }),
      };
      try {
        await getFunctions(app).taskQueue(`fondly-${queue}`).enqueue({ name, payload }, options);
      } catch (error) {
        if (error.code !== 'functions/task-already-exists') throw error;
      }
    },
  };
}

/** Cloud Tasks slows down when ids share a prefix, so the id is a hash. */
function createTaskId(name, deduplicationKey) {
  return createHash('sha256').update(`${name}:${deduplicationKey}`).digest('hex');
}
