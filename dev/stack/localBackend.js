import { deleteApp, initializeApp } from 'firebase-admin/app';
import { createContext } from '../../functions/src/core/context.js';
import { runCallable } from '../../functions/src/core/runCallable.js';
import { dispatchEvent } from '../../functions/src/events/dispatchEvent.js';
import { createEventOutbox } from '../../functions/src/events/eventOutbox.js';
import { registry } from '../../functions/src/registry.js';
import { createDevAdapters, DEV_APP_OPTIONS } from '../functions/devAdapters.js';
import { createLocalTaskQueue } from './localTaskQueue.js';

const EVENT_BATCH_SIZE = 50;

/**
 * Runs the production handlers in this process against the Firestore and Auth emulators. The seed,
 * fixtures and server tests use it, because it can run background work to completion on demand.
 */
export function createLocalBackend({ projectId, environment, clock }) {
  const app = initializeApp({ ...DEV_APP_OPTIONS, projectId }, projectId);
  const tasks = createLocalTaskQueue(clock);
  const context = createContext(app, { ...createDevAdapters(environment, clock), tasks });
  // No trigger watches this collection, so its events wait for `runBackgroundWork`.
  context.events = createEventOutbox(context.db.collection('localEvents'), clock);

  /** @param {?{ id: string, role?: string }} user Null calls signed out. */
  async function callAs(user, name, data) {
    const auth = user && { uid: user.id, token: { role: user.role } };
    const request = { name, auth, data, clientAddress: 'local' };
    return JSON.parse(JSON.stringify(await runCallable(context, registry.callables, request)));
  }

  let lastRun = Promise.resolve();

  /**
   * Runs pending events and due tasks, and those that they add, until none is left. Concurrent calls
   * are serialized: they would dispatch the same event, and its handlers would wait on each other's locks.
   */
  function runBackgroundWork() {
    lastRun = lastRun.then(drainBackgroundWork, drainBackgroundWork);
    return lastRun;
  }

  async function drainBackgroundWork() {
    for (;;) {
      const { docs } = await context.events.collection
        .orderBy('createdAt')
        .limit(EVENT_BATCH_SIZE)
        .get();
      for (const event of docs) await dispatchEvent(context, registry.eventHandlers, event);
      if (docs.length > 0) continue;

      const task = tasks.takeDueTask();
      if (!task) return;
      await registry.tasks[task.name].handler(context, task.payload, { retryCount: 0 });
    }
  }

  return { context, db: context.db, clock, callAs, runBackgroundWork, stop: () => deleteApp(app) };
}
