import {AppError} from '../models/app-error';
import type {ServiceDependencies} from './dependencies';

export type PhotoSize = 'thumbnail' | 'full';

type FileDependencies = Pick<ServiceDependencies, 'fileSystem'>;

const THUMBNAIL_OPTIONS = {maxDimensionPx: 400, quality: 75};
const FILE_NAME_PATTERN = /^([0-9a-f-]{36})(?:\.thumbnail)?\.jpg$/;

export function getPhotoFileName(photoId: string, size: PhotoSize): string {
  return size === 'full' ? `${photoId}.jpg` : `${photoId}.thumbnail.jpg`;
}

/** The inverse of `getPhotoFileName`; null for any other file name. */
export function parsePhotoId(fileName: string): string | null {
  return FILE_NAME_PATTERN.exec(fileName)?.[1] ?? null;
}

/** Writes the thumbnail of a photo whose full-size file is in the photo directory. */
export async function createThumbnail(
  {
    fileSystem,
    imageResizer,
  }: Pick<ServiceDependencies, 'fileSystem' | 'imageResizer'>,
  photoId: string,
): Promise<void> {
  const uri = await fileSystem.getPhotoUri(getPhotoFileName(photoId, 'full'));
  if (uri === null) {
    throw new AppError('photo_missing', `photo ${photoId} has no file`);
  }
  const thumbnail = await imageResizer.resizeImage(uri, THUMBNAIL_OPTIONS);
  await fileSystem.moveToPhotoDirectory(
    thumbnail.uri,
    getPhotoFileName(photoId, 'thumbnail'),
  );
}

/**
 * Removes both files of each photo. Never rejects: the sweep at the next launch
 * removes what is left.
 */
export async function removePhotoFiles(
  {fileSystem}: FileDependencies,
  photoIds: Iterable<string>,
): Promise<void> {
  for (const photoId of photoIds) {
    await Promise.allSettled([
      fileSystem.removePhotoFile(getPhotoFileName(photoId, 'thumbnail')),
      fileSystem.removePhotoFile(getPhotoFileName(photoId, 'full')),
    ]);
  }
}
