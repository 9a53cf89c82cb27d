import { DAY_MS } from '../../../../functions/common/time';
import { findDetailErrors } from '../detailErrors';

const NOW = 1000;
const createHashtags = (count) =>
  Array.from({ length: count }, (_, index) => `#tag${index}`).join(' ');

test.each([
  ['a caption at the limit that ends in an emoji', { caption: `${'a'.repeat(2198)}😀` }, []],
  ['a caption one past the limit', { caption: 'a'.repeat(2201) }, ['caption']],
  ['30 hashtags', { caption: createHashtags(30) }, []],
  ['31 hashtags', { caption: createHashtags(31) }, ['caption']],
  ['a time in the past', { caption: '', scheduledAt: NOW - 1 }, ['scheduledAt']],
  ['a time 76 days ahead', { caption: '', scheduledAt: NOW + 76 * DAY_MS }, ['scheduledAt']],
])('%s', (_description, details, expectedFields) => {
  expect(Object.keys(findDetailErrors(details, [], NOW))).toEqual(expectedFields);
});
