import {execFileSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {getPhotoDirectory} from '../../server/data-directory';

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
  return execFileSync('cat', listFiles(dataDirectory), {maxBuffer: Infinity});
}
