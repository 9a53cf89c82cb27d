import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fixtures, renderApp, setOnline } from '../../../../test/support/renderApp';
import { billing as productionBilling } from '../../../adapters/billing';

const BUY_PACK_LABEL = 'Get 100 loves for $1.99';

const pressWhenEnabled = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

let viewer;
beforeEach(async () => {
  viewer = await fixtures.createUser();
});

test.each([
  ['cancel', 'Purchase cancelled'],
  ['outage', 'Confirming your payment'],
])('the %s outcome is explained and adds no credits', async (outcome, expectedText) => {
  await fixtures.setNextPurchaseOutcome(viewer.id, outcome);
  await renderApp({ user: viewer, route: 'LoveStore' });

  await pressWhenEnabled(BUY_PACK_LABEL);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(await fixtures.getCredits(viewer.id)).toBe(0);
});

test('the production adapter says that purchases are unavailable', async () => {
  await renderApp({ user: viewer, route: 'LoveStore', adapters: { billing: productionBilling } });

  expect(await screen.findByText(/Purchases aren’t available/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: BUY_PACK_LABEL })).toBeDisabled();
});

test('a purchase cannot start offline', async () => {
  await renderApp({ user: viewer, route: 'LoveStore' });
  await screen.findByRole('button', { name: BUY_PACK_LABEL, disabled: false });

  await setOnline(false);

  expect(screen.getByRole('button', { name: BUY_PACK_LABEL })).toBeDisabled();
});

test('Subscribe during grace opens the payment settings instead of a second purchase', async () => {
  const creator = await fixtures.createUser({ subPriceCents: 499 });
  await fixtures.applyStoreAction(
    await fixtures.buySubscription(viewer, creator.id),
    'failRenewal',
  );
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderApp({ user: viewer, route: 'Subscribe', params: { creatorId: creator.id } });

  await pressWhenEnabled('Update payment method');

  expect(openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
  expect(screen.queryByRole('button', { name: /^Subscribe for/ })).toBeNull();
});

test('a price that changed while the sheet was open is shown before any payment', async () => {
  const creator = await fixtures.createUser({ subPriceCents: 499 });
  await renderApp({ user: viewer, route: 'Subscribe', params: { creatorId: creator.id } });
  await screen.findByText('$4.99');
  await fixtures.call(creator, 'setSubscriptionPrice', { priceCents: 999 });

  await pressWhenEnabled('Subscribe for $4.99 a month');

  expect(await screen.findByText('Subscribe for $9.99 a month')).toBeOnTheScreen();
  expect(await fixtures.listStoreOrders(viewer.id)).toEqual([]);
});

test('a cancelled subscription is listed with the end of its access', async () => {
  const creator = await fixtures.createUser({ subPriceCents: 499 });
  await fixtures.applyStoreAction(await fixtures.buySubscription(viewer, creator.id), 'cancel');

  await renderApp({ user: viewer, route: 'Subscriptions' });

  expect(await screen.findByText(/You have access until/)).toBeOnTheScreen();
});

test('a spending limit that is not an amount is explained beside its field', async () => {
  await renderApp({ user: viewer, route: 'Wallet' });
  await pressWhenEnabled('Set a limit');

  fireEvent.changeText(await screen.findByLabelText('Most to spend each month'), 'lots');
  await pressWhenEnabled('Save limit');

  expect(screen.getByText('Enter an amount, like 25 or 9.99.')).toBeOnTheScreen();
});

test('a partly refunded pack is listed with the refunded amount', async () => {
  await fixtures.applyStoreAction(await fixtures.buyLovePack(viewer, 500), 'refundHalf');

  await renderApp({ user: viewer, route: 'Wallet' });

  expect(await screen.findByText(/^\$5\.00 refunded/)).toBeOnTheScreen();
});
