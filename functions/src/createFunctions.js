import { onInit } from 'firebase-functions/v2/core';
import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/v2/firestore';
import { onCall, onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { onTaskDispatched } from 'firebase-functions/v2/tasks';
import { defineSecret } from 'firebase-functions/params';
import { createContext } from './core/context.js';
import { runCallable } from './core/runCallable.js';
import { TASK_QUEUES } from './core/taskQueues.js';
import { dispatchEvent } from './events/dispatchEvent.js';
import { registry } from './registry.js';

/** Binds every definition of the registry to a Cloud Function. Both entry points call it. */
export function createFunctions({ app, secretNames, createAdapters }) {
  const options = { secrets: secretNames.map((name) => defineSecret(name)), memory: '1GiB' };
  const backgroundOptions = { ...options, timeoutSeconds: 540, retry: true };

  // The CLI loads the entry without secrets to list its functions, so adapters are built at instance start.
  let context;
  onInit(() => {
    context = createContext(app, createAdapters());
  });

  return {
    // One function serves every callable at `fondly-api/<name>`, so a rarely used one has no cold start.
    api: onCall(options, ({ rawRequest, auth, data }) =>
      runCallable(context, registry.callables, {
        name: rawRequest.path.split('/').at(-1),
        auth,
        data,
        clientAddress: getClientAddress(rawRequest),
      }),
    ),
    dispatchEvent: onDocumentCreated({ ...backgroundOptions, document: 'events/{id}' }, (event) =>
      dispatchEvent(context, registry.eventHandlers, event.data),
    ),
    ...mapValues(TASK_QUEUES, (queueOptions) =>
      onTaskDispatched({ ...options, ...queueOptions }, ({ data, retryCount }) =>
        registry.tasks[data.name].handler(context, data.payload, { retryCount }),
      ),
    ),
    ...mapValues(registry.updateTriggers, ({ document, handler }) =>
      onDocumentUpdated({ ...backgroundOptions, document }, ({ data }) => handler(context, data)),
    ),
    ...mapValues(registry.schedules, ({ schedule, handler }) =>
      onSchedule({ ...options, timeoutSeconds: 540, schedule }, () => handler(context)),
    ),
    ...mapValues(registry.webhooks, ({ handler }) =>
      onRequest(options, (request, response) => handler(context, request, response)),
    ),
  };
}

/** Google's front end appends the peer address; earlier entries are supplied by the client. */
function getClientAddress(rawRequest) {
  return rawRequest.get('x-forwarded-for')?.split(',').at(-1).trim() ?? 'unknown';
}

function mapValues(object, mapValue) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));
}
