export const MAX_TASK_ATTEMPTS = 5;

const retryConfig = { maxAttempts: MAX_TASK_ATTEMPTS, minBackoffSeconds: 5 };
const mediaOptions = { retryConfig, timeoutSeconds: 1800, concurrency: 1 };

/** Cloud Function options by queue name. `/tmp` counts against `memory`. */
export const TASK_QUEUES = {
  defaultQueue: { retryConfig, timeoutSeconds: 540 },
  mediaQueue: { ...mediaOptions, memory: '4GiB', cpu: 4 },
  largeMediaQueue: { ...mediaOptions, memory: '16GiB', cpu: 4 },
};
