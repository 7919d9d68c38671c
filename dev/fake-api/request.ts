import {ApiError} from '../../models/api-errors';
import type {FakeAccount, FakeApiState} from './state';

/** Re-encodes a JPEG without metadata; rejects with `invalid_photo` or `photo_too_large`. */
export type PhotoSanitizer = (file: Blob) => Promise<Uint8Array<ArrayBuffer>>;

export interface FakeRequest {
  state: FakeApiState;
  sanitizePhoto: PhotoSanitizer;
  nowMs: number;
  token: string;
  /** The path segment that matches the route's `:parameter`, or ''. */
  parameter: string;
  query: Record<string, string>;
  /** Parsed JSON, or the parts of a multipart body by name. */
  body: unknown;
}

export interface FakeResponse {
  status: number;
  body?: object;
}

/** Keys are a method and a path, such as `PUT /observations/:id`. */
export type RouteTable = Record<
  string,
  (request: FakeRequest) => FakeResponse | Promise<FakeResponse>
>;

export function requireAccount({state, token}: FakeRequest): FakeAccount {
  const account = state.accounts.find(({tokens}) => tokens.has(token));
  if (!account) {
    throw new ApiError('unauthenticated', 'The bearer token is not valid');
  }
  return account;
}

export function rejectNotFound(resourceName: string): never {
  throw new ApiError('not_found', `The ${resourceName} does not exist`);
}
