import {cpSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {SCHEMA_VERSION} from '../../server/migrations';
import {argon2PasswordHasher} from '../../server/password-hasher';
import {MINUTE_MS} from '../../server/time';
import {
  createTemporaryDirectory,
  startTestServer,
} from '../support/test-server';
import {ApiClient} from './api-client';
import {
  FIXTURE_SECRET,
  FIXTURE_TIME_MS,
  getFixtureDirectory,
  readAccountState,
} from './format-fixture';

const SCHEMA_VERSIONS = Array.from(
  {length: SCHEMA_VERSION},
  (_, index) => index + 1,
);

describe.each(SCHEMA_VERSIONS)(
  'a data directory of schema version %i',
  schemaVersion => {
    const fixtureDirectory = getFixtureDirectory(schemaVersion);
    const expected = JSON.parse(
      readFileSync(path.join(fixtureDirectory, 'expected.json'), 'utf8'),
    );
    let server;

    beforeAll(async () => {
      const dataDirectory = createTemporaryDirectory();
      cpSync(path.join(fixtureDirectory, 'data'), dataDirectory, {
        recursive: true,
      });
      server = await startTestServer({
        passwordHasher: argon2PasswordHasher,
        environment: {DATA_DIR: dataDirectory, OWNER_ID_SECRET: FIXTURE_SECRET},
        getNowMs: () => FIXTURE_TIME_MS + MINUTE_MS,
      });
    });

    afterAll(() => server.stop());

    test.each(expected.accounts)(
      'keeps the token, password, records and photos of $credentials.email',
      async ({credentials, token, state}) => {
        const client = new ApiClient(server, token);

        expect(await readAccountState(server, token)).toMatchObject(state);
        expect(
          (await client.sendRequest('POST', '/auth/login', credentials)).status,
        ).toBe(200);

        const {payload} = await client.createObservation();
        const {body} = await client.sendRequest(
          'GET',
          `/observations?mine=1&cursor=${state.page.nextCursor}`,
        );
        expect(body.items).toMatchObject([payload]);
      },
    );

    test('keeps an unsent mail and an issued reset code', async () => {
      const body = {...expected.resetCode, password: 'another long password'};

      expect(
        (await server.inbox.waitForMail(expected.unsentMailRecipient)).subject,
      ).toContain('approuvée');
      expect(
        (
          await new ApiClient(server).sendRequest(
            'POST',
            '/auth/reset/confirm',
            body,
          )
        ).status,
      ).toBe(204);
    });
  },
);
