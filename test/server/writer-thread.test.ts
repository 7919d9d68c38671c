import {WriterThread} from '../../server/database/writer-thread';
import {buildPayload} from '../support/observation-payloads';
import {startTestServer} from '../support/test-server';
import {signUpUser} from './api-client';

const commitTasksSpy = jest.spyOn(WriterThread.prototype, 'commitTasks');
let server;
let user;

const buildPayloads = length => Array.from({length}, () => buildPayload());

/** Injected requests reach the write queue in one event loop iteration. */
function postTogether(payloads, {token} = user) {
  return Promise.all(
    payloads.map(payload =>
      server.app.inject({
        method: 'POST',
        url: '/observations',
        headers: {authorization: `Bearer ${token}`},
        payload,
      }),
    ),
  );
}

beforeAll(async () => {
  server = await startTestServer();
  const warmUpUser = await signUpUser(server);
  const payloads = buildPayloads(8);
  while (!commitTasksSpy.mock.results.at(-1)?.value) {
    await postTogether(payloads, warmUpUser);
  }
}, 30_000);

beforeEach(async () => {
  user = await signUpUser(server);
  commitTasksSpy.mockClear();
});

afterAll(() => server.stop());

test('the writer thread applies the same rules as the main thread', async () => {
  const otherUser = await signUpUser(server);
  const {payload: foreignPayload} = await otherUser.createObservation();
  const {payload: repeatedPayload} = await user.createObservation();

  const responses = await postTogether([
    foreignPayload,
    buildPayload('live', {notes: 'At -17.5388, -149.8295'}),
    repeatedPayload,
    ...buildPayloads(6),
  ]);

  const threadResults = await commitTasksSpy.mock.results[0].value;
  expect(threadResults.filter(Boolean)).toHaveLength(7);
  expect(responses.map(response => response.statusCode)).toEqual([
    404, 422, 200, 201, 201, 201, 201, 201, 201,
  ]);
  expect(await user.listObservations()).toEqual(
    responses.slice(2).map(response => response.json()),
  );
});

test('no record outlives an account that is deleted under load', async () => {
  const listOwners = () => server.queryDatabase('SELECT * FROM owners');
  const initialOwners = listOwners();
  let responses = await postTogether(buildPayloads(16));

  const deletion = user.sendRequest('DELETE', '/me');
  while (responses.some(response => response.statusCode === 201)) {
    responses = await postTogether(buildPayloads(16));
  }

  expect((await deletion).status).toBe(204);
  expect(responses[0].statusCode).toBe(401);
  expect(listOwners()).toEqual(initialOwners);
});
