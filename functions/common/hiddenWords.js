export const MAX_HIDDEN_WORDS_LENGTH = 2000;

const SEPARATOR_PATTERN = /[\n,，、]/;
// Latin accents, invisible formatting characters and emoji variation selectors.
const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036f]|\p{Cf}|\ufe0f/gu;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{M}\p{N}]/u;
// Thai, Lao, Myanmar, Khmer, kana and Han, which are written without spaces between words.
const UNSPACED_SCRIPT_PATTERN =
  /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff]/;

/** Returns the distinct words and phrases of a list separated by line breaks or commas, as typed. */
export function parseHiddenWords(hiddenWordsText) {
  const entries = hiddenWordsText.split(SEPARATOR_PATTERN).map((entry) => entry.trim());
  const entriesByKey = new Map(entries.map((entry) => [normalizeForMatching(entry), entry]));
  entriesByKey.delete('');
  return [...entriesByKey.values()];
}

/**
 * Returns whether `text` holds a hidden word or phrase as a whole word, in any letter case and
 * with or without accents.
 * @param {?string} hiddenWordsText The `hiddenWords` preference; absent when the user has none.
 */
export function containsHiddenWord(text, hiddenWordsText) {
  if (!hiddenWordsText) return false;
  const normalizedText = normalizeForMatching(text);
  return parseHiddenWords(hiddenWordsText).some((entry) =>
    containsWholePhrase(normalizedText, normalizeForMatching(entry)),
  );
}

/** Returns the form in which a text and a hidden word are compared. */
export function normalizeForMatching(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .normalize('NFC')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

function containsWholePhrase(text, phrase) {
  const isWordBoundary = (index) =>
    !(isSpacedWordCharacter(text[index - 1]) && isSpacedWordCharacter(text[index]));
  for (let index = text.indexOf(phrase); index !== -1; index = text.indexOf(phrase, index + 1)) {
    if (isWordBoundary(index) && isWordBoundary(index + phrase.length)) return true;
  }
  return false;
}

function isSpacedWordCharacter(character = '') {
  return WORD_CHARACTER_PATTERN.test(character) && !UNSPACED_SCRIPT_PATTERN.test(character);
}
