import { Router } from 'express';
import { bindFixtures } from '../fixtures/bindFixtures.js';
import { createStoreRouter } from '../store/storeRouter.js';

/** The HTTP API behind the dev panel, the gateways' stand-ins, and tests in other processes. */
export function createDevRouter(backend) {
  const fixtures = bindFixtures(backend);
  const router = Router();

  router.post('/gateway/sms', (request, response) => {
    backend.inbox.push({ channel: 'phone', ...request.body });
    response.json({});
  });
  router.post('/gateway/push', (request, response) => {
    backend.pushMessages.push(request.body);
    response.json({});
  });
  router.get('/pages/:name', (request, response) => {
    response.type('text').send(`A release opens the operator's ${request.params.name} page here.`);
  });
  router.use('/store', createStoreRouter(backend));
  router.post('/fixtures/:name', async (request, response) => {
    response.json({ result: await fixtures[request.params.name](...request.body.args) });
  });
  router.use((error, _request, response, _next) => {
    response.status(500).json({ error: error.message });
  });
  return router;
}
