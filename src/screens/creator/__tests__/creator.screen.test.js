import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fixtures, renderApp } from '../../../../test/support/renderApp';

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('the Dashboard shows how far a balance is from the payout minimum', async () => {
  await renderApp({ user: await fixtures.createUserWithBalance(1250), route: 'Dashboard' });

  expect(await screen.findByText('$7.50 to go until the $20.00 payout minimum.')).toBeOnTheScreen();
});

test('a price between tiers offers the nearest ones', async () => {
  await renderApp({ user: await fixtures.createUser(), route: 'PriceEditor' });

  fireEvent.changeText(screen.getByLabelText('Monthly price'), '4,50');

  expect(await screen.findAllByRole('radio', { name: '$4.99, you get $2.96' })).toHaveLength(2);
});

test('a creator without a price is asked to set one on Subscribers', async () => {
  await renderApp({ user: await fixtures.createUser(), route: 'Subscribers' });

  expect(await screen.findByRole('button', { name: 'Set a price' })).toBeOnTheScreen();
});

test('the statement is handed to the share sheet as a CSV file', async () => {
  const fileSharing = { shareText: jest.fn() };
  const user = await fixtures.createUserWithBalance(1250);
  await renderApp({ user, route: 'Statement', adapters: { fileSharing } });

  await pressButton('Export CSV');
  fireEvent.press(await screen.findByRole('menuitem', { name: 'All time' }));

  await waitFor(() =>
    expect(fileSharing.shareText).toHaveBeenCalledWith(
      expect.objectContaining({ mimeType: 'text/csv', text: expect.stringContaining(',12.50,') }),
    ),
  );
});

test('an invalid payout destination is explained beside its field', async () => {
  const user = await fixtures.createUserWithBalance(150);
  await renderApp({ user, route: 'Payouts', params: { isFinal: true } });
  await pressButton('Request final payout');

  await pressButton('Request $1.50');

  expect(await screen.findByText('Enter the name on the account.')).toBeOnTheScreen();
});

test('staff cannot reject a payout without a reason', async () => {
  await fixtures.requestPayout(await fixtures.createUserWithBalance(2000));
  const user = await fixtures.createUser({ role: 'moderator' });
  await renderApp({ user, route: 'PayoutReview' });

  fireEvent.press((await screen.findAllByRole('button', { name: 'Reject' }))[0]);

  expect(await screen.findByRole('button', { name: /^Reject \$/ })).toBeDisabled();
});
