const REQUEST_TIMEOUT_MS = 10_000;

/**
 * Implements `SmsSender` and `PushSender`: each message is one JSON POST to the operator's gateway.
 * A refused message rejects with the HTTP `status` on the error.
 * @returns {{ send(message: object): Promise<void> }}
 */
export function createGatewaySender({ url, token }) {
  return {
    async send(message) {
      const { ok, status } = await fetch(url, {
        method: 'POST',
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: JSON.stringify(message),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (!ok) throw Object.assign(new Error(`gateway answered with status ${status}`), { status });
    },
  };
}
