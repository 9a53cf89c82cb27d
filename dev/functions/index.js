import { initializeApp } from 'firebase-admin/app';
import { SECOND_MS } from '../../functions/common/time.js';
import { createTaskQueue } from '../../functions/src/adapters/taskQueue.js';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { registry } from '../../functions/src/registry.js';
import { PROJECT_ID } from '../settings.js';
import { createSharedClock } from '../stack/clocks.js';
import { createDevAdapters, DEV_APP_OPTIONS } from './devAdapters.js';

const app = initializeApp({ ...DEV_APP_OPTIONS, projectId: PROJECT_ID });

export const fondly = createFunctions({
  app,
  secretNames: [],
  createAdapters: () => ({
    ...createDevAdapters(process.env, createSharedClock(process.env.CLOCK_OFFSET_FILE)),
    tasks: createDelayingTaskQueue(createTaskQueue(app, registry.tasks)),
  }),
});

/** The Tasks emulator ignores delays, so a delayed task waits in this process. */
function createDelayingTaskQueue(taskQueue) {
  return {
    async enqueue(name, payload, { delaySeconds, ...options } = {}) {
      const enqueueNow = () => taskQueue.enqueue(name, payload, options);
      if (delaySeconds) setTimeout(enqueueNow, delaySeconds * SECOND_MS);
      else await enqueueNow();
    },
  };
}
