import {randomUUID} from 'node:crypto';
import axios from 'axios';
import {SLOW_LATENCY_MS} from '../../dev/network-conditions';
import {OBSERVATION_TYPES} from '../../models/fields';
import {buildPhotoForm} from '../server/api-client';
import {buildPayload} from '../support/observation-payloads';
import {createPhotoFixture} from '../support/photo-fixtures';
import {createNodeFakeApi} from './contract-backends';

const CREDENTIALS = {email: 'hina@example.org', password: 'long enough'};

function createFakeClient() {
  const fakeApi = createNodeFakeApi();
  return {fakeApi, client: axios.create({adapter: fakeApi.adapter})};
}

describe('network modes of the fake API', () => {
  afterEach(() => jest.useRealTimers());

  test.each([
    ['offline', {code: 'ERR_NETWORK'}],
    [
      'refusing',
      {response: {status: 503, data: {error: {code: 'unavailable'}}}},
    ],
  ] as const)(
    '%s fails a request without applying it',
    async (mode, expectedError) => {
      const {fakeApi, client} = createFakeClient();

      fakeApi.setNetworkMode(mode);
      await expect(
        client.post('/auth/signup', CREDENTIALS),
      ).rejects.toMatchObject(expectedError);

      fakeApi.setNetworkMode('online');
      expect((await client.post('/auth/signup', CREDENTIALS)).status).toBe(201);
    },
  );

  test('slow delays a request by SLOW_LATENCY_MS', async () => {
    jest.useFakeTimers();
    const {fakeApi, client} = createFakeClient();
    fakeApi.setNetworkMode('slow');

    const request = client.post('/auth/signup', CREDENTIALS);
    await jest.advanceTimersByTimeAsync(SLOW_LATENCY_MS - 1);
    expect(fakeApi.state.accounts).toEqual([]);

    await jest.advanceTimersByTimeAsync(1);
    expect((await request).status).toBe(201);
  });
});

describe('assertNoPlaintextCoordinates', () => {
  async function sendRequest(config) {
    const {fakeApi, client} = createFakeClient();
    await client.request({
      method: 'POST',
      url: '/observations',
      validateStatus: null,
      ...config,
    });
    return fakeApi;
  }

  test.each(OBSERVATION_TYPES)('passes for a valid %s record', async type => {
    const fakeApi = await sendRequest({data: buildPayload(type)});
    expect(fakeApi.assertNoPlaintextCoordinates).not.toThrow();
  });

  test.each([
    ['body.location', {data: {location: [-17, -149]}}],
    ['body.photos.0.latitude', {data: {photos: [{latitude: -17}]}}],
    ['body.notes', {data: {notes: 'At 17°32\'20"S 149°49\'46"W'}}],
    ['body.locAccuracyM', {data: {locAccuracyM: 17.5388}}],
    ['query.cursor', {params: {cursor: '-17.5388,-149.8295'}}],
  ])('fails on %s', async (expectedPath, config) => {
    const fakeApi = await sendRequest(config);
    expect(fakeApi.assertNoPlaintextCoordinates).toThrow(expectedPath);
  });

  test('fails on a photo with GPS metadata', async () => {
    const jpeg = await createPhotoFixture({
      location: {latitude: -17.5388, longitude: -149.8295},
    });
    const fakeApi = await sendRequest({
      url: '/photos',
      data: buildPhotoForm(randomUUID(), randomUUID(), jpeg),
    });
    expect(fakeApi.assertNoPlaintextCoordinates).toThrow('body.file');
  });
});
