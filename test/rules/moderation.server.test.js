import { ACTIVE_ACCOUNT, getFirestoreAs, isAllowed, writeDocuments } from '../support/rules.js';

const RECORD = { userId: 'owner', authorId: 'owner', reporterId: 'owner', moderatorId: 'owner' };

beforeEach(() => writeDocuments({ 'privateUserData/owner': ACTIVE_ACCOUNT }));

test.each(['moderationCases/case', 'sanctions/sanction', 'auditLog/entry'])(
  '%s is closed to the user whom it names',
  async (path) => {
    await writeDocuments({ [path]: RECORD });
    const document = getFirestoreAs('owner').doc(path);

    expect(await isAllowed(document.get())).toBe(false);
    expect(await isAllowed(document.set(RECORD))).toBe(false);
    expect(await isAllowed(document.delete())).toBe(false);
  },
);

test('a suspended user cannot lift their suspension', async () => {
  await writeDocuments({ 'privateUserData/owner': { ...ACTIVE_ACCOUNT, suspendedAt: new Date() } });
  const account = getFirestoreAs('owner').doc('privateUserData/owner');

  expect(await isAllowed(account.update({ suspendedAt: null }))).toBe(false);
});
