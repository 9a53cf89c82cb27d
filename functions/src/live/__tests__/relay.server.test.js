import { randomUUID } from 'node:crypto';
import { startHttpServer } from '../../../../dev/stack/httpServer.js';
import { LOOPBACK } from '../../../../dev/stack/machine.js';
import { fixtures, getRefusalReason } from '../../../../test/support/backend.js';
import { createSessionWithViewer } from './sessionHelpers.js';

const openResourcePaths = new Set();
let relayServer, handleOffer, offerStatus, room;

async function handleRelayRequest(request, response) {
  if (request.method === 'DELETE') {
    openResourcePaths.delete(request.url);
    response.end();
    return;
  }
  await handleOffer();
  const location = `${request.url}/${randomUUID()}`;
  openResourcePaths.add(location);
  response.writeHead(offerStatus, { location }).end('answer');
}

function connectToRelay(user, publisher) {
  return room.callInSession(user, 'connectToRelay', {
    publisherId: publisher.id,
    offerSdp: 'offer',
  });
}

beforeAll(async () => {
  relayServer = await startHttpServer(handleRelayRequest, { port: 0, bindAddress: LOOPBACK });
  await fixtures.setLiveEnvironment({
    LIVE_WHIP_URL: `http://${LOOPBACK}:${relayServer.port}/{stream}/whip`,
    LIVE_WHEP_URL: `http://${LOOPBACK}:${relayServer.port}/{stream}/whep`,
    LIVE_RELAY_TOKEN: 'token',
  });
});

afterAll(() => relayServer.stop());

beforeEach(async () => {
  openResourcePaths.clear();
  handleOffer = () => {};
  offerStatus = 201;
  room = await createSessionWithViewer({ type: 'audio' });
});

test('a viewer receives the answer and never the resource URL', async () => {
  expect(await connectToRelay(room.viewer, room.host)).toEqual({ answerSdp: 'answer' });
});

test.each([404, 409])('status %i means that the stream has not begun', async (status) => {
  offerStatus = status;

  expect(await getRefusalReason(connectToRelay(room.viewer, room.host))).toBe('stream-unavailable');
});

test('a listener cannot publish', async () => {
  expect(await getRefusalReason(connectToRelay(room.viewer, room.viewer))).toBe(
    'stream-unavailable',
  );
});

test('a user who has not joined cannot receive', async () => {
  const nonMember = await fixtures.createUser();

  expect(await getRefusalReason(connectToRelay(nonMember, room.host))).toBe('not-in-session');
});

test('reconnecting replaces the earlier connection', async () => {
  await connectToRelay(room.viewer, room.host);

  await connectToRelay(room.viewer, room.host);

  expect(openResourcePaths.size).toBe(1);
});

test.each(['block', 'remove'])("%s deletes only the viewer's connection", async (action) => {
  await connectToRelay(room.host, room.host);
  await connectToRelay(room.viewer, room.host);

  await room.moderateMember(action);

  expect([...openResourcePaths]).toEqual([expect.stringContaining('/whip/')]);
});

test('a block during the offer leaves no connection', async () => {
  handleOffer = () => room.moderateMember('block');

  expect(await getRefusalReason(connectToRelay(room.viewer, room.host))).toBe('stream-unavailable');
  expect(openResourcePaths.size).toBe(0);
});

test.each(['mute', 'demote'])("%s deletes the speaker's publication", async (action) => {
  await room.promoteListener();
  await connectToRelay(room.viewer, room.viewer);

  await room.moderateMember(action);

  expect(openResourcePaths.size).toBe(0);
});

test('ending the session deletes every connection', async () => {
  await connectToRelay(room.host, room.host);
  await connectToRelay(room.viewer, room.host);

  await room.callInSession(room.host, 'endSession');

  expect(openResourcePaths.size).toBe(0);
});
