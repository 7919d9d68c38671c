import {z} from 'zod';
import {getFields, OBSERVATION_TYPES} from './fields';

export const MAX_FIELD_VERSION_COUNT = 128;

/** The units of merging that every observation has, besides details and photos. */
export const COMMON_FIELD_PATHS = [
  'type',
  'speciesCode',
  'observedAt',
  'locEncrypted',
  'notes',
  'nestId',
] as const;

const DETAIL_NAMES = OBSERVATION_TYPES.flatMap(type =>
  getFields(type).map(field => field.name),
);

const FIELD_PATH_PATTERN = new RegExp(
  `^(?:${COMMON_FIELD_PATHS.join('|')}|details\\.(?:${DETAIL_NAMES.join('|')})|photos\\.[0-9a-f-]{36})$`,
);

/**
 * Counts the edits of each field; a field that was never edited is absent.
 * Devices write it and the server stores it unchanged. Unlike `revision`, which
 * repeats after a backup is restored, it shows which edits the server has lost.
 */
export const fieldVersionsSchema = z
  .record(z.string().regex(FIELD_PATH_PATTERN), z.int().min(1))
  .refine(
    versions => Object.keys(versions).length <= MAX_FIELD_VERSION_COUNT,
    `must have at most ${MAX_FIELD_VERSION_COUNT} keys`,
  );

export type FieldVersions = z.infer<typeof fieldVersionsSchema>;
