import { HttpsError } from 'firebase-functions/v2/https';

/**
 * Returns the error that a service throws to refuse a request.
 * @param {string} code gRPC status name, such as `failed-precondition`.
 * @param {string} reason Machine-readable key that the app maps to the user's words.
 * @param {string} message Technical description that names the parameters and values.
 * @param {object} [details] Values that the app needs in order to explain the refusal.
 */
export function createRefusal(code, reason, message, details) {
  return new HttpsError(code, message, { ...details, reason });
}
