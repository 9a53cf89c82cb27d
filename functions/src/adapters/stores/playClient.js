import { importPKCS8, SignJWT } from 'jose';
import { SECOND_MS } from '../../../common/time.js';
import { requestStoreApi } from './storeRequest.js';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const ASSERTION_TTL_SECONDS = 3600;
const TOKEN_RENEWAL_MARGIN_SECONDS = 60;
// Play answers 400 for a malformed token or another app's, and 410 for one that expired long ago.
const MISSING_STATUSES = [400, 404, 410];

/** Calls the Play Developer API for one package, as a service account. */
export function createPlayClient({
  packageName,
  clientEmail,
  privateKey,
  apiUrl,
  tokenUrl,
  clock,
}) {
  let accessToken = { value: null, expiresAt: 0 };

  async function requestAccessToken() {
    const issuedAt = Math.floor(clock.now() / SECOND_MS);
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(clientEmail)
      .setAudience(tokenUrl)
      .setIssuedAt(issuedAt)
      .setExpirationTime(issuedAt + ASSERTION_TTL_SECONDS)
      .sign(await importPKCS8(privateKey, 'RS256'));
    const response = await requestStoreApi({
      name: 'Google token endpoint',
      url: tokenUrl,
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
    });
    const expiresAt = (issuedAt + response.expires_in - TOKEN_RENEWAL_MARGIN_SECONDS) * SECOND_MS;
    return { value: response.access_token, expiresAt };
  }

  async function requestApi(path, request) {
    if (clock.now() >= accessToken.expiresAt) accessToken = await requestAccessToken();
    return requestStoreApi({
      name: 'Play Developer API',
      url: `${apiUrl}/androidpublisher/v3/applications/${packageName}/${path}`,
      headers: { authorization: `Bearer ${accessToken.value}`, 'content-type': 'application/json' },
      ...request,
    });
  }

  return {
    /** Resolves with null when Play has no such resource. */
    get: (path) => requestApi(path, { isMissing: (status) => MISSING_STATUSES.includes(status) }),
    post: (path) => requestApi(path, { method: 'POST', body: '{}' }),
  };
}
