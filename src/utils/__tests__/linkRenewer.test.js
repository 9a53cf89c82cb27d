import { MINUTE_MS, SECOND_MS } from '../../../functions/common/time';
import { AppError } from '../AppError';
import { createLinkRenewer } from '../linkRenewer';

const FRESH_LINK = { key: 'key', url: 'first', expiresAt: 10 * MINUTE_MS };

function setUpRenewer(link = FRESH_LINK) {
  const clock = { now: 0 };
  const urls = [];
  const signUrl = jest.fn(async () => 'renewed');
  const renewer = createLinkRenewer({
    link,
    signUrl,
    getTime: () => clock.now,
    onUrl: (url) => urls.push(url),
    onError: () => {},
  });
  function ensureUrlAt(time) {
    clock.now = time;
    return renewer.ensureUrl();
  }
  return { renewer, ensureUrlAt, signUrl, urls };
}

test('a link is used until one minute before it expires', async () => {
  const { ensureUrlAt, urls } = setUpRenewer();

  await ensureUrlAt(0);
  await ensureUrlAt(9 * MINUTE_MS - 1);
  expect(urls).toEqual(['first']);

  await ensureUrlAt(9 * MINUTE_MS);
  expect(urls).toEqual(['first', 'renewed']);
});

test.each([
  ['an expired link', { ...FRESH_LINK, expiresAt: -1 }],
  ['a link restored without its URL', { key: 'key' }],
])('%s is signed once before use', async (_name, link) => {
  const { ensureUrlAt, urls } = setUpRenewer(link);

  await Promise.all([ensureUrlAt(0), ensureUrlAt(0)]);
  await ensureUrlAt(SECOND_MS);

  expect(urls).toEqual(['renewed']);
});

test.each([
  ['unreachable', 2],
  ['post-not-found', 1],
])('after %s, five seconds bring %i signing requests', async (reason, expectedCount) => {
  const { ensureUrlAt, signUrl } = setUpRenewer({ key: 'key' });
  signUrl.mockRejectedValue(new AppError(reason, 'signing failed'));

  for (const seconds of [0, 1, 5]) await ensureUrlAt(seconds * SECOND_MS);

  expect(signUrl).toHaveBeenCalledTimes(expectedCount);
});

test('repeated player errors cause one renewal', async () => {
  const { renewer, urls } = setUpRenewer();

  await renewer.recoverFromError();
  await renewer.recoverFromError();

  expect(urls).toEqual(['renewed']);
});
