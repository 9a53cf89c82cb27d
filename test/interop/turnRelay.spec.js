import { startRoom } from '../../e2e/live/rooms.js';
import { expect, fixtures, test } from '../../e2e/support/app.js';
import { startCoturn, TURN_ADDRESS, configureLiveServer } from './liveServers.js';

const UNSPECIFIED_ADDRESS = '0.0.0.0';

configureLiveServer(startCoturn);

/** The `o=` line is skipped, because browsers always put the constant 127.0.0.1 there. */
function listAddresses(sdp) {
  const addresses = sdp.replace(/^o=.*$/m, '').match(/\b\d{1,3}(\.\d{1,3}){3}\b/g);
  return [...new Set(addresses)].filter((address) => address !== UNSPECIFIED_ADDRESS);
}

test("media crosses TURN, and no signal holds a participant's address", async ({ openApp }) => {
  const { sessionId } = await startRoom(openApp, [{}]);

  const signals = await fixtures.listDocuments(`sessions/${sessionId}/signals`);

  expect(signals.map(({ type }) => type)).toEqual(['answer', 'offer']);
  for (const { sdp } of signals) {
    expect(listAddresses(sdp)).toEqual([TURN_ADDRESS]);
    expect([...new Set(sdp.match(/ typ \w+/g))]).toEqual([' typ relay']);
  }
});
