import { extractHashtags } from '../hashtags.js';

test.each([
  ['#ज़िंदगी', ['ज़िंदगी'.normalize('NFKC')]],
  ['今日の#東京', ['東京']],
  ['＃東京', ['東京']],
  ['#one#two', ['one', 'two']],
  ['Sunrise (#Travel), at last.', ['travel']],
])('extracts whole tags from %s', (text, expected) => {
  expect(extractHashtags(text)).toEqual(expected);
});

test('letter case and Unicode composition do not make a second tag', () => {
  expect(extractHashtags('#Café #CAFÉ #Cafe\u0301')).toEqual(['café']);
});

test.each(['https://example.com/page#section', 'We are #1', '# heading', '#️⃣'])(
  'finds no tag in %s',
  (text) => {
    expect(extractHashtags(text)).toEqual([]);
  },
);
