import { hasEntitlement, RENEWAL_ALLOWANCE_MS } from '../entitlement.js';

const now = 1_800_000_000_000;

test.each([
  ['no subscription', undefined, false],
  ['active', { state: 'active', periodEnd: now + 1 }, true],
  ['active with a late renewal', { state: 'active', periodEnd: now - 1 }, true],
  ['active past the allowance', { state: 'active', periodEnd: now - RENEWAL_ALLOWANCE_MS }, false],
  ['cancelled before periodEnd', { state: 'cancelled', periodEnd: now + 1 }, true],
  ['cancelled at periodEnd', { state: 'cancelled', periodEnd: now }, false],
  ['grace before graceEnd', { state: 'grace', periodEnd: now - 1, graceEnd: now + 1 }, true],
  ['grace at graceEnd', { state: 'grace', periodEnd: now - 1, graceEnd: now }, false],
  ['expired', { state: 'expired', periodEnd: now + 1 }, false],
  ['revoked', { state: 'active', periodEnd: now + 1, revokedAt: now - 1 }, false],
])('entitlement with %s', (_name, subscription, expected) => {
  expect(hasEntitlement({ viewerId: 'a', creatorId: 'b', subscription, now })).toBe(expected);
});

test('a creator is entitled to their own content', () => {
  expect(hasEntitlement({ viewerId: 'a', creatorId: 'a', now })).toBe(true);
});
