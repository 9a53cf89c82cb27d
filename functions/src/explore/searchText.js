const MAX_PREFIX_LENGTH = 20;

// Marks that are commonly omitted in input: Latin, Greek and Cyrillic accents, Hebrew points, Arabic
// vowel signs and tatweel, and the Devanagari nukta. Other marks, such as Indic vowels, are letters.
const OPTIONAL_MARK_PATTERN =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1-\u05c2]|[\u064b-\u065f]|\u0640|\u093c|\ufe0f/gu;
const IGNORED_CHARACTER_PATTERN = /['’]|\u200c|\u200d/gu;

// Letters that Unicode normalization does not decompose.
const LETTER_FOLDS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };
const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'gu');

// These scripts put no space between the words of a name, so each character can start a match.
const UNSPACED_CHARACTER_PATTERN =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/gu;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;

function foldText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARK_PATTERN, '')
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(FOLDED_LETTER_PATTERN, (letter) => LETTER_FOLDS[letter])
    .normalize('NFC');
}

/** Returns the words of `text` without case, accents or punctuation, each truncated to the indexed length. */
export function extractSearchWords(text) {
  return (foldText(text).match(WORD_PATTERN) ?? []).map(truncateTerm);
}

/** Returns the term to look up for `text`: its words, joined. Empty when it has none. */
export function createSearchTerm(text) {
  return truncateTerm(extractSearchWords(text).join(''));
}

/** Returns every term that finds `texts`: the prefixes of each text, from each word onwards. */
export function createSearchPrefixes(texts) {
  const prefixes = texts.flatMap((text) => {
    const spacedText = foldText(text).replace(UNSPACED_CHARACTER_PATTERN, ' $&');
    const words = spacedText.match(WORD_PATTERN) ?? [];
    return words.flatMap((_word, index) => listPrefixes(truncateTerm(words.slice(index).join(''))));
  });
  return [...new Set(prefixes)];
}

function truncateTerm(term) {
  return [...term].slice(0, MAX_PREFIX_LENGTH).join('');
}

function listPrefixes(term) {
  const characters = [...term];
  return characters.map((_character, index) => characters.slice(0, index + 1).join(''));
}
