import { createHmac } from 'node:crypto';
import { HOUR_MS, SECOND_MS } from '../../common/time.js';
import { requireVariable } from './environment.js';
import { createMediaRelay } from './mediaRelay.js';

const TURN_CREDENTIAL_TTL_MS = 6 * HOUR_MS;

export const LIVE_SECRET_NAMES = ['LIVE_TURN_SECRET', 'LIVE_RELAY_TOKEN'];

/**
 * Returns `liveNetwork`. Direct sessions need TURN, which hides participants' addresses from each
 * other, unless LIVE_ICE_POLICY is `all`. With neither that nor a relay, sessions are unavailable.
 */
export function createLiveAdapters(env, clock) {
  const relay =
    env.LIVE_WHIP_URL || env.LIVE_WHEP_URL
      ? createMediaRelay({
          whipUrlTemplate: requireVariable(env, 'LIVE_WHIP_URL'),
          whepUrlTemplate: requireVariable(env, 'LIVE_WHEP_URL'),
          token: requireVariable(env, 'LIVE_RELAY_TOKEN'),
        })
      : null;
  const turn = env.LIVE_TURN_URLS
    ? {
        urls: parseTurnUrls(env.LIVE_TURN_URLS),
        secret: requireVariable(env, 'LIVE_TURN_SECRET'),
      }
    : null;
  const directPolicy = parseIcePolicy(env.LIVE_ICE_POLICY || 'relay');

  return {
    liveNetwork: {
      isAvailable: Boolean(relay || turn) || directPolicy === 'all',
      relay,
      /** Returns the RTCConfiguration for one participant of a `direct` or `relay` session. */
      createIceConfig: (userId, transport) => ({
        iceServers: turn ? [createTurnServer(turn, userId, clock.now())] : [],
        iceTransportPolicy: transport === 'direct' ? directPolicy : 'all',
      }),
    },
  };
}

function parseTurnUrls(text) {
  const urls = text.split(',').map((url) => url.trim());
  if (urls.every((url) => /^turns?:./i.test(url))) return urls;
  throw new Error(`LIVE_TURN_URLS must list turn: or turns: URLs, received ${text}`);
}

function parseIcePolicy(policy) {
  if (policy === 'relay' || policy === 'all') return policy;
  throw new Error(`LIVE_ICE_POLICY must be relay or all, received ${policy}`);
}

/** Creates credentials by the TURN REST API scheme, which coturn calls `use-auth-secret`. */
function createTurnServer({ urls, secret }, userId, now) {
  const username = `${Math.floor((now + TURN_CREDENTIAL_TTL_MS) / SECOND_MS)}:${userId}`;
  const credential = createHmac('sha1', secret).update(username).digest('base64');
  return { urls, username, credential };
}
