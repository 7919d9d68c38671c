import {generateKeyPairSync, hash} from 'node:crypto';
import {
  closeSync,
  existsSync,
  fsyncSync,
  mkdirSync,
  openSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import {formatKeyFingerprint} from '../../models/key-fingerprint';
import {OperatorError} from '../operator-error';

const MODULUS_LENGTH_BITS = 3072;

interface KeyFile {
  filePath: string;
  content: string | Buffer;
  mode: number;
}

interface KeyPairFiles {
  publicKeyPath: string;
  privateKeyPath: string;
  fingerprint: string;
}

/** Creates all the files or none, and never replaces one. */
function createFiles(files: KeyFile[]): void {
  const createdPaths: string[] = [];
  try {
    for (const {filePath, content, mode} of files) {
      const descriptor = openSync(filePath, 'wx', mode);
      createdPaths.push(filePath);
      try {
        writeFileSync(descriptor, content);
        fsyncSync(descriptor);
      } finally {
        closeSync(descriptor);
      }
    }
  } catch (error) {
    createdPaths.forEach(filePath => rmSync(filePath));
    throw error;
  }
}

export function writeKeyPair(outputDirectory: string): KeyPairFiles {
  const publicKeyPath = path.resolve(outputDirectory, 'public.pem');
  const privateKeyPath = path.resolve(outputDirectory, 'private.pem');
  const existingPath = [privateKeyPath, publicKeyPath].find(existsSync);
  if (existingPath) {
    throw new OperatorError(
      `"${existingPath}" already exists, and a key is never overwritten; choose another --output-directory`,
    );
  }
  const {publicKey, privateKey} = generateKeyPairSync('rsa', {
    modulusLength: MODULUS_LENGTH_BITS,
  });
  mkdirSync(outputDirectory, {recursive: true, mode: 0o700});
  createFiles([
    {
      filePath: privateKeyPath,
      content: privateKey.export({type: 'pkcs8', format: 'pem'}),
      mode: 0o600,
    },
    {
      filePath: publicKeyPath,
      content: publicKey.export({type: 'spki', format: 'pem'}),
      mode: 0o644,
    },
  ]);
  const digest = hash(
    'sha256',
    publicKey.export({type: 'spki', format: 'der'}),
    'buffer',
  );
  return {
    publicKeyPath,
    privateKeyPath,
    fingerprint: formatKeyFingerprint(digest),
  };
}
