import { createHash, randomUUID } from 'node:crypto';
import { Router } from 'express';
import { getKey, sendXml, toElements } from './s3Messages.js';

const MIN_PART_BYTES = 5 * 1024 * 1024;
const MAX_LISTED_PART_COUNT = 1000;

/** Serves S3's multipart requests. `uploads` maps an upload id to `{ key, contentType, parts }`. */
export function createMultipartRouter({ objects, uploads }) {
  const router = Router();

  router.post('/*key', (request, response, next) => {
    if (!('uploads' in request.query)) return next();
    const uploadId = randomUUID();
    const contentType = request.get('content-type');
    uploads.set(uploadId, { key: getKey(request), contentType, parts: new Map() });
    return sendXml(response, 'InitiateMultipartUploadResult', toElements({ UploadId: uploadId }));
  });

  router
    .route('/*key')
    .all((request, response, next) => {
      if (!request.query.uploadId) return next('router');
      request.upload = uploads.get(request.query.uploadId);
      return request.upload?.key === getKey(request) ? next() : response.sendStatus(404);
    })
    .put(({ upload, query, body = Buffer.alloc(0) }, response) => {
      const eTag = `"${createHash('md5').update(body).digest('hex')}"`;
      upload.parts.set(Number(query.partNumber), { body, eTag });
      response.set('etag', eTag).end();
    })
    .get(({ upload, query }, response) => {
      const parts = [...upload.parts]
        .filter(([partNumber]) => partNumber > Number(query['part-number-marker'] ?? 0))
        .sort(([first], [second]) => first - second)
        .map(([PartNumber, { eTag }]) =>
          toElements({ Part: toElements({ PartNumber, ETag: eTag }) }),
        );
      const truncation = toElements({ IsTruncated: parts.length > MAX_LISTED_PART_COUNT });
      const listedParts = parts.slice(0, MAX_LISTED_PART_COUNT).join('');
      sendXml(response, 'ListPartsResult', truncation + listedParts);
    })
    .post(({ upload, query, body }, response) => {
      const bodies = [...body.toString().matchAll(/<PartNumber>(\d+)</g)].map(
        ([, partNumber]) => upload.parts.get(Number(partNumber)).body,
      );
      const hasSmallPart = bodies.slice(0, -1).some(({ length }) => length < MIN_PART_BYTES);
      if (bodies.length === 0 || hasSmallPart) return response.sendStatus(400);
      objects.set(upload.key, { body: Buffer.concat(bodies), contentType: upload.contentType });
      uploads.delete(query.uploadId);
      return sendXml(response, 'CompleteMultipartUploadResult', toElements({ Key: upload.key }));
    })
    .delete(({ query }, response) => {
      uploads.delete(query.uploadId);
      response.sendStatus(204);
    });

  return router;
}
