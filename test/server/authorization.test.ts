import {randomUUID} from 'node:crypto';
import {
  buildPayload,
  buildPhotoReference,
} from '../support/observation-payloads';
import {startTestServer} from '../support/test-server';
import {
  ApiClient,
  buildPhotoForm,
  createJpeg,
  SCIENTIST_REQUEST_BODY,
  signUpUser,
  TEST_PASSWORD,
} from './api-client';

/** A role acts on its own records; a guest and an "other" role on another user's. */
const ACTORS = [
  'guest',
  'citizen',
  'scientist_pending',
  'scientist',
  'admin',
  'other citizen',
  'other admin',
];

// prettier-ignore
const EXPECTED_STATUSES = {
  'GET /health':                        [200, 200, 200, 200, 200, 200, 200],
  'POST /auth/signup':                  [201, 201, 201, 201, 201, 201, 201],
  'POST /auth/login':                   [200, 200, 200, 200, 200, 200, 200],
  'POST /auth/reset':                   [204, 204, 204, 204, 204, 204, 204],
  'POST /auth/reset/confirm':           [422, 422, 422, 422, 422, 422, 422],
  'POST /auth/logout':                  [401, 204, 204, 204, 204, 204, 204],
  'GET /me':                            [401, 200, 200, 200, 200, 200, 200],
  'PATCH /me':                          [401, 200, 200, 200, 200, 200, 200],
  'DELETE /me':                         [401, 204, 204, 204, 204, 204, 204],
  'GET /observations':                  [401, 200, 200, 200, 200, 200, 200],
  'POST /observations':                 [401, 201, 201, 201, 201, 201, 201],
  'POST /observations (known id)':      [401, 200, 200, 200, 200, 404, 404],
  'POST /observations (excavation)':    [401, 403, 403, 201, 403, 403, 403],
  'PUT /observations/{id}':             [401, 200, 200, 200, 200, 404, 404],
  'PUT /observations/{id} (excavation)':[401, 403, 403, 200, 403, 403, 403],
  'DELETE /observations/{id}':          [401, 200, 200, 200, 200, 404, 404],
  'POST /photos':                       [401, 201, 201, 201, 201, 404, 404],
  'GET /photos/{remoteKey}':            [401, 200, 200, 200, 200, 404, 404],
  'POST /scientist-requests':           [401, 201, 409, 409, 409, 201, 409],
  'GET /admin/requests':                [401, 403, 403, 403, 200, 403, 200],
  'POST /admin/requests/{id}/approve':  [401, 403, 403, 403, 200, 403, 200],
  'POST /admin/requests/{id}/reject':   [401, 403, 403, 403, 200, 403, 200],
};

let server;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stop());

async function submitRequest(user) {
  const {body} = await user.sendRequest(
    'POST',
    '/scientist-requests',
    SCIENTIST_REQUEST_BODY,
  );
  return {parameter: body.id};
}

async function createUser(role) {
  const user = await signUpUser(server);
  if (role === 'scientist_pending') {
    await submitRequest(user);
  } else if (role !== 'citizen') {
    server.setRole(user.email, role);
  }
  return user;
}

async function createClients(actor) {
  if (actor === 'guest') {
    return {client: new ApiClient(server), owner: await signUpUser(server)};
  }
  const client = await createUser(actor.replace('other ', ''));
  return {
    client,
    owner: actor.startsWith('other') ? await signUpUser(server) : client,
  };
}

async function createRecord(owner) {
  const {payload} = await owner.createObservation();
  return {parameter: payload.id, body: payload};
}

