import type {Database} from 'better-sqlite3';
import type {PhotoReference} from '../../models/observation';
import {getStatement} from '../database/statements';

export interface PhotoFile {
  remoteKey: string;
  byteCount: number;
}

/** Stores the photos that an observation lists. A known id keeps its file. */
export function upsertPhotos(
  database: Database,
  observationRowId: number,
  photos: PhotoReference[],
): void {
  photos.forEach(({id, width, height}, sortIndex) =>
    getStatement(
      database,
      `INSERT INTO photos (observation_row_id, id, sort_index, width, height)
       VALUES (?, ?, ?, ?, ?) ON CONFLICT DO UPDATE
       SET sort_index = excluded.sort_index, width = excluded.width, height = excluded.height`,
    ).run(observationRowId, id, sortIndex, width, height),
  );
}

/** Deletes an observation's photos except `retainedPhotos`, and returns their files. */
export function deletePhotos(
  database: Database,
  observationRowId: number,
  retainedPhotos: PhotoReference[] = [],
): PhotoFile[] {
  return getStatement<PhotoFile | {remoteKey: null}>(
    database,
    `DELETE FROM photos
     WHERE observation_row_id = ? AND id NOT IN (SELECT value FROM json_each(?))
     RETURNING remote_key AS remoteKey, byte_count AS byteCount`,
  )
    .all(
      observationRowId,
      JSON.stringify(retainedPhotos.map(photo => photo.id)),
    )
    .filter(row => row.remoteKey !== null);
}

export function attachPhotoFile(
  database: Database,
  observationRowId: number,
  photoId: string,
  file: PhotoFile,
): void {
  getStatement(
    database,
    'UPDATE photos SET remote_key = ?, byte_count = ? WHERE observation_row_id = ? AND id = ?',
  ).run(file.remoteKey, file.byteCount, observationRowId, photoId);
}

/** Lists an observation's uploaded photos. */
export function listPhotoFiles(
  database: Database,
  observationId: string,
): (PhotoFile & {sortIndex: number})[] {
  return getStatement<PhotoFile & {sortIndex: number}>(
    database,
    `SELECT sort_index AS sortIndex, remote_key AS remoteKey, byte_count AS byteCount
     FROM photos JOIN observations ON row_id = observation_row_id
     WHERE observations.id = ? AND remote_key IS NOT NULL`,
  ).all(observationId);
}

export function findPhotoOwnerId(
  database: Database,
  remoteKey: string,
): Buffer | undefined {
  return getStatement<Buffer>(
    database,
    'SELECT owner_id FROM photos JOIN observations ON row_id = observation_row_id WHERE remote_key = ?',
  )
    .pluck()
    .get(remoteKey);
}
