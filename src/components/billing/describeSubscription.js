import { getStoreListingName } from '../../../functions/common/storeProducts';
import { formatDate } from '../../utils/format';

const MANAGE_LABEL = 'Manage in the store';
const UPDATE_PAYMENT_LABEL = 'Update payment method';

/**
 * Returns the words for a subscription in a `getSubscriptionStatus` status. `actionLabel` names the
 * link to the store, and `isUrgent` marks the statuses in which the subscriber has to act.
 */
export function describeSubscription(subscription, status) {
  const { createdAt, periodEnd, graceEnd, storeProductId } = subscription;
  switch (status) {
    case 'active':
      return {
        label: 'Active',
        tone: 'earnings',
        message: `Renews on ${formatDate(periodEnd)}.`,
        actionLabel: MANAGE_LABEL,
      };
    case 'cancelled':
      return {
        label: 'Cancelled',
        tone: 'neutral',
        message: `Won’t renew. You have access until ${formatDate(periodEnd)}.`,
        actionLabel: 'Resume in the store',
      };
    case 'grace':
      return {
        label: 'Payment due',
        tone: 'credit',
        message: `Your renewal didn’t go through. Update your payment by ${formatDate(graceEnd)} to keep your access.`,
        actionLabel: UPDATE_PAYMENT_LABEL,
        isUrgent: true,
      };
    case 'on_hold':
      return {
        label: 'On hold',
        tone: 'danger',
        message: 'Your access is paused until the store collects your next payment.',
        actionLabel: UPDATE_PAYMENT_LABEL,
        isUrgent: true,
      };
    case 'revoked':
      return {
        label: 'No access',
        tone: 'danger',
        message: `Your access has ended. To avoid further charges, make sure “${getStoreListingName(storeProductId)}” is cancelled in the store.`,
        actionLabel: MANAGE_LABEL,
        isUrgent: true,
      };
    default:
      return {
        label: 'Ended',
        tone: 'neutral',
        message: `You subscribed on ${formatDate(createdAt)} and are no longer being charged.`,
      };
  }
}
