import { containsHiddenWord, normalizeForMatching, parseHiddenWords } from './hiddenWords.js';

const HASH_MULTIPLIER = 65_599;
const HASH_MODULUS = 2 ** 31 - 1;

/**
 * Viewers' apps filter chat by the host's hidden words. They receive these lossy digests instead of
 * the list, which is private and may hold the very names or addresses that the host wants hidden.
 * @returns {{ length: number, hash: number }[]}
 */
export function createHiddenWordDigests(hiddenWordsText) {
  return parseHiddenWords(hiddenWordsText)
    .map(normalizeForMatching)
    .map((phrase) => ({ length: phrase.length, hash: hashText(phrase) }));
}

/** Returns what `containsHiddenWord` returns for the list that `digests` were created from. */
export function matchesHiddenWordDigest(text, digests) {
  const normalizedText = normalizeForMatching(text);
  const hashes = new Set(digests.map(({ hash }) => hash));
  for (const length of new Set(digests.map((digest) => digest.length))) {
    for (let index = 0; index + length <= normalizedText.length; index += 1) {
      const candidate = normalizedText.slice(index, index + length);
      if (hashes.has(hashText(candidate)) && containsHiddenWord(text, candidate)) return true;
    }
  }
  return false;
}

function hashText(text) {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * HASH_MULTIPLIER + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash;
}
