import { open } from 'node:fs/promises';
import { AwsV4Signer } from 'aws4fetch';
import { SIGNED_URL_TTL_SECONDS } from '../../common/limits.js';
import { splitIntoChunks } from '../core/records.js';

const FILE_PART_BYTES = 16 * 1024 * 1024;
const DELETE_CONCURRENCY = 20;

/** Implements `ObjectStorage` for a private bucket at any S3-compatible address. */
export function createObjectStorage({ bucketUrl, clock, ...credentials }) {
  const signingKeyCache = new Map();

  async function signUrl(key, options = {}) {
    const { method = 'GET', query, headers, ttlSeconds = SIGNED_URL_TTL_SECONDS } = options;
    const search = new URLSearchParams({ ...query, 'X-Amz-Expires': ttlSeconds });
    const signer = new AwsV4Signer({
      ...credentials,
      url: `${bucketUrl}/${key}?${search}`,
      method,
      headers,
      allHeaders: true,
      service: 's3',
      signQuery: true,
      cache: signingKeyCache,
      datetime: new Date(clock.now()).toISOString().replace(/[:-]|\.\d{3}/g, ''),
    });
    return (await signer.sign()).url.toString();
  }

  async function sendRequest(method, key, { query, ...init } = {}) {
    const response = await fetch(await signUrl(key, { method, query }), { method, ...init });
    // Deleting what is already gone is a success, so that cleanup can run twice.
    if (response.ok || (method === 'DELETE' && response.status === 404)) return response;
    throw new Error(`storage ${method} of key ${key} failed with status ${response.status}`);
  }

  /** S3 can report a failure in the body of a 200 response. */
  async function requestXml(method, key, init) {
    const xml = await (await sendRequest(method, key, init)).text();
    const error = readElement(xml, 'Error');
    if (error) throw new Error(`storage ${method} of key ${key} failed: ${error}`);
    return xml;
  }

  async function createMultipartUpload(key, contentType = 'application/octet-stream') {
    const init = { query: { uploads: '' }, headers: { 'content-type': contentType } };
    return readElement(await requestXml('POST', key, init), 'UploadId');
  }

  async function listParts(key, uploadId) {
    const parts = [];
    for (;;) {
      const query = { uploadId, 'part-number-marker': parts.at(-1)?.partNumber ?? 0 };
      const xml = await requestXml('GET', key, { query });
      for (const part of readElements(xml, 'Part')) {
        const partNumber = Number(readElement(part, 'PartNumber'));
        parts.push({ partNumber, escapedETag: readElement(part, 'ETag') });
      }
      if (readElement(xml, 'IsTruncated') !== 'true') return parts;
    }
  }

  async function completeMultipartUpload(key, uploadId) {
    const partElements = (await listParts(key, uploadId)).map(
      ({ partNumber, escapedETag }) =>
        `<Part><PartNumber>${partNumber}</PartNumber><ETag>${escapedETag}</ETag></Part>`,
    );
    const body = `<CompleteMultipartUpload>${partElements.join('')}</CompleteMultipartUpload>`;
    await requestXml('POST', key, { query: { uploadId }, body });
  }

  /** Lists the first page again after each round of deletions, so it needs no continuation token. */
  async function removeListedEntries(query, elementName) {
    for (;;) {
      const xml = await requestXml('GET', '', { query });
      for (const entries of splitIntoChunks(readElements(xml, elementName), DELETE_CONCURRENCY)) {
        await Promise.all(entries.map(removeListedEntry));
      }
      if (readElement(xml, 'IsTruncated') !== 'true') return;
    }
  }

  function removeListedEntry(entry) {
    const uploadId = readElement(entry, 'UploadId');
    return sendRequest('DELETE', readElement(entry, 'Key'), { query: uploadId && { uploadId } });
  }

  return {
    signUrl,
    createMultipartUpload,
    completeMultipartUpload,

    /** The signature covers `content-length`, so the URL accepts exactly `sizeBytes`. */
    signPartUrl(key, { uploadId, partNumber, sizeBytes, ttlSeconds }) {
      const headers = { 'content-length': String(sizeBytes) };
      return signUrl(key, { method: 'PUT', query: { uploadId, partNumber }, headers, ttlSeconds });
    },
    async listPartNumbers(key, uploadId) {
      return (await listParts(key, uploadId)).map(({ partNumber }) => partNumber);
    },
    async has(key) {
      const xml = await requestXml('GET', '', { query: { 'list-type': 2, prefix: key } });
      return readElements(xml, 'Key').includes(key);
    },
    async get(key) {
      return Buffer.from(await (await sendRequest('GET', key)).arrayBuffer());
    },
    async put(key, body, contentType) {
      await sendRequest('PUT', key, { body, headers: { 'content-type': contentType } });
    },
    /** Holds one part in memory at a time. A single PUT is also limited to 5 GiB. */
    async putFile(key, filePath, contentType) {
      const uploadId = await createMultipartUpload(key, contentType);
      const file = await open(filePath);
      let partNumber = 0;
      for await (const body of file.createReadStream({ highWaterMark: FILE_PART_BYTES })) {
        partNumber += 1;
        await sendRequest('PUT', key, { query: { uploadId, partNumber }, body });
      }
      await completeMultipartUpload(key, uploadId);
    },
    async remove(key) {
      await sendRequest('DELETE', key);
    },
    /** Removes every unfinished multipart upload and every object whose key starts with `prefix`. */
    async removePrefix(prefix) {
      await removeListedEntries({ uploads: '', prefix }, 'Upload');
      await removeListedEntries({ 'list-type': 2, prefix }, 'Contents');
    },
  };
}

function readElements(xml, name) {
  return [...xml.matchAll(new RegExp(`<${name}>(.*?)</${name}>`, 'gs'))].map(([, text]) => text);
}

function readElement(xml, name) {
  return readElements(xml, name)[0];
}
