import {rmSync} from 'node:fs';
import {homedir} from 'node:os';
import path from 'node:path';
import {readServerSettings, readSettings} from '../../server/config';
import {getDatabasePath} from '../../server/data-directory';
import {SCHEMA_VERSION} from '../../server/migrations';
import {startTestServer} from '../support/test-server';
import {signUpUser} from './api-client';
import {listPhotoFileKeys} from './data-files';

describe('settings', () => {
  test('names every missing setting', () => {
    expect(() => readServerSettings({DATA_DIR: ' '})).toThrow(
      /^DATA_DIR .*\nOWNER_ID_SECRET .*\nSMTP_URL .*\nMAIL_FROM .*not set$/,
    );
  });

  test.each([
    ['PORT', '70000'],
    ['PORT', 'http'],
    ['HOST', 'http://example.org'],
    ['MAIL_FROM', 'Honulog'],
    ['TRUST_PROXY', 'nginx'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
    ['RATE_LIMIT_PER_MINUTE', '6.000'],
    ['STORAGE_LIMIT_MIB', '5 GB'],
  ])('refuses %s=%s', (name, value) => {
    expect(() => readSettings({[name]: value}, [name])).toThrow(
      new RegExp(`^${name} must be .*, received "${value}"$`),
    );
  });

  test.each(['OWNER_ID_SECRET', 'SMTP_URL'])(
    'does not print an invalid %s',
    name => {
      expect(() => readSettings({[name]: 'user:password'}, [name])).toThrow(
        new RegExp(`^${name} must be (?!.*password)`),
      );
    },
  );

  test.each([
    ['TRUST_PROXY', 'False', 0],
    ['TRUST_PROXY', 'TRUE', 1],
    ['TRUST_PROXY', ' 2 ', 2],
    ['TRUST_PROXY', '127.0.0.1 , 10.0.0.0/8', ['127.0.0.1', '10.0.0.0/8']],
    ['DATA_DIR', '~/honulog', path.join(homedir(), 'honulog')],
    ['MAIL_FROM', 'a@example.org', {name: '', address: 'a@example.org'}],
    [
      'MAIL_FROM',
      '"Honu" <a@example.org>',
      {name: 'Honu', address: 'a@example.org'},
    ],
    [
      'MAIL_FROM',
      'Honu: Mo’orea <a@example.org>',
      {name: 'Honu: Mo’orea', address: 'a@example.org'},
    ],
  ])('reads %s=%j', (name, value, expected) => {
    expect(readSettings({[name]: value}, [name])).toEqual({[name]: expected});
  });
});

describe('the server refuses to start', () => {
  let server;
  let user;
  let record;

  beforeEach(async () => {
    server = await startTestServer();
    user = await signUpUser(server);
    record = await user.createObservationWithPhoto();
  });

  afterEach(() => server.stop());

  test('with another OWNER_ID_SECRET, and starts again with the original', async () => {
    await expect(
      server.restart({OWNER_ID_SECRET: 'x'.repeat(32)}),
    ).rejects.toThrow('OWNER_ID_SECRET differs');

    await server.restart();
    expect(await user.listObservations()).toMatchObject([record.payload]);
  });

  test('on a database from a newer release', async () => {
    server.executeSql(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);

    await expect(server.restart()).rejects.toThrow(
      `schema version ${SCHEMA_VERSION + 1}`,
    );
  });

  test('on a DATA_DIR that another server uses', async () => {
    await expect(
      startTestServer({environment: {DATA_DIR: server.dataDirectory}}),
    ).rejects.toThrow('in use by a running server');
  });

  test('with photos but no database, and removes no photo', async () => {
    await server.app.close();
    rmSync(getDatabasePath(server.dataDirectory));

    await expect(server.restart()).rejects.toThrow('is missing or empty');
    await expect(server.restart()).rejects.toThrow('is missing or empty');
    expect(listPhotoFileKeys(server.dataDirectory)).toEqual([record.remoteKey]);
  });
});
