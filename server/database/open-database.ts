import {existsSync, statSync, writeFileSync} from 'node:fs';
import type {Database, Options} from 'better-sqlite3';
import {getDatabasePath, getPhotoDirectory} from '../data-directory';
import {
  migrateDatabase,
  readSchemaVersion,
  SCHEMA_VERSION,
} from '../migrations';
import {OperatorError} from '../operator-error';
import {openSqliteFile} from './open-sqlite-file';

const WRITER_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA wal_autocheckpoint = 4000;
`;

function openConnection(
  databasePath: string,
  options: Options,
  initializeConnection: (database: Database) => void,
): Database {
  const database = openSqliteFile(databasePath, {
    ...options,
    fileMustExist: true,
  });
  try {
    if (!options.readonly) {
      database.exec(WRITER_PRAGMAS);
    }
    initializeConnection(database);
    return database;
  } catch (error) {
    database.close();
    throw error;
  }
}

/** Creates or migrates the database. The caller holds the lock on `dataDirectory`. */
export function openAndMigrateDatabase(dataDirectory: string): Database {
  const databasePath = getDatabasePath(dataDirectory);
  if (!existsSync(databasePath)) {
    // SQLite gives the WAL and shared-memory files the mode of this file.
    writeFileSync(databasePath, '', {mode: 0o600, flag: 'wx'});
  }
  return openConnection(databasePath, {}, database => {
    // Against an empty database, every photo would be removed as an orphan.
    if (
      readSchemaVersion(database) === 0 &&
      existsSync(getPhotoDirectory(dataDirectory))
    ) {
      throw new OperatorError(
        `DATA_DIR has a photos directory, but "${databasePath}" is missing or empty; restore the database or use an empty directory`,
      );
    }
    migrateDatabase(database);
  });
}

/** Opens the database for a command, which may run beside the server. */
export function openExistingDatabase(
  dataDirectory: string,
  options: {readonly: boolean},
): Database {
  const databasePath = getDatabasePath(dataDirectory);
  // Unlike existsSync, this throws if the directory cannot be read.
  if (!statSync(databasePath, {throwIfNoEntry: false})) {
    throw new OperatorError(
      `DATA_DIR "${dataDirectory}" has no database; check the path, or start the server once`,
    );
  }
  return openConnection(databasePath, options, database => {
    const version = readSchemaVersion(database);
    if (version < SCHEMA_VERSION) {
      throw new OperatorError(
        `"${databasePath}" has schema version ${version}; start the server once to migrate it to version ${SCHEMA_VERSION}`,
      );
    }
  });
}
