import {STATUS_CODES} from 'node:http';
import type {Socket} from 'node:net';
import type {
  ConnectionError,
  FastifyError,
  FastifyReply,
  FastifyRequest,
} from 'fastify';
import {ApiError} from '../../models/api-errors';
import {MAX_JSON_BODY_BYTES} from '../../models/limits';
import {isStorageError} from '../system-errors';

/** Replaces the messages of fastify and libraries, which can quote the request. */
function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isStorageError(error)) {
    return new ApiError(
      'unavailable',
      "The server's storage is full or unavailable",
      {retryAfterSeconds: 60},
    );
  }
  switch (error.statusCode) {
    case 400:
      return new ApiError(
        'malformed_request',
        'The URL or the JSON body cannot be parsed',
      );
    case 413:
      return new ApiError(
        'body_too_large',
        `The body exceeds the limit of ${MAX_JSON_BODY_BYTES} bytes`,
      );
    case 414:
      return new ApiError('not_found', 'No resource has this path');
    case 415:
      return new ApiError(
        'unsupported_media_type',
        'Content-Type must be application/json, or multipart/form-data for POST /photos',
      );
    default:
      return new ApiError('internal_error', 'The server failed unexpectedly');
  }
}

export function handleRequestError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = convertToApiError(error);
  const {code, status, details} = apiError;
  if (status >= 500) {
    request.log.error(
      {req: request, status, code, err: error},
      'Request failed',
    );
  } else {
    request.log.info({req: request, status, code}, 'Request refused');
  }
  if (details.retryAfterSeconds !== undefined) {
    reply.header('retry-after', details.retryAfterSeconds);
  }
  if (status === 401) {
    reply.header('www-authenticate', 'Bearer');
  }
  reply.status(status).type('application/json').send(apiError.toResponseBody());
}

export function rejectUnknownRoute(): never {
  throw new ApiError('not_found', 'No route has this method and path');
}

/** Answers the failures that Node's HTTP parser reports outside any route. */
export function handleClientError(
  error: ConnectionError,
  socket: Socket,
): void {
  if (socket.writable) {
    const apiError =
      error.code === 'ERR_HTTP_REQUEST_TIMEOUT'
        ? new ApiError('request_timeout', 'The request did not arrive in time')
        : new ApiError(
            'malformed_request',
            'The request is not valid HTTP, or its headers exceed 16 KiB',
          );
    const body = JSON.stringify(apiError.toResponseBody());
    socket.write(
      [
        `HTTP/1.1 ${apiError.status} ${STATUS_CODES[apiError.status]}`,
        'Connection: close',
        'Content-Type: application/json',
        `Content-Length: ${Buffer.byteLength(body)}`,
        '',
        body,
      ].join('\r\n'),
    );
  }
  socket.destroy();
}
