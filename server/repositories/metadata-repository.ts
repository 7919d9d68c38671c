import type {Database} from 'better-sqlite3';
import {getStatement} from '../database/statements';

/** Returns the value stored under `name`, storing `initialValue` if there is none. */
export function getOrInsertMetadata(
  database: Database,
  name: string,
  initialValue: string,
): string {
  const row = getStatement<{value: string}>(
    database,
    'SELECT value FROM metadata WHERE name = ?',
  ).get(name);
  if (!row) {
    getStatement(database, 'INSERT INTO metadata VALUES (?, ?)').run(
      name,
      initialValue,
    );
  }
  return row?.value ?? initialValue;
}
