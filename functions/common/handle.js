import { MAX_HANDLE_LENGTH, MIN_HANDLE_LENGTH } from './limits.js';

/** Returns the stored form of a typed handle: lower case, without spaces around it or a leading `@`. */
export function normalizeHandle(text) {
  return text.normalize('NFKC').trim().replace(/^@/, '').toLowerCase();
}

/** Returns the refusal reason for a normalized handle, or null when it is valid. */
export function validateHandle(handle) {
  if (/[^a-z0-9_]/.test(handle)) return 'handle-invalid-characters';
  if (handle.length < MIN_HANDLE_LENGTH) return 'handle-too-short';
  if (handle.length > MAX_HANDLE_LENGTH) return 'handle-too-long';
  return null;
}
