import { MIN_PAYOUT_CENTS } from '../../../functions/common/payout';
import { formatCents, MAX_PRICE_CENTS, MIN_PRICE_CENTS } from '../../../functions/common/price';

export const earningsMessages = {
  'price-unreadable': 'Enter one amount in US dollars, like 4.99.',
  'price-out-of-range': `Choose a price from ${formatCents(MIN_PRICE_CENTS)} to ${formatCents(MAX_PRICE_CENTS)}.`,
  'price-not-a-tier': 'The app stores only sell at set prices. Pick one of the closest.',

  'holder-name-required': 'Enter the name on the account.',
  'paypal-email-invalid': 'Enter the email address of your PayPal account.',
  'bank-account-invalid': 'Enter your IBAN or account number, and check it for typos.',
  'bank-code-invalid': 'Enter your bank’s routing number, sort code or BIC.',
  'below-minimum-payout': `You can request a payout once your balance reaches ${formatCents(MIN_PAYOUT_CENTS)}.`,
  'payout-already-open': 'You can request another payout once this one has been reviewed.',
  'nothing-to-pay-out': 'There’s nothing left in your balance to pay out.',

  'payout-not-found': 'This payout no longer exists.',
  'payout-closed': 'This payout has already been closed.',
  'payout-under-review': 'It can be marked as paid once the review period ends.',
  'own-payout': 'Another staff member has to pay your own request.',
  'account-not-deleted': 'A final payout under the minimum is paid once the account is deleted.',
};
