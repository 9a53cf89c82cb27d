// Importing this module gives the test file its own project on the emulators, emptied after each test.
import { randomUUID } from 'node:crypto';
import { bindFixtures } from '../../dev/fixtures/bindFixtures.js';
import { clearProject } from '../../dev/stack/clearProject.js';
import { createManualClock } from '../../dev/stack/clocks.js';
import { startDevServices } from '../../dev/stack/devServices.js';
import { LOOPBACK } from '../../dev/stack/machine.js';
import '../indexes/serverQueryGuard.js';

// Far from the end of an hour, a day and a month, so that no result depends on when the test runs.
const START_TIME = Date.UTC(2026, 5, 15, 12);

const projectId = `demo-${randomUUID().slice(0, 8)}`;
let services;

export const clock = createManualClock(START_TIME);
export const backend = {};
export const fixtures = {};

/** Calls a callable and leaves its background work pending. `fixtures.call` also runs that work. */
export function callAs(user, name, data) {
  return backend.callAs(user, name, data);
}

/** Resolves with the `details.reason` of the refusal that `promise` rejects with. */
export async function getRefusalReason(promise) {
  try {
    await promise;
  } catch (error) {
    if (!error.details?.reason) throw error;
    return error.details.reason;
  }
  throw new Error('expected a refusal, but the request succeeded');
}

beforeAll(async () => {
  services = await startDevServices({
    projectId,
    clock,
    ports: { devApi: 0, mediaStore: 0, smtp: 0 },
    bindAddress: LOOPBACK,
    publicHost: LOOPBACK,
  });
  Object.assign(backend, services.backend);
  Object.assign(fixtures, bindFixtures(backend));
});

afterEach(async () => {
  clock.reset();
  backend.context.tasks.clear();
  backend.inbox.length = 0;
  backend.pushMessages.length = 0;
  await clearProject(projectId);
});

afterAll(() => services.stop());
