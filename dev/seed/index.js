import { HOUR_MS } from '../../functions/common/time.js';
import { bindFixtures } from '../fixtures/bindFixtures.js';
import { CREATORS, MODERATOR, VIEWERS } from './accounts.js';
import { seedComments } from './comments.js';
import { seedFollows } from './follows.js';
import { seedImagePosts } from './imagePosts.js';
import { seedSessions } from './sessions.js';
import { seedLoves } from './loves.js';
import { seedMediaPosts } from './mediaPosts.js';
import { seedPayouts } from './payouts.js';
import { seedPurchases } from './purchases.js';
import { seedReports } from './reports.js';
import { seedViews } from './views.js';

const ACCOUNT_AGE_HOURS = 45 * 24;

/** Loads the sample content through the production handlers, so its money and counters are real. */
export async function seedAll(backend) {
  const fixtures = bindFixtures(backend);
  const setHoursAgo = (hours) => backend.clock.setTime(Date.now() - Math.round(hours * HOUR_MS));
  const seed = { backend, fixtures, setHoursAgo, users: {}, posts: [] };

  setHoursAgo(ACCOUNT_AGE_HOURS);
  for (const account of [...CREATORS, ...VIEWERS, MODERATOR]) {
    seed.users[account.handle] = await fixtures.createUser({ ...account, id: account.handle });
  }
  await seedFollows(seed);
  seed.posts.push(...(await seedImagePosts(seed)), ...(await seedMediaPosts(seed)));
  // A payout takes the whole balance, so it must precede the later earnings.
  await seedPayouts(seed);
  await seedPurchases(seed);
  await seedLoves(seed);
  await seedComments(seed);
  await seedViews(seed);
  await seedSessions(seed);
  await seedReports(seed);

  backend.clock.reset();
  await fixtures.runAllSchedules();
}
