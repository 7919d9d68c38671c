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
