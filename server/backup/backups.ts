import {statSync} from 'node:fs';
import {getDatabasePath, lockDataDirectory} from '../data-directory';
import {openExistingDatabase} from '../database/open-database';
import {openSqliteFile} from '../database/open-sqlite-file';
import {writeOutputDirectory} from '../operations/atomic-output';
import {
  describeSkippedPhotos,
  selectReferencedKeys,
} from '../operations/copy-photos';
import {OperatorError} from '../operator-error';
import {getSystemErrorCode} from '../system-errors';
import {copyDataDirectory} from './copy-data-directory';

interface BackupResult {
  observationCount: number;
  photoCount: number;
  warnings: string[];
}

/** Safe beside a running server. A backup has the layout of a data directory. */
export function createBackup(
  dataDirectory: string,
  backupDirectory: string,
): Promise<BackupResult> {
  return writeOutputDirectory(backupDirectory, async stagingDirectory => {
    const {skippedKeys, ...counts} = await copyDataDirectory(
      openExistingDatabase(dataDirectory, {readonly: true}),
      stagingDirectory,
    );
    const missingKeys = selectReferencedKeys(dataDirectory, skippedKeys);
    return {
      ...counts,
      warnings: describeSkippedPhotos(dataDirectory, missingKeys),
    };
  });
}

/** Fills a new or empty `dataDirectory`, migrating a backup of an earlier release. */
export async function restoreBackup(
  backupDirectory: string,
  dataDirectory: string,
): Promise<BackupResult> {
  const databasePath = getDatabasePath(backupDirectory);
  if (!statSync(databasePath, {throwIfNoEntry: false})?.size) {
    throw new OperatorError(
      `--input-directory is not a backup: "${databasePath}" is missing or empty`,
    );
  }
  let releaseLock: (() => void) | undefined;
  try {
    const {skippedKeys, ...counts} = await writeOutputDirectory(
      dataDirectory,
      stagingDirectory => {
        // Keeps a server from creating an empty database during the copy.
        releaseLock = lockDataDirectory(dataDirectory);
        return copyDataDirectory(
          openSqliteFile(databasePath, {readonly: true}),
          stagingDirectory,
        );
      },
    );
    return {
      ...counts,
      warnings: describeSkippedPhotos(backupDirectory, skippedKeys),
    };
  } catch (error) {
    throw /^SQLITE_(?:CORRUPT|NOTADB)/.test(getSystemErrorCode(error))
      ? new OperatorError(`"${databasePath}" is damaged: ${String(error)}`)
      : error;
  } finally {
    releaseLock?.();
  }
}
