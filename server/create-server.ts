import {BackgroundJob} from './background-job';
import type {Settings} from './config';
import {openServerContext} from './context';
import {createApp} from './http/create-app';
import type {ApiServer} from './http/types';
import type {LogStream} from './logging';
import {createMailJob} from './mail/mail-delivery';
import {argon2PasswordHasher, type PasswordHasher} from './password-hasher';
import {registerRoutes} from './routes';
import {completeInterruptedErasures} from './services/erasure-service';
import {HOUR_MS} from './time';

interface ServerOptions {
  /** Defaults to standard output. */
  logStream?: LogStream;
  passwordHasher?: PasswordHasher;
  getNowMs?: () => number;
}

/** Opens `DATA_DIR` and builds the server. `close()` releases everything. */
export async function createServer(
  settings: Settings,
  {
    logStream,
    passwordHasher = argon2PasswordHasher,
    getNowMs = Date.now,
  }: ServerOptions = {},
): Promise<ApiServer> {
  const app = await createApp(settings, logStream);
  const context = await openServerContext({
    settings,
    logger: app.log,
    passwordHasher,
    getNowMs,
  });
  app.decorate('mailJob', createMailJob(context));
  app.decorate(
    'erasureJob',
    new BackgroundJob({
      name: 'erasure',
      intervalMs: 6 * HOUR_MS,
      logger: app.log,
      executeTask: signal => completeInterruptedErasures(context, signal),
    }),
  );
  const jobs = [app.mailJob, app.erasureJob];
  app.addHook('onReady', async () => jobs.forEach(job => job.start()));
  app.addHook('onClose', async () => {
    await Promise.all(jobs.map(job => job.stop()));
    await context.close();
  });
  registerRoutes(app, context);
  await app.ready();
  return app;
}

/** Creates the server and listens on `HOST` and `PORT`. */
export async function startServer(
  settings: Settings,
  options?: ServerOptions,
): Promise<ApiServer> {
  const app = await createServer(settings, options);
  try {
    await app.listen({
      host: settings.HOST,
      port: settings.PORT,
      listenTextResolver: address =>
        `Server listening on port ${address.split(':').at(-1)}`,
    });
    return app;
  } catch (error) {
    await app.close();
    throw error;
  }
}
