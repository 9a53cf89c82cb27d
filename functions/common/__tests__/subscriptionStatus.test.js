import { getSubscriptionStatus } from '../subscriptionStatus.js';
import { DAY_MS } from '../time.js';

const now = 100 * DAY_MS;
const future = now + DAY_MS;
const past = now - DAY_MS;

test.each([
  [null, 'ended'],
  [{ state: 'active', periodEnd: future }, 'active'],
  [{ state: 'active', periodEnd: future, revokedAt: past }, 'revoked'],
  [{ state: 'cancelled', periodEnd: future }, 'cancelled'],
  [{ state: 'cancelled', periodEnd: past }, 'ended'],
  [{ state: 'grace', graceEnd: future }, 'grace'],
  [{ state: 'grace', graceEnd: past }, 'on_hold'],
  [{ state: 'expired', isRecoverable: true }, 'on_hold'],
  [{ state: 'expired', isRecoverable: false, revokedAt: past }, 'ended'],
])('%j has status %s', (subscription, expectedStatus) => {
  expect(getSubscriptionStatus(subscription, now)).toBe(expectedStatus);
});
