import {z} from 'zod';
import {AppError} from '../models/app-error';
import type {KeyValueStorage} from './dependencies';

export const FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  data: z.unknown(),
});

interface ReadResult<Document> {
  documents: Document[];
  /** Keys whose value cannot be read, parsed or validated. Absent keys are not listed. */
  unreadableKeys: string[];
}

/** Converts any failure of `operation` to an `AppError` with `storage_failed`. */
export async function runStorageOperation<Result>(
  operationName: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    throw new AppError('storage_failed', `${operationName} failed`, {cause});
  }
}

/** Never rejects: one unreadable value does not affect the others. */
export async function readDocuments<Document>(
  storage: KeyValueStorage,
  keys: string[],
  schema: z.ZodType<Document>,
): Promise<ReadResult<Document>> {
  const result: ReadResult<Document> = {documents: [], unreadableKeys: []};
  if (keys.length === 0) {
    return result;
  }
  // One oversized or corrupt row fails the whole query; each key is then read alone.
  const values = await storage.getMany(keys).catch(() => null);
  for (const key of keys) {
    try {
      const value = (values ?? (await storage.getMany([key])))[key] ?? null;
      if (value !== null) {
        const {data} = envelopeSchema.parse(JSON.parse(value));
        result.documents.push(schema.parse(data));
      }
    } catch {
      result.unreadableKeys.push(key);
    }
  }
  return result;
}

/** Writes all documents in one transaction, each with the format version. */
export function writeDocuments(
  storage: KeyValueStorage,
  documentsByKey: Record<string, unknown>,
): Promise<void> {
  const entries = Object.entries(documentsByKey).map(([key, data]) => [
    key,
    JSON.stringify({version: FORMAT_VERSION, data}),
  ]);
  return runStorageOperation('setMany', () =>
    storage.setMany(Object.fromEntries(entries)),
  );
}

export function removeDocuments(
  storage: KeyValueStorage,
  keys: string[],
): Promise<void> {
  return runStorageOperation('removeMany', () => storage.removeMany(keys));
}
