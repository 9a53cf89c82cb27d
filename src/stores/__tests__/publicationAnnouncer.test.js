import { setPublication } from '../../services/sessionService';
import { AppError } from '../../utils/AppError';
import { ANNOUNCEMENT_RETRY_MS, createPublicationAnnouncer } from '../publicationAnnouncer';

jest.mock('../../services/sessionService', () => ({ setPublication: jest.fn() }));
jest.useFakeTimers();

const MUTED = { isMuted: true };
const UNMUTED = { isMuted: false };

const failNextRequest = (reason) =>
  setPublication.mockRejectedValueOnce(new AppError(reason, 'setPublication failed'));

async function listSentPublications() {
  await jest.advanceTimersByTimeAsync(2 * ANNOUNCEMENT_RETRY_MS);
  return setPublication.mock.calls.flat();
}

let announcer;

beforeEach(() => {
  setPublication.mockReset().mockResolvedValue({});
  announcer = createPublicationAnnouncer();
});

test('a lost announcement is repeated', async () => {
  failNextRequest('unreachable');

  announcer.announce(MUTED);

  expect(await listSentPublications()).toEqual([MUTED, MUTED]);
});

test('a refused announcement is not repeated', async () => {
  failNextRequest('not-in-session');

  announcer.announce(MUTED);

  expect(await listSentPublications()).toEqual([MUTED]);
});

test('a change during a request is sent after it', async () => {
  announcer.announce(MUTED);

  announcer.announce(UNMUTED);

  expect(setPublication).toHaveBeenCalledTimes(1);
  expect(await listSentPublications()).toEqual([MUTED, UNMUTED]);
});

test('cancel ends the retries', async () => {
  failNextRequest('unreachable');
  announcer.announce(MUTED);

  announcer.cancel();

  expect(await listSentPublications()).toEqual([MUTED]);
});
