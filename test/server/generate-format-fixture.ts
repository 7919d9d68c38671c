// After adding a migration, run: npx tsx test/server/generate-format-fixture.ts
import {cpSync, existsSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {OBSERVATION_TYPES} from '../../models/fields';
import {SCHEMA_VERSION} from '../../server/migrations';
import {argon2PasswordHasher} from '../../server/password-hasher';
import {buildPayload} from '../support/observation-payloads';
import {startTestServer, type TestServer} from '../support/test-server';
import {SCIENTIST_REQUEST_BODY, signUpUser, TEST_PASSWORD} from './api-client';
import {
  FIXTURE_SECRET,
  FIXTURE_TIME_MS,
  getFixtureDirectory,
  readAccountState,
} from './format-fixture';

/** Puts every role, type and state into the database, and describes the result. */
async function populateServer(server: TestServer) {
  const admin = await signUpUser(server, {email: 'admin@example.org'});
  const scientist = await signUpUser(server, {
    email: 'scientist@example.org',
    language: 'fr',
  });
  const applicant = await signUpUser(server, {
    email: 'applicant@example.org',
    language: 'es',
  });
  const citizen = await signUpUser(server, {
    email: 'citizen@example.org',
    language: 'ty',
  });
  server.setRole(admin.email, 'admin');

  await citizen.sendRequest('PATCH', '/me', {homeRegion: 'S18W150'});
  await citizen.sendRequest('POST', '/auth/reset', {email: citizen.email});
  const resetMail = await server.inbox.waitForMail(citizen.email);

  server.inbox.setAvailable(false);
  await applicant.sendRequest(
    'POST',
    '/scientist-requests',
    SCIENTIST_REQUEST_BODY,
  );
  const {body} = await scientist.sendRequest(
    'POST',
    '/scientist-requests',
    SCIENTIST_REQUEST_BODY,
  );
  await admin.sendRequest('POST', `/admin/requests/${body.id}/approve`);

  for (const type of OBSERVATION_TYPES) {
    await scientist.sendRequest(
      'POST',
      '/observations',
      buildPayload(type, {notes: '’Ōfa’ara’a près du récif 🐢'}),
    );
  }
  const {payload} = await citizen.createObservationWithPhoto();
  await citizen.sendRequest('PUT', `/observations/${payload.id}`, {
    ...payload,
    notes: 'Edited',
    fieldVersions: {notes: 1},
  });
  await citizen.createObservation('The photo is not uploaded');
  const deletedRecord = await citizen.createObservationWithPhoto();
  await citizen.sendRequest(
    'DELETE',
    `/observations/${deletedRecord.payload.id}`,
  );

  return {
    accounts: await Promise.all(
      [admin, scientist, applicant, citizen].map(async ({email, token}) => ({
        credentials: {email, password: TEST_PASSWORD},
        token,
        state: await readAccountState(server, token),
      })),
    ),
    resetCode: {email: citizen.email, code: resetMail.text.match(/\d{8}/)?.[0]},
    unsentMailRecipient: scientist.email,
  };
}

async function generateFixture(fixtureDirectory: string) {
  if (existsSync(fixtureDirectory)) {
    throw new Error(
      `${fixtureDirectory} exists; a released fixture must not change`,
    );
  }
  const server = await startTestServer({
    passwordHasher: argon2PasswordHasher,
    environment: {OWNER_ID_SECRET: FIXTURE_SECRET},
    getNowMs: () => FIXTURE_TIME_MS,
  });
  try {
    const expected = await populateServer(server);
    await server.app.close();
    cpSync(server.dataDirectory, path.join(fixtureDirectory, 'data'), {
      recursive: true,
      filter: source => !source.endsWith('.lock'),
    });
    writeFileSync(
      path.join(fixtureDirectory, 'expected.json'),
      `${JSON.stringify(expected, null, 2)}\n`,
    );
  } finally {
    await server.stop();
  }
}

generateFixture(getFixtureDirectory(SCHEMA_VERSION));
