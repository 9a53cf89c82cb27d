import { AwsV4Signer } from 'aws4fetch';
import { SECOND_MS } from '../../functions/common/time.js';

const AMZ_DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)Z$/;

/** Returns middleware that answers 403 unless the URL is presigned, unedited and unexpired by `clock`. */
export function createSignatureVerifier({ credentials, clock }) {
  return async (request, response, next) => {
    const url = new URL(request.url, `http://${request.headers.host}`);
    const signature = url.searchParams.get('X-Amz-Signature');
    const datetime = url.searchParams.get('X-Amz-Date') ?? '';
    const headerNames = url.searchParams.get('X-Amz-SignedHeaders')?.split(';') ?? [];
    url.searchParams.delete('X-Amz-Signature');

    const signer = new AwsV4Signer({
      ...credentials,
      url: url.toString(),
      method: request.method,
      headers: Object.entries(request.headers).filter(
        ([name]) => name !== 'host' && headerNames.includes(name),
      ),
      allHeaders: true,
      service: 's3',
      signQuery: true,
      datetime,
    });
    const signedAt = Date.parse(datetime.replace(AMZ_DATE_PATTERN, '$1-$2-$3T$4:$5:$6Z'));
    const expiresAt = signedAt + Number(url.searchParams.get('X-Amz-Expires')) * SECOND_MS;

    if (clock.now() <= expiresAt && (await signer.signature()) === signature) next();
    else response.sendStatus(403);
  };
}