/** Each returns the path parameter, query and body of a valid request. */
const INPUT_BUILDERS = {
  'POST /auth/signup': () => ({
    body: {email: `${randomUUID()}@example.org`, password: TEST_PASSWORD},
  }),
  'POST /auth/login': ({email}) => ({body: {email, password: TEST_PASSWORD}}),
  'POST /auth/reset': ({email}) => ({body: {email}}),
  'POST /auth/reset/confirm': ({email}) => ({
    body: {email, code: '00000000', password: TEST_PASSWORD},
  }),
  'PATCH /me': () => ({body: {language: 'fr'}}),
  'GET /observations': () => ({query: '?mine=1'}),
  'POST /observations': () => ({body: buildPayload()}),
  'POST /observations (known id)': createRecord,
  'POST /observations (excavation)': () => ({body: buildPayload('excavation')}),
  'PUT /observations/{id}': createRecord,
  'PUT /observations/{id} (excavation)': async owner => {
    const {parameter} = await createRecord(owner);
    return {parameter, body: buildPayload('excavation', {id: parameter})};
  },
  'DELETE /observations/{id}': async owner => ({
    parameter: (await createRecord(owner)).parameter,
  }),
  'POST /photos': async owner => {
    const {payload, photoId} = await owner.createObservation();
    return {body: buildPhotoForm(payload.id, photoId, await createJpeg())};
  },
  'GET /photos/{remoteKey}': async owner => ({
    parameter: (await owner.createObservationWithPhoto()).remoteKey,
  }),
  'POST /scientist-requests': () => ({body: SCIENTIST_REQUEST_BODY}),
  'POST /admin/requests/{id}/approve': async () =>
    submitRequest(await signUpUser(server)),
  'POST /admin/requests/{id}/reject': async () =>
    submitRequest(await signUpUser(server)),
};

test('EXPECTED_STATUSES lists every registered route', () => {
  const registeredRoutes = Object.entries(server.app.swagger().paths).flatMap(
    ([path, operations]) =>
      Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`),
  );
  const listedRoutes = Object.keys(EXPECTED_STATUSES).map(name =>
    name.replace(/ \(.*/, ''),
  );

  expect(new Set(listedRoutes)).toEqual(new Set(registeredRoutes));
  // The router's own count also covers a route hidden from the OpenAPI document.
  expect(server.app.printRoutes().match(/\b[A-Z]{3,}\b/g)).toHaveLength(
    registeredRoutes.length,
  );
});

test.each(Object.entries(EXPECTED_STATUSES))(
  '%s returns %j by actor',
  async (name, expectedStatuses) => {
    const [method, pathPattern] = name.split(' ');
    const statuses = await Promise.all(
      ACTORS.map(async actor => {
        const {client, owner} = await createClients(actor);
        const {
          parameter,
          query = '',
          body,
        } = (await INPUT_BUILDERS[name]?.(owner)) ?? {};
        const path = pathPattern.replace(/\{\w+\}/, parameter) + query;
        return (await client.sendRequest(method, path, body)).status;
      }),
    );

    expect(statuses).toEqual(expectedStatuses);
  },
);

test("GET /observations lists no other user's record for an admin", async () => {
  await (await signUpUser(server)).createObservation();

  expect(await (await createUser('admin')).listObservations()).toEqual([]);
});

test('returns 403 before 422 for an excavation field in another type', async () => {
  const user = await signUpUser(server);
  const body = {type: 'nest', details: {hatchedShells: -1}};

  expect(
    (await user.sendRequest('POST', '/observations', body)).errorCode,
  ).toBe('scientist_required');
});

test('a former scientist can read but not overwrite an excavation until the role returns', async () => {
  const user = await createUser('scientist');
  const payload = buildPayload('excavation', {photos: [buildPhotoReference()]});
  const path = `/observations/${payload.id}`;
  await user.sendRequest('POST', '/observations', payload);

  server.setRole(user.email, 'citizen');
  expect(
    (
      await user.sendRequest(
        'PUT',
        path,
        buildPayload('nest', {id: payload.id}),
      )
    ).status,
  ).toBe(403);
  expect(await user.listObservations()).toMatchObject([payload]);

  server.setRole(user.email, 'scientist');
  expect((await user.sendRequest('PUT', path, payload)).status).toBe(200);
});
