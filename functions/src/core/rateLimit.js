import { createHash } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { SECOND_MS } from '../../common/time.js';
import { createRefusal } from './refusal.js';

/** Counts one request by `subject` in a fixed window, and refuses those past `limit`. */
export async function enforceRateLimit({ db, clock }, { name, subject, limit, windowSeconds }) {
  const now = clock.now();
  const windowMs = windowSeconds * SECOND_MS;
  const windowEnd = (Math.floor(now / windowMs) + 1) * windowMs;
  const counterId = createHash('sha256').update(`${name}:${subject}:${windowEnd}`).digest('hex');
  const counterRef = db.doc(`rateLimits/${counterId}`);

  // Incrementing before reading needs no lock, and concurrent requests can only overcount.
  await counterRef.set(
    { count: FieldValue.increment(1), expiresAt: new Date(windowEnd) },
    { merge: true },
  );
  if ((await counterRef.get()).get('count') <= limit) return;

  throw createRefusal(
    'resource-exhausted',
    'rate-limited',
    `${name} allows ${limit} requests per ${windowSeconds} s`,
    { retryAfterSeconds: Math.ceil((windowEnd - now) / SECOND_MS) },
  );
}
