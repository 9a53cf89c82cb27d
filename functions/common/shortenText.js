import { truncateText } from './text.js';

/** Cuts `text` to `maxLength` and marks the cut with an ellipsis. */
export function shortenText(text, maxLength) {
  return text.length > maxLength ? `${truncateText(text, maxLength).trimEnd()}…` : text;
}
