import { DAY_MS } from '../../functions/common/time.js';
import { checkWithStore } from '../../functions/src/billing/storeCheckService.js';
import { backend, callAs, clock, fixtures } from '../support/backend.js';

const CREATOR_PRICES_CENTS = [499, 4999];
const VIEWER_COUNT = 2;
const POST_COUNT_PER_CREATOR = 3;

// Refusals that a random sequence runs into. Any other error fails the test.
const EXPECTED_REFUSAL_REASONS = [
  'already-subscribed',
  'payment-overdue',
  'purchase-pending',
  'insufficient-credits',
  'below-minimum-payout',
  'payout-already-open',
];

const selectItem = (items, index) => items[index % items.length];

/** Creates fresh accounts and returns the steps that can act on them. A step takes two indexes. */
export async function createSimulation() {
  const createUsers = (options) => Promise.all(options.map((item) => fixtures.createUser(item)));
  const creators = await createUsers(
    CREATOR_PRICES_CENTS.map((subPriceCents) => ({ subPriceCents })),
  );
  const viewers = await createUsers(Array(VIEWER_COUNT).fill({}));
  const moderator = await fixtures.createUser({ role: 'moderator' });
  const posts = [];
  for (const author of creators.flatMap((creator) => Array(POST_COUNT_PER_CREATOR).fill(creator))) {
    posts.push(await fixtures.createPublishedPost({ author }));
  }

  // Every notification ever sent stays here, so that any of them can arrive late or twice.
  const notifications = [];
  const deliverNotification = (reference) => checkWithStore(backend.context, reference);
  const listOrders = async () =>
    (await Promise.all(viewers.map(({ id }) => fixtures.listStoreOrders(id)))).flat();

  async function reportPayment(viewer, kind, transaction) {
    notifications.push({ store: transaction.store, kind, storeTxnId: transaction.storeTxnId });
    await callAs(viewer, 'verifyPurchase', transaction);
  }

  async function changeOrder(orderIndex, selectAction) {
    const order = selectItem(await listOrders(), orderIndex);
    const action = order && selectAction(order.actions);
    if (action) notifications.push(backend.fakeStore.applyAction(order.storeTxnId, action));
  }

  const steps = {
    async buyPack(viewerIndex, packIndex) {
      const viewer = selectItem(viewers, viewerIndex);
      const credits = selectItem([100, 500, 2000], packIndex);
      await reportPayment(viewer, 'love_pack', await fixtures.payForLovePack(viewer, credits));
    },
    async buySubscription(viewerIndex, creatorIndex) {
      const viewer = selectItem(viewers, viewerIndex);
      const { id } = selectItem(creators, creatorIndex);
      await reportPayment(viewer, 'subscription', await fixtures.payForSubscription(viewer, id));
    },
    lovePost: (viewerIndex, postIndex) =>
      callAs(selectItem(viewers, viewerIndex), 'lovePost', {
        postId: selectItem(posts, postIndex).id,
      }),
    renewOrder: (orderIndex) =>
      changeOrder(orderIndex, (names) => names.includes('renew') && 'renew'),
    applyAnyAction: (orderIndex, actionIndex) =>
      changeOrder(orderIndex, (names) => selectItem(names, actionIndex)),
    async deliverNotifications(...indexes) {
      if (notifications.length === 0) return;
      for (const index of indexes) await deliverNotification(selectItem(notifications, index));
    },
    requestPayout: (creatorIndex) => fixtures.requestPayout(selectItem(creators, creatorIndex)),
    async reviewPayout(creatorIndex, decisionIndex) {
      const { items } = await callAs(selectItem(creators, creatorIndex), 'listPayouts');
      const payout = items.find(({ state }) => state === 'requested');
      if (!payout) return;
      clock.advance(14 * DAY_MS);
      const decisions = [{ state: 'paid' }, { state: 'rejected', rejectionReason: 'Wrong name' }];
      const decision = selectItem(decisions, decisionIndex);
      await callAs(moderator, 'reviewPayout', { payoutId: payout.id, ...decision });
    },
  };

  return {
    creators,
    viewers,
    listOrders,
    async runStep({ name, indexes }) {
      try {
        await steps[name](...indexes);
      } catch (error) {
        if (!EXPECTED_REFUSAL_REASONS.includes(error.details?.reason)) throw error;
      }
    },
    /** Delivers the notifications newest first, once for each order. */
    async deliverAllNotifications() {
      const references = new Map(notifications.map((item) => [item.storeTxnId, item]));
      for (const reference of [...references.values()].reverse())
        await deliverNotification(reference);
    },
  };
}
