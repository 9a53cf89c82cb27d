import { extractHashtags } from '../../common/hashtags.js';
import { MAX_HASHTAG_COUNT } from '../../common/limits.js';
import { MAX_SCHEDULE_DAYS } from '../../common/postKinds.js';
import { DAY_MS } from '../../common/time.js';
import { createRefusal } from '../core/refusal.js';

/** Checks what a creator entered on the details step, and returns it as fields of a post. */
export function toDetailFields({ caption, access, areCommentsEnabled, scheduledAt }, author, now) {
  const hashtags = extractHashtags(caption);
  if (hashtags.length > MAX_HASHTAG_COUNT) {
    const message = `caption may hold ${MAX_HASHTAG_COUNT} hashtags, received ${hashtags.length}`;
    throw createRefusal('invalid-argument', 'too-many-hashtags', message);
  }
  if (access === 'exclusive' && !author.subPriceCents) {
    const message = `access exclusive requires a subPriceCents on user ${author.id}`;
    throw createRefusal('failed-precondition', 'price-required', message);
  }
  if (scheduledAt > now + MAX_SCHEDULE_DAYS * DAY_MS) {
    const message = `scheduledAt must be within ${MAX_SCHEDULE_DAYS} days, received ${scheduledAt}`;
    throw createRefusal('invalid-argument', 'schedule-too-far', message);
  }
  return {
    caption,
    hashtags,
    access,
    areCommentsEnabled,
    scheduledAt: scheduledAt ? new Date(scheduledAt) : null,
  };
}
