import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {openSqliteFile} from './database/open-sqlite-file';
import {getSystemErrorCode} from './system-errors';
import {OperatorError} from './operator-error';

export function getDatabasePath(dataDirectory: string): string {
  return path.join(dataDirectory, 'honulog.sqlite');
}

export function getPhotoDirectory(dataDirectory: string): string {
  return path.join(dataDirectory, 'photos');
}

/** Photos are sharded by the first two hexadecimal digits of `remoteKey`. */
export function getPhotoPath(dataDirectory: string, remoteKey: string): string {
  return path.join(
    getPhotoDirectory(dataDirectory),
    remoteKey.slice(0, 2),
    `${remoteKey}.jpg`,
  );
}

/**
 * Creates `dataDirectory` if needed, excludes other servers from it, and returns
 * the function that releases it. The lock is SQLite's file lock, which the
 * operating system releases when the process dies.
 */
export function lockDataDirectory(dataDirectory: string): () => void {
  mkdirSync(dataDirectory, {recursive: true, mode: 0o700});
  const lock = openSqliteFile(path.join(dataDirectory, 'server.lock'), {
    timeout: 0,
  });
  try {
    lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    throw getSystemErrorCode(error) === 'SQLITE_BUSY'
      ? new OperatorError(
          `DATA_DIR "${dataDirectory}" is in use by a running server`,
        )
      : error;
  }
  return () => lock.close();
}
