import { extractHashtags } from '../../common/hashtags.js';
import { MAX_HASHTAG_COUNT } from '../../common/limits.js';
import { createRefusal } from '../core/refusal.js';

/** Returns the hashtags of a caption, and refuses more than a post may have. */
export function parseCaptionHashtags(caption) {
  const hashtags = extractHashtags(caption);
  if (hashtags.length > MAX_HASHTAG_COUNT) {
    const message = `caption may hold ${MAX_HASHTAG_COUNT} hashtags, received ${hashtags.length}`;
    throw createRefusal('invalid-argument', 'too-many-hashtags', message);
  }
  return hashtags;
}

/** Refuses exclusive access unless `author`, a user record, has a subscription price. */
export function assertAccessAllowed(access, author) {
  if (access === 'exclusive' && !author.subPriceCents) {
    const message = `access exclusive requires subPriceCents on user ${author.id}`;
    throw createRefusal('failed-precondition', 'price-required', message);
  }
}
