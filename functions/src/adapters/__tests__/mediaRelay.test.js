import { startHttpServer } from '../../../../dev/stack/httpServer.js';
import { LOOPBACK } from '../../../../dev/stack/machine.js';
import { createMediaRelay } from '../mediaRelay.js';

const RESPONSES_BY_PATH = {
  '/redirected': [307, { location: '/edge/stream' }],
  '/edge/stream': [201, { location: 'resource' }],
  '/without-location': [201],
};

let server;

function sendOffer(streamName) {
  const template = `http://${LOOPBACK}:${server.port}/{stream}`;
  const relay = createMediaRelay({ whipUrlTemplate: template, whepUrlTemplate: template });
  return relay.sendOffer({ streamName, offerSdp: 'offer' });
}

beforeAll(async () => {
  const handleRequest = ({ url }, response) => response.writeHead(...RESPONSES_BY_PATH[url]).end();
  server = await startHttpServer(handleRequest, { port: 0, bindAddress: LOOPBACK });
});

afterAll(() => server.stop());

test('a relative Location is resolved against the target of a redirect', async () => {
  const { resourceUrl } = await sendOffer('redirected');

  expect(new URL(resourceUrl).pathname).toBe('/edge/resource');
});

test('an answer without Location is rejected, since a block could not delete it', async () => {
  await expect(sendOffer('without-location')).rejects.toThrow('no Location header');
});
