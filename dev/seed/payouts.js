import { seedLiveLoves, SUPPORTER_HANDLES } from './liveLoves.js';

const EARLY_STREAMS = [
  { hostId: 'maya', daysAgo: 43, loveCounts: [210, 160, 190, 120] },
  { hostId: 'maya', daysAgo: 42, loveCounts: [180, 240, 150, 170] },
  { hostId: 'maya', daysAgo: 41, loveCounts: [230, 130, 220, 140] },
  { hostId: 'yuki_brews', daysAgo: 24, loveCounts: [310, 280, 240, 330] },
  { hostId: 'yuki_brews', daysAgo: 17, loveCounts: [290, 350, 270, 300] },
];

/**
 * Leaves one paid payout and one that staff can close. A request takes the whole balance whatever
 * the clock says, so this runs before any later earning is seeded.
 */
export async function seedPayouts(seed) {
  const { fixtures, users, setHoursAgo } = seed;
  setHoursAgo(44 * 24);
  for (const handle of SUPPORTER_HANDLES) await fixtures.buyLovePack(users[handle], 2000);
  for (const stream of EARLY_STREAMS) await seedLiveLoves(seed, stream);

  setHoursAgo(40 * 24);
  const { id: payoutId } = await fixtures.requestPayout(users.maya, {
    destination: { method: 'paypal', holderName: 'Maya Okafor', account: users.maya.email },
  });
  setHoursAgo(25 * 24);
  await fixtures.call(users.robin, 'reviewPayout', { payoutId, state: 'paid' });

  setHoursAgo(15 * 24);
  await fixtures.requestPayout(users.yuki_brews, {
    destination: { method: 'bank', holderName: 'Yuki Tanaka', account: 'GB82WEST12345698765432' },
  });
}
