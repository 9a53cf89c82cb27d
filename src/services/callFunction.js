import { httpsCallable } from 'firebase/functions';
import { getAdapters } from '../adapters/registry';
import { AppError } from '../utils/AppError';

const REQUEST_TIMEOUT_MS = 45_000;

/**
 * Calls a callable. Rejects with an AppError whose `reason` is the server's refusal, or `unreachable`
 * when no answer is known: the request may then have been applied, so only idempotent ones are repeated.
 */
export async function callFunction(name, data = {}) {
  const { functions } = getAdapters().firebase;
  const callable = httpsCallable(functions, `fondly-api/${name}`, { timeout: REQUEST_TIMEOUT_MS });
  try {
    return (await callable(data)).data;
  } catch (error) {
    const reason = error.details?.reason ?? 'unreachable';
    throw new AppError(reason, `${name} failed: ${error.message}`, error.details);
  }
}
