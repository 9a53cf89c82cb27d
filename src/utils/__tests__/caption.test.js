import { splitCaption } from '../caption';

const listLinks = (caption) =>
  splitCaption(caption)
    .filter(({ tag, handle }) => tag || handle)
    .map(({ tag, handle }) => (tag ? `#${tag}` : `@${handle}`));

test.each([
  ['With @Maya, in #東京.', ['@maya', '#東京']],
  ['#CAFÉ#ज़िंदगी (@theo_paints)', ['#café', '#ज़िंदगी', '@theo_paints']],
  ['Write to maya@example.com', []],
  ['https://example.com/@maya#top', []],
  ['@ab is too short and @josé is not a handle', []],
])('the links of %s', (caption, expectedLinks) => {
  expect(listLinks(caption)).toEqual(expectedLinks);
});

test('the segments add up to the caption', () => {
  const caption = '<b>Hi</b> @maya 👩‍🎨\n#art#paint end';

  const texts = splitCaption(caption).map(({ text }) => text);

  expect(texts.join('')).toBe(caption);
});

test('each link of a right-to-left caption is a bidirectional isolate', () => {
  const texts = splitCaption('مرحبا @maya #سفر').map(({ text }) => text);

  expect(texts).toEqual(['مرحبا ', '\u2068@maya\u2069', ' ', '\u2068#سفر\u2069']);
});
