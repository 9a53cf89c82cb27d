import { createSearchPrefixes, createSearchTerm } from '../searchText.js';

const isMatch = (name, text) => createSearchPrefixes([name]).includes(createSearchTerm(text));

test.each([
  ['Inês Carvalho', 'INES'],
  ['Inês Carvalho', 'carv'],
  ['Ines Carvalho', '  inês   c '],
  ['wild_elena', '@Elena'],
  ['wild_elena', 'wild_e'],
  ['Siobhán O’Neill', "o'neill"],
  ['Søren Großmann', 'soren grossmann'],
  ['İpek Işık', 'ipek isik'],
  ['Алёна Иванова', 'алена'],
  ['Οδυσσέας', 'ΟΔΥΣ'],
  ['مُحَمَّد علي', 'محمد'],
  ['ज़िंदगी', 'जिंदगी'],
  ['田中由紀', '由紀'],
  ['김하나', '하나'],
  ['ＭＡＹＡ', 'maya'],
  ['Hubert Wolfeschlegelsteinhausenbergerdorff', 'wolfeschlegelsteinhausenberger'],
])('%s is found by %s', (name, text) => {
  expect(isMatch(name, text)).toBe(true);
});

test.each([
  ['Maya', 'aya'],
  ['काम', 'कम'],
  ['Maya', '!!!'],
])('%s is not found by %s', (name, text) => {
  expect(isMatch(name, text)).toBe(false);
});
