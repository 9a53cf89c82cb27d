import { createHiddenWordDigests, matchesHiddenWordDigest } from '../hiddenWordDigests.js';

const digests = createHiddenWordDigests('spoiler\nElm Street, 東京');

test.each([
  ['SPOÍLER ahead!', true],
  ['she lives on elm   street', true],
  ['明日は東京です', true],
  ['no spoilers here', false],
  ['hello', false],
])('"%s" matches a digest: %s', (text, expected) => {
  expect(matchesHiddenWordDigest(text, digests)).toBe(expected);
});

test('digests do not contain the words', () => {
  expect(JSON.stringify(digests)).not.toMatch(/spoiler|elm|東京/i);
});
