import type {Database} from 'better-sqlite3';
import {getStatement} from '../database/statements';

interface OwnerCounters {
  /** Orders one owner's changes; the cursor of `GET /observations`. */
  changeNumber: number;
  storedByteCount: number;
}

export function findOwnerCounters(
  database: Database,
  ownerId: Buffer,
): OwnerCounters | undefined {
  return getStatement<OwnerCounters>(
    database,
    `SELECT last_change_number AS changeNumber, stored_byte_count AS storedByteCount
     FROM owners WHERE owner_id = ?`,
  ).get(ownerId);
}

/** Allocates the owner's next change number, and adds `byteCountDelta` to their usage. */
export function advanceOwnerCounters(
  database: Database,
  ownerId: Buffer,
  byteCountDelta: number,
): OwnerCounters {
  const previous = findOwnerCounters(database, ownerId);
  const changeNumber = (previous?.changeNumber ?? 0) + 1;
  const storedByteCount = (previous?.storedByteCount ?? 0) + byteCountDelta;
  getStatement(
    database,
    previous
      ? 'UPDATE owners SET last_change_number = ?, stored_byte_count = ? WHERE owner_id = ?'
      : 'INSERT INTO owners (last_change_number, stored_byte_count, owner_id) VALUES (?, ?, ?)',
  ).run(changeNumber, storedByteCount, ownerId);
  return {changeNumber, storedByteCount};
}

export function markOwnerDeleted(database: Database, ownerId: Buffer): void {
  getStatement(
    database,
    'UPDATE owners SET deleted = 1 WHERE owner_id = ?',
  ).run(ownerId);
}

/** Lists the owners whose account is deleted and whose records are not yet purged. */
export function listDeletedOwnerIds(database: Database): Buffer[] {
  return getStatement<Buffer>(
    database,
    'SELECT owner_id FROM owners WHERE deleted',
  )
    .pluck()
    .all();
}

export function deleteOwner(database: Database, ownerId: Buffer): void {
  getStatement(database, 'DELETE FROM owners WHERE owner_id = ?').run(ownerId);
}
