import { initializeApp } from 'firebase-admin/app';
import { requireVariable } from '../src/adapters/environment.js';
import { createContext } from '../src/core/context.js';
import { setModeratorRole } from '../src/moderation/staffRoles.js';

const [command, handle] = process.argv.slice(2);

try {
  if (!['grant', 'revoke'].includes(command) || !handle) {
    throw new Error('usage: npm run moderator -- <grant|revoke> <handle>');
  }
  const app = initializeApp({ projectId: requireVariable(process.env, 'GOOGLE_CLOUD_PROJECT') });
  const context = createContext(app, { clock: { now: () => Date.now() } });
  await setModeratorRole(context, { handle, isGranted: command === 'grant' });
  console.log(`${handle} is ${command === 'grant' ? 'now' : 'no longer'} a moderator`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
