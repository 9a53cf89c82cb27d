import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '../../common/limits.js';
import { MINUTE_MS } from '../../common/time.js';

export const CODE_TTL_MS = 10 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;

export function generateCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

export function computeKeyedHash(secret, text) {
  return createHmac('sha256', secret).update(text).digest('hex');
}

/** Returns the refusal reason for one attempt against the stored code, or null when it matches. */
export function checkCode(storedCode, attemptHash, now) {
  if (!storedCode || now >= storedCode.expiresAt) return 'code-expired';
  if (storedCode.attemptCount >= MAX_ATTEMPT_COUNT) return 'code-void';
  if (timingSafeEqual(Buffer.from(storedCode.codeHash), Buffer.from(attemptHash))) return null;
  return storedCode.attemptCount + 1 >= MAX_ATTEMPT_COUNT ? 'code-void' : 'code-incorrect';
}
