import {ApiError} from '../../models/api-errors';
import type {PhotoFields} from '../../models/observation-api';
import type {ServerContext} from '../context';
import {sanitizePhoto} from '../photos/sanitize-photo';
import {updateChangeNumber} from '../repositories/observation-repository';
import {
  attachPhotoFile,
  findPhotoOwnerId,
} from '../repositories/photo-repository';
import {getSystemErrorCode} from '../system-errors';
import {requireObservation} from './observation-service';
import {allocateChange} from './quota-service';
import {commitAsUser, type Session} from './session-service';

function requireListedPhoto(
  context: ServerContext,
  session: Session,
  {id, observationId}: PhotoFields,
): {rowId: number; remoteKey: string | null} {
  const {rowId, observation} = requireObservation(
    context,
    session,
    observationId,
  );
  const photo = observation.photos.find(candidate => candidate.id === id);
  if (!photo) {
    throw new ApiError(
      'photo_not_listed',
      "id is not in the observation's photos",
    );
  }
  return {rowId, remoteKey: photo.remoteKey};
}

/**
 * Stores a photo that its observation lists; a repeat returns the stored key.
 * The observation moves to the end of the change order, so that other devices
 * learn the key, but keeps its revision, so that no edit conflicts.
 */
export async function uploadPhoto(
  context: ServerContext,
  session: Session,
  fields: PhotoFields,
  file: Buffer,
): Promise<{remoteKey: string; isCreated: boolean}> {
  const {database, photoStore} = context;
  const storedKey = requireListedPhoto(context, session, fields).remoteKey;
  if (storedKey) {
    return {remoteKey: storedKey, isCreated: false};
  }
  const content = await sanitizePhoto(file);
  let isCreated = false;
  const remoteKey = await photoStore.storePhoto(content, newKey =>
    commitAsUser(context, session, () => {
      // An edit, a deletion or a repeat can commit while the file is written.
      const photo = requireListedPhoto(context, session, fields);
      if (photo.remoteKey) {
        return photo.remoteKey;
      }
      const change = allocateChange(context, session.ownerId, content.length);
      attachPhotoFile(database, photo.rowId, fields.id, {
        remoteKey: newKey,
        byteCount: content.length,
      });
      updateChangeNumber(database, change, photo.rowId);
      isCreated = true;
      return newKey;
    }),
  );
  return {remoteKey, isCreated};
}

function rejectUnknownPhoto(): never {
  throw new ApiError('not_found', 'The user has no photo with this remoteKey');
}

export async function downloadPhoto(
  {database, photoStore}: ServerContext,
  {ownerId}: Session,
  remoteKey: string,
): Promise<Buffer> {
  if (!findPhotoOwnerId(database, remoteKey)?.equals(ownerId)) {
    rejectUnknownPhoto();
  }
  try {
    return await photoStore.readPhoto(remoteKey);
  } catch (error) {
    if (getSystemErrorCode(error) === 'ENOENT') {
      rejectUnknownPhoto();
    }
    throw error;
  }
}
