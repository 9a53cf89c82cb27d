import { Router } from 'express';

/** The fake store's HTTP API, for `FakeBilling` and the dev `StoreVerifier`. */
export function createStoreRouter({ db, fakeStore }) {
  const router = Router();

  router.get('/accounts/:storeAccountId/transactions', (request, response) => {
    response.json(fakeStore.listTransactions(request.params.storeAccountId));
  });
  router.post('/accounts/:storeAccountId/transactions', async (request, response) => {
    const { productId, intentId } = request.body;
    // Outcomes are set per Fondly user, so that parallel tests do not take each other's.
    const userId = (await db.doc(`purchaseIntents/${intentId}`).get()).get('userId');
    response.json(fakeStore.purchase({ ...request.params, userId, productId, intentId }));
  });
  router.post('/purchases/:storeTxnId/finish', (request, response) => {
    fakeStore.finish(request.params.storeTxnId);
    response.json({});
  });
  router.get('/purchases/:storeTxnId', (request, response) => {
    response.json({ purchase: fakeStore.getPurchase(request.params.storeTxnId) });
  });
  return router;
}
