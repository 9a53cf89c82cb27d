import { applyLocalDescription } from '../peerConnection';

jest.useFakeTimers();

const TURN_CONFIG = { iceServers: [{ urls: ['turn:turn.example'] }] };

/** Returns the SDP that is sent when each candidate type is gathered after the given delay. */
async function gatherSdp(iceConfig, delayMsByType) {
  const localDescription = { sdp: 'candidates:' };
  const peer = {
    localDescription,
    setLocalDescription: async () => {},
    addEventListener(_eventName, listener) {
      for (const [type, delayMs] of Object.entries(delayMsByType)) {
        setTimeout(() => {
          localDescription.sdp += ` ${type}`;
          listener({ candidate: { candidate: `candidate:1 1 udp 1 192.0.2.1 9 typ ${type}` } });
        }, delayMs);
      }
    },
  };
  const sdpPromise = applyLocalDescription(peer, {}, iceConfig);
  await jest.runAllTimersAsync();
  return sdpPromise;
}

test('the SDP waits for a slow TURN candidate', async () => {
  expect(await gatherSdp(TURN_CONFIG, { host: 0, relay: 900 })).toBe('candidates: host relay');
});

test('the SDP is sent without a TURN candidate that stalls', async () => {
  expect(await gatherSdp(TURN_CONFIG, { host: 0, relay: 10_000 })).toBe('candidates: host');
});

test('without TURN the first candidates suffice', async () => {
  expect(await gatherSdp({ iceServers: [] }, { host: 0, srflx: 900 })).toBe('candidates: host');
});
