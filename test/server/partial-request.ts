import {once} from 'node:events';
import {request as createRequest} from 'node:http';
import {json} from 'node:stream/consumers';
import type {ApiClient} from './api-client';

/**
 * Sends a POST without the last bytes of its body, and resolves once the server
 * is handling it.
 */
export async function startPartialRequest(
  {server, token}: ApiClient,
  path: string,
  body: object,
) {
  const encodedBody =
    body instanceof FormData ? new Response(body) : Response.json(body);
  const content = Buffer.from(await encodedBody.arrayBuffer());
  const request = createRequest(server.url + path, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': encodedBody.headers.get('content-type') ?? '',
      'content-length': content.length,
      expect: '100-continue',
    },
  });
  const responsePromise = once(request, 'response').then(
    async ([response]) => ({
      status: response.statusCode,
      body: await json(response),
    }),
    () => null,
  );
  await once(request, 'continue');
  await new Promise(resolve =>
    request.write(content.subarray(0, -100), resolve),
  );

  return {
    responsePromise,
    abortRequest: () => request.destroy(),
    finishRequest() {
      request.end(content.subarray(-100));
      return responsePromise;
    },
  };
}
