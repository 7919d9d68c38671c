import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {setImmediate} from 'node:timers/promises';
import {getPhotoPath} from '../data-directory';
import {openExistingDatabase} from '../database/open-database';
import {
  findPhotoOwnerId,
  type PhotoFile,
} from '../repositories/photo-repository';
import {getSystemErrorCode} from '../system-errors';
import {Progress} from './progress';

export interface PhotoCopy extends PhotoFile {
  targetPath: string;
}

function readFileIfExists(filePath: string): Buffer | undefined {
  try {
    return readFileSync(filePath);
  } catch (error) {
    if (getSystemErrorCode(error) === 'ENOENT') {
      return undefined;
    }
    throw error;
  }
}

/** Returns the keys of the skipped photos, whose file is absent or has another size. */
export async function copyPhotos(
  sourceDirectory: string,
  photos: PhotoCopy[],
): Promise<string[]> {
  const skippedKeys: string[] = [];
  const progress = new Progress('Copying photos', photos.length);
  try {
    for (const {remoteKey, byteCount, targetPath} of photos) {
      const content = readFileIfExists(
        getPhotoPath(sourceDirectory, remoteKey),
      );
      if (content?.length === byteCount) {
        mkdirSync(path.dirname(targetPath), {recursive: true, mode: 0o700});
        writeFileSync(targetPath, content, {mode: 0o600, flush: true});
      } else {
        skippedKeys.push(remoteKey);
      }
      progress.advance();
      // Signals are handled only here, so no write is in flight during a rollback.
      await setImmediate();
    }
  } finally {
    progress.stop();
  }
  return skippedKeys;
}

/** Drops the keys of the photos that the server has deleted since the snapshot. */
export function selectReferencedKeys(
  dataDirectory: string,
  remoteKeys: string[],
): string[] {
  const database = openExistingDatabase(dataDirectory, {readonly: true});
  try {
    return remoteKeys.filter(key => findPhotoOwnerId(database, key));
  } finally {
    database.close();
  }
}

export function describeSkippedPhotos(
  sourceDirectory: string,
  remoteKeys: string[],
): string[] {
  return remoteKeys.map(
    key =>
      `"${getPhotoPath(sourceDirectory, key)}" is missing or truncated, and was not copied`,
  );
}
