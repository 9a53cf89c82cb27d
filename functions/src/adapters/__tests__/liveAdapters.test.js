import { createLiveAdapters } from '../liveAdapters.js';

const TURN_ENV = { LIVE_TURN_URLS: 'turn:a.example, turns:b.example', LIVE_TURN_SECRET: 'secret' };

const createLiveNetwork = (env) => createLiveAdapters(env, { now: () => 0 }).liveNetwork;

test('sessions are unavailable without TURN or a relay', () => {
  expect(createLiveNetwork({}).isAvailable).toBe(false);
});

test('direct sessions are relay-only, with TURN credentials that expire', () => {
  expect(createLiveNetwork(TURN_ENV).createIceConfig('sam', 'direct')).toEqual({
    iceTransportPolicy: 'relay',
    iceServers: [
      {
        urls: ['turn:a.example', 'turns:b.example'],
        username: '21600:sam',
        credential: expect.any(String),
      },
    ],
  });
});

test.each([
  [{ LIVE_TURN_URLS: 'turn:a.example' }, 'LIVE_TURN_SECRET'],
  [{ LIVE_WHIP_URL: 'https://relay.example/{stream}/whip' }, 'LIVE_WHEP_URL'],
  [
    { LIVE_WHIP_URL: 'https://relay.example', LIVE_WHEP_URL: 'x', LIVE_RELAY_TOKEN: 't' },
    '{stream}',
  ],
  [{ LIVE_WHEP_URL: 'https://relay.example/{stream}/whep' }, 'LIVE_WHIP_URL'],
  [{ ...TURN_ENV, LIVE_TURN_URLS: 'a.example:3478' }, 'must list turn: or turns: URLs'],
  [{ LIVE_ICE_POLICY: 'none' }, 'LIVE_ICE_POLICY must be relay or all, received none'],
])('incomplete configuration %# fails with its cause', (env, expectedMessage) => {
  expect(() => createLiveNetwork(env)).toThrow(expectedMessage);
});
