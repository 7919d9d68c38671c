import type {z} from 'zod';
import {ApiError} from './api-errors';
import {findCoordinatesInText} from './coordinate-detector';
import {MAX_JSON_DEPTH} from './limits';

const MAX_REPORTED_FIELD_COUNT = 30;
const COORDINATE_KEY_PATTERN =
  /latitude|longitude|^(?:lat|lon|lng|long|lat_?(?:lon|lng|long)|coords?|coordinates?|loc|location|position|gps|geo|geometry)$/i;

export function isCoordinateKey(key: string): boolean {
  return COORDINATE_KEY_PATTERN.test(key);
}

/** Lists the keys of a JSON value at every depth, up to `MAX_JSON_DEPTH`. */
function listKeys(value: unknown, depth = 1): string[] {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  if (depth > MAX_JSON_DEPTH) {
    throw new ApiError(
      'validation_failed',
      `JSON nesting exceeds the limit of ${MAX_JSON_DEPTH} levels`,
    );
  }
  return Object.keys(value).concat(
    Object.values(value).flatMap(child => listKeys(child, depth + 1)),
  );
}

/** zod quotes an unknown key, which can hold a position, in the message or the path. */
function formatIssue(issue: z.core.$ZodIssue): [string, string] {
  const isKeyIssue =
    issue.code === 'unrecognized_keys' || issue.code === 'invalid_key';
  const path =
    issue.code === 'invalid_key' ? issue.path.slice(0, -1) : issue.path;
  return [
    path.join('.') || '(root)',
    isKeyIssue ? 'must not contain unknown keys' : issue.message,
  ];
}

/**
 * Parses a body, query string or path parameters. Throws `plaintext_coordinates`
 * for a coordinate key at any depth, and `validation_failed` otherwise.
 */
export function parseRequestInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  // Every request schema is strict, so valid input has no such key.
  if (listKeys(input).some(isCoordinateKey)) {
    throw new ApiError(
      'plaintext_coordinates',
      'The request has a coordinate key; send locEncrypted and regionCode only',
    );
  }
  const fields = Object.fromEntries(
    result.error.issues.slice(0, MAX_REPORTED_FIELD_COUNT).map(formatIssue),
  );
  throw createFieldError('validation_failed', fields);
}

/** Builds a refusal whose message repeats the entries of `fields`. */
export function createFieldError(
  code: ApiError['code'],
  fields: Record<string, string>,
): ApiError {
  const message = Object.entries(fields)
    .map(([path, description]) => `${path}: ${description}`)
    .join('; ');
  return new ApiError(code, message, {fields});
}

/** Throws `plaintext_coordinates` unless `fieldPaths` is empty. */
export function rejectCoordinateFields(fieldPaths: string[]): void {
  if (fieldPaths.length > 0) {
    throw createFieldError(
      'plaintext_coordinates',
      Object.fromEntries(
        fieldPaths.map(path => [path, 'must not contain coordinates']),
      ),
    );
  }
}

/** Throws `plaintext_coordinates` if a value of `textByField` holds a position. */
export function assertNoCoordinatesInText(
  textByField: Record<string, string>,
): void {
  rejectCoordinateFields(
    Object.entries(textByField)
      .filter(([, text]) => findCoordinatesInText(text))
      .map(([fieldName]) => fieldName),
  );
}
