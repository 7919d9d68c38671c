import type {ApiErrorCode} from './api-errors';

/** Every code has a translation at `errors.<code>`. */
export type AppErrorCode =
  | ApiErrorCode
  | 'network_unreachable'
  | 'unexpected_response'
  | 'storage_failed'
  | 'photo_missing'
  | 'too_many_photos'
  | 'unexpected_error';

/** The error with which store actions and services reject. */
export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string, options?: {cause: unknown}) {
    super(message, options);
    this.code = code;
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.code : 'unexpected_error';
}
