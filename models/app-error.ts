import {type ApiErrorCode, STATUS_BY_ERROR_CODE} from './api-errors';

const DEVICE_ERROR_CODES = [
  'network_unreachable',
  'unexpected_response',
  'storage_failed',
  'photo_missing',
  'too_many_photos',
  'unexpected_error',
] as const;

/** Every code has a translation at `errors.<code>`. */
export type AppErrorCode = ApiErrorCode | (typeof DEVICE_ERROR_CODES)[number];

export function isApiErrorCode(code: string): code is ApiErrorCode {
  return Object.keys(STATUS_BY_ERROR_CODE).includes(code);
}

export const APP_ERROR_CODES: readonly AppErrorCode[] = [
  ...Object.keys(STATUS_BY_ERROR_CODE).filter(isApiErrorCode),
  ...DEVICE_ERROR_CODES,
];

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
