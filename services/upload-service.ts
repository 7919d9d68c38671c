import {AppError, type AppErrorCode, getErrorCode} from '../models/app-error';
import type {ActiveRecord, DeviceRecord} from '../models/device-record';
import {buildObservationPayload} from '../models/observation-payload';
import type {SyncEvent} from '../models/sync-rules';
import {getErrorDetails} from './backend-errors';
import type {Backend} from './backend-service';
import type {ServiceDependencies} from './dependencies';
import {runStorageOperation} from './document-storage-service';
import {encryptLocation} from './encryption-service';
import type {ObservationStorage} from './observation-storage-service';
import {getPhotoFileName} from './photo-file-service';

export interface UploadContext {
  dependencies: ServiceDependencies;
  records: ObservationStorage;
  backend: Backend;
}

/** Bounds the requests for one record when every response is a conflict. */
const MAX_ATTEMPT_COUNT = 5;

const DEVICE_REFUSAL_CODES: AppErrorCode[] = [
  'plaintext_coordinates',
  'too_many_photos',
  'photo_missing',
];

/** True if the upload cannot succeed until the user or an admin changes something. */
export function isUploadRefusal(error: unknown): boolean {
  return (
    getErrorDetails(error).isRefusal ??
    DEVICE_REFUSAL_CODES.includes(getErrorCode(error))
  );
}

/** Stores the ciphertext, if the record lacks one, so that every attempt sends the same. */
export async function prepareRecord(
  {dependencies, records}: UploadContext,
  id: string,
): Promise<void> {
  const record = records.getRecord(id);
  if (!record || record.deleted) {
    return;
  }
  const {location, locEncrypted} = record.content;
  if (locEncrypted === null && location !== null) {
    await records.applyEvent([id], {
      type: 'location_encrypted',
      location,
      locEncrypted: await encryptLocation(dependencies, id, location),
    });
  }
}

async function sendContent(
  backend: Backend,
  record: ActiveRecord,
): Promise<SyncEvent | null> {
  const {locEncrypted} = record.content;
  if (locEncrypted === null) {
    // The position was edited while it was being encrypted.
    return null;
  }
  const {stored, isWritten} = await backend.writeObservation(
    buildObservationPayload(record, locEncrypted),
    record.revision,
  );
  return isWritten
    ? {type: 'write_confirmed', stored, sentVersions: record.fieldVersions}
    : {type: 'server_copy_received', stored};
}

/** Returns the event that a refusal implies, or null if it is a failure. */
function interpretRefusal(
  error: unknown,
  record: DeviceRecord,
): SyncEvent | null {
  const code = getErrorCode(error);
  const {observation} = getErrorDetails(error);
  if (
    code === 'observation_deleted' ||
    (code === 'not_found' && record.deleted)
  ) {
    return {type: 'tombstone_received'};
  }
  if (code === 'not_found' && !record.deleted && record.revision !== null) {
    return {type: 'server_copy_missing'};
  }
  return observation?.id === record.id
    ? {type: 'server_copy_received', stored: observation}
    : null;
}

async function sendRecord(
  {backend, records}: UploadContext,
  record: DeviceRecord,
): Promise<SyncEvent | null> {
  try {
    if (!record.deleted) {
      return await sendContent(backend, record);
    }
    await backend.deleteObservation(record.id);
    return {type: 'tombstone_received'};
  } catch (error) {
    const event = interpretRefusal(error, record);
    // A refusal says nothing about content that was edited during the request.
    const isObsolete =
      isUploadRefusal(error) && records.getRecord(record.id) !== record;
    if (!event && !isObsolete) {
      throw error;
    }
    return event;
  }
}

/** Sends a record or its deletion until the server has confirmed its latest state. */
export async function uploadRecord(
  context: UploadContext,
  id: string,
): Promise<void> {
  const {records} = context;
  let attemptCount = 0;
  for (;;) {
    await prepareRecord(context, id);
    const record = records.getRecord(id);
    if (!record?.hasUnsentChanges) {
      return;
    }
    if (attemptCount === MAX_ATTEMPT_COUNT) {
      throw new AppError(
        'revision_conflict',
        `observation ${id} is unconfirmed after ${MAX_ATTEMPT_COUNT} requests`,
      );
    }
    const event = await sendRecord(context, record);
    attemptCount = records.getRecord(id) === record ? attemptCount + 1 : 0;
    if (event) {
      await records.applyEvent([id], event);
    }
  }
}

export async function uploadPhoto(
  {dependencies: {fileSystem}, records, backend}: UploadContext,
  observationId: string,
  photoId: string,
): Promise<void> {
  const fileName = getPhotoFileName(photoId, 'full');
  const uri = await runStorageOperation('getPhotoUri', () =>
    fileSystem.getPhotoUri(fileName),
  );
  if (uri === null) {
    throw new AppError('photo_missing', `photo ${photoId} has no file`);
  }
  const formData = new FormData();
  formData.append('id', photoId);
  formData.append('observationId', observationId);
  await runStorageOperation('appendPhotoFile', () =>
    fileSystem.appendPhotoFile(formData, 'file', fileName),
  );

  try {
    const {remoteKey} = await backend.uploadPhoto(photoId, formData);
    await records.applyEvent([observationId], {
      type: 'photo_uploaded',
      photoId,
      remoteKey,
    });
  } catch (error) {
    const code = getErrorCode(error);
    if (
      !['not_found', 'observation_deleted', 'photo_not_listed'].includes(code)
    ) {
      throw error;
    }
    // The server's copy is not the one that the device knows. A POST returns it,
    // and the merge then shows whether the photo is still to be sent.
    await records.applyEvent([observationId], {type: 'server_copy_missing'});
    throw new AppError(code, `the server does not list photo ${photoId}`);
  }
}
