import { AppError } from '../../../utils/AppError';
import { getRetryDelayMs } from '../../../utils/backoff';
import { CONNECT_TIMEOUT_MS, openOfferingConnection } from '../offeringConnection';
import { createPeerConnection } from '../peerConnection';

jest.mock('../../../adapters/crashReporting', () => ({ reportError: jest.fn() }));
jest.mock('../peerConnection', () => ({
  createPeerConnection: jest.fn(),
  applyLocalDescription: async () => 'offer',
}));
jest.useFakeTimers();

let peer, exchangeOffer, onChange;

function createPeer() {
  const target = new EventTarget();
  return Object.assign(target, {
    createOffer() {},
    close() {},
    setRemoteDescription: () => target.setState('connected'),
    setState(connectionState) {
      target.connectionState = connectionState;
      target.dispatchEvent(new Event('connectionstatechange'));
    },
  });
}

const openConnection = () => openOfferingConnection({ addMedia() {}, exchangeOffer, onChange });
const listStates = () => onChange.mock.calls.map(([state]) => state);

beforeEach(() => {
  createPeerConnection.mockImplementation(() => (peer = createPeer()));
  exchangeOffer = jest.fn().mockResolvedValue('answer');
  onChange = jest.fn();
});

test('an offer that precedes the stream is repeated', async () => {
  exchangeOffer.mockRejectedValueOnce(new AppError('stream-unavailable', 'no stream'));

  openConnection();
  await jest.advanceTimersByTimeAsync(getRetryDelayMs(0));

  expect(listStates()).toEqual(['connected']);
});

test('an offer that gets no answer is repeated', async () => {
  exchangeOffer.mockReturnValueOnce(new Promise(() => {}));

  openConnection();
  await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS);

  expect(listStates()).toEqual(['connected']);
});

test('a failed connection is replaced', async () => {
  openConnection();
  await jest.advanceTimersByTimeAsync(0);

  peer.setState('failed');
  await jest.advanceTimersByTimeAsync(getRetryDelayMs(0));

  expect(listStates()).toEqual(['connected', 'reconnecting', 'connected']);
});

test('a closed connection sends no further offer', async () => {
  exchangeOffer.mockRejectedValue(new AppError('stream-unavailable', 'no stream'));
  const connection = openConnection();
  await jest.advanceTimersByTimeAsync(0);

  connection.close();
  await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS);

  expect(exchangeOffer).toHaveBeenCalledTimes(1);
});
