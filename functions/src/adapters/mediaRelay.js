const REQUEST_TIMEOUT_MS = 10_000;
const NOT_FOUND_STATUS = 404;

/**
 * A client of a WHIP (RFC 9725) and WHEP relay. Each URL template contains `{stream}`.
 * A refused offer rejects with the HTTP `status` on the error.
 */
export function createMediaRelay({ whipUrlTemplate, whepUrlTemplate, token }) {
  for (const template of [whipUrlTemplate, whepUrlTemplate]) {
    if (!template.includes('{stream}')) {
      throw new Error(`relay URL must contain {stream}, received ${template}`);
    }
  }

  function sendRequest(url, { headers, ...init }) {
    return fetch(url, {
      ...init,
      headers: { ...headers, authorization: `Bearer ${token}` },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
  }

  return {
    /** @returns {Promise<{ answerSdp: string, resourceUrl: string }>} */
    async sendOffer({ streamName, isPublisher, offerSdp }) {
      const url = (isPublisher ? whipUrlTemplate : whepUrlTemplate).replace('{stream}', streamName);
      const response = await sendRequest(url, {
        method: 'POST',
        headers: { 'content-type': 'application/sdp' },
        body: offerSdp,
      });
      if (!response.ok) throw createRelayError('POST', response);
      return { answerSdp: await response.text(), resourceUrl: getResourceUrl(response) };
    },

    async deleteResource(resourceUrl) {
      const response = await sendRequest(resourceUrl, { method: 'DELETE' });
      const isDeleted = response.ok || response.status === NOT_FOUND_STATUS;
      if (!isDeleted) throw createRelayError('DELETE', response);
    },
  };
}

/** `Location` is relative to the URL that answered, which differs from the request's after a redirect. */
function getResourceUrl({ headers, url }) {
  const location = headers.get('location');
  if (!location) throw new Error('relay POST returned no Location header, which DELETE requires');
  return new URL(location, url).toString();
}

function createRelayError(method, { status }) {
  return Object.assign(new Error(`relay ${method} failed with status ${status}`), { status });
}
