import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { backend, callAs, fixtures, getRefusalReason } from '../../../../test/support/backend.js';

function runScript(...args) {
  const env = { ...process.env, GOOGLE_CLOUD_PROJECT: backend.db.projectId };
  return promisify(execFile)('node', ['functions/scripts/setModeratorRole.js', ...args], { env });
}

test('granting sets the moderator claim', async () => {
  const user = await fixtures.createUser({ handle: 'robin' });

  await runScript('grant', '@Robin');

  expect((await backend.context.auth.getUser(user.id)).customClaims).toEqual({ role: 'moderator' });
});

test('a revoked moderator is refused although their token still holds the claim', async () => {
  const moderator = await fixtures.createUser({ role: 'moderator' });

  await runScript('revoke', moderator.handle);

  const request = callAs(moderator, 'listCases', { queue: 'open' });
  expect(await getRefusalReason(request)).toBe('staff-only');
});

test('an unknown handle is named in the error', async () => {
  await expect(runScript('grant', 'nobody')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('no user has handle "nobody"'),
  });
});
