import { VIEWERS } from './accounts.js';

const PACK_AGE_DAYS = 40;
const PERIOD_DAYS = 30;

// A subscription older than one period has renewed once.
const SUBSCRIPTIONS = [
  { subscriber: 'priya', creator: 'maya', ageDays: 39 },
  { subscriber: 'jonas', creator: 'maya', ageDays: 36 },
  { subscriber: 'sam', creator: 'noor_cooks', ageDays: 35 },
  { subscriber: 'wild_elena', creator: 'maya', ageDays: 33 },
  { subscriber: 'amara', creator: 'maya', ageDays: 26 },
  { subscriber: 'leo_m', creator: 'maya', ageDays: 21 },
  { subscriber: 'hana', creator: 'theo_paints', ageDays: 19 },
  { subscriber: 'hana', creator: 'maya', ageDays: 16 },
  { subscriber: 'sam', creator: 'kofi_drums', ageDays: 12 },
  { subscriber: 'theo_paints', creator: 'maya', ageDays: 11 },
  { subscriber: 'leo_m', creator: 'astro_ines', ageDays: 8 },
  { subscriber: 'chloe', creator: 'maya', ageDays: 1 },
];

export async function seedPurchases({ fixtures, setHoursAgo, users, posts }) {
  const setDaysAgo = (days) => setHoursAgo(days * 24);

  setDaysAgo(PACK_AGE_DAYS);
  for (const { handle } of VIEWERS) await fixtures.buyLovePack(users[handle], 500);

  for (const { subscriber, creator, ageDays } of SUBSCRIPTIONS) {
    setDaysAgo(ageDays);
    const sourcePostId = findLatestExclusivePost(posts, creator, await fixtures.getTime())?.id;
    const transaction = await fixtures.buySubscription(users[subscriber], creator, {
      sourcePostId,
    });
    if (ageDays <= PERIOD_DAYS) continue;

    // An hour early, as the stores do; at the period's end the fake store would renew by itself.
    setHoursAgo((ageDays - PERIOD_DAYS) * 24 + 1);
    await fixtures.applyStoreAction(transaction, 'renew');
  }
}

function findLatestExclusivePost(posts, authorId, now) {
  return posts
    .filter((post) => post.authorId === authorId && post.access === 'exclusive')
    .filter((post) => post.publishedAt <= now)
    .sort((first, second) => second.publishedAt - first.publishedAt)[0];
}
