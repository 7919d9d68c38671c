import {
  cpSync,
  existsSync,
  mkdirSync,
  readFileSync,
  rmSync,
  statSync,
  truncateSync,
} from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {createBackup, restoreBackup} from '../../../server/backup/backups';
import {getDatabasePath, getPhotoPath} from '../../../server/data-directory';
import {startTestServer} from '../../support/test-server';
import {ApiClient, createJpeg, logInUser} from '../api-client';
import {getFileMode, listPhotoFileKeys, readAllBytes} from '../data-files';
import {runCli} from '../server-process';
import {resolvePath, server, user} from './command-harness';

let backupDirectory;
let restoredDirectory;
let restoredServer;

beforeEach(() => {
  backupDirectory = resolvePath('backup');
  restoredDirectory = resolvePath('restored');
  restoredServer = undefined;
});

afterEach(() => restoredServer?.stop());

async function signInToRestoredServer() {
  restoredServer = await startTestServer({
    environment: {DATA_DIR: restoredDirectory},
  });
  return logInUser(restoredServer, user.email);
}

test('the commands restore accounts, records and photos, and revoke every token', async () => {
  const {remoteKey} = await user.createObservationWithPhoto();
  mkdirSync(path.join(restoredDirectory, 'lost+found'), {recursive: true});

  const results = [
    runCli(['create-backup', '--output-directory', backupDirectory], {
      DATA_DIR: server.dataDirectory,
    }),
    runCli(['restore-backup', '--input-directory', backupDirectory], {
      DATA_DIR: restoredDirectory,
    }),
  ];

  for (const result of results) {
    expect(result).toMatchObject({
      status: 0,
      stdout: expect.stringContaining('1 observation and 1 photo'),
    });
  }
  expect(
    [
      getDatabasePath(backupDirectory),
      getPhotoPath(backupDirectory, remoteKey),
    ].map(getFileMode),
  ).toEqual(['600', '600']);
  const client = await signInToRestoredServer();
  expect(await client.listObservations()).toEqual(
    await user.listObservations(),
  );
  expect(
    (await client.sendRequest('GET', `/photos/${remoteKey}`)).content,
  ).toEqual(readFileSync(getPhotoPath(server.dataDirectory, remoteKey)));
  expect(
    (await new ApiClient(restoredServer, user.token).sendRequest('GET', '/me'))
      .status,
  ).toBe(401);
});

test('a photo deleted after the snapshot is not referenced, and can be uploaded again', async () => {
  const {payload, photoId, remoteKey} = await user.createObservationWithPhoto();
  const usageSql = 'SELECT stored_byte_count FROM owners';
  const expectedUsage = server.queryDatabase(usageSql);

  const backupPromise = createBackup(server.dataDirectory, backupDirectory);
  server.executeSql('DELETE FROM observations');
  rmSync(getPhotoPath(server.dataDirectory, remoteKey));

  expect(await backupPromise).toEqual({
    observationCount: 1,
    photoCount: 0,
    warnings: [],
  });
  await restoreBackup(backupDirectory, restoredDirectory);
  const client = await signInToRestoredServer();
  expect(
    (await client.uploadPhoto(payload.id, photoId, await createJpeg())).status,
  ).toBe(201);
  expect(restoredServer.queryDatabase(usageSql)).toEqual(expectedUsage);
});

test('backups taken during uploads and deletions hold exactly the photos that they refer to', async () => {
  await user.createObservationWithPhoto();
  let isWriting = true;
  const writers = Array.from({length: 4}, async () => {
    while (isWriting) {
      const {payload} = await user.createObservationWithPhoto();
      await user.sendRequest('DELETE', `/observations/${payload.id}`);
    }
  });
  const backupDirectories = Array.from({length: 8}, (_, index) =>
    resolvePath(`backup-${index}`),
  );
  for (const targetDirectory of backupDirectories) {
    await createBackup(server.dataDirectory, targetDirectory);
  }
  isWriting = false;
  await Promise.all(writers);

  for (const targetDirectory of backupDirectories) {
    const database = new Sqlite(getDatabasePath(targetDirectory));
    const remoteKeys = database
      .prepare('SELECT remote_key FROM photos WHERE remote_key NOTNULL')
      .pluck()
      .all();
    database.close();
    expect(listPhotoFileKeys(targetDirectory).sort()).toEqual(
      remoteKeys.sort(),
    );
  }
});

test('a backup holds no byte of a record deleted before it', async () => {
  const {payload} = await user.createObservation('deleted note');
  await user.createObservation('retained note');
  await user.sendRequest('DELETE', `/observations/${payload.id}`);

  await createBackup(server.dataDirectory, backupDirectory);

  expect(readAllBytes(backupDirectory).includes('retained note')).toBe(true);
  expect(readAllBytes(backupDirectory).includes('deleted note')).toBe(false);
});

test('neither command overwrites data', async () => {
  await createBackup(server.dataDirectory, backupDirectory);
  const backupBytes = readAllBytes(backupDirectory);
  await user.createObservation();

  await expect(
    createBackup(server.dataDirectory, backupDirectory),
  ).rejects.toThrow('never overwritten');
  await expect(
    restoreBackup(backupDirectory, server.dataDirectory),
  ).rejects.toThrow('never overwritten');
  expect(readAllBytes(backupDirectory).equals(backupBytes)).toBe(true);
  expect(await user.listObservations()).toHaveLength(1);
});

test('a restore warns of a truncated photo, and refuses a damaged, newer or absent database', async () => {
  const {remoteKey} = await user.createObservationWithPhoto();
  await createBackup(server.dataDirectory, backupDirectory);
  const databasePath = getDatabasePath(backupDirectory);
  const expectRefusal = async message => {
    await expect(
      restoreBackup(backupDirectory, restoredDirectory),
    ).rejects.toThrow(message);
    expect(existsSync(restoredDirectory)).toBe(false);
  };

  truncateSync(getPhotoPath(backupDirectory, remoteKey), 10);
  expect(await restoreBackup(backupDirectory, resolvePath('partial'))).toEqual({
    observationCount: 1,
    photoCount: 0,
    warnings: [expect.stringContaining(remoteKey)],
  });
  new Sqlite(databasePath).exec('PRAGMA user_version = 999').close();
  await expectRefusal('install a newer release');
  truncateSync(databasePath, statSync(databasePath).size / 2);
  await expectRefusal('is damaged');
  rmSync(databasePath);
  await expectRefusal('is not a backup');
});

test('restores the version 1 data directory', async () => {
  cpSync(
    path.join(__dirname, '../../fixtures/server-v1/data'),
    backupDirectory,
    {recursive: true},
  );

  expect(await restoreBackup(backupDirectory, restoredDirectory)).toMatchObject(
    {photoCount: 1, warnings: []},
  );
  expect(listPhotoFileKeys(restoredDirectory)).toEqual(
    listPhotoFileKeys(backupDirectory),
  );
});
