import { resolveIsRefunded } from '../refundState.js';

const REFUNDED = { refundedAt: 10, refundObservedAt: 10 };
const REVERSED = { refundedAt: null, refundObservedAt: 10 };

test.each([
  ['a later App Store answer reverses a refund', 'app_store', REFUNDED, false, 11, false],
  ['an earlier answer does not reverse a refund', 'app_store', REFUNDED, false, 9, true],
  ['a Play answer does not reverse a refund', 'play', REFUNDED, false, 11, true],
  ['an earlier answer does not repeat a reversed refund', 'app_store', REVERSED, true, 9, false],
  ['a later answer refunds again after a reversal', 'app_store', REVERSED, true, 11, true],
])('%s', (_description, store, record, isRefunded, observedAt, expectedIsRefunded) => {
  expect(resolveIsRefunded({ store, record, isRefunded, observedAt })).toBe(expectedIsRefunded);
});
