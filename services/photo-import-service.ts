import {AppError} from '../models/app-error';
import type {FormPhoto} from '../models/form-values';
import {MAX_PHOTO_DIMENSION_PX} from '../models/limits';
import type {ServiceDependencies} from './dependencies';
import {runStorageOperation} from './document-storage-service';
import {createThumbnail, getPhotoFileName} from './photo-file-service';
import {readPhotoMetadata} from './photo-metadata-service';

type ImportDependencies = Pick<
  ServiceDependencies,
  'crypto' | 'fileSystem' | 'imageResizer'
>;

const RESIZE_OPTIONS = {maxDimensionPx: MAX_PHOTO_DIMENSION_PX, quality: 85};

/**
 * Re-encodes the picker's temporary file at `uri` into the photo directory, and
 * removes that file, which holds the position, whatever the outcome. Rejects
 * with `invalid_photo` or `storage_failed`. Each call holds a decoded bitmap in
 * memory, so await one before starting the next.
 */
export async function importPhoto(
  dependencies: ImportDependencies,
  uri: string,
): Promise<FormPhoto> {
  const {crypto, fileSystem, imageResizer} = dependencies;
  const id = crypto.randomUUID();
  const temporaryUris = new Set([uri]);
  try {
    const {location, accuracyM, takenAt} = await readPhotoMetadata(
      fileSystem,
      uri,
    );
    const image = await imageResizer
      .resizeImage(uri, RESIZE_OPTIONS)
      .catch((cause: unknown) => {
        throw new AppError(
          'invalid_photo',
          `resizeImage failed for photo ${id}`,
          {cause},
        );
      });
    temporaryUris.add(image.uri);
    await runStorageOperation('moveToPhotoDirectory', () =>
      fileSystem.moveToPhotoDirectory(image.uri, getPhotoFileName(id, 'full')),
    );
    temporaryUris.delete(image.uri);
    // A missing thumbnail is created when it is first shown.
    await createThumbnail(dependencies, id).catch(() => undefined);
    return {
      id,
      width: image.width,
      height: image.height,
      takenAt,
      location: location && {coordinates: location, accuracyM},
    };
  } finally {
    await Promise.allSettled(
      [...temporaryUris].map(temporaryUri =>
        fileSystem.removeTemporaryFile(temporaryUri),
      ),
    );
  }
}
