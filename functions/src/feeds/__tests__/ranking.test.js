import fc from 'fast-check';
import { DAY_MS } from '../../../common/time.js';
import { scoreCandidate, toCandidate } from '../ranking.js';

const NOW = 1_800_000_000_000;
const POST = { id: 'post', publishedAt: NOW, hashtags: [] };

function getScore(fields, interests = []) {
  return scoreCandidate(toCandidate({ ...POST, ...fields }), { interests, now: NOW }).score;
}

test('the score halves every 24 hours', () => {
  expect([0, 1, 2].map((days) => getScore({ publishedAt: NOW - days * DAY_MS }))).toEqual([
    1, 0.5, 0.25,
  ]);
});

test('each of the first two matching interests adds half', () => {
  const hashtags = ['art', 'food', 'pets'];

  const scores = [1, 2, 3].map((count) => getScore({ hashtags }, hashtags.slice(0, count)));

  expect(scores).toEqual([1.5, 2, 2]);
});

test('nine engaged accounts double the score', () => {
  expect(getScore({ engagedAccountCount: 9 })).toBe(2);
});

test('no caption, hashtag, access, price or report count lowers the score', () => {
  const fieldsArbitrary = fc.record({
    caption: fc.string(),
    hashtags: fc.array(fc.string()),
    access: fc.constantFrom('free', 'exclusive'),
    author: fc.record({ subPriceCents: fc.nat() }),
    reportCount: fc.nat(),
  });

  fc.assert(
    fc.property(fieldsArbitrary, (fields) => {
      expect(getScore(fields, ['art'])).toBeGreaterThanOrEqual(getScore({}));
    }),
    { seed: 1 },
  );
});
