import { AwsV4Signer } from 'aws4fetch';
import cors from 'cors';
import express from 'express';

export const STORAGE_CREDENTIALS = {
  region: 'local',
  accessKeyId: 'dev-access-key',
  secretAccessKey: 'dev-secret-key',
};

/** An in-memory host for the S3 requests that the production code sends. */
export function createFakeMediaStore() {
  const objects = new Map();
  const handleRequest = express().use(cors());

  handleRequest.use(async (request, response, next) => {
    const url = new URL(request.url, `http://${request.headers.host}`);
    const signature = url.searchParams.get('X-Amz-Signature');
    url.searchParams.delete('X-Amz-Signature');
    const signer = new AwsV4Signer({
      ...STORAGE_CREDENTIALS,
      url: url.toString(),
      method: request.method,
      service: 's3',
      signQuery: true,
      datetime: url.searchParams.get('X-Amz-Date'),
    });
    if ((await signer.signature()) === signature) next();
    else response.sendStatus(403);
  });
  handleRequest
    .route('/fondly/*key')
    .put(express.raw({ type: () => true, limit: '1gb' }), (request, response) => {
      objects.set(request.params.key.join('/'), {
        body: request.body,
        contentType: request.get('content-type'),
      });
      response.end();
    })
    .get((request, response) => {
      const object = objects.get(request.params.key.join('/'));
      if (object) response.type(object.contentType).send(object.body);
      else response.sendStatus(404);
    })
    .delete((request, response) => {
      objects.delete(request.params.key.join('/'));
      response.sendStatus(204);
    });

  return { handleRequest, listKeys: () => [...objects.keys()] };
}
