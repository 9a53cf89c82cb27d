import { MAX_SCHEDULE_DAYS } from '../../common/postKinds.js';
import { DAY_MS } from '../../common/time.js';
import { createRefusal } from '../core/refusal.js';
import { assertAccessAllowed, parseCaptionHashtags } from '../posts/postRules.js';

/** Checks what a creator entered on the details step, and returns it as fields of a post. */
export function toDetailFields({ caption, access, areCommentsEnabled, scheduledAt }, author, now) {
  const hashtags = parseCaptionHashtags(caption);
  assertAccessAllowed(access, author);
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
