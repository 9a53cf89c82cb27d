import { connectAuthEmulator, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebase } from '../../src/adapters/firebase';
import { createFakeBilling } from '../FakeBilling';
import { createFakePush } from '../FakePush';
import { createRemoteFixtures } from '../fixtures/remoteFixtures';
import { BASE_PORTS, getPorts, PROJECT_ID } from '../settings';

/**
 * Returns the app's adapters for the local stack, with `dev` for the dev panel and tests.
 * @param {{ host: string, previewPort: number, adapters: object, authPersistence?: object }} device
 */
export function createDevAppAdapters({ host, previewPort, adapters, authPersistence }) {
  const ports = getPorts(previewPort - BASE_PORTS.preview);
  const devApiUrl = `http://${host}:${ports.devApi}`;
  const fixtures = createRemoteFixtures(devApiUrl);

  const firebase = createFirebase({ apiKey: 'dev', projectId: PROJECT_ID }, authPersistence);
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);

  let clockOffsetMs = 0;
  const dev = {
    devApiUrl,
    fixtures,
    async syncClock() {
      clockOffsetMs = (await fixtures.getTime()) - Date.now();
    },
    async signInAs(userId) {
      await signInWithCustomToken(firebase.auth, await fixtures.createSignInToken(userId));
    },
  };
  // An offline launch keeps the system time.
  dev.syncClock().catch(() => {});

  return {
    ...adapters,
    billing: createFakeBilling(dev),
    push: createFakePush(dev),
    clock: { now: () => Date.now() + clockOffsetMs },
    firebase,
    links: {
      terms: `${devApiUrl}/pages/terms`,
      privacy: `${devApiUrl}/pages/privacy`,
      support: `${devApiUrl}/pages/support`,
    },
    dev,
  };
}
