const REQUEST_TIMEOUT_MS = 10_000;

/**
 * Resolves with the JSON body, or with null for an error that satisfies `isMissing(status, body)`.
 * Any other error rejects with its `status`, so that an outage is never taken for a forged purchase.
 * @param {string} request.name Stands for the URL in errors, because a URL can hold a purchase token.
 */
export async function requestStoreApi({ name, url, isMissing, ...init }) {
  const response = await fetch(url, { ...init, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  const text = await response.text();
  const isJson = text !== '' && response.headers.get('content-type')?.includes('json');
  const body = isJson ? JSON.parse(text) : {};
  if (response.ok) return body;
  if (isMissing?.(response.status, body)) return null;
  const { status } = response;
  throw Object.assign(new Error(`${name} answered with status ${status}`), { status });
}
