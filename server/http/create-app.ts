import {isUtf8} from 'node:buffer';
import rateLimit from '@fastify/rate-limit';
import fastify, {LogController} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import helmet from 'helmet';
import {z} from 'zod';
import {ApiError} from '../../models/api-errors';
import {MAX_JSON_BODY_BYTES} from '../../models/limits';
import {parseRequestInput} from '../../models/request-validation';
import type {Settings} from '../config';
import {createLoggerOptions, type LogStream} from '../logging';
import {MINUTE_MS} from '../time';
import {
  handleClientError,
  handleRequestError,
  rejectUnknownRoute,
} from './error-handling';
import {registerOpenApi} from './openapi';
import type {ApiServer} from './types';

/** Long enough for a photo over a weak mobile link. */
const REQUEST_TIMEOUT_MS = 10 * MINUTE_MS;

/** The default parser would store U+FFFD for each byte of another encoding. */
function configureBodyParser(app: ApiServer): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>(
    'application/json',
    {parseAs: 'buffer'},
    (request, body, done) =>
      isUtf8(body)
        ? parseJson(request, body.toString(), done)
        : done(new ApiError('malformed_request', 'The body must be UTF-8')),
  );
}

function configureSchemas(app: ApiServer): void {
  app.setValidatorCompiler<z.ZodType>(({schema}) => {
    const compiledSchema = z.compile(schema);
    return input => {
      try {
        return {value: parseRequestInput(compiledSchema, input)};
      } catch (error) {
        return {error: error as Error};
      }
    };
  });
  // Response schemas type the handlers and the OpenAPI file. Stored data is not
  // validated again on its way out, so a stricter rule never hides an old record.
  app.setSerializerCompiler(() => data => JSON.stringify(data));
}

function addSecurityHeaders(app: ApiServer): void {
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {defaultSrc: ["'none'"], frameAncestors: ["'none'"]},
    },
    // These apply only to HTML documents, and would cost bytes on a weak link.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    referrerPolicy: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xFrameOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    setHeaders(request.raw, reply.raw, () => done());
  });
}

function addConnectionHooks(app: ApiServer): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onRequest', ({headers}, _reply, done) => {
    // HTTP clients label an empty POST or DELETE with their default Content-Type.
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) {
      delete headers['content-type'];
    }
    done();
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    // A connection that turns idle during shutdown would otherwise stay open.
    if (isClosing) {
      reply.header('connection', 'close');
    }
    done();
  });
}

/** Creates the fastify instance with everything that is common to all routes. */
export async function createApp(
  {TRUST_PROXY}: Settings,
  logStream: LogStream,
): Promise<ApiServer> {
  const app: ApiServer = fastify({
    logger: createLoggerOptions(logStream),
    // An access log's timestamps would link sign-ins to the records that follow.
    logController: new LogController({disableRequestLogging: true}),
    // No line carries a request id, which would count the unlogged requests.
    childLoggerFactory: logger => logger,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy:
      typeof TRUST_PROXY === 'number'
        ? (_address, hop) => hop < TRUST_PROXY
        : TRUST_PROXY,
    return503OnClosing: false,
    exposeHeadRoutes: false,
    frameworkErrors: handleRequestError,
    clientErrorHandler: handleClientError,
  }).withTypeProvider<ZodTypeProvider>();
  app.setErrorHandler(handleRequestError);
  app.setNotFoundHandler(rejectUnknownRoute);
  configureBodyParser(app);
  configureSchemas(app);
  addConnectionHooks(app);
  addSecurityHeaders(app);
  await app.register(rateLimit, {global: false});
  await registerOpenApi(app);
  return app;
}
