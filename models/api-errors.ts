import {z} from 'zod';
import {storedObservationSchema} from './observation-api';

export const STATUS_BY_ERROR_CODE = {
  malformed_request: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  scientist_required: 403,
  admin_required: 403,
  not_found: 404,
  request_timeout: 408,
  email_taken: 409,
  revision_conflict: 409,
  request_exists: 409,
  request_decided: 409,
  observation_deleted: 410,
  body_too_large: 413,
  photo_too_large: 413,
  quota_exceeded: 413,
  unsupported_media_type: 415,
  validation_failed: 422,
  plaintext_coordinates: 422,
  observed_in_future: 422,
  invalid_photo: 422,
  photo_not_listed: 422,
  invalid_reset_code: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** The body of every refusal. */
export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** Maps the dotted path of each invalid field to a message. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
  /** The stored record; present with `revision_conflict`. */
  observation: storedObservationSchema.optional(),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;

interface ApiErrorDetails {
  fields?: Record<string, string>;
  observation?: ErrorResponse['observation'];
  /** The value of the `Retry-After` header. */
  retryAfterSeconds?: number;
}

/** A refusal. `message` and `fields` must not contain submitted keys or values. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status: number;
  readonly details: ApiErrorDetails;

  constructor(
    code: ApiErrorCode,
    message: string,
    details: ApiErrorDetails = {},
  ) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
    this.details = details;
  }

  toResponseBody(): ErrorResponse {
    const {fields, observation} = this.details;
    return {
      error: {code: this.code, message: this.message, ...(fields && {fields})},
      ...(observation && {observation}),
    };
  }
}
