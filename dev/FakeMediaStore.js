import cors from 'cors';
import express from 'express';
import { createMultipartRouter } from './mediaStore/multipartRouter.js';
import { getKey, sendXml, toElements } from './mediaStore/s3Messages.js';
import { createSignatureVerifier } from './mediaStore/verifySignature.js';

export const STORAGE_CREDENTIALS = {
  region: 'local',
  accessKeyId: 'dev-access-key',
  secretAccessKey: 'dev-secret-key',
};

/** An in-memory host for the S3 requests that the production code sends. */
export function createFakeMediaStore({ clock }) {
  const objects = new Map();
  const uploads = new Map();
  let shouldDropNextPart = false;

  function dropConnectionIfRequested(request, _response, next) {
    const isAppPart = request.method === 'PUT' && request.path.includes('/original-');
    if (!isAppPart || !shouldDropNextPart) return next();
    shouldDropNextPart = false;
    return request.once('data', () => request.socket.destroy());
  }

  function listBucket({ query }, response) {
    const entries =
      'uploads' in query
        ? [...uploads].map(([UploadId, { key }]) => ['Upload', { Key: key, UploadId }])
        : [...objects.keys()].map((Key) => ['Contents', { Key }]);
    const elements = entries
      .filter(([, { Key }]) => Key.startsWith(query.prefix))
      .map(([name, fields]) => toElements({ [name]: toElements(fields) }));
    sendXml(response, 'ListResult', elements.join(''));
  }

  const handleRequest = express()
    .set('etag', false)
    .use(cors(), createSignatureVerifier({ credentials: STORAGE_CREDENTIALS, clock }))
    .use(dropConnectionIfRequested, express.raw({ type: () => true, limit: '1gb' }))
    .get('/fondly', listBucket)
    .use('/fondly', createMultipartRouter({ objects, uploads }));

  handleRequest
    .route('/fondly/*key')
    .put((request, response) => {
      const contentType = request.get('content-type');
      objects.set(getKey(request), { body: request.body, contentType });
      response.end();
    })
    .get((request, response) => {
      const object = objects.get(getKey(request));
      if (object) sendObject(request, response, object);
      else response.sendStatus(404);
    })
    .delete((request, response) => {
      objects.delete(getKey(request));
      response.sendStatus(204);
    });

  return {
    handleRequest,
    /** Returns the keys of stored objects and of unfinished multipart uploads. */
    listKeys: () => [...objects.keys(), ...[...uploads.values()].map(({ key }) => key)],
    /** Closes the socket of the next part that an app uploads, after its first bytes. */
    dropNextPart() {
      shouldDropNextPart = true;
    },
  };
}

function sendObject(request, response, { body, contentType }) {
  response.type(contentType).set('accept-ranges', 'bytes');
  const ranges = request.range(body.length);
  if (!ranges) return response.send(body);
  if (!Array.isArray(ranges)) return response.sendStatus(416);

  const [{ start, end }] = ranges;
  return response
    .status(206)
    .set('content-range', `bytes ${start}-${end}/${body.length}`)
    .send(body.subarray(start, end + 1));
}
