import { getNearestTiers, validatePrice } from '../../common/price.js';
import { createRefusal } from '../core/refusal.js';

/** Sets the price for new subscribers. A subscription stores its own price, so it is unaffected. */
export async function setSubscriptionPrice({ db }, caller, { priceCents }) {
  const reason = validatePrice(priceCents);
  if (reason) {
    const message = `priceCents must be a price tier, received ${priceCents}`;
    const details = { nearestTiersCents: getNearestTiers(priceCents) };
    throw createRefusal('invalid-argument', reason, message, details);
  }
  await db.doc(`users/${caller.id}`).update({ subPriceCents: priceCents });
}
