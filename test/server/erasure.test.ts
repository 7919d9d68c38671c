import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import timers from 'node:timers';
import {getPhotoPath} from '../../server/data-directory';
import {openExistingDatabase} from '../../server/database/open-database';
import {buildPayload} from '../support/observation-payloads';
import {startTestServer} from '../support/test-server';
import {
  buildPhotoForm,
  createJpeg,
  SCIENTIST_REQUEST_BODY,
  signUpUser,
} from './api-client';
import {listPhotoFileKeys, readAllBytes} from './data-files';
import {startPartialRequest} from './partial-request';

const NOTES = 'Beside the third ironwood tree';

let server;
let user;

function findStoredValues(values) {
  const content = readAllBytes(server.dataDirectory);
  return values.filter(value => content.includes(value));
}

function countDatasetRows() {
  return server.queryDatabase(
    'SELECT 1 FROM owners UNION ALL SELECT 1 FROM observations UNION ALL SELECT 1 FROM photos',
  ).length;
}

beforeEach(async () => {
  server = await startTestServer();
  user = await signUpUser(server);
});

afterEach(() => server.stop());

test('DELETE /observations/:id leaves no byte of the content', async () => {
  const {payload} = await user.createObservationWithPhoto(
    'First version of the notes',
  );
  await user.sendRequest('PUT', `/observations/${payload.id}`, {
    ...payload,
    notes: NOTES,
  });
  const values = [
    payload.notes,
    NOTES,
    payload.locEncrypted,
    payload.details.tagId,
  ];
  expect(findStoredValues(values)).toEqual(values);

  await user.sendRequest('DELETE', `/observations/${payload.id}`);

  expect(findStoredValues(values)).toEqual([]);
  expect(listPhotoFileKeys(server.dataDirectory)).toEqual([]);
});

test("DELETE /me leaves no byte of the account, drops its unsent mail, and keeps other users' data", async () => {
  const otherUser = await signUpUser(server);
  const otherRecord = await otherUser.createObservationWithPhoto('Other notes');
  const {payload} = await user.createObservationWithPhoto(NOTES);
  await user.sendRequest('POST', '/scientist-requests', SCIENTIST_REQUEST_BODY);
  server.inbox.setAvailable(false);
  await user.sendRequest('POST', '/auth/reset', {email: user.email});
  const values = [
    user.email,
    NOTES,
    payload.locEncrypted,
    ...Object.values(SCIENTIST_REQUEST_BODY),
  ];
  expect(findStoredValues(values)).toEqual(values);

  await user.sendRequest('DELETE', '/me');

  expect(findStoredValues(values)).toEqual([]);
  expect(server.queryDatabase('SELECT * FROM mail_outbox')).toEqual([]);
  expect(listPhotoFileKeys(server.dataDirectory)).toEqual([
    otherRecord.remoteKey,
  ]);
  expect(await otherUser.listObservations()).toMatchObject([
    otherRecord.payload,
  ]);
});

test('a record and a photo in flight during DELETE /me are not stored', async () => {
  const {payload, photoId} = await user.createObservation();
  const recordRequest = await startPartialRequest(
    user,
    '/observations',
    buildPayload('nest', {notes: NOTES}),
  );
  const photoRequest = await startPartialRequest(
    user,
    '/photos',
    buildPhotoForm(payload.id, photoId, await createJpeg()),
  );

  await user.sendRequest('DELETE', '/me');

  expect((await recordRequest.finishRequest()).status).toBe(401);
  expect((await photoRequest.finishRequest()).status).toBe(404);
  expect(findStoredValues([NOTES, user.email])).toEqual([]);
  expect(listPhotoFileKeys(server.dataDirectory)).toEqual([]);
  expect(countDatasetRows()).toBe(0);
});

test('a reader such as a backup blocks no deletion, and the WAL is truncated after it', async () => {
  await user.createObservation(NOTES);
  const reader = openExistingDatabase(server.dataDirectory, {readonly: true});
  reader.exec('BEGIN; SELECT * FROM observations');
  const startTimer = jest.spyOn(timers, 'setTimeout');

  expect((await user.sendRequest('DELETE', '/me')).status).toBe(204);
  expect(findStoredValues([NOTES])).toEqual([NOTES]);

  reader.close();
  const [retryTruncation] = startTimer.mock.lastCall;
  startTimer.mockRestore();
  retryTruncation();
  expect(findStoredValues([NOTES, user.email])).toEqual([]);
});

test('a restart completes an interrupted account deletion, and removes orphan files', async () => {
  await user.createObservationWithPhoto(NOTES);
  await Promise.all(
    Array.from({length: 120}, () => user.createObservation(NOTES)),
  );
  server.executeSql('DELETE FROM users; UPDATE owners SET deleted = 1');
  const orphanPath = getPhotoPath(server.dataDirectory, 'ab'.repeat(16));
  mkdirSync(path.dirname(orphanPath), {recursive: true});
  writeFileSync(orphanPath, 'partial upload');

  await server.restart();
  await server.app.erasureJob.run();

  expect(countDatasetRows()).toBe(0);
  expect(findStoredValues([NOTES, user.email])).toEqual([]);
  expect(listPhotoFileKeys(server.dataDirectory)).toEqual([]);
});
