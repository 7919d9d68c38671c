import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import type {Credentials} from '../../models/account';
import type {BrowserHarness} from '../support/browser-harness';

/** Reads an account's data through the API, independently of the app. */
export async function inspectAccount(
  {client}: BrowserHarness,
  {email, password}: Credentials,
) {
  const {token} = (await client.post('/auth/login', {email, password})).data;
  const accountClient = client.create({
    headers: {Authorization: `Bearer ${token}`},
  });
  const {items} = (await accountClient.get('/observations?mine=1')).data;
  return {accountClient, observations: items};
}

/** The observation's document in the database; null if it has none. */
export function readDocument({server}: BrowserHarness, observationId: string) {
  const [row] = server.queryDatabase<{json: string}>(
    'SELECT json FROM observations JOIN observation_documents USING (document_id) WHERE id = ?',
    observationId,
  );
  return row ? JSON.parse(row.json) : null;
}

/** The bytes of the database, its write-ahead log and every photo. */
export function readDataDirectory({server}: BrowserHarness) {
  return Buffer.concat(
    readdirSync(server.dataDirectory, {recursive: true, withFileTypes: true})
      .filter(entry => entry.isFile())
      .map(entry => readFileSync(path.join(entry.parentPath, entry.name))),
  );
}
