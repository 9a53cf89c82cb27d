import { MINUTE_MS } from '../../common/time.js';
import { toRecord } from '../core/records.js';

const STALE_EVENT_AGE_MS = 10 * MINUTE_MS;
const SWEEP_BATCH_SIZE = 500;

/** Runs every handler of an event, then deletes it. A failed handler leaves it for a retry. */
export async function dispatchEvent(context, eventHandlers, snapshot) {
  const { id: eventId, name, payload, createdAt } = toRecord(snapshot);
  await runAll(
    eventHandlers
      .filter(([eventName]) => eventName === name)
      .map(([, handler]) => handler(context, payload, { eventId, createdAt })),
  );
  await snapshot.ref.delete();
}

/** Returns the scheduled job that dispatches events whose trigger never completed. */
export function createEventSweepSchedule(eventHandlers) {
  return {
    schedule: 'every 5 minutes',
    async handler(context) {
      const staleEvents = await context.events.collection
        .where('createdAt', '<=', new Date(context.clock.now() - STALE_EVENT_AGE_MS))
        .limit(SWEEP_BATCH_SIZE)
        .get();
      await runAll(staleEvents.docs.map((event) => dispatchEvent(context, eventHandlers, event)));
    },
  };
}

/** Unlike Promise.all, lets the remaining work finish before it reports a failure. */
async function runAll(promises) {
  const failure = (await Promise.allSettled(promises)).find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}
