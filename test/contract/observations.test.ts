import {randomUUID} from 'node:crypto';
import {MAX_JSON_BODY_BYTES} from '../../models/limits';
import {OBSERVATION_TYPES} from '../../models/fields';
import {observationPageSchema} from '../../models/observation-api';
import {HOUR_MS} from '../../server/time';
import {
  buildPayload,
  buildPhotoReference,
} from '../support/observation-payloads';
import {
  describeContract,
  expectRefusal,
  expectStatus,
  listObservations,
} from './contract-backends';

describeContract('observations', api => {
  async function createRecord(overrides = {}) {
    const {client} = await api.createUser();
    const payload = buildPayload('live', overrides);
    const stored = await expectStatus(
      client.post('/observations', payload),
      201,
    );
    return {client, payload, stored, url: `/observations/${payload.id}`};
  }

  test.each(OBSERVATION_TYPES)('POST stores a %s record', async type => {
    const {client} = await api.createUser('scientist');
    const payload = buildPayload(type);

    const stored = await expectStatus(
      client.post('/observations', payload),
      201,
    );

    expect(stored).toMatchObject(payload);
    expect(
      observationPageSchema.parse(await listObservations(client)).items,
    ).toEqual([stored]);
  });

  test('the stored record adds only revision, deleted and remoteKey', async () => {
    const photo = buildPhotoReference();
    const {payload, stored} = await createRecord({
      photos: [photo],
      nestId: randomUUID(),
      fieldVersions: {notes: 2},
    });

    expect(stored).toEqual({
      ...payload,
      photos: [{...photo, remoteKey: null}],
      revision: 1,
      deleted: false,
    });
  });

  test('POST of a known id writes nothing and returns the stored record', async () => {
    const {client, payload, stored} = await createRecord();

    expect(
      await expectStatus(
        client.post('/observations', {...payload, notes: 'changed'}),
        200,
      ),
    ).toEqual(stored);
  });

  test('the percentages are computed, whatever the request says', async () => {
    const {client} = await api.createUser('scientist');
    const payload = buildPayload('excavation', {
      details: {hatchingSuccessPct: 1},
    });

    const {details} = await expectStatus(
      client.post('/observations', payload),
      201,
    );

    expect(details).toMatchObject({
      hatchingSuccessPct: 80,
      emergenceSuccessPct: 70,
    });
  });

  test.each(['citizen', 'scientist_pending', 'admin'] as const)(
    'excavation fields from a %s are 403, before validation',
    async role => {
      const {client} = await api.createUser(role);
      for (const payload of [
        buildPayload('excavation'),
        buildPayload('excavation', {details: {hatchedShells: 301}}),
        buildPayload('nest', {details: {hatchedShells: 80}}),
      ]) {
        await expectRefusal(
          client.post('/observations', payload),
          403,
          'scientist_required',
        );
        await expectRefusal(
          client.put(`/observations/${payload.id}`, payload),
          403,
          'scientist_required',
        );
      }
    },
  );

  test.each([
    ['plaintext_coordinates', {latitude: -17.5388, longitude: -149.8295}],
    ['plaintext_coordinates', {details: {lat: -17.5388}}],
    ['plaintext_coordinates', {notes: 'Nest at -17.5388, -149.8295'}],
    ['plaintext_coordinates', {details: {tagId: '-17.5388, -149.8295'}}],
    ['validation_failed', {locEncrypted: '-17.5388,-149.8295'}],
    ['validation_failed', {regionCode: 'S17.53W149.82'}],
    ['validation_failed', {details: {ccl_cm: 5}}],
    ['validation_failed', {details: {colour: 'green'}}],
    ['validation_failed', {ownerId: 'someone'}],
    ['observed_in_future', {observedAt: '2999-01-01T00:00:00Z'}],
  ])('POST and PUT give 422 %s for %j', async (expectedCode, overrides) => {
    const {client, stored, url} = await createRecord();

    await expectRefusal(
      client.post('/observations', buildPayload('live', overrides)),
      422,
      expectedCode,
    );
    await expectRefusal(
      client.put(url, buildPayload('live', {...overrides, id: stored.id})),
      422,
      expectedCode,
    );

    expect((await listObservations(client)).items).toEqual([stored]);
  });

  test('observedAt may be 23 hours ahead, but not 25', async () => {
    const {client} = await api.createUser();
    const postAhead = (hourCount: number) =>
      client.post(
        '/observations',
        buildPayload('live', {
          observedAt: new Date(Date.now() + hourCount * HOUR_MS).toISOString(),
        }),
      );

    await expectStatus(postAhead(23), 201);
    await expectRefusal(postAhead(25), 422, 'observed_in_future');
  });

  test('a malformed body is 400 and an oversized one 413', async () => {
    const {client} = await api.createUser();
    const rawJsonConfig = {
      headers: {'Content-Type': 'application/json'},
      transformRequest: [],
    };

    await expectRefusal(
      client.post('/observations', '{"id":', rawJsonConfig),
      400,
      'malformed_request',
    );
    await expectRefusal(
      client.post('/observations', {notes: 'x'.repeat(MAX_JSON_BODY_BYTES)}),
      413,
      'body_too_large',
    );
  });

  test('PUT increments revision, and a stale baseRevision is 409 with the stored record', async () => {
    const {client, payload, url} = await createRecord();
    const edit = {...payload, notes: 'edited', fieldVersions: {notes: 1}};

    const updated = await expectStatus(
      client.put(url, {...edit, baseRevision: 1}),
      200,
    );
    const {observation} = await expectRefusal(
      client.put(url, {...payload, baseRevision: 1}),
      409,
      'revision_conflict',
    );
    const overwritten = await expectStatus(client.put(url, payload), 200);

    expect(updated).toEqual({...edit, revision: 2, deleted: false});
    expect(observation).toEqual(updated);
    expect(overwritten).toEqual({...payload, revision: 3, deleted: false});
  });

  test('PUT is 404 for an unknown id, and 422 when the ids of path and body differ', async () => {
    const {client, url} = await createRecord();
    const payload = buildPayload();

    await expectRefusal(
      client.put(`/observations/${payload.id}`, payload),
      404,
      'not_found',
    );
    await expectRefusal(client.put(url, payload), 422, 'validation_failed');
  });

  test("another user's record is 404 and unlisted", async () => {
    const {client: owner, payload, stored, url} = await createRecord();
    const {client} = await api.createUser('admin');

    await expectRefusal(
      client.post('/observations', payload),
      404,
      'not_found',
    );
    await expectRefusal(client.put(url, payload), 404, 'not_found');
    await expectRefusal(client.delete(url), 404, 'not_found');

    expect((await listObservations(client, {includeDeleted: 1})).items).toEqual(
      [],
    );
    expect((await listObservations(owner)).items).toEqual([stored]);
  });

  test('DELETE is repeatable, leaves a tombstone and makes later writes 410', async () => {
    const {client, payload, url} = await createRecord();
    const tombstone = {id: payload.id, deleted: true};

    expect(await expectStatus(client.delete(url), 200)).toEqual(tombstone);
    expect(await expectStatus(client.delete(url), 200)).toEqual(tombstone);

    expect((await listObservations(client)).items).toEqual([]);
    expect((await listObservations(client, {includeDeleted: 1})).items).toEqual(
      [tombstone],
    );
    await expectRefusal(
      client.post('/observations', payload),
      410,
      'observation_deleted',
    );
    await expectRefusal(client.put(url, payload), 410, 'observation_deleted');
  });

  test('DELETE of an unknown id is 200 and blocks a delayed POST', async () => {
    const {client} = await api.createUser();
    const payload = buildPayload();

    await expectStatus(client.delete(`/observations/${payload.id}`), 200);
    await expectRefusal(
      client.post('/observations', payload),
      410,
      'observation_deleted',
    );
  });

  test('the list pages in order of change, and its last cursor resumes at later changes', async () => {
    const {client, payload: first, url} = await createRecord();
    const [second, third] = [buildPayload(), buildPayload()];
    await client.post('/observations', second);
    await client.post('/observations', third);
    await client.put(url, first);

    const firstPage = await listObservations(client, {limit: 2});
    const lastPage = await listObservations(client, {
      limit: 2,
      cursor: firstPage.nextCursor,
    });
    const emptyPage = await listObservations(client, {
      cursor: lastPage.nextCursor,
    });
    await client.delete(`/observations/${second.id}`);
    const laterPage = await listObservations(client, {
      cursor: emptyPage.nextCursor,
      includeDeleted: 1,
    });

    expect([firstPage, lastPage, emptyPage, laterPage]).toMatchObject([
      {items: [{id: second.id}, {id: third.id}], hasMore: true},
      {items: [{id: first.id}], hasMore: false},
      {items: [], hasMore: false},
      {items: [{id: second.id, deleted: true}], hasMore: false},
    ]);
  });

  test.each(['', 'mine=1&limit=0', 'mine=1&cursor=abc', 'mine=1&cursor=1'])(
    'the list refuses the query "%s"',
    async query => {
      const {client} = await api.createUser();
      await expectRefusal(
        client.get(`/observations?${query}`),
        422,
        'validation_failed',
      );
    },
  );
});
