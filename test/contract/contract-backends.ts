import {randomUUID} from 'node:crypto';
import axios, {type AxiosInstance, type AxiosResponse} from 'axios';
import {createFakeApi} from '../../dev/fake-api';
import type {ReceivedMail} from '../../dev/mail-inbox';
import {errorResponseSchema} from '../../models/api-errors';
import type {Role} from '../../models/roles';
import {sanitizePhoto} from '../../server/photos/sanitize-photo';
import {startTestServer} from '../support/test-server';

interface Backend {
  guest: AxiosInstance;
  setRole(email: string, role: Role): void;
  waitForMail(recipient: string): Promise<ReceivedMail>;
  stop?(): Promise<void>;
}

export function createNodeFakeApi() {
  return createFakeApi(
    async file =>
      new Uint8Array(
        await sanitizePhoto(Buffer.from(await file.arrayBuffer())),
      ),
  );
}

async function startFakeBackend(): Promise<Backend> {
  const {adapter, state, setRole} = createNodeFakeApi();
  return {
    guest: axios.create({adapter, validateStatus: null}),
    setRole,
    waitForMail: async recipient =>
      state.mails.findLast(({to}) => to === recipient),
  };
}

async function startRealBackend(): Promise<Backend> {
  const {url, inbox, setRole, stop} = await startTestServer();
  return {
    guest: axios.create({baseURL: url, adapter: 'fetch', validateStatus: null}),
    setRole,
    waitForMail: inbox.waitForMail,
    stop,
  };
}

function createApiDriver(backend: Backend) {
  const createClient = (token: string) =>
    backend.guest.create({headers: {Authorization: `Bearer ${token}`}});

  async function createUser(role?: Role) {
    const credentials = {
      email: `${randomUUID()}@example.org`,
      password: 'initial password',
    };
    const {data} = await backend.guest.post('/auth/signup', credentials);
    if (role) {
      backend.setRole(credentials.email, role);
    }
    return {client: createClient(data.token), credentials};
  }

  return {...backend, createClient, createUser};
}

type ApiDriver = ReturnType<typeof createApiDriver>;

/** Defines the tests once for the real server and once for the fake API. */
export function describeContract(
  title: string,
  defineTests: (api: ApiDriver) => void,
) {
  describe.each([
    ['real server', startRealBackend],
    ['fake API', startFakeBackend],
  ])(`${title} on the %s`, (_name, startBackend) => {
    const api = {} as ApiDriver;
    beforeAll(async () =>
      Object.assign(api, createApiDriver(await startBackend())),
    );
    afterAll(() => api.stop?.());
    defineTests(api);
  });
}

/** Asserts the status and returns the body. */
export async function expectStatus(
  request: Promise<AxiosResponse>,
  expectedStatus: number,
) {
  const {status, data} = await request;
  expect({status, error: data?.error}).toEqual({status: expectedStatus});
  return data;
}

export async function expectRefusal(
  request: Promise<AxiosResponse>,
  expectedStatus: number,
  expectedCode: string,
) {
  const {status, data} = await request;
  expect([status, data.error?.code]).toEqual([expectedStatus, expectedCode]);
  return errorResponseSchema.parse(data);
}

export async function listObservations(client: AxiosInstance, parameters = {}) {
  return expectStatus(
    client.get('/observations', {params: {mine: 1, ...parameters}}),
    200,
  );
}
