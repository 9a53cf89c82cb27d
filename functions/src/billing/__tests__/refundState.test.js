import { getRefundDelta, resolveRefundedCents } from '../refundState.js';

const REFUNDED = { refundedCents: 200, refundObservedAt: 10 };
const HALF_REFUNDED = { refundedCents: 100, refundObservedAt: 10 };
const REVERSED = { refundedCents: 0, refundObservedAt: 10 };

test.each([
  ['a later App Store answer reverses a refund', 'app_store', REFUNDED, 0, 11, 0],
  ['an earlier answer does not reverse a refund', 'app_store', REFUNDED, 0, 9, 200],
  ['a Play answer does not reverse a refund', 'play', REFUNDED, 0, 11, 200],
  ['an earlier answer does not repeat a reversed refund', 'app_store', REVERSED, 1, 9, 0],
  ['a later answer refunds again after a reversal', 'app_store', REVERSED, 1, 11, 200],
  ['a later answer extends a partial refund', 'play', HALF_REFUNDED, 0.75, 11, 150],
])('%s', (_description, store, record, refundedFraction, observedAt, expectedCents) => {
  const charge = { store, amountCents: 200, refundedFraction, observedAt, record };

  expect(resolveRefundedCents(charge)).toBe(expectedCents);
});

test('three partial refunds of a whole charge take back exactly what it granted', () => {
  const getDelta = (previousCents, refundedCents) =>
    getRefundDelta(100, {
      amountCents: 199,
      refundedCents,
      record: { refundedCents: previousCents },
    });

  expect([getDelta(0, 66), getDelta(66, 133), getDelta(133, 199)]).toEqual([-33, -34, -33]);
});
