import {z} from 'zod';
import {APP_ERROR_CODES} from './app-error';
import {createTypedSchema} from './field-schemas';
import {fieldVersionsSchema} from './field-versions';
import type {SyncState} from './local-observation';
import {coordinatesSchema, locationCiphertextSchema} from './location';
import {
  idSchema,
  observationContentShape,
  photoReferenceShape,
  timestampSchema,
} from './observation';
import {regionCodeSchema} from './region';

const recordContentSchema = createTypedSchema(
  {
    ...observationContentShape,
    /** Null when the position was entered on another device. */
    location: coordinatesSchema.nullable(),
    /** Null from a change of `location` until the next upload. */
    locEncrypted: locationCiphertextSchema.nullable(),
    regionCode: regionCodeSchema,
    /** Unbounded, because a merge keeps the photos of both devices. */
    photos: z.array(z.object(photoReferenceShape)),
  },
  {createObjectSchema: z.object},
);

export type RecordContent = z.infer<typeof recordContentSchema>;

const commonShape = {
  id: idSchema,
  sequenceNumber: z.int().min(1),
  /** Null for a guest's draft. */
  ownerEmail: z.string().nullable(),
  failure: z
    .object({
      code: z.enum(APP_ERROR_CODES).catch('unexpected_error'),
      photoId: z.string().nullable(),
      retryAtMs: z.number().nullable(),
    })
    .nullable(),
  /** True until the server confirms the content, or the deletion. */
  hasUnsentChanges: z.boolean(),
};

const activeRecordSchema = z.object({
  ...commonShape,
  deleted: z.literal(false),
  content: recordContentSchema,
  updatedAt: timestampSchema,
  /** Set before the first request, since its response can be lost. */
  mayExistOnServer: z.boolean(),
  /** The server's latest known revision; null when the next request is a POST. */
  revision: z.int().nullable(),
  fieldVersions: fieldVersionsSchema,
  /** The fields with an edit from this device that the server has not confirmed. */
  editedFieldPaths: z.array(z.string()),
  /** The photos that were attached on, or downloaded to, this device. */
  localPhotoIds: z.array(z.string()),
  remoteKeysByPhotoId: z.record(z.string(), z.string()),
});

/** Kept after the server confirms it, to delete again after a restored backup. */
const deletedRecordSchema = z.object({
  ...commonShape,
  deleted: z.literal(true),
});

export const deviceRecordSchema = z.discriminatedUnion('deleted', [
  activeRecordSchema,
  deletedRecordSchema,
]);

export type ActiveRecord = z.infer<typeof activeRecordSchema>;
export type DeletedRecord = z.infer<typeof deletedRecordSchema>;

/** An observation or its tombstone, with its sync state, as the device stores it. */
export type DeviceRecord = ActiveRecord | DeletedRecord;

export function listPhotoIds(record: DeviceRecord | null): string[] {
  return !record || record.deleted
    ? []
    : record.content.photos.map(photo => photo.id);
}

/** Lists the photos that this device has and the server lacks. */
export function listUnsentPhotoIds(record: DeviceRecord): string[] {
  return record.deleted
    ? []
    : record.localPhotoIds.filter(id => !record.remoteKeysByPhotoId[id]);
}

export function isRecordPending(record: DeviceRecord): boolean {
  return record.hasUnsentChanges || listUnsentPhotoIds(record).length > 0;
}

/** True if the server has confirmed that it holds the record or its tombstone. */
export function isConfirmedOnServer(record: DeviceRecord): boolean {
  return record.deleted ? !record.hasUnsentChanges : record.revision !== null;
}

/** `uploading` is never stored, so an interrupted upload is `queued` at launch. */
export function getSyncState(
  record: ActiveRecord,
  isUploading: boolean,
): SyncState {
  if (record.ownerEmail === null) {
    return 'draft';
  }
  if (!record.hasUnsentChanges) {
    return isRecordPending(record) ? 'queued' : 'synced';
  }
  if (isUploading) {
    return 'uploading';
  }
  return record.failure?.photoId === null ? 'error' : 'queued';
}
