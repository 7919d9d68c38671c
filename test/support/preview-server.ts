import {once} from 'node:events';
import http from 'node:http';
import type {AddressInfo} from 'node:net';
import sirv from 'sirv';
import {createJsonMiddleware} from '../../dev/preview-middleware';
import {PREVIEW_ROUTES, type PreviewConfig} from '../../dev/preview-routes';
import type {DeviceSeed} from '../../dev/seed/seed-types';
import type {TestServer} from './test-server';

/** Serves the built app for one device, and proxies its API requests to `apiServer`. */
export async function startPreviewServer(
  apiServer: TestServer,
  config: PreviewConfig,
  seed: DeviceSeed,
) {
  const serveFile = sirv(process.env.BROWSER_APP_DIRECTORY);
  const serveJson = createJsonMiddleware({
    [PREVIEW_ROUTES.config]: () => config,
    [PREVIEW_ROUTES.seed]: () => seed,
    [PREVIEW_ROUTES.inbox]: () => apiServer.inbox.mails,
  });
  const sentChunks: Buffer[] = [];
  const server = http.createServer((request, response) => {
    const {url = '', method, headers} = request;
    if (!url.startsWith(`${PREVIEW_ROUTES.api}/`)) {
      serveJson(request, response, () => serveFile(request, response));
      return;
    }
    const apiRequest = http.request(
      apiServer.url + url.slice(PREVIEW_ROUTES.api.length),
      {method, headers},
      apiResponse =>
        apiResponse.pipe(
          response.writeHead(
            apiResponse.statusCode ?? 502,
            apiResponse.headers,
          ),
        ),
    );
    sentChunks.push(Buffer.from(JSON.stringify({url, headers})));
    request.on('data', chunk => sentChunks.push(chunk));
    request.pipe(apiRequest.on('error', () => response.destroy()));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** The URL, headers and body of every API request so far. */
    getSentBytes: () => Buffer.concat(sentChunks),
    close: () => server.close().closeAllConnections(),
  };
}
