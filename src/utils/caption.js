import { findHashtags } from '../../functions/common/hashtags';
import { normalizeHandle, validateHandle } from '../../functions/common/handle';
import { hasRightToLeftText, isolateText } from '../../functions/common/isolateText';

// The lookbehind excludes email addresses and URL paths.
const MENTION_PATTERN = /(?<![\p{L}\p{N}_/@])@[\p{L}\p{N}_]+/gu;

/**
 * Splits a caption into consecutive `{ text, start, tag?, handle? }` segments. Beside right-to-left
 * text, links are isolated: `@` and `#` have no direction, so `@maya` would show as `maya@`.
 */
export function splitCaption(caption) {
  const links = [...findHashtags(caption), ...findMentions(caption)].sort(
    (first, second) => first.start - second.start,
  );
  const formatLink = hasRightToLeftText(caption) ? isolateText : (text) => text;
  const segments = [];
  let offset = 0;
  for (const { start, end, ...target } of links) {
    segments.push({ text: caption.slice(offset, start), start: offset });
    segments.push({ text: formatLink(caption.slice(start, end)), start, ...target });
    offset = end;
  }
  segments.push({ text: caption.slice(offset), start: offset });
  return segments.filter(({ text }) => text !== '');
}

function findMentions(caption) {
  return [...caption.matchAll(MENTION_PATTERN)]
    .map(({ 0: text, index }) => ({
      handle: normalizeHandle(text),
      start: index,
      end: index + text.length,
    }))
    .filter(({ handle }) => validateHandle(handle) === null);
}
