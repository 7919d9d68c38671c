import {execFileSync} from 'node:child_process';
import {readdirSync, statSync} from 'node:fs';
import path from 'node:path';
import {getPhotoDirectory} from '../../server/data-directory';
import type {TestServer} from '../support/test-server';

const DATASET_TABLES = [
  'owners',
  'observations',
  'observation_documents',
  'photos',
];

function listFiles(directory: string): string[] {
  return readdirSync(directory, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
}

export function listPhotoFileKeys(dataDirectory: string): string[] {
  return listFiles(getPhotoDirectory(dataDirectory)).map(filePath =>
    path.basename(filePath, '.jpg'),
  );
}

/**
 * Concatenates every file. A child process reads them, because closing a file in
 * this process would release the POSIX locks that its SQLite connections hold.
 */
export function readAllBytes(dataDirectory: string): Buffer {
  const script =
    'process.argv.slice(1).forEach(file => process.stdout.write(fs.readFileSync(file)))';
  return execFileSync(
    process.execPath,
    ['--eval', script, ...listFiles(dataDirectory)],
    {maxBuffer: Infinity},
  );
}

export function getFileMode(filePath: string): string {
  return statSync(filePath).mode.toString(8).slice(-3);
}

/**
 * Lists the text, and the blobs in hexadecimal, of the dataset's tables and of all
 * others. Integers are left out: counters and row ids start at 1 in every table.
 */
export function listTableValues({queryDatabase}: TestServer) {
  const listValues = (isDataset: boolean) =>
    queryDatabase<{name: string}>(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    )
      .filter(({name}) => DATASET_TABLES.includes(name) === isDataset)
      .flatMap(({name}) => queryDatabase(`SELECT * FROM ${name}`))
      .flatMap(Object.values)
      .filter(value => value !== null && typeof value !== 'number')
      .map((value): string => value.toString('hex'));
  return {accountValues: listValues(false), datasetValues: listValues(true)};
}
