import { SIGNED_URL_TTL_SECONDS } from '../../functions/common/limits';
import { MINUTE_MS, SECOND_MS } from '../../functions/common/time';

const RENEWAL_MARGIN_MS = MINUTE_MS;
const RENEWAL_INTERVAL_MS = SIGNED_URL_TTL_SECONDS * SECOND_MS - RENEWAL_MARGIN_MS;
const RETRY_DELAY_MS = 5 * SECOND_MS;

/**
 * Keeps a player supplied with an unexpired URL of one media link. It owns no timer: the player
 * calls `ensureUrl` as it plays. A renewed URL is timed from its arrival, so a wrong device clock
 * cannot cause a renewal loop.
 * @param {{ key: string, url?: string, expiresAt?: number }} options.link
 * @param {(key: string) => Promise<string>} options.signUrl
 * @param {(error: AppError) => void} options.onError Only an `unreachable` error is retried.
 */
export function createLinkRenewer({ link, signUrl, getTime, onUrl, onError }) {
  let initialUrl = link.url;
  let renewAt = link.url
    ? Math.min(link.expiresAt - RENEWAL_MARGIN_MS, getTime() + RENEWAL_INTERVAL_MS)
    : 0;
  let lastRenewedAt = -Infinity;
  let isRenewing = false;

  async function renewUrl() {
    if (isRenewing) return;
    isRenewing = true;
    initialUrl = undefined;
    try {
      const url = await signUrl(link.key);
      lastRenewedAt = getTime();
      renewAt = lastRenewedAt + RENEWAL_INTERVAL_MS;
      onUrl(url);
    } catch (error) {
      renewAt = error.reason === 'unreachable' ? getTime() + RETRY_DELAY_MS : Infinity;
      onError(error);
    } finally {
      isRenewing = false;
    }
  }

  return {
    renewUrl,
    async ensureUrl() {
      if (getTime() >= renewAt) return renewUrl();
      if (initialUrl) onUrl(initialUrl);
      initialUrl = undefined;
    },
    /** A player error may mean an expired URL, unless the URL was just renewed. */
    async recoverFromError() {
      if (getTime() - lastRenewedAt > RENEWAL_MARGIN_MS) await renewUrl();
    },
  };
}
