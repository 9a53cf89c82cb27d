import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../common/time.js';
import { getNextCheckTime, getNextRefundCheckTime, getRetryTime } from '../storeCheckTiming.js';

test('retries back off from a minute and never wait longer than an hour', () => {
  const delays = [0, 1, 2, 5000].map((attemptCount) => getRetryTime(attemptCount, 0));

  expect(delays).toEqual([MINUTE_MS, 2 * MINUTE_MS, 4 * MINUTE_MS, HOUR_MS]);
});

test.each([
  ['daily within a period', { state: 'active', periodEnd: 20 * DAY_MS }, DAY_MS],
  ['at the end of a period', { state: 'cancelled', periodEnd: 3 * HOUR_MS }, 3 * HOUR_MS],
  ['at the end of grace', { state: 'grace', periodEnd: -1, graceEnd: 2 * HOUR_MS }, 2 * HOUR_MS],
  ['hourly while a renewal is late', { state: 'active', periodEnd: -1 }, HOUR_MS],
  ['daily while a payment can recover', { state: 'expired', isRecoverable: true }, DAY_MS],
  ['never after it ends', { state: 'expired', isRecoverable: false }, null],
])('a subscription is checked %s', (_description, subscription, expectedTime) => {
  expect(getNextCheckTime(subscription, 0)).toBe(expectedTime);
});

test('a charge is checked for a refund at doubling ages until it is past 120 days', () => {
  const checkDays = [];
  for (let time = getNextRefundCheckTime(0, 0); time; time = getNextRefundCheckTime(0, time)) {
    checkDays.push(time / DAY_MS);
  }

  expect(checkDays).toEqual([2, 4, 8, 16, 32, 64, 128]);
});
