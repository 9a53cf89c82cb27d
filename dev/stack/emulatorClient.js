import { PROJECT_ID } from '../settings.js';
import { LOOPBACK, ports } from './machine.js';

const SIGN_IN_URL = `http://${LOOPBACK}:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=demo`;
const API_URL = `http://${LOOPBACK}:${ports.functions}/${PROJECT_ID}/us-central1/fondly-api`;
const REQUEST_TIMEOUT_MS = 60_000;

async function postJson(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (response.ok) return response.json();
  throw new Error(`POST ${url} failed with status ${response.status}: ${await response.text()}`);
}

/** Returns `call(name, data)`, which calls the Functions emulator over HTTP as the user of `token`. */
export async function createEmulatorClient(token) {
  const { idToken } = await postJson(SIGN_IN_URL, { token, returnSecureToken: true });
  const headers = { authorization: `Bearer ${idToken}` };
  return async (name, data) => (await postJson(`${API_URL}/${name}`, { data }, headers)).result;
}
