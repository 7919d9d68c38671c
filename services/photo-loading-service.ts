import {AppError} from '../models/app-error';
import type {ServiceDependencies} from './dependencies';
import {runStorageOperation} from './document-storage-service';
import type {ObservationStorage} from './observation-storage-service';
import {
  createThumbnail,
  getPhotoFileName,
  type PhotoSize,
} from './photo-file-service';
import type {SessionManager} from './session-service';

type LoadPhotoUri = (
  observationId: string,
  photoId: string,
  size: PhotoSize,
) => Promise<string>;

/** Returns a function that finds a photo's file, downloading or resizing it on demand. */
export function createPhotoLoader(
  dependencies: ServiceDependencies,
  records: ObservationStorage,
  sessions: SessionManager,
): LoadPhotoUri {
  const {fileSystem} = dependencies;
  const activeLoadsByFileName = new Map<string, Promise<string>>();

  async function downloadPhoto(
    observationId: string,
    photoId: string,
  ): Promise<void> {
    const record = records.getRecord(observationId);
    const remoteKey =
      record?.deleted === false && record.ownerEmail === sessions.currentEmail
        ? record.remoteKeysByPhotoId[photoId]
        : undefined;
    if (remoteKey === undefined) {
      return;
    }
    const bytes = await sessions
      .requireSession()
      .backend.downloadPhoto(remoteKey);
    if (records.isPhotoListed(photoId)) {
      await runStorageOperation('writePhotoFile', () =>
        fileSystem.writePhotoFile(getPhotoFileName(photoId, 'full'), bytes),
      );
      await records.applyEvent([observationId], {
        type: 'photo_downloaded',
        photoId,
      });
    }
  }

  const findOrCreateFile: LoadPhotoUri = async (
    observationId,
    photoId,
    size,
  ) => {
    const findUri = (): Promise<string | null> =>
      runStorageOperation('getPhotoUri', () =>
        fileSystem.getPhotoUri(getPhotoFileName(photoId, size)),
      );
    const existingUri = await findUri();
    if (existingUri !== null) {
      return existingUri;
    }
    if (size === 'full') {
      await downloadPhoto(observationId, photoId);
    } else {
      await loadPhotoUri(observationId, photoId, 'full');
      await runStorageOperation('createThumbnail', () =>
        createThumbnail(dependencies, photoId),
      );
    }
    const uri = await findUri();
    if (uri === null) {
      throw new AppError(
        'photo_missing',
        `photo ${photoId} has neither a file nor a remoteKey`,
      );
    }
    return uri;
  };

  const loadPhotoUri: LoadPhotoUri = (observationId, photoId, size) => {
    const fileName = getPhotoFileName(photoId, size);
    const load =
      activeLoadsByFileName.get(fileName) ??
      findOrCreateFile(observationId, photoId, size).finally(() =>
        activeLoadsByFileName.delete(fileName),
      );
    activeLoadsByFileName.set(fileName, load);
    return load;
  };

  return loadPhotoUri;
}
