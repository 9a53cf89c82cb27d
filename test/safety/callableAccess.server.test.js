import { registry } from '../../functions/src/registry.js';
import { callAs, fixtures } from '../support/backend.js';
import { createAccountScenario, OWNER_MARKER } from './accountScenario.js';
import { createCallableTable } from './callableTable.js';

let scenario;
let table;
let caller;

beforeEach(async () => {
  scenario = await createAccountScenario();
  table = createCallableTable(scenario);
  caller = await fixtures.createUser({ credits: 5 });
});

/** Calls every row in order. An outcome is `allowed` or the reason of the refusal. */
async function callEveryRow(user) {
  const outcomes = {};
  const responses = {};
  for (const [name, { input }] of Object.entries(table)) {
    try {
      responses[name] = JSON.stringify(await callAs(user, name, input));
      outcomes[name] = 'allowed';
    } catch (error) {
      if (!error.details?.reason) throw error;
      outcomes[name] = error.details.reason;
    }
  }
  return { outcomes, responses };
}

function mapRows(getValue) {
  return Object.fromEntries(Object.entries(table).map(([name, row]) => [name, getValue(row)]));
}

test('the table has a row for every callable', () => {
  expect(Object.keys(table).sort()).toEqual(Object.keys(registry.callables).sort());
});

test('a signed-out caller gets the expected outcome of every callable', async () => {
  const { outcomes } = await callEveryRow(null);

  expect(outcomes).toEqual(mapRows((row) => row.signedOut));
});

test('a stranger gets the expected outcome of every callable', async () => {
  const { outcomes } = await callEveryRow(caller);

  expect(outcomes).toEqual(mapRows((row) => row.stranger));
});

test('a blocked user gets the expected outcomes, and no response shows the blocker', async () => {
  await fixtures.followUser(caller, scenario.owner.id);
  await fixtures.followUser(scenario.owner, caller.id);
  await fixtures.blockUser(scenario.owner, caller.id);

  const { outcomes, responses } = await callEveryRow(caller);

  expect(outcomes).toEqual(mapRows((row) => row.blocked));
  const ownerPattern = new RegExp(`${OWNER_MARKER}|${scenario.owner.id}|${scenario.post.id}`);
  expect(Object.keys(responses).filter((name) => ownerPattern.test(responses[name]))).toEqual([]);
});

test('a suspended user gets the expected outcome of every callable', async () => {
  await fixtures.suspendUser(caller.id);

  const { outcomes } = await callEveryRow(caller);

  expect(outcomes).toEqual(mapRows((row) => row.suspended));
});

test('a deleted user is refused by every callable that needs a sign-in', async () => {
  await fixtures.deleteAccount(caller);

  const { outcomes } = await callEveryRow(caller);

  expect(outcomes).toEqual(
    mapRows((row) => (row.signedOut === 'signed-out' ? 'account-deleted' : row.signedOut)),
  );
});
