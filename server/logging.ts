import type {FastifyLoggerOptions} from 'fastify';
import {getSystemErrorCode} from './system-errors';

export type LogStream = FastifyLoggerOptions['stream'];

/** The stack without its leading message, which can span lines. */
function getStackFrames({stack = '', message}: Error): string {
  return stack
    .replace(message, '')
    .split('\n')
    .filter(line => line.startsWith('    at '))
    .join('\n');
}

/** Drops a line that cannot be written. pino's own stream hangs the process on a full disk. */
function getStandardOutput(): LogStream {
  return process.stdout.on('error', () => undefined);
}

/**
 * The serializers are allowlists. A request is logged by its route pattern, never
 * its URL or address. An error is logged without its message, which can quote an
 * e-mail address, a photo's path or a submitted value.
 */
export function createLoggerOptions(stream: LogStream): FastifyLoggerOptions {
  return {
    stream: stream ?? getStandardOutput(),
    serializers: {
      req: request => ({
        method: request.method,
        url: request.routeOptions?.url,
      }),
      err: error => ({
        type: error.name,
        message: getSystemErrorCode(error),
        stack: getStackFrames(error),
      }),
    },
  };
}
