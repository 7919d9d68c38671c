import {createPublicKey, hash} from 'node:crypto';
import fs, {readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {formatKeyFingerprint} from '../../models/key-fingerprint';
import {getDatabasePath} from '../../server/data-directory';
import {setAccountRole} from '../../server/operations/set-account-role';
import {writeKeyPair} from '../../server/operations/write-key-pair';
import {
  createTemporaryDirectory,
  startTestServer,
} from '../support/test-server';
import {SCIENTIST_REQUEST_BODY, signUpUser} from './api-client';
import {getFileMode} from './data-files';
import {runCli} from './server-process';

let directory;

beforeEach(() => {
  directory = createTemporaryDirectory();
});

afterEach(() => rmSync(directory, {recursive: true}));

describe('generate-keys', () => {
  test('writes a 3072-bit pair with no settings, and prints its fingerprint', () => {
    const {status, stdout} = runCli([
      'generate-keys',
      '--output-directory',
      path.join(directory, 'keys'),
    ]);

    const privateKeyPath = path.join(directory, 'keys/private.pem');
    const publicKey = createPublicKey(readFileSync(privateKeyPath));
    expect(status).toBe(0);
    expect(publicKey.asymmetricKeyDetails.modulusLength).toBe(3072);
    expect(readFileSync(path.join(directory, 'keys/public.pem'), 'utf8')).toBe(
      publicKey.export({type: 'spki', format: 'pem'}),
    );
    expect(getFileMode(privateKeyPath)).toBe('600');
    expect(stdout).toContain(
      formatKeyFingerprint(
        hash(
          'sha256',
          publicKey.export({type: 'spki', format: 'der'}),
          'buffer',
        ),
      ),
    );
  });

  test.each(['private.pem', 'public.pem'])(
    'writes nothing when %s exists',
    fileName => {
      writeFileSync(path.join(directory, fileName), 'existing key');

      expect(() => writeKeyPair(directory)).toThrow('never overwritten');
      expect(readdirSync(directory)).toEqual([fileName]);
      expect(readFileSync(path.join(directory, fileName), 'utf8')).toBe(
        'existing key',
      );
    },
  );
});

describe('set-role', () => {
  test('takes effect on a running server, and closes the pending request', async () => {
    const server = await startTestServer();
    try {
      const user = await signUpUser(server, {email: 'moana@example.org'});
      await user.sendRequest(
        'POST',
        '/scientist-requests',
        SCIENTIST_REQUEST_BODY,
      );

      const {status} = runCli(
        ['set-role', '--email', ' Moana@Example.org ', '--role', 'admin'],
        {DATA_DIR: server.dataDirectory},
      );

      expect(status).toBe(0);
      expect((await user.sendRequest('GET', '/me')).body).toMatchObject({
        user: {role: 'admin'},
        scientistRequest: {status: 'rejected'},
      });
      expect(() => server.setRole('unknown@example.org', 'admin')).toThrow(
        'No account has the e-mail address',
      );
    } finally {
      await server.stop();
    }
  });

  test('names the missing setting without a stack trace', () => {
    expect(
      runCli(['set-role', '--email', 'moana@example.org', '--role', 'admin']),
    ).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^error: DATA_DIR must be .*not set\n$/),
    });
  });

  test('reports a damaged database without a stack trace', () => {
    writeFileSync(getDatabasePath(directory), 'not a database');

    expect(
      runCli(['set-role', '--email', 'moana@example.org', '--role', 'admin'], {
        DATA_DIR: directory,
      }).stderr,
    ).toBe('error: Database operation failed: file is not a database\n');
  });

  test('names the database that the user may not write', () => {
    writeFileSync(getDatabasePath(directory), '');
    // File modes do not restrict root, so the refusal is injected.
    jest.spyOn(fs, 'accessSync').mockImplementationOnce((filePath, mode) => {
      throw new Error(`EACCES ${filePath} ${mode}`);
    });

    expect(() =>
      setAccountRole(directory, 'moana@example.org', 'admin'),
    ).toThrow(`EACCES ${getDatabasePath(directory)} ${fs.constants.W_OK}`);
  });

  test('creates no database in a mistyped DATA_DIR', () => {
    expect(() =>
      setAccountRole(directory, 'moana@example.org', 'admin'),
    ).toThrow('has no database');
    expect(readdirSync(directory)).toEqual([]);
  });
});
