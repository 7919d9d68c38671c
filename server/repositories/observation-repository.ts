import type {Database} from 'better-sqlite3';
import type {
  ObservationPayload,
  StoredObservation,
  Tombstone,
} from '../../models/observation-api';
import {getStatement} from '../database/statements';
import {insertObservationDocument} from './document-repository';

/** The owner of a write, and its index in that owner's order of changes. */
export interface Change {
  ownerId: Buffer;
  changeNumber: number;
}

/** `item` is the only part that may leave the server. */
export interface ObservationRecord extends Change {
  rowId: number;
  item: StoredObservation | Tombstone;
}

interface ObservationRow extends Change {
  rowId: number;
  id: string;
  revision: number | null;
  /** Null in a tombstone. */
  contentJson: string | null;
  photosJson: string;
}

const SELECT_OBSERVATION = `
  SELECT row_id AS rowId, owner_id AS ownerId, change_number AS changeNumber,
    id, revision, json AS contentJson,
    (SELECT json_group_array(
        json_object('id', photos.id, 'width', width, 'height', height, 'remoteKey', remote_key)
        ORDER BY sort_index)
      FROM photos WHERE observation_row_id = row_id) AS photosJson
  FROM observations LEFT JOIN observation_documents USING (document_id)`;
const SELECT_BY_ID = `${SELECT_OBSERVATION} WHERE id = ?`;
const SELECT_CHANGES = `${SELECT_OBSERVATION}
  WHERE owner_id = ? AND change_number > ? AND (? OR NOT deleted)
  ORDER BY change_number LIMIT ?`;

/** `id` and `photos` have their own columns. */
function insertContent(
  database: Database,
  payload: ObservationPayload,
): number {
  return insertObservationDocument(database, {
    ...payload,
    id: undefined,
    photos: undefined,
  });
}

function mapObservationRow(row: ObservationRow): ObservationRecord {
  const {rowId, ownerId, changeNumber, id, revision, contentJson} = row;
  const item: ObservationRecord['item'] =
    contentJson === null
      ? {id, deleted: true}
      : {
          id,
          ...JSON.parse(contentJson),
          photos: JSON.parse(row.photosJson),
          revision,
          deleted: false,
        };
  return {rowId, ownerId, changeNumber, item};
}

export function findObservationRecord(
  database: Database,
  id: string,
): ObservationRecord | undefined {
  const row = getStatement<ObservationRow>(database, SELECT_BY_ID).get(id);
  return row && mapObservationRow(row);
}

/** Lists the owner's records that changed after `cursor`, in order of change. */
export function listChangedRecords(
  database: Database,
  cursor: Change,
  {includeDeleted, limit}: {includeDeleted: boolean; limit: number},
): ObservationRecord[] {
  return getStatement<ObservationRow>(database, SELECT_CHANGES)
    .all(cursor.ownerId, cursor.changeNumber, Number(includeDeleted), limit)
    .map(mapObservationRow);
}

/** Stores revision 1, and returns its row id. */
export function insertObservation(
  database: Database,
  change: Change,
  payload: ObservationPayload,
): number {
  const {lastInsertRowid} = getStatement(
    database,
    `INSERT INTO observations (id, owner_id, change_number, deleted, revision, document_id)
     VALUES (?, ?, ?, 0, 1, ?)`,
  ).run(
    payload.id,
    change.ownerId,
    change.changeNumber,
    insertContent(database, payload),
  );
  return Number(lastInsertRowid);
}

export function updateObservation(
  database: Database,
  change: Change,
  payload: ObservationPayload,
): void {
  getStatement(
    database,
    'UPDATE observations SET change_number = ?, revision = revision + 1, document_id = ? WHERE id = ?',
  ).run(change.changeNumber, insertContent(database, payload), payload.id);
}

export function insertTombstone(
  database: Database,
  change: Change,
  id: string,
): void {
  getStatement(
    database,
    'INSERT INTO observations (id, owner_id, change_number, deleted) VALUES (?, ?, ?, 1)',
  ).run(id, change.ownerId, change.changeNumber);
}

export function listOwnerRowIds(
  database: Database,
  ownerId: Buffer,
  limit: number,
): number[] {
  return getStatement<number>(
    database,
    'SELECT row_id FROM observations WHERE owner_id = ? LIMIT ?',
  )
    .pluck()
    .all(ownerId, limit);
}

export function deleteObservationRow(database: Database, rowId: number): void {
  getStatement(database, 'DELETE FROM observations WHERE row_id = ?').run(
    rowId,
  );
}

export function updateChangeNumber(
  database: Database,
  change: Change,
  rowId: number,
): void {
  getStatement(
    database,
    'UPDATE observations SET change_number = ? WHERE row_id = ?',
  ).run(change.changeNumber, rowId);
}
