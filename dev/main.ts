import path from 'node:path';
import {DEV_API_PROXY} from '../scripts/build-settings';
import {getDatabasePath} from '../server/data-directory';
import {reportFatalError} from '../server/operator-error';
import {startMailInbox} from './mail-inbox';
import {TEST_LOGINS, TEST_PASSWORD} from './seed/test-logins';
import {loadPublicKey, seedTestLogins, startBackend} from './start-backend';
import {startPreview} from './start-preview';

const API_PORT = Number(new URL(DEV_API_PROXY.target).port);
const PREVIEW_PORT = 8791;
const ROOT_DIRECTORY = path.join(__dirname, '../.dev-data');
const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const KEY_DIRECTORY = path.join(ROOT_DIRECTORY, 'keys');
const LOG_PATH = path.join(ROOT_DIRECTORY, 'server.log');

function printSection(title: string, rows: [string, string][]): void {
  const lines = rows.map(([label, value]) => `  ${label.padEnd(19)}${value}`);
  console.log(['', title, ...lines].join('\n'));
}

async function runDevelopmentEnvironment(): Promise<void> {
  const signalPromise = new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  const stopFunctions: (() => Promise<unknown>)[] = [];
  try {
    const inbox = await startMailInbox();
    stopFunctions.push(() => inbox.stop());

    const backend = await startBackend({
      dataDirectory: DATA_DIRECTORY,
      logPath: LOG_PATH,
      port: API_PORT,
      smtpUrl: inbox.smtpUrl,
    });
    stopFunctions.push(() => backend.close());
    const apiUrl = backend.listeningOrigin;
    await seedTestLogins(apiUrl, DATA_DIRECTORY);

    const preview = await startPreview({
      port: PREVIEW_PORT,
      apiUrl,
      inbox,
      config: {
        locationPublicKeyPem: loadPublicKey(KEY_DIRECTORY),
        mapTileUrl: process.env.MAP_TILE_URL || null,
        isMapViewAvailable: true,
      },
    });
    stopFunctions.push(() => preview.close());

    printSection('Honulog is running. Press Ctrl-C to stop.', [
      ['App and inbox', preview.resolvedUrls?.local[0] ?? ''],
      ['API', apiUrl],
      ['SMTP', inbox.smtpUrl],
    ]);
    printSection(
      `Test logins (password: ${TEST_PASSWORD})`,
      TEST_LOGINS.map(({label, email}) => [label, email]),
    );
    printSection('Files', [
      ['Database', getDatabasePath(DATA_DIRECTORY)],
      ['Public key', path.join(KEY_DIRECTORY, 'public.pem')],
      ['Private key', path.join(KEY_DIRECTORY, 'private.pem')],
      ['Server log', LOG_PATH],
    ]);
    await signalPromise;
  } finally {
    for (const stopService of stopFunctions.reverse()) {
      await stopService();
    }
  }
}

runDevelopmentEnvironment().catch(reportFatalError);
