import {createWriteStream, existsSync, mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import axios from 'axios';
import {readServerSettings} from '../server/config';
import {startServer} from '../server/create-server';
import type {ApiServer} from '../server/http/types';
import {setAccountRole} from '../server/operations/set-account-role';
import {writeKeyPair} from '../server/operations/write-key-pair';
import {OperatorError} from '../server/operator-error';
import {getSystemErrorCode} from '../server/system-errors';
import {seedAccount} from './seed/seed-account';
import {TEST_LOGINS} from './seed/test-logins';

const OWNER_ID_SECRET = 'development-only-owner-id-secret';

interface BackendOptions {
  dataDirectory: string;
  logPath: string;
  port: number;
  smtpUrl: string;
}

/** Returns the public key in `keyDirectory`, after generating a key pair if there is none. */
export function loadPublicKey(keyDirectory: string): string {
  const publicKeyPath = path.join(keyDirectory, 'public.pem');
  if (!existsSync(publicKeyPath)) {
    writeKeyPair(keyDirectory);
  }
  return readFileSync(publicKeyPath, 'utf8');
}

/** Starts the production server with development settings. */
export async function startBackend({
  dataDirectory,
  logPath,
  port,
  smtpUrl,
}: BackendOptions): Promise<ApiServer> {
  const settings = readServerSettings({
    DATA_DIR: dataDirectory,
    OWNER_ID_SECRET,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Honulog <honulog@example.org>',
    PORT: String(port),
  });
  mkdirSync(path.dirname(logPath), {recursive: true});
  const logStream = createWriteStream(logPath, {flags: 'a'});
  try {
    return await startServer(settings, {logStream});
  } catch (error) {
    throw getSystemErrorCode(error) === 'EADDRINUSE'
      ? new OperatorError(
          `${settings.HOST}:${port} is in use, and debug builds of the app expect the server there. Stop the process that listens on port ${port}`,
        )
      : error;
  }
}

export async function seedTestLogins(
  apiUrl: string,
  dataDirectory: string,
): Promise<void> {
  const client = axios.create({baseURL: apiUrl, proxy: false});
  for (const login of TEST_LOGINS) {
    await seedAccount(
      {
        client,
        setRole: (email, role) => setAccountRole(dataDirectory, email, role),
      },
      login,
    );
  }
}
