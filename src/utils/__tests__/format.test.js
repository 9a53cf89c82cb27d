import { HOUR_MS } from '../../../functions/common/time';
import { formatAge, formatCents, formatCount, formatDuration, getInitials } from '../format';

test.each([
  [1, '$0.01'],
  [123_456, '$1,234.56'],
  [-499, '-$4.99'],
])('formats %d cents as %s', (cents, expected) => {
  expect(formatCents(cents)).toBe(expected);
});

test.each([
  [9999, '9,999'],
  [12_399, '12.3K'],
  [999_999, '999.9K'],
  [1_000_000, '1M'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});

test.each([
  [59.9, '0:59'],
  [3605, '1:00:05'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test('an age under a day is in whole hours', () => {
  expect(formatAge(0, 23.5 * HOUR_MS)).toBe('23h');
});

test('initials keep an emoji whole', () => {
  expect(getInitials('👩‍🎨 maya lin')).toBe('👩‍🎨M');
});
