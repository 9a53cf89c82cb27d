// Importing this module loads firestore.rules into a project of the test file's own.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

export const ACTIVE_ACCOUNT = { hiddenUserIds: [], suspendedAt: null, deletedAt: null };

let environment;

/** Returns Firestore as `userId` sees it, or as a signed-out client when it is null. */
export function getFirestoreAs(userId) {
  const context = userId
    ? environment.authenticatedContext(userId)
    : environment.unauthenticatedContext();
  return context.firestore();
}

/** Writes `{ path: data }` as the server does, without the rules. */
export function writeDocuments(dataByPath) {
  return environment.withSecurityRulesDisabled((context) => {
    const db = context.firestore();
    return Promise.all(Object.entries(dataByPath).map(([path, data]) => db.doc(path).set(data)));
  });
}

/** Resolves with whether the rules allowed `request`. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 8)}`,
    firestore: { rules: readFileSync(new URL('../../firestore.rules', import.meta.url), 'utf8') },
  });
});

afterEach(() => environment.clearFirestore());

afterAll(() => environment.cleanup());
