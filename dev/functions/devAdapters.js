import { createServiceAdapters } from '../../functions/src/adapters/productionAdapters.js';
import { createOverridableLiveNetwork } from '../stack/liveOverrides.js';
import { createFakeStoreVerifier } from '../store/fakeStoreVerifier.js';

/** Without a service account id, firebase-admin asks the cloud metadata address for one. */
export const DEV_APP_OPTIONS = { serviceAccountId: 'emulator@example.com' };

/** Returns the production adapters aimed at the local stand-ins, with the fake store's verifier. */
export function createDevAdapters(environment, clock) {
  return {
    ...createServiceAdapters(environment, clock),
    liveNetwork: createOverridableLiveNetwork(environment, clock),
    storeVerifier: createFakeStoreVerifier(`${environment.DEV_API_URL}/store`),
  };
}
