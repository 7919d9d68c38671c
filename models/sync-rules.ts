import isEqual from 'fast-deep-equal';
import {
  type ActiveRecord,
  type DeletedRecord,
  type DeviceRecord,
  listPhotoIds,
  listUnsentPhotoIds,
} from './device-record';
import type {FieldVersions} from './field-versions';
import type {SyncFailure} from './local-observation';
import type {Coordinates} from './location';
import type {StoredObservation} from './observation-api';
import {createTombstone} from './record-edits';
import {mergeStoredObservation} from './record-merge';

export type SyncEvent =
  | {type: 'location_encrypted'; location: Coordinates; locEncrypted: string}
  /** The server wrote a request that carried `sentVersions`. */
  | {
      type: 'write_confirmed';
      stored: StoredObservation;
      sentVersions: FieldVersions;
    }
  /** From the list, a 409, or a POST with a known id. */
  | {type: 'server_copy_received'; stored: StoredObservation}
  | {type: 'server_copy_missing'}
  | {type: 'tombstone_received'}
  | {type: 'photo_uploaded'; photoId: string; remoteKey: string}
  | {type: 'photo_downloaded'; photoId: string}
  | {type: 'attempt_failed'; failure: SyncFailure}
  | {type: 'retry_requested'};

const INITIAL_BACKOFF_DELAYS_MS = [30_000, 120_000];
const MAX_BACKOFF_DELAY_MS = 600_000;

/** `failureCount` counts consecutive failures, from 1. */
export function getBackoffDelayMs(failureCount: number): number {
  return INITIAL_BACKOFF_DELAYS_MS[failureCount - 1] ?? MAX_BACKOFF_DELAY_MS;
}

function applyToActiveRecord(
  record: ActiveRecord,
  event: SyncEvent,
): DeviceRecord {
  switch (event.type) {
    case 'location_encrypted':
      return record.content.locEncrypted === null &&
        isEqual(record.content.location, event.location)
        ? {
            ...record,
            content: {...record.content, locEncrypted: event.locEncrypted},
            mayExistOnServer: true,
          }
        : record;
    case 'write_confirmed': {
      const editedFieldPaths = record.editedFieldPaths.filter(
        path => record.fieldVersions[path] !== event.sentVersions[path],
      );
      return mergeStoredObservation(
        {...record, editedFieldPaths},
        event.stored,
      );
    }
    case 'server_copy_received':
      return mergeStoredObservation(record, event.stored);
    case 'server_copy_missing':
      return {
        ...record,
        hasUnsentChanges: true,
        revision: null,
        remoteKeysByPhotoId: {},
      };
    case 'tombstone_received':
      return createTombstone(record, {hasUnsentChanges: false});
    case 'photo_uploaded':
      return {
        ...record,
        remoteKeysByPhotoId: {
          ...record.remoteKeysByPhotoId,
          [event.photoId]: event.remoteKey,
        },
      };
    case 'photo_downloaded':
      return {
        ...record,
        localPhotoIds: listPhotoIds(record).filter(
          id => id === event.photoId || record.localPhotoIds.includes(id),
        ),
      };
    case 'attempt_failed':
      return {...record, failure: event.failure};
    case 'retry_requested':
      return {...record, failure: null};
  }
}

function applyToDeletedRecord(
  record: DeletedRecord,
  event: SyncEvent,
): DeletedRecord {
  switch (event.type) {
    case 'server_copy_received':
    case 'server_copy_missing':
      return {...record, hasUnsentChanges: true};
    case 'tombstone_received':
      return {...record, hasUnsentChanges: false};
    case 'attempt_failed':
      return {...record, failure: event.failure};
    default:
      return record;
  }
}

/** A failure is obsolete once the record or photo that failed needs no upload. */
function removeObsoleteFailure(record: DeviceRecord): DeviceRecord {
  if (record.failure === null) {
    return record;
  }
  const {photoId} = record.failure;
  const isUnsent =
    photoId === null
      ? record.hasUnsentChanges
      : listUnsentPhotoIds(record).includes(photoId);
  return isUnsent ? record : {...record, failure: null};
}

export function applySyncEvent(
  record: DeviceRecord,
  event: SyncEvent,
): DeviceRecord {
  return removeObsoleteFailure(
    record.deleted
      ? applyToDeletedRecord(record, event)
      : applyToActiveRecord(record, event),
  );
}

/** A refused record or photo is not retried automatically. */
export function isRecordRefused(record: DeviceRecord): boolean {
  return record.failure?.retryAtMs === null;
}

/** Returns what the queue may send now. A failed photo never delays its record. */
export function getDueUpload(
  record: DeviceRecord,
  isBackingOff: boolean,
): 'record' | 'photos' | null {
  const isBlocked =
    isRecordRefused(record) || (record.failure !== null && isBackingOff);
  if (record.hasUnsentChanges) {
    return isBlocked && record.failure?.photoId === null ? null : 'record';
  }
  return !isBlocked && listUnsentPhotoIds(record).length > 0 ? 'photos' : null;
}
