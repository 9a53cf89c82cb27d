import { extractHashtags } from '../../../functions/common/hashtags';
import { MAX_CAPTION_LENGTH, MAX_HASHTAG_COUNT } from '../../../functions/common/limits';
import { MAX_ALT_TEXT_LENGTH, MAX_SCHEDULE_DAYS } from '../../../functions/common/postKinds';
import { DAY_MS } from '../../../functions/common/time';
import { publishingMessages } from '../errorMessages/publishing';

/** Returns the user's words for an invalid caption, or undefined. */
export function findCaptionError(caption) {
  if (caption.length > MAX_CAPTION_LENGTH) return 'That caption is too long.';
  const hasTooManyHashtags = extractHashtags(caption).length > MAX_HASHTAG_COUNT;
  return hasTooManyHashtags ? publishingMessages['too-many-hashtags'] : undefined;
}

/** Returns the user's words for each invalid field of the details form. */
export function findDetailErrors({ caption, scheduledAt }, altTexts, now) {
  const errors = {};
  const captionError = findCaptionError(caption);
  if (captionError) errors.caption = captionError;
  if (altTexts.some((altText) => altText.length > MAX_ALT_TEXT_LENGTH)) {
    errors.altTexts = 'One description is too long.';
  }
  if (scheduledAt && scheduledAt <= now) errors.scheduledAt = 'Choose a time in the future.';
  if (scheduledAt > now + MAX_SCHEDULE_DAYS * DAY_MS) {
    errors.scheduledAt = publishingMessages['schedule-too-far'];
  }
  return errors;
}
