import { truncateText } from '../text.js';

test('text at the limit is unchanged', () => {
  expect(truncateText('ab😀', 4)).toBe('ab😀');
});

test.each(['😀', '👍🏽', '👩‍👩‍👧', '🇯🇵'])('truncation does not split %s', (emoji) => {
  expect(truncateText(`ab${emoji}`, 1 + emoji.length)).toBe('ab');
});
