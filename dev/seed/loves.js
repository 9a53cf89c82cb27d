import { HOUR_MS } from '../../functions/common/time.js';
import { VIEWERS } from './accounts.js';
import { seedLiveLoves } from './liveLoves.js';

const OLD_POST_AGE_HOURS = 10 * 24;
const MAX_LOVE_DELAY_HOURS = 9 * 24;

const RECENT_STREAMS = [
  { daysAgo: 28, loveCounts: [40, 25, 30] },
  { daysAgo: 24, loveCounts: [60, 35] },
  { daysAgo: 21, loveCounts: [30, 55, 20, 15] },
  { daysAgo: 18, loveCounts: [70, 40, 45] },
  { daysAgo: 14, loveCounts: [50, 65, 30, 40] },
  { daysAgo: 9, loveCounts: [85, 45, 60] },
  { daysAgo: 6, loveCounts: [55, 70, 40, 35] },
  { daysAgo: 4, loveCounts: [45, 30, 65] },
  { daysAgo: 2, loveCounts: [90, 75, 55, 60] },
];

export async function seedLoves(seed) {
  for (const [viewerIndex, viewer] of VIEWERS.entries()) {
    await seedPostLoves(seed, viewer.handle, viewerIndex);
  }
  for (const stream of RECENT_STREAMS) await seedLiveLoves(seed, { hostId: 'maya', ...stream });
  await seed.backend.runBackgroundWork();
}

/** `sam` loves only old posts, so that the test login has recent ones left to love. */
async function seedPostLoves({ backend, users, posts, setHoursAgo }, handle, viewerIndex) {
  for (const [postIndex, post] of posts.entries()) {
    const ageHours = (Date.now() - post.publishedAt) / HOUR_MS;
    const targetLoveCount = (post.authorId === 'maya' ? 5 : 1) + (postIndex % 3);
    const isLoved =
      handle === 'sam'
        ? ageHours > OLD_POST_AGE_HOURS
        : (viewerIndex + postIndex) % (VIEWERS.length - 1) < targetLoveCount;
    if (!isLoved) continue;

    const delayFraction = (viewerIndex + 1) / (VIEWERS.length + 1);
    setHoursAgo(ageHours - Math.min(ageHours, MAX_LOVE_DELAY_HOURS) * delayFraction);
    await backend.callAs(users[handle], 'lovePost', { postId: post.id });
  }
}
