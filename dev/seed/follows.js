import { addFollow } from '../../functions/src/follows/followService.js';

const FOLLOWEES_BY_FOLLOWER = {
  sam: ['maya', 'noor_cooks', 'kofi_drums', 'biscuit_and_co', 'theo_paints'],
  priya: ['maya', 'noor_cooks', 'astro_ines'],
  jonas: ['maya', 'wild_elena', 'yuki_brews'],
  amara: ['maya', 'kofi_drums', 'theo_paints'],
  leo_m: ['maya', 'astro_ines', 'sam'],
  hana: ['maya', 'yuki_brews', 'biscuit_and_co'],
  omar: ['maya', 'noor_cooks'],
  chloe: ['maya', 'biscuit_and_co', 'sam'],
  maya: ['wild_elena', 'astro_ines', 'yuki_brews'],
  wild_elena: ['maya'],
};

export async function seedFollows({ backend }) {
  for (const [followerId, followeeIds] of Object.entries(FOLLOWEES_BY_FOLLOWER)) {
    for (const followeeId of followeeIds) {
      await addFollow(backend.context, { followerId, followeeId });
    }
  }
  await backend.runBackgroundWork();
}
