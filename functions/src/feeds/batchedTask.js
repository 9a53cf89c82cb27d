import { SECOND_MS } from '../../common/time.js';

const BATCH_WINDOW_SECONDS = 5;

/** Runs a task once per window and `payload`, after the window ends, however often it is requested. */
export function enqueueBatchedTask({ clock, tasks }, name, payload = {}) {
  const windowIndex = Math.floor(clock.now() / (BATCH_WINDOW_SECONDS * SECOND_MS));
  return tasks.enqueue(name, payload, {
    delaySeconds: BATCH_WINDOW_SECONDS + 1,
    deduplicationKey: `${JSON.stringify(payload)}:${windowIndex}`,
  });
}
