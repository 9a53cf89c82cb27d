import { SECOND_MS } from '../../common/time.js';

/** Runs a task once per window and `payload`, however often it is requested. */
export function enqueueBatchedTask({ clock, tasks }, name, payload = {}, windowSeconds = 5) {
  const windowIndex = Math.floor(clock.now() / (windowSeconds * SECOND_MS));
  return tasks.enqueue(name, payload, {
    // Longer than the window, so the task reads after every commit that it was deduplicated against.
    delaySeconds: windowSeconds + 1,
    deduplicationKey: `${JSON.stringify(payload)}:${windowIndex}`,
  });
}
