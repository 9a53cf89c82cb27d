import { useQuery } from '@tanstack/react-query';
import { AppText } from '../../src/components/AppText';
import { Section } from '../../src/components/Section';
import { useUserId } from '../../src/hooks/useAccount';
import { ActionChips } from './ActionChips';

const SHOWN_ORDER_COUNT = 4;

const OUTCOME_LABELS = {
  success: 'Success',
  cancel: 'Cancel',
  refusal: 'Refusal',
  slow: 'Slow response',
  pending: 'Pending',
  outage: 'Store outage',
  interrupted: 'Interrupted after payment',
};

const ACTION_LABELS = {
  approve: 'Approve',
  renew: 'Renew',
  failRenewal: 'Fail renewal',
  hold: 'End grace',
  cancel: 'Turn off renewal',
  resume: 'Turn on renewal',
  expire: 'Expire',
  refundHalf: 'Refund half',
  refund: 'Refund',
  endOutage: 'End outage',
};

export function BillingSection({ adapters: { billing, dev }, onClose }) {
  const userId = useUserId();
  const { data: orders = [] } = useQuery({
    queryKey: ['devStoreOrders', userId],
    queryFn: () => dev.fixtures.listStoreOrders(userId),
    enabled: userId !== null,
    gcTime: 0,
  });
  if (!userId) return null;

  const outcomeActions = Object.entries(OUTCOME_LABELS).map(([outcome, label]) => [
    label,
    () => dev.fixtures.setNextPurchaseOutcome(userId, outcome),
  ]);
  const createOrderActions = (order) =>
    order.actions.map((action) => [
      ACTION_LABELS[action],
      () => dev.fixtures.applyStoreAction(order, action).then(billing.emitRenewalEvent),
    ]);
  const recentOrders = orders.filter(({ actions }) => actions.length > 0).slice(-SHOWN_ORDER_COUNT);

  return (
    <>
      <Section title="Next purchase">
        <ActionChips actions={Object.fromEntries(outcomeActions)} onClose={onClose} />
      </Section>
      {recentOrders.reverse().map((order) => (
        <Section key={order.storeTxnId} title={`Store order · ${order.productId}`}>
          {order.subscription && <AppText color="textMuted">{order.subscription.state}</AppText>}
          <ActionChips actions={Object.fromEntries(createOrderActions(order))} onClose={onClose} />
        </Section>
      ))}
    </>
  );
}
