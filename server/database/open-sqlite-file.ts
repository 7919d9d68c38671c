import {accessSync, constants, existsSync} from 'node:fs';
import path from 'node:path';
import Sqlite, {type Database} from 'better-sqlite3';

/** Checks the permissions first, because SQLite's error names neither the file nor the cause. */
export function openSqliteFile(
  filePath: string,
  options: Sqlite.Options,
): Database {
  accessSync(
    existsSync(filePath) ? filePath : path.dirname(filePath),
    options.readonly ? constants.R_OK : constants.W_OK,
  );
  return new Sqlite(filePath, options);
}
