import { SECOND_MS } from '../../functions/common/time.js';

// A delay this short only batches work, so such a task is due at once. A longer one waits for the clock.
const MAX_IGNORED_DELAY_SECONDS = 10;

export function createLocalTaskQueue(clock) {
  const pendingTasks = [];
  return {
    async enqueue(name, payload, { delaySeconds = 0, deduplicationKey } = {}) {
      const isDuplicate = (task) =>
        task.name === name && task.deduplicationKey === deduplicationKey;
      if (deduplicationKey && pendingTasks.some(isDuplicate)) return;
      const dueAt =
        delaySeconds > MAX_IGNORED_DELAY_SECONDS ? clock.now() + delaySeconds * SECOND_MS : 0;
      const serializedPayload = JSON.parse(JSON.stringify(payload));
      pendingTasks.push({ name, payload: serializedPayload, deduplicationKey, dueAt });
    },
    takeDueTask() {
      const index = pendingTasks.findIndex((task) => task.dueAt <= clock.now());
      return index === -1 ? undefined : pendingTasks.splice(index, 1)[0];
    },
    clear() {
      pendingTasks.length = 0;
    },
  };
}
