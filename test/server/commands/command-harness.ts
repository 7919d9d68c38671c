import {randomUUID} from 'node:crypto';
import {readFileSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import {exportCsv} from '../../../server/export/export-csv';
import {encryptLocation, TEST_PRIVATE_KEY} from '../../support/location-keys';
import {buildPayload} from '../../support/observation-payloads';
import {
  createTemporaryDirectory,
  startTestServer,
  type TestServer,
} from '../../support/test-server';
import {signUpUser, type TestUser} from '../api-client';

export const TEST_POSITION = {latitude: -17.538812, longitude: -149.829534};

/** Each test gets a running server, a scientist's account and an empty directory. */
export let server: TestServer;
export let user: TestUser;
export let directory: string;

beforeEach(async () => {
  directory = createTemporaryDirectory();
  server = await startTestServer({getNowMs: () => Date.parse('2027-01-01')});
  user = await signUpUser(server);
  server.setRole(user.email, 'scientist');
});

afterEach(async () => {
  await server.stop();
  rmSync(directory, {recursive: true});
});

export function resolvePath(...names: string[]) {
  return path.join(directory, ...names);
}

export function writeInputFile(name: string, content: string | Buffer) {
  writeFileSync(resolvePath(name), content);
  return resolvePath(name);
}

export function writePrivateKey(options = {}) {
  return writeInputFile(
    'private.pem',
    TEST_PRIVATE_KEY.export({type: 'pkcs8', format: 'pem', ...options}),
  );
}

export function parseTable(text: string, delimiter = ',') {
  return Papa.parse<Record<string, string>>(text, {
    delimiter,
    header: true,
    skipEmptyLines: true,
  }).data;
}

export function readCsvRows(filePath: string) {
  return parseTable(readFileSync(filePath, 'utf8'));
}

/** Stores an observation through the API, with `position` encrypted for `TEST_PRIVATE_KEY`. */
export async function postObservation(
  type,
  {position = TEST_POSITION, ...overrides} = {},
) {
  const id = randomUUID();
  const payload = buildPayload(type, {
    id,
    locEncrypted: encryptLocation(id, position),
    ...overrides,
  });
  const {body} = await user.sendRequest('POST', '/observations', payload);
  expect(body).toMatchObject({id: payload.id});
  return payload;
}

export async function exportDataset(options = {}) {
  const outputPath = resolvePath('export.csv');
  const result = await exportCsv({
    dataDirectory: server.dataDirectory,
    outputPath,
    ...options,
  });
  return {...result, outputPath, rows: readCsvRows(outputPath)};
}

/** Adds `copyCount` copies of the first observation, faster than the API can. */
export function duplicateFirstObservation(copyCount: number) {
  server.executeSql(`
    WITH RECURSIVE copies(number) AS (
      SELECT 1001 UNION ALL SELECT number + 1 FROM copies LIMIT ${copyCount})
    INSERT INTO observation_documents
      SELECT number, json FROM copies, observation_documents WHERE document_id = 1;
    INSERT INTO observations (id, owner_id, change_number, deleted, revision, document_id)
      SELECT printf('00000000-0000-4000-8000-%012d', document_id), owner_id, document_id, 0, 1, document_id
      FROM observation_documents, owners WHERE document_id > 1000`);
}
