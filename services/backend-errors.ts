import type {AxiosResponse} from 'axios';
import {errorResponseSchema} from '../models/api-errors';
import {AppError, type AppErrorCode, isApiErrorCode} from '../models/app-error';
import {clampValue} from '../models/numeric-range';
import type {StoredObservation} from '../models/observation-api';

const MIN_RETRY_AFTER_MS = 1000;
const MAX_RETRY_AFTER_MS = 24 * 60 * 60 * 1000;

/** The statuses that mean the same from a proxy as from the API. */
const ERROR_CODE_BY_PROXY_STATUS: Record<number, AppErrorCode> = {
  408: 'request_timeout',
  413: 'body_too_large',
  429: 'rate_limited',
};

interface BackendErrorDetails {
  /** True if repeating the same request would get the same answer. */
  isRefusal?: boolean;
  retryAfterMs?: number;
  /** The server's copy, with `revision_conflict`. */
  observation?: StoredObservation;
}

/** Has no `cause`, because an axios error holds the bearer token and the request body. */
export class BackendError extends AppError {
  readonly details: BackendErrorDetails;

  constructor(
    code: AppErrorCode,
    message: string,
    details: BackendErrorDetails = {},
  ) {
    super(code, message);
    this.details = details;
  }
}

export function getErrorDetails(error: unknown): BackendErrorDetails {
  return error instanceof BackendError ? error.details : {};
}

/** An HTTP date is compared with the response's `Date`, since the device clock may be wrong. */
function parseRetryAfterMs({headers}: AxiosResponse): number | undefined {
  const value = String(headers['retry-after']);
  const delayMs = /^\d+$/.test(value)
    ? Number(value) * 1000
    : Date.parse(value) - Date.parse(String(headers.date));
  return Number.isNaN(delayMs)
    ? undefined
    : clampValue(delayMs, MIN_RETRY_AFTER_MS, MAX_RETRY_AFTER_MS);
}

/**
 * Classifies a response that is not a valid success. A status without the API's
 * error body may come from a captive portal, so it never signs out or deletes.
 */
export function createResponseError(
  requestName: string,
  response: AxiosResponse<unknown>,
): BackendError {
  const {status} = response;
  const body =
    status >= 400
      ? errorResponseSchema.safeParse(response.data).data
      : undefined;
  const fallbackCode =
    ERROR_CODE_BY_PROXY_STATUS[status] ??
    (status >= 500 ? 'unavailable' : 'unexpected_response');
  const isTransient = status >= 500 || [401, 408, 429].includes(status);
  return new BackendError(
    body && isApiErrorCode(body.error.code) ? body.error.code : fallbackCode,
    `${requestName} returned status ${status} with ${body ? `code ${body.error.code}` : 'an unexpected body'}`,
    {
      isRefusal: body ? !isTransient : status === 413,
      retryAfterMs: isTransient ? parseRetryAfterMs(response) : undefined,
      observation: body?.observation,
    },
  );
}
