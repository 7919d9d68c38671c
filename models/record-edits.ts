import isEqual from 'fast-deep-equal';
import {AppError} from './app-error';
import {
  type ActiveRecord,
  type DeletedRecord,
  type DeviceRecord,
  listPhotoIds,
  type RecordContent,
} from './device-record';
import type {ObservationInput} from './local-observation';
import {
  copyFields,
  listDifferingPaths,
  pickSharedContent,
  pruneFieldVersions,
} from './record-fields';
import {computeRegionCode} from './region';

export function createRecord(
  input: ObservationInput,
  metadata: Pick<ActiveRecord, 'ownerEmail' | 'sequenceNumber' | 'updatedAt'>,
): ActiveRecord {
  if (input.location === null) {
    throw new AppError(
      'validation_failed',
      `new observation ${input.id} has no location`,
    );
  }
  return {
    id: input.id,
    ...metadata,
    deleted: false,
    content: {
      ...pickSharedContent(input),
      location: input.location,
      locEncrypted: null,
      regionCode: computeRegionCode(input.location),
    },
    hasUnsentChanges: true,
    failure: null,
    mayExistOnServer: false,
    revision: null,
    fieldVersions: {},
    editedFieldPaths: [],
    localPhotoIds: input.photos.map(photo => photo.id),
    remoteKeysByPhotoId: {},
  };
}

/** Keeps the ciphertext of `current` unless `input` has another position. */
function convertInput(
  input: ObservationInput,
  current: RecordContent,
): RecordContent {
  const {location, locEncrypted, regionCode} =
    input.location === null || isEqual(input.location, current.location)
      ? current
      : {
          location: input.location,
          locEncrypted: null,
          regionCode: computeRegionCode(input.location),
        };
  return {...pickSharedContent(input), location, locEncrypted, regionCode};
}

/** Applies the fields in which `input` differs from `initialInput`, or else from the record. */
export function editRecord(
  record: ActiveRecord,
  input: ObservationInput,
  initialInput: ObservationInput | undefined,
  updatedAt: string,
): ActiveRecord {
  const submitted = convertInput(input, record.content);
  const initial = initialInput
    ? convertInput(initialInput, record.content)
    : record.content;
  const content = copyFields(
    record.content,
    submitted,
    listDifferingPaths(initial, submitted),
  );
  const changedPaths = listDifferingPaths(record.content, content);
  if (changedPaths.length === 0) {
    return {...record, failure: null};
  }

  // Until the first attempt there is no other copy to merge with.
  const trackedPaths = record.mayExistOnServer ? changedPaths : [];
  const fieldVersions = {...record.fieldVersions};
  for (const path of trackedPaths) {
    fieldVersions[path] = (fieldVersions[path] ?? 0) + 1;
  }
  const previousPhotoIds = listPhotoIds(record);
  return {
    ...record,
    content,
    updatedAt,
    hasUnsentChanges: true,
    failure: null,
    fieldVersions: pruneFieldVersions(fieldVersions, content),
    editedFieldPaths: [
      ...new Set([...record.editedFieldPaths, ...trackedPaths]),
    ],
    localPhotoIds: content.photos
      .map(photo => photo.id)
      .filter(
        id =>
          record.localPhotoIds.includes(id) || !previousPhotoIds.includes(id),
      ),
  };
}

export function createTombstone(
  {id, sequenceNumber, ownerEmail}: DeviceRecord,
  {hasUnsentChanges}: Pick<DeletedRecord, 'hasUnsentChanges'>,
): DeletedRecord {
  return {
    id,
    sequenceNumber,
    ownerEmail,
    deleted: true,
    hasUnsentChanges,
    failure: null,
  };
}

/** Returns the tombstone to queue, or null if the record never left the device. */
export function deleteRecord(record: DeviceRecord): DeletedRecord | null {
  if (record.deleted) {
    return record;
  }
  return record.mayExistOnServer
    ? createTombstone(record, {hasUnsentChanges: true})
    : null;
}
