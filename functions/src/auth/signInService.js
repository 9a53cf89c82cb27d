import * as logger from 'firebase-functions/logger';
import { SIGN_IN_RESEND_COOLDOWN_SECONDS } from '../../common/limits.js';
import { normalizePhoneNumber } from '../../common/phoneNumber.js';
import { MINUTE_MS, SECOND_MS } from '../../common/time.js';
import { enforceRateLimit } from '../core/rateLimit.js';
import { toRecord } from '../core/records.js';
import { createRefusal } from '../core/refusal.js';
import { findOrCreateAuthUser } from './authUser.js';
import { normalizeEmail } from './destination.js';
import { checkCode, CODE_TTL_MS, computeKeyedHash, generateCode } from './signInCode.js';

const SENDS_PER_DESTINATION = [
  { name: 'hourlySignInCode', limit: 5, windowSeconds: 3600 },
  { name: 'dailySignInCode', limit: 12, windowSeconds: 86_400 },
];

export function getSignInChannels({ smsSender }) {
  return { channels: smsSender ? ['email', 'phone'] : ['email'] };
}

/** Sends a new code. It never looks up an account, so the response cannot reveal one. */
export async function requestSignInCode(context, _caller, input) {
  const { db, clock, hashSecret } = context;
  const destination = parseDestination(context, input);
  const codeRef = getCodeRef(context, destination);
  const code = generateCode();

  await db.runTransaction(async (transaction) => {
    assertCooldownElapsed(toRecord(await transaction.get(codeRef)), clock.now());
    for (const rateLimit of SENDS_PER_DESTINATION) {
      await enforceRateLimit(context, { ...rateLimit, subject: codeRef.id });
    }
    transaction.set(codeRef, {
      codeHash: computeKeyedHash(hashSecret, `${destination}:${code}`),
      attemptCount: 0,
      createdAt: new Date(clock.now()),
      expiresAt: new Date(clock.now() + CODE_TTL_MS),
    });
  });

  try {
    await sendCode(context, input.channel, destination, code);
  } catch (error) {
    logger.error(`sign-in code delivery by ${input.channel} failed`, { code: error.code });
    await codeRef.delete();
    throw createRefusal('unavailable', 'code-not-sent', `delivery by ${input.channel} failed`);
  }
  return { destination };
}

export async function verifySignInCode(context, _caller, input) {
  const { db, auth, clock, hashSecret } = context;
  const destination = parseDestination(context, input);
  const codeRef = getCodeRef(context, destination);
  const digits = input.code.normalize('NFKC').replace(/\D/g, '');
  const attemptHash = computeKeyedHash(hashSecret, `${destination}:${digits}`);

  // The refusal is thrown after the commit, because throwing inside would roll back `attemptCount`.
  const refusalReason = await db.runTransaction(async (transaction) => {
    const storedCode = toRecord(await transaction.get(codeRef));
    const reason = checkCode(storedCode, attemptHash, clock.now());
    if (!reason) transaction.delete(codeRef);
    else if (storedCode) transaction.update(codeRef, { attemptCount: storedCode.attemptCount + 1 });
    return reason;
  });
  if (refusalReason) {
    throw createRefusal('permission-denied', refusalReason, `code was refused: ${refusalReason}`);
  }

  const user = await findOrCreateAuthUser(auth, input.channel, destination);
  return { customToken: await auth.createCustomToken(user.uid) };
}

function parseDestination({ smsSender }, { channel, destination, country }) {
  if (channel === 'phone' && !smsSender) {
    throw createRefusal('unimplemented', 'sms-unavailable', 'SMS_GATEWAY_URL is not set');
  }
  const normalizedDestination =
    channel === 'email' ? normalizeEmail(destination) : normalizePhoneNumber(destination, country);
  if (!normalizedDestination) {
    const message = `destination is not valid for channel ${channel}`;
    throw createRefusal('invalid-argument', `invalid-${channel}`, message);
  }
  return normalizedDestination;
}

function getCodeRef({ db, hashSecret }, destination) {
  return db.doc(`signInCodes/${computeKeyedHash(hashSecret, destination)}`);
}

function assertCooldownElapsed(storedCode, now) {
  if (!storedCode) return;
  const elapsedSeconds = Math.floor((now - storedCode.createdAt) / SECOND_MS);
  const retryAfterSeconds = SIGN_IN_RESEND_COOLDOWN_SECONDS - elapsedSeconds;
  if (retryAfterSeconds <= 0) return;
  const message = `previous code was sent ${elapsedSeconds} s ago`;
  throw createRefusal('resource-exhausted', 'code-cooldown', message, { retryAfterSeconds });
}

function sendCode({ emailSender, smsSender }, channel, to, code) {
  const text = `${code} is your Fondly code. It works for ${CODE_TTL_MS / MINUTE_MS} minutes. Never share it.`;
  return channel === 'email'
    ? emailSender.send({ to, subject: `${code} is your Fondly code`, text })
    : smsSender.send({ to, text });
}
