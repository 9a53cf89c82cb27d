import { generateKeyPairSync } from 'node:crypto';
import express, { Router } from 'express';
import { jwtVerify } from 'jose';

export const PACKAGE_NAME = 'com.example.fondly';
const CLIENT_EMAIL = 'billing@example.iam.gserviceaccount.com';
const ACCESS_TOKEN = 'mock-access-token';
const API_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}`;

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

export const PLAY_VARIABLES = {
  PLAY_PACKAGE_NAME: PACKAGE_NAME,
  PLAY_CLIENT_EMAIL: CLIENT_EMAIL,
  PLAY_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
};

/**
 * Serves Google's token endpoint and the Play Developer API from `state`:
 * `{ resourcesByPath, postedPaths, isAcknowledgementFailing }`, with paths relative to the package.
 */
export function createMockPlay(state, clock) {
  const router = Router();

  router.post('/token', express.urlencoded(), async ({ body }, response) => {
    const { payload } = await jwtVerify(body.assertion, publicKey, {
      issuer: CLIENT_EMAIL,
      currentDate: new Date(clock.now()),
    });
    const isValid =
      body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    if (isValid) response.json({ access_token: ACCESS_TOKEN, expires_in: 3599 });
    else response.status(400).json({ error: 'invalid_grant' });
  });

  router.use(API_PATH, (request, response) => {
    const path = request.path.slice(1);
    if (request.get('authorization') !== `Bearer ${ACCESS_TOKEN}`)
      return response.status(401).end();
    if (request.method === 'POST') {
      if (state.isAcknowledgementFailing) return response.status(503).end();
      state.postedPaths.push(path);
      return response.status(204).end();
    }
    const resource = state.resourcesByPath[path];
    return resource ? response.json(resource) : response.status(400).json({ error: { code: 400 } });
  });
  return router;
}
