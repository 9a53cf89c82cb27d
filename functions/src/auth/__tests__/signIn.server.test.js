import { decodeJwt } from 'jose';
import {
  backend,
  callAs,
  clock,
  fixtures,
  getRefusalReason,
} from '../../../../test/support/backend.js';
import { MINUTE_MS } from '../../../common/time.js';

const EMAIL = { channel: 'email', destination: 'maya@example.com' };

async function requestCode(input = EMAIL) {
  const { destination } = await callAs(null, 'requestSignInCode', input);
  return fixtures.getSignInCode(destination);
}

const verifyCode = (code, input = EMAIL) => callAs(null, 'verifySignInCode', { ...input, code });
const getOtherCode = (code) => (code === '000000' ? '000001' : '000000');

test('an emailed code signs in to the account with that address', async () => {
  const user = await fixtures.createUser({ email: 'maya@example.com' });
  const code = await requestCode({ channel: 'email', destination: ' Maya@Example.com ' });

  const { customToken } = await verifyCode(code);

  expect(decodeJwt(customToken).uid).toBe(user.id);
});

test('an emailed code does not sign in to an account that holds the address unverified', async () => {
  const otherUser = await backend.context.auth.createUser({ email: EMAIL.destination });

  const { customToken } = await verifyCode(await requestCode());

  expect(decodeJwt(customToken).uid).not.toBe(otherUser.uid);
});

test('a texted code creates an account for a new number', async () => {
  const input = { channel: 'phone', destination: '(415) 555-0123', country: 'US' };

  const { customToken } = await verifyCode(await requestCode(input), input);

  const user = await backend.context.auth.getUser(decodeJwt(customToken).uid);
  expect(user.phoneNumber).toBe('+14155550123');
});

test('neither the code nor the address is stored', async () => {
  const code = await requestCode();

  const storedText = JSON.stringify(await fixtures.listDocuments('signInCodes'));

  expect(storedText).not.toContain(`"${code}"`);
  expect(storedText).not.toContain(EMAIL.destination);
});

test('a wrong code is refused', async () => {
  const code = await requestCode();

  expect(await getRefusalReason(verifyCode(getOtherCode(code)))).toBe('code-incorrect');
});

test('a code works once', async () => {
  const code = await requestCode();
  await verifyCode(code);

  expect(await getRefusalReason(verifyCode(code))).toBe('code-expired');
});

test('a code expires after 10 minutes', async () => {
  const code = await requestCode();
  clock.advance(10 * MINUTE_MS);

  expect(await getRefusalReason(verifyCode(code))).toBe('code-expired');
});

test('a code is void after 5 wrong attempts', async () => {
  const code = await requestCode();
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await getRefusalReason(verifyCode(getOtherCode(code)));
  }

  expect(await getRefusalReason(verifyCode(code))).toBe('code-void');
});

test('a resend within 30 seconds is refused', async () => {
  await requestCode();

  expect(await getRefusalReason(requestCode())).toBe('code-cooldown');
});

test('a sixth code for one address within an hour is refused', async () => {
  for (let sendCount = 0; sendCount < 5; sendCount += 1) {
    await requestCode();
    clock.advance(MINUTE_MS);
  }

  expect(await getRefusalReason(requestCode())).toBe('rate-limited');
});
