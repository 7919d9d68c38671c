import {setTimeout} from 'node:timers';
import {readServerSettings} from './config';
import {startServer} from './create-server';
import {reportFatalError} from './operator-error';
import {SECOND_MS} from './time';

/** After this, connections whose request is still incomplete are closed. */
const SHUTDOWN_TIMEOUT_MS = 30 * SECOND_MS;

/** The listeners stay, because npm and the terminal can both deliver a signal. */
function waitForSignal(): Promise<string> {
  return new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
}

async function runServer(): Promise<void> {
  const signalPromise = waitForSignal();
  const app = await startServer(readServerSettings(process.env));
  app.log.info({signal: await signalPromise}, 'Server stopping');
  setTimeout(
    () => app.server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  ).unref();
  await app.close();
}

runServer().catch(reportFatalError);
