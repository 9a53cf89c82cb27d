import { callAs, clock, fixtures } from '../../../../test/support/backend.js';

test('entries that share a timestamp appear once across pages', async () => {
  const creator = await fixtures.createUser();
  for (let index = 0; index < 25; index += 1) await fixtures.createEarning(creator.id, {});

  const firstPage = await callAs(creator, 'listStatement');
  const secondPage = await callAs(creator, 'listStatement', { cursor: firstPage.nextCursor });

  const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  expect(new Set(ids).size).toBe(25);
  expect(secondPage).toMatchObject({ items: { length: 5 }, nextCursor: null });
});

test('the statement filters by source', async () => {
  const creator = await fixtures.createUser();
  await fixtures.createEarning(creator.id, {});
  await fixtures.createEarning(creator.id, { source: 'love' });

  const { items } = await callAs(creator, 'listStatement', { source: 'love' });

  expect(items).toMatchObject([{ type: 'love' }]);
});

test('an entry from a blocked account keeps its amount and hides the account', async () => {
  const creator = await fixtures.createUser();
  const payer = await fixtures.createUser();
  await fixtures.createEarning(creator.id, { fromUserId: payer.id });
  await fixtures.blockUser(creator, payer.id);

  const { items } = await callAs(creator, 'listStatement');

  expect(items).toMatchObject([{ payer: null, amountCents: 296 }]);
});

test('the display name =SUM(A1) stays text in the export', async () => {
  const creator = await fixtures.createUser();
  const payer = await fixtures.createUser({ displayName: '=SUM(A1)' });
  await fixtures.createEarning(creator.id, { fromUserId: payer.id });

  const { csv } = await callAs(creator, 'exportStatement');

  expect(csv).toContain(`,"'=SUM(A1)",`);
});

test('the export omits entries before the start of its period', async () => {
  const creator = await fixtures.createUser();
  await fixtures.createEarning(creator.id, { priceCents: 199 });
  clock.advance(1);
  await fixtures.createEarning(creator.id, { priceCents: 999 });

  const { csv } = await callAs(creator, 'exportStatement', { since: clock.now() });

  expect(csv.trim().split('\r\n').slice(1)).toEqual([expect.stringContaining(',9.99,')]);
});
