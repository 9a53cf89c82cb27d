import { getEntitlementEnd } from '../../common/entitlement.js';
import { queryPage } from '../core/pagination.js';
import { getUserSummaries } from '../profiles/userSummary.js';

/** Lists the accounts that have access to the caller's exclusive posts, newest first. */
export async function listSubscribers(context, caller, { cursor }) {
  const query = context.db
    .collection('subscriptions')
    .where('creatorId', '==', caller.id)
    .where('state', 'in', ['active', 'grace', 'cancelled']);
  const { records, nextCursor } = await queryPage(query, { cursor });
  const subscriptions = records.filter((record) => context.clock.now() < getEntitlementEnd(record));
  const subscriberIds = subscriptions.map((subscription) => subscription.subscriberId);

  const items = (await getUserSummaries(context, caller, subscriberIds)).map((user) => {
    const { priceCents, state, periodEnd, createdAt } = subscriptions.find(
      ({ subscriberId }) => subscriberId === user.id,
    );
    return { id: user.id, user, priceCents, state, periodEnd, createdAt };
  });
  return { items, nextCursor };
}
