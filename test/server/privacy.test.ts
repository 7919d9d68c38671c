import {getDatabasePath, getPhotoDirectory} from '../../server/data-directory';
import {argon2PasswordHasher} from '../../server/password-hasher';
import {buildPayload} from '../support/observation-payloads';
import {startTestServer, TEST_ENVIRONMENT} from '../support/test-server';
import {
  buildPhotoForm,
  createJpeg,
  SCIENTIST_REQUEST_BODY,
  signUpUser,
  TEST_PASSWORD,
} from './api-client';
import {getFileMode, listTableValues, readAllBytes} from './data-files';

const POSITION = '-17.5388, -149.8295';
const POSITION_PATTERN = /17\.5388|149\.8295/;

let server;
let user;
let record;

beforeAll(async () => {
  server = await startTestServer({passwordHasher: argon2PasswordHasher});
  user = await signUpUser(server);
  record = await user.createObservationWithPhoto();
  await user.sendRequest('POST', '/scientist-requests', SCIENTIST_REQUEST_BODY);
});

afterAll(() => server.stop());

test.each([
  [
    'notes',
    'plaintext_coordinates',
    buildPayload('live', {notes: `nest at ${POSITION}`}),
  ],
  [
    'tagId',
    'plaintext_coordinates',
    buildPayload('live', {details: {tagId: POSITION}}),
  ],
  [
    'markerCode',
    'plaintext_coordinates',
    buildPayload('nest', {details: {markerCode: POSITION}}),
  ],
  [
    'a coordinate key',
    'plaintext_coordinates',
    {...buildPayload(), latitude: -17.5388},
  ],
  [
    'a nested coordinate key',
    'plaintext_coordinates',
    {...buildPayload(), photos: [{GPSLongitude: -149.8295}]},
  ],
  [
    'the name of an unknown key',
    'validation_failed',
    {...buildPayload(), [POSITION]: true},
  ],
  [
    'a key of fieldVersions',
    'validation_failed',
    {...buildPayload(), fieldVersions: {[POSITION]: 0}},
  ],
  [
    'regionCode',
    'validation_failed',
    {...buildPayload(), regionCode: POSITION},
  ],
  ['type', 'validation_failed', {...buildPayload(), type: POSITION}],
  ['malformed JSON', 'malformed_request', `{"notes": ${POSITION}`],
])(
  'refuses a position in %s with %s, and repeats it nowhere',
  async (_, expectedCode, body) => {
    const response = await user.sendRequest('POST', '/observations', body);

    expect(response.errorCode).toBe(expectedCode);
    expect(response.content.toString()).not.toMatch(POSITION_PATTERN);
    expect(server.logLines.join('')).not.toMatch(POSITION_PATTERN);
    expect(readAllBytes(server.dataDirectory).includes('17.5388')).toBe(false);
  },
);

test('repeats no position from a URL, a header, a multipart field or a scientist request', async () => {
  const form = buildPhotoForm(
    record.payload.id,
    record.photoId,
    await createJpeg(),
  );
  form.append(POSITION, POSITION);
  const responses = await Promise.all([
    user.sendRequest('GET', `/${POSITION}`),
    user.sendRequest('GET', `/photos/${POSITION}%zz`),
    user.sendRequest('GET', `/photos/${POSITION.repeat(10)}`),
    user.sendRequest('GET', `/observations?mine=1&${POSITION}=1`),
    user.sendRequest('POST', '/observations', '{}', {
      'content-type': 'text/17.5388',
    }),
    user.sendRequest('POST', '/photos', form),
    user.sendRequest('POST', '/scientist-requests', {
      institution: 'Station',
      justification: `I monitor the nests at ${POSITION}`,
    }),
  ]);

  expect(responses.map(response => response.errorCode)).toEqual([
    'not_found',
    'malformed_request',
    'not_found',
    'validation_failed',
    'unsupported_media_type',
    'validation_failed',
    'plaintext_coordinates',
  ]);
  expect(responses.map(response => response.content).join('')).not.toMatch(
    POSITION_PATTERN,
  );
  expect(server.logLines.join('')).not.toMatch(POSITION_PATTERN);
});

test('no value of an account table appears in a dataset table, or the reverse', () => {
  const {accountValues, datasetValues} = listTableValues(server);

  expect(accountValues).toContain(user.userId);
  expect(datasetValues).toContain(record.payload.id);
  expect(
    // A language code can occur in any text.
    accountValues.filter(
      value => value.length > 2 && datasetValues.join().includes(value),
    ),
  ).toEqual([]);
  expect(
    datasetValues.filter(value => accountValues.join().includes(value)),
  ).toEqual([]);
});

test('a stored observation has only the documented keys', async () => {
  const {payload, remoteKey} = record;

  expect(await user.listObservations()).toEqual([
    {
      ...payload,
      photos: [{...payload.photos[0], remoteKey}],
      revision: 1,
      deleted: false,
    },
  ]);
});

test('DATA_DIR holds no password, token, reset code or secret', async () => {
  await user.sendRequest('POST', '/auth/reset', {email: user.email});
  const [code] = (await server.inbox.waitForMail(user.email)).text.match(
    /\d{8}/,
  );
  const content = readAllBytes(server.dataDirectory);

  expect(content.includes('$argon2id$')).toBe(true);
  expect(
    [TEST_PASSWORD, user.token, code, TEST_ENVIRONMENT.OWNER_ID_SECRET].filter(
      value => content.includes(value),
    ),
  ).toEqual([]);
});

test('only the owner can read the database and the photos', () => {
  const databasePath = getDatabasePath(server.dataDirectory);
  const modes = [
    databasePath,
    `${databasePath}-wal`,
    getPhotoDirectory(server.dataDirectory),
  ].map(getFileMode);

  expect(modes).toEqual(['600', '600', '700']);
});

test('logs name the route of a refusal, but no address, account, token or record', async () => {
  const {payload, remoteKey} = record;
  await user.sendRequest('PUT', `/observations/${payload.id}`, {
    ...payload,
    baseRevision: 9,
  });
  await (await signUpUser(server)).sendRequest('GET', `/photos/${remoteKey}`);
  await user.sendRequest('POST', '/auth/login', {
    email: user.email,
    password: 'incorrect',
  });
  server.inbox.setAvailable(false);
  await user.sendRequest('POST', '/auth/reset', {email: user.email});
  await server.app.mailJob.run();
  const log = server.logLines.join('');
  const identifiers = [
    '127.0.0.1',
    user.email,
    user.userId,
    user.token,
    ...listTableValues(server).datasetValues,
  ];

  expect(log).toContain('"url":"/observations/:id"');
  expect(log).toContain('Mail delivery failed');
  expect(identifiers.filter(identifier => log.includes(identifier))).toEqual(
    [],
  );
});

test('a photo is served with headers that forbid caching and content sniffing', async () => {
  const {headers} = await user.sendRequest(
    'GET',
    `/photos/${record.remoteKey}`,
  );

  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-type': 'image/jpeg',
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    'x-content-type-options': 'nosniff',
  });
});
