import { containsHiddenWord, parseHiddenWords } from '../hiddenWords.js';

test.each([
  ['in another letter case', 'What a SCAM!', 'scam'],
  ['without its accent', 'nice cafe', 'Café'],
  ['in full-width letters', 'ｓｃａｍ', 'scam'],
  ['split by a zero-width space', 'sc\u200bam', 'scam'],
  ['as a hashtag', 'total #scam', 'scam'],
  ['as a phrase with extra spaces', 'get  free\nfollowers', 'free followers'],
  ['with a curly apostrophe', 'you’re awful', "you're awful"],
  ['after a longer word that contains it', 'classy ass', 'ass'],
  ['inside Japanese text', 'これは詐欺です', '詐欺'],
  ['as an emoji', 'lol🤮', '🤮'],
  ['with regular expression syntax', 'learn c++ (now)', 'c++'],
  ['from a comma-separated list', 'spam', 'scam, spam'],
])('a hidden word is found %s', (_description, text, hiddenWordsText) => {
  expect(containsHiddenWord(text, hiddenWordsText)).toBe(true);
});

test.each([
  ['a longer word that contains a hidden word', 'a classic pass', 'ass'],
  ['any text when the list has only separators', 'hello', ' ,\n'],
  ['any text when the preference is absent', 'hello', undefined],
])('%s is not hidden', (_description, text, hiddenWordsText) => {
  expect(containsHiddenWord(text, hiddenWordsText)).toBe(false);
});

test('parsing drops blank and repeated entries', () => {
  expect(parseHiddenWords('Scam\n\n free money ,scam')).toEqual(['scam', 'free money']);
});
