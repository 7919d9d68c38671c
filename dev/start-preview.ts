import path from 'node:path';
import type {ViteDevServer} from 'vite';
import type {MailInbox} from './mail-inbox';
import {createJsonMiddleware} from './preview-middleware';
import {PREVIEW_ROUTES, type PreviewConfig} from './preview-routes';
import {createSeason} from './seed/season';
import type {DeviceSeed} from './seed/seed-types';
import {TEST_LOGINS} from './seed/test-logins';

interface PreviewOptions {
  /** If it is in use, Vite takes the next free one. */
  port: number;
  apiUrl: string;
  config: PreviewConfig;
  inbox: MailInbox;
}

/** Each season stays on the device, hidden until its account signs in. */
function createDeviceSeed(): DeviceSeed {
  return {
    settings: {},
    sessions: TEST_LOGINS.filter(login => login.hasSeason).map(login => ({
      credentials: login,
      observations: createSeason(login, Date.now()),
      shouldSync: true,
      shouldSignOut: true,
    })),
  };
}

/** Serves the app and the panel with hot reloading. */
export async function startPreview({
  port,
  apiUrl,
  config,
  inbox,
}: PreviewOptions): Promise<ViteDevServer> {
  // Vite is an ES module, and this file runs as CommonJS.
  const {createServer} = await import('vite');
  const serveJson = createJsonMiddleware({
    [PREVIEW_ROUTES.config]: () => config,
    [PREVIEW_ROUTES.seed]: createDeviceSeed,
    [PREVIEW_ROUTES.inbox]: () => inbox.mails,
  });
  const server = await createServer({
    configFile: path.join(__dirname, 'vite.config.mts'),
    plugins: [
      {
        name: 'preview-routes',
        configureServer({middlewares}) {
          middlewares.use(serveJson);
        },
      },
    ],
    server: {
      host: '127.0.0.1',
      port,
      proxy: {
        [`${PREVIEW_ROUTES.api}/`]: {
          target: apiUrl,
          rewrite: url => url.slice(PREVIEW_ROUTES.api.length),
        },
      },
    },
  });
  return server.listen();
}
