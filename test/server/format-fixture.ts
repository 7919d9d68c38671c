import path from 'node:path';
import {ApiClient} from './api-client';

/** The values that every fixture was written with. Changing one breaks them all. */
export const FIXTURE_SECRET = 'format-fixture-secret-0123456789abcdef';
export const FIXTURE_TIME_MS = Date.UTC(2026, 0, 15, 8, 30);

export function getFixtureDirectory(schemaVersion: number): string {
  return path.join(__dirname, `../fixtures/server-v${schemaVersion}`);
}

/** Reads everything that the API returns to one account. */
export async function readAccountState(server: {url: string}, token?: string) {
  const client = new ApiClient(server, token);
  const photos: Record<string, string> = {};
  for (const {remoteKey} of (await client.listObservations()).flatMap(
    item => item.photos,
  )) {
    if (remoteKey) {
      photos[remoteKey] = (
        await client.sendRequest('GET', `/photos/${remoteKey}`)
      ).content.toString('base64');
    }
  }
  return {
    profile: (await client.sendRequest('GET', '/me')).body,
    page: (
      await client.sendRequest('GET', '/observations?mine=1&includeDeleted=1')
    ).body,
    photos,
  };
}
