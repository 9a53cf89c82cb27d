// Importing this module points the production StoreVerifier and webhooks at loopback mock stores.
import express from 'express';
import { startHttpServer } from '../../dev/stack/httpServer.js';
import { LOOPBACK } from '../../dev/stack/machine.js';
import { createStoreVerifier } from '../../functions/src/adapters/storeVerifier.js';
import { webhooks } from '../../functions/src/billing/index.js';
import { backend, callAs, clock } from '../support/backend.js';
import { APP_STORE_VARIABLES, createMockAppStore } from './mockAppStore.js';
import { createMockPlay, PLAY_VARIABLES } from './mockPlay.js';

const STORE_NOTIFICATION_TOKEN = 'test-notification-token';

export const appStore = {};
export const play = {};
/** While `status` is set, every store request is answered with it. */
export const outage = {};

let server;
const getUrl = (path) => `http://${LOOPBACK}:${server.port}${path}`;

/** Resolves with the HTTP status of the webhook's answer. */
export async function postNotification(webhookName, body, token = STORE_NOTIFICATION_TOKEN) {
  const response = await fetch(getUrl(`/webhooks/${webhookName}?token=${token}`), {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  return response.status;
}

export function createPackIntent(user) {
  const input = { kind: 'love_pack', productId: 'loves_100', utcOffsetMinutes: 0 };
  return callAs(user, 'createPurchaseIntent', input);
}

export function createSubscriptionIntent(subscriber, creator) {
  return callAs(subscriber, 'createPurchaseIntent', {
    kind: 'subscription',
    creatorId: creator.id,
    priceCents: 499,
    ownedProductIds: [],
    unfinishedIntentIds: [],
  });
}

beforeAll(async () => {
  const app = express();
  app.post('/webhooks/:name', express.json(), (request, response) =>
    webhooks[request.params.name].handler(backend.context, request, response),
  );
  app.use((_request, response, next) =>
    outage.status ? response.sendStatus(outage.status) : next(),
  );
  app.use('/apple', createMockAppStore(appStore, clock));
  app.use('/google', createMockPlay(play, clock));
  server = await startHttpServer(app, { port: 0, bindAddress: LOOPBACK });

  const env = { ...APP_STORE_VARIABLES, ...PLAY_VARIABLES, STORE_NOTIFICATION_TOKEN };
  backend.context.storeVerifier = createStoreVerifier(env, clock, {
    appStore: getUrl('/apple/Production'),
    appStoreSandbox: getUrl('/apple/Sandbox'),
    play: getUrl('/google'),
    playToken: getUrl('/google/token'),
  });
});

beforeEach(() => {
  Object.assign(appStore, {
    transactions: [],
    status: 1,
    renewalInfo: { autoRenewStatus: 1 },
    isReleased: true,
  });
  Object.assign(play, { resourcesByPath: {}, postedPaths: [], isAcknowledgementFailing: false });
  outage.status = null;
});

afterAll(() => server.stop());
