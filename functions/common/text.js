/** Cuts `text` to at most `maxLength` UTF-16 code units, never inside an emoji or before a combining mark. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text;
  let result = '';
  for (const cluster of splitClusters(text)) {
    if (result.length + cluster.length > maxLength) break;
    result += cluster;
  }
  return result;
}

// Hermes has no Intl.Segmenter. Matches a flag, or a code point with its marks, skin tones, tags and joined parts.
const CLUSTER_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200d[^])*/gu;

/** Splits `text` into user-perceived characters. */
export function splitClusters(text) {
  return text.match(CLUSTER_PATTERN) ?? [];
}
