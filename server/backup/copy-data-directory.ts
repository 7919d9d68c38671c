import {closeSync, fdatasyncSync, openSync} from 'node:fs';
import path from 'node:path';
import type {Database} from 'better-sqlite3';
import {getDatabasePath, getPhotoPath} from '../data-directory';
import {openAndMigrateDatabase} from '../database/open-database';
import {getStatement} from '../database/statements';
import {countObservations} from '../export/observation-snapshot';
import {copyPhotos} from '../operations/copy-photos';
import {Progress} from '../operations/progress';
import {readSnapshot} from '../operations/read-snapshot';
import {OperatorError} from '../operator-error';
import type {PhotoFile} from '../repositories/photo-repository';

interface CopyResult {
  observationCount: number;
  photoCount: number;
  skippedKeys: string[];
}

const PAGES_PER_STEP = 1000;

/** Outside a read transaction, each commit of the server would restart the copy. */
function copyDatabase(source: Database, targetPath: string): Promise<void> {
  return readSnapshot(source, async () => {
    const pageCount = Number(source.pragma('page_count', {simple: true}));
    const progress = new Progress('Copying the database', pageCount);
    // SQLite would create the file readable by everyone.
    const descriptor = openSync(targetPath, 'wx', 0o600);
    try {
      await source.backup(targetPath, {
        progress({remainingPages}) {
          // One flush of the whole copy would stall the server's commits.
          fdatasyncSync(descriptor);
          progress.update(pageCount - remainingPages);
          return PAGES_PER_STEP;
        },
      });
    } finally {
      closeSync(descriptor);
      progress.stop();
    }
  });
}

/** Marks a photo as not uploaded, so that a phone that has it sends it again. */
function detachPhotoFile(database: Database, remoteKey: string): void {
  getStatement(
    database,
    `UPDATE owners SET stored_byte_count = stored_byte_count - byte_count
     FROM photos JOIN observations ON row_id = observation_row_id
     WHERE remote_key = ? AND owners.owner_id = observations.owner_id`,
  ).run(remoteKey);
  getStatement(
    database,
    'UPDATE photos SET remote_key = NULL, byte_count = 0 WHERE remote_key = ?',
  ).run(remoteKey);
}

/**
 * Copies a snapshot of `source`, which it closes, and the photos that the snapshot
 * refers to. The copy refers to no photo that it lacks, and has no valid token:
 * a phone compares its records with the server's only after a sign-in.
 */
export async function copyDataDirectory(
  source: Database,
  targetDirectory: string,
): Promise<CopyResult> {
  await copyDatabase(source, getDatabasePath(targetDirectory));
  const target = openAndMigrateDatabase(targetDirectory);
  try {
    const checkResult = target.pragma('integrity_check(1)', {simple: true});
    if (checkResult !== 'ok') {
      throw new OperatorError(`"${source.name}" is damaged: ${checkResult}`);
    }
    const photos = getStatement<PhotoFile>(
      target,
      'SELECT remote_key AS remoteKey, byte_count AS byteCount FROM photos WHERE remote_key IS NOT NULL',
    )
      .all()
      .map(file => ({
        ...file,
        targetPath: getPhotoPath(targetDirectory, file.remoteKey),
      }));
    const skippedKeys = await copyPhotos(path.dirname(source.name), photos);
    target.transaction(() => {
      skippedKeys.forEach(remoteKey => detachPhotoFile(target, remoteKey));
      target.exec(
        'DELETE FROM tokens; DELETE FROM reset_codes; DELETE FROM mail_outbox',
      );
    })();
    // A database in WAL mode cannot be opened on read-only storage.
    target.pragma('journal_mode = DELETE');
    return {
      observationCount: countObservations(target),
      photoCount: photos.length - skippedKeys.length,
      skippedKeys,
    };
  } finally {
    target.close();
  }
}
