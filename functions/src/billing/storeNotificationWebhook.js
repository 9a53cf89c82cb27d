import { checkWithStore } from './storeCheckService.js';

/**
 * A notification only names a purchase to check, so nothing in its body is trusted. The `token` in
 * the registered URL keeps unauthenticated callers from using the store API's quota.
 */
export function createNotificationWebhook(store) {
  return {
    async handler(context, request, response) {
      const { storeVerifier } = context;
      if (!storeVerifier.isNotificationToken(request.query.token)) {
        response.status(401).send('query parameter token is not the store notification token');
        return;
      }

      let reference;
      try {
        reference = storeVerifier.parseNotification(store, request.body);
      } catch (error) {
        response.status(400).send(`body is not a ${store} notification: ${error.message}`);
        return;
      }
      if (reference) await checkWithStore(context, reference);
      response.status(200).end();
    },
  };
}
