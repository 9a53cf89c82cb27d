import { MAX_HASHTAG_LENGTH } from './limits.js';

// Combining marks and zero-width joiners are parts of words in Indic and Arabic scripts.
const HASHTAG_PATTERN = /[#＃]([\p{L}\p{N}_](?:[\p{L}\p{M}\p{N}_]|\u200c|\u200d)*)/gu;
const URL_PATTERN = /https?:\/\/\S+/gi;
const LETTER_PATTERN = /\p{L}/u;

/** Returns the stored form of a tag: NFKC, lower case, without a leading `#`. */
export function normalizeHashtag(text) {
  return text.normalize('NFKC').trim().replace(/^#/, '').toLowerCase();
}

/** Returns every hashtag of `text` as `{ tag, start, end }`. URL fragments and numbers are not tags. */
export function findHashtags(text) {
  const textWithoutUrls = text.replace(URL_PATTERN, (url) => ' '.repeat(url.length));
  return [...textWithoutUrls.matchAll(HASHTAG_PATTERN)]
    .map((match) => ({
      tag: normalizeHashtag(match[1]),
      start: match.index,
      end: match.index + match[0].length,
    }))
    .filter(({ tag }) => LETTER_PATTERN.test(tag) && tag.length <= MAX_HASHTAG_LENGTH);
}

/** Returns the distinct normalized tags of `text`, without `#`, in order of appearance. */
export function extractHashtags(text) {
  return [...new Set(findHashtags(text).map(({ tag }) => tag))];
}
