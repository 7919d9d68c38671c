import type {Database} from 'better-sqlite3';
import {OperatorError} from '../operator-error';
import {INITIAL_SCHEMA} from './0001-initial-schema';

/** Append only: the entry at index N takes a database from version N to N + 1. */
const MIGRATIONS = [INITIAL_SCHEMA];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Returns the schema version. Throws if a newer release wrote the database. */
export function readSchemaVersion(database: Database): number {
  const version = Number(database.pragma('user_version', {simple: true}));
  if (version > SCHEMA_VERSION) {
    throw new OperatorError(
      `"${database.name}" has schema version ${version}, but this release supports up to ${SCHEMA_VERSION}; install a newer release`,
    );
  }
  return version;
}

/** Applies the missing migrations in one transaction. */
export function migrateDatabase(database: Database): void {
  const pendingMigrations = MIGRATIONS.slice(readSchemaVersion(database));
  if (pendingMigrations.length > 0) {
    database
      .transaction(() => {
        pendingMigrations.forEach(migration => database.exec(migration));
        database.pragma(`user_version = ${SCHEMA_VERSION}`);
      })
      .immediate();
  }
}
