import type {Database} from 'better-sqlite3';
import {readSchemaVersion} from '../migrations';

/**
 * Runs `operation` in one read transaction, which blocks no writer and sees none
 * of its later commits, then closes `database`.
 */
export async function readSnapshot<Result>(
  database: Database,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    database.exec('BEGIN');
    // The snapshot starts at the transaction's first read.
    readSchemaVersion(database);
    return await operation();
  } finally {
    database.close();
  }
}
