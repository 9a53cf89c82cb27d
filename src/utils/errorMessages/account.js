import { MAX_HANDLE_LENGTH, MIN_HANDLE_LENGTH } from '../../../functions/common/limits';
import { formatQuantity } from '../format';

function formatWait(seconds) {
  if (seconds < 60) return formatQuantity(seconds, 'second');
  if (seconds < 3600) return formatQuantity(Math.ceil(seconds / 60), 'minute');
  return formatQuantity(Math.ceil(seconds / 3600), 'hour');
}

export const accountMessages = {
  unreachable: 'We couldn’t reach Fondly. Check your connection and try again.',
  'invalid-input': 'Some of that isn’t valid. Check it and try again.',
  'rate-limited': ({ retryAfterSeconds }) =>
    `That’s too many tries for now. Try again in ${formatWait(retryAfterSeconds)}.`,
  'signed-out': 'Sign in again to continue.',
  'profile-required': 'Finish setting up your profile first.',
  'account-suspended': 'Your account is suspended.',
  'account-deleted': 'This account has been deleted.',
  'staff-only': 'Only Fondly staff can do that.',
  'invalid-email': 'That doesn’t look like an email address.',
  'invalid-phone': 'That doesn’t look like a phone number. Try it with your country code.',
  'sms-unavailable': 'Sign-in by phone isn’t available. Use your email instead.',
  'code-not-sent': 'We couldn’t send your code. Try again in a moment.',
  'code-cooldown': ({ retryAfterSeconds }) =>
    `We just sent a code. You can ask for another in ${formatWait(retryAfterSeconds)}.`,
  'code-incorrect': 'That code isn’t right. Check it and try again.',
  'code-expired': 'That code has expired. Ask for a new one.',
  'code-void': 'Too many wrong tries. Ask for a new code.',
  'handle-invalid-characters': 'Use only letters, digits and underscores.',
  'handle-too-short': `Use at least ${MIN_HANDLE_LENGTH} characters.`,
  'handle-too-long': `Use at most ${MAX_HANDLE_LENGTH} characters.`,
  'handle-taken': 'That handle is taken.',
  'avatar-unreadable': 'We couldn’t read that photo. Try a different one.',
  'avatar-too-large': 'That photo is too large. Choose one under 15 MB.',
  'post-not-found': 'This post is no longer available.',
  'own-content': 'You can’t love what you posted yourself.',
  'insufficient-credits': 'You’re out of loves.',
};
