import { generateKeyPairSync } from 'node:crypto';
import { Router } from 'express';
import { jwtVerify, SignJWT } from 'jose';

export const BUNDLE_ID = 'com.example.fondly';
const ISSUER_ID = '57246542-96fe-1a63-e053-0824d011072a';
const NOT_FOUND = { errorCode: 4040010, errorMessage: 'Transaction id not found.' };

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

export const APP_STORE_VARIABLES = {
  APP_STORE_BUNDLE_ID: BUNDLE_ID,
  APP_STORE_ISSUER_ID: ISSUER_ID,
  APP_STORE_KEY_ID: '2X9R4HXF34',
  APP_STORE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
};

export function signPayload(payload) {
  return new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(privateKey);
}

/**
 * Serves the App Store Server API under `/Production` and `/Sandbox` from `state`:
 * `{ transactions: JWSTransactionDecodedPayload[], status, renewalInfo, isReleased }`.
 */
export function createMockAppStore(state, clock) {
  const router = Router();

  router.use(async (request, response, next) => {
    const token = request.get('authorization').replace('Bearer ', '');
    const { payload } = await jwtVerify(token, publicKey, {
      issuer: ISSUER_ID,
      audience: 'appstoreconnect-v1',
      currentDate: new Date(clock.now()),
    });
    if (payload.bid === BUNDLE_ID) next();
    else response.status(401).end();
  });

  router.use('/Production', (_request, response, next) =>
    state.isReleased ? next() : response.status(401).end(),
  );

  router.get('/:environment/inApps/v1/transactions/:id', async ({ params }, response) => {
    const transaction = state.transactions.find(
      ({ transactionId, environment }) =>
        transactionId === params.id && environment === params.environment,
    );
    if (transaction) response.json({ signedTransactionInfo: await signPayload(transaction) });
    else response.status(404).json(NOT_FOUND);
  });

  router.get('/:environment/inApps/v1/subscriptions/:id', async ({ params }, response) => {
    const lastTransaction = {
      originalTransactionId: params.id,
      status: state.status,
      signedTransactionInfo: await signPayload(state.transactions.at(-1)),
      signedRenewalInfo: await signPayload(state.renewalInfo),
    };
    response.json({ bundleId: BUNDLE_ID, data: [{ lastTransactions: [lastTransaction] }] });
  });

  router.get('/:environment/inApps/v2/history/:id', async (_request, response) => {
    const signedTransactions = await Promise.all(state.transactions.map(signPayload));
    response.json({ hasMore: false, signedTransactions: signedTransactions.reverse() });
  });
  return router;
}
