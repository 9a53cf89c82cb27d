import { AwsV4Signer } from 'aws4fetch';
import { SIGNED_URL_TTL_SECONDS } from '../../common/limits.js';

/** Implements `ObjectStorage` for a private bucket at any S3-compatible address. */
export function createObjectStorage({ bucketUrl, clock, ...credentials }) {
  const signingKeyCache = new Map();

  async function signUrl(key, { method = 'GET', query, ttlSeconds = SIGNED_URL_TTL_SECONDS } = {}) {
    const search = new URLSearchParams({ ...query, 'X-Amz-Expires': ttlSeconds });
    const signer = new AwsV4Signer({
      ...credentials,
      url: `${bucketUrl}/${key}?${search}`,
      method,
      service: 's3',
      signQuery: true,
      cache: signingKeyCache,
      datetime: new Date(clock.now()).toISOString().replace(/[:-]|\.\d{3}/g, ''),
    });
    return (await signer.sign()).url.toString();
  }

  async function sendRequest(method, key, init) {
    const response = await fetch(await signUrl(key, { method }), { method, ...init });
    if (!response.ok) {
      throw new Error(`storage ${method} of key ${key} failed with status ${response.status}`);
    }
    return response;
  }

  return {
    signUrl,
    async put(key, body, contentType) {
      await sendRequest('PUT', key, { body, headers: { 'content-type': contentType } });
    },
    async remove(key) {
      await sendRequest('DELETE', key);
    },
  };
}
