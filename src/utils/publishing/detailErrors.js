import { extractHashtags } from '../../../functions/common/hashtags';
import { MAX_CAPTION_LENGTH, MAX_HASHTAG_COUNT } from '../../../functions/common/limits';
import { MAX_ALT_TEXT_LENGTH } from '../../../functions/common/postKinds';

/** Returns the user's words for each invalid field of the details form. */
export function findDetailErrors({ caption, scheduledAt }, altTexts, now) {
  const errors = {};
  if (caption.length > MAX_CAPTION_LENGTH) errors.caption = 'That caption is too long.';
  if (extractHashtags(caption).length > MAX_HASHTAG_COUNT) {
    errors.caption = `Use at most ${MAX_HASHTAG_COUNT} hashtags.`;
  }
  if (altTexts.some((altText) => altText.length > MAX_ALT_TEXT_LENGTH)) {
    errors.altTexts = 'One description is too long.';
  }
  if (scheduledAt && scheduledAt <= now) errors.scheduledAt = 'Choose a time in the future.';
  return errors;
}
