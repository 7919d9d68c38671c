import {DAY_MS} from '../../server/time';
import {LIVE_DETAILS} from '../support/observation-inputs';
import {buildPayload} from '../support/observation-payloads';
import {createErrorResponse, createHtmlResponse} from '../support/sync-server';
import {loseRequest, loseResponse} from '../support/test-device';
import {
  createSignedInDevice,
  editAndSync,
  listServerIds,
  listSyncStates,
  relaunchApp,
  saveAndSync,
  saveOffline,
  server,
} from './sync-harness';

const POST_RECORD = /^POST \/observations/;

describe('the queue', () => {
  test('makes no attempt offline, then uploads oldest first with one request per record', async () => {
    const {device, email} = await createSignedInDevice();
    device.requests.length = 0;
    const ids = await saveOffline(device, 20);
    await device.advanceTime(DAY_MS);
    expect(device.requests).toEqual([]);
    expect(listSyncStates(device, ids)).toEqual(ids.map(() => 'queued'));
    expect(device.observations.pendingCount).toBe(20);

    const {observationList} = device.observations;
    await device.setConnected(true);
    expect(device.observations.observationList).toBe(observationList);
    expect(await listServerIds(email)).toEqual(ids);
    expect(device.requests).toHaveLength(22);
    expect(device.observations.pendingCount).toBe(0);
    expect(device.sync).toMatchObject({
      errorCode: null,
      lastSyncedAtMs: device.dependencies.clock.getTimeMs(),
    });
  });

  test('a committed POST whose response is lost gives one record and one copy of each photo', async () => {
    const {device, email} = await createSignedInDevice();
    const initialFileCount = server.countPhotoFiles();
    device.interceptNextRequest(POST_RECORD, loseResponse);
    device.interceptNextRequest(/^POST \/photos/, loseResponse);
    const id = await saveAndSync(device, {
      photos: [await device.createPhoto(), await device.createPhoto()],
    });
    await device.advanceTime(600_000);
    expect(await server.listObservations(email)).toMatchObject([
      {id, revision: 1},
    ]);
    expect(server.countPhotoFiles() - initialFileCount).toBe(2);
    expect(device.getObservation(id).syncState).toBe('synced');
  });

  test('a record edited after a POST whose response was lost follows with a PUT of the same ciphertext', async () => {
    const {device, email} = await createSignedInDevice();
    device.interceptNextRequest(POST_RECORD, loseResponse);
    device.interceptNextRequest(/^GET \/observations/, loseRequest);
    const id = await saveAndSync(device);
    await editAndSync(device, id, {notes: 'edited'});
    const writes = device.listRequests(/^(POST|PUT) \/observations/);
    expect(writes.map(({method}) => method)).toEqual(['POST', 'POST', 'PUT']);
    expect(
      new Set(writes.map(({body}) => JSON.parse(String(body)).locEncrypted))
        .size,
    ).toBe(1);
    expect(await server.listObservations(email)).toMatchObject([
      {notes: 'edited'},
    ]);
  });

  test('Save tapped twice gives one record', async () => {
    const {device, email} = await createSignedInDevice();
    const id = device.dependencies.crypto.randomUUID();
    await Promise.all([saveAndSync(device, {id}), saveAndSync(device, {id})]);
    await saveAndSync(device, {id});
    expect(device.listObservationIds()).toEqual([id]);
    expect(await server.listObservations(email)).toMatchObject([
      {id, revision: 1},
    ]);
  });

  test('records saved while another uploads sync with no further trigger', async () => {
    const {device, email} = await createSignedInDevice();
    const heldRequest = device.holdNextRequest(POST_RECORD);
    const ids = [await device.saveObservation()];
    const {completeRequest} = await heldRequest;
    while (ids.length < 4) {
      ids.push(await device.saveObservation());
    }
    expect(listSyncStates(device, ids)).toEqual([
      'uploading',
      'queued',
      'queued',
      'queued',
    ]);
    completeRequest();
    await device.waitUntilIdle();
    expect(await listServerIds(email)).toEqual(ids);
  });

  test.each([
    ['accepted', undefined],
    ['refused', createErrorResponse(422, 'validation_failed')],
  ])(
    'an edit during an upload that is %s reaches the server',
    async (_, response) => {
      const {device, email} = await createSignedInDevice();
      const heldRequest = device.holdNextRequest(POST_RECORD);
      const id = await device.saveObservation();
      const {completeRequest} = await heldRequest;
      await device.editObservation(id, {notes: 'edited'});
      completeRequest(response);
      await device.waitUntilIdle();
      expect(await server.listObservations(email)).toMatchObject([
        {notes: 'edited'},
      ]);
      expect(device.getObservation(id)).toMatchObject({
        notes: 'edited',
        syncState: 'synced',
      });
    },
  );

  test('a record killed in uploading is queued at the next launch', async () => {
    const {device} = await createSignedInDevice();
    const heldRequest = device.holdNextRequest(POST_RECORD);
    const id = await device.saveObservation();
    await heldRequest;
    device.dependencies.networkMonitor.setConnected(false);
    await relaunchApp(device);
    expect(device.getObservation(id).syncState).toBe('queued');
    await device.setConnected(true);
    expect(device.getObservation(id).syncState).toBe('synced');
  });

  test('a time keeps its UTC offset through edits and syncs', async () => {
    const {device, email} = await createSignedInDevice();
    const observedAt = '2025-03-02T20:55:00+10:00';
    const id = await saveAndSync(device, {observedAt, dateSource: 'photo'});
    await editAndSync(device, id, {notes: 'edited'});
    await relaunchApp(device);
    expect(device.getObservation(id).observedAt).toBe(observedAt);
    expect(await server.listObservations(email)).toMatchObject([{observedAt}]);
  });
});

describe('deletion', () => {
  test('records saved and deleted offline leave no badge, request or file', async () => {
    const {device} = await createSignedInDevice();
    const ids = await saveOffline(device, 2);
    await device.editObservation(ids[0], {
      photos: [await device.createPhoto()],
    });
    await Promise.all(ids.map(id => device.observations.deleteObservation(id)));
    expect(device.observations.pendingCount).toBe(0);
    expect(device.dependencies.fileSystem.photoFiles.size).toBe(0);
    await device.setConnected(true);
    expect(device.listRequests(/^(POST|DELETE) \/observations/)).toEqual([]);
  });

  test('a record deleted during its upload ends off the server', async () => {
    const {device, email} = await createSignedInDevice();
    const heldRequest = device.holdNextRequest(POST_RECORD);
    const id = await device.saveObservation();
    const {completeRequest} = await heldRequest;
    await device.observations.deleteObservation(id);
    completeRequest();
    await device.waitUntilIdle();
    expect(await listServerIds(email)).toEqual([]);
    expect(device.observations).toMatchObject({
      observationList: [],
      pendingCount: 0,
    });
  });

  test('a deleted record stays hidden when the list arrives before its DELETE is sent', async () => {
    const {device, email} = await createSignedInDevice();
    device.interceptNextRequest(/^GET \/observations/, loseRequest);
    const id = await saveAndSync(device, {notes: 'private note'});
    await device.setConnected(false);
    await device.observations.deleteObservation(id);
    expect(
      [...device.dependencies.keyValueStorage.entries.values()].join(),
    ).not.toMatch(/private note|17\.5388/);
    device.interceptNextRequest(/^DELETE/, loseRequest);
    let listResponse;
    device.interceptNextRequest(
      /^GET \/observations/,
      async forwardRequest => (listResponse = await forwardRequest()),
    );
    await device.setConnected(true);
    expect(JSON.parse(listResponse.body).items).toMatchObject([
      {id, deleted: false},
    ]);
    expect(await listServerIds(email)).toEqual([id]);
    expect(device.observations).toMatchObject({
      observationList: [],
      pendingCount: 1,
    });
    await device.advanceTime(30_000);
    expect(await listServerIds(email)).toEqual([]);
  });

  test('a slow POST that lands after the DELETE gets 410', async () => {
    const {device, email} = await createSignedInDevice();
    device.interceptNextRequest(POST_RECORD, loseRequest);
    await device.observations.deleteObservation(await saveAndSync(device));
    await device.waitUntilIdle();
    const response = await server.sendRequest(
      device.listRequests(POST_RECORD)[0],
    );
    expect(response.status).toBe(410);
    await device.sync.syncNow();
    expect([await listServerIds(email), device.listObservationIds()]).toEqual([
      [],
      [],
    ]);
  });
});

describe('retries', () => {
  test.each([
    [
      'a 500',
      POST_RECORD,
      async () => createErrorResponse(500, 'internal_error'),
    ],
    ['an unreachable server', /./, loseRequest],
  ])(
    '%s is retried after 30 s, 2 min, and then every 10 min',
    async (_, pattern, handler) => {
      const {device} = await createSignedInDevice();
      const stopFailing = device.interceptRequests(pattern, handler);
      const id = await saveAndSync(device);
      for (const [index, delayMs] of [
        30_000, 120_000, 600_000, 600_000,
      ].entries()) {
        expect(device.getObservation(id)).toMatchObject({
          syncState: 'error',
          syncFailure: {
            retryAtMs: device.dependencies.clock.getTimeMs() + delayMs,
          },
        });
        await device.advanceTime(delayMs - 1);
        expect(device.listRequests(POST_RECORD)).toHaveLength(index + 1);
        await device.advanceTime(1);
        expect(device.listRequests(POST_RECORD)).toHaveLength(index + 2);
      }
      stopFailing();
      await device.advanceTime(600_000);
      expect(device.getObservation(id)).toMatchObject({
        syncState: 'synced',
        syncFailure: null,
      });
    },
  );

  test.each([
    [
      'reconnecting',
      device =>
        device.setConnected(false).then(() => device.setConnected(true)),
    ],
    ['launch', relaunchApp],
    ['the foreground', device => device.sync.resumeSync()],
    ['Sync now', device => device.sync.syncNow()],
  ])('%s retries at once', async (_, triggerSync) => {
    const {device} = await createSignedInDevice();
    device.interceptNextRequest(POST_RECORD, loseRequest);
    const id = await saveAndSync(device);
    await triggerSync(device);
    expect(device.getObservation(id).syncState).toBe('synced');
  });

  test.each([
    [429, 'rate_limited', {'retry-after': '90'}],
    [
      408,
      'request_timeout',
      {
        date: 'Fri, 14 Nov 2025 10:00:00 GMT',
        'retry-after': 'Fri, 14 Nov 2025 10:01:30 GMT',
      },
    ],
  ])(
    'a %d pauses the whole queue until Retry-After',
    async (status, code, headers) => {
      const {device, email} = await createSignedInDevice();
      const ids = await saveOffline(device, 2);
      device.interceptNextRequest(POST_RECORD, async () =>
        createErrorResponse(status, code, headers),
      );
      await device.setConnected(true);
      const requestCount = device.requests.length;
      ids.push(await saveAndSync(device));
      await device.advanceTime(89_999);
      expect(device.requests).toHaveLength(requestCount);
      await device.advanceTime(1);
      expect(await listServerIds(email)).toEqual(ids);
    },
  );

  test('one record that always gets 500 says why, and the others sync', async () => {
    const {device} = await createSignedInDevice();
    const ids = await saveOffline(device, 3);
    device.interceptRequests(POST_RECORD, async (forwardRequest, {body}) =>
      body.includes(ids[0])
        ? createErrorResponse(500, 'internal_error')
        : forwardRequest(),
    );
    await device.setConnected(true);
    expect(listSyncStates(device, ids)).toEqual(['error', 'synced', 'synced']);
    expect(device.sync.errorCode).toBe('internal_error');
  });

  test('an outage costs one attempt, not one per queued record', async () => {
    const {device, email} = await createSignedInDevice();
    const ids = await saveOffline(device, 5);
    const endOutage = device.interceptRequests(/./, loseRequest);
    await device.setConnected(true);
    expect(device.listRequests(POST_RECORD)).toHaveLength(1);
    endOutage();
    await device.advanceTime(30_000);
    expect(await listServerIds(email)).toEqual(ids);
  });

  test.each([200, 302, 401, 404, 410])(
    'a captive portal that answers %d neither syncs, signs out nor deletes',
    async status => {
      const {device, email} = await createSignedInDevice();
      const stopIntercepting = device.interceptRequests(/./, async () =>
        createHtmlResponse(status),
      );
      const id = await saveAndSync(device);
      expect(device.getObservation(id)).toMatchObject({
        syncState: 'error',
        syncFailure: {code: 'unexpected_response'},
      });
      await expect(device.session.deleteAccount()).rejects.toMatchObject({
        code: 'unexpected_response',
      });
      stopIntercepting();
      await device.advanceTime(30_000);
      expect(await listServerIds(email)).toEqual([id]);
    },
  );

  test('a valid response for another id is no success', async () => {
    const {device, email} = await createSignedInDevice();
    await saveAndSync(device);
    const [stored] = await server.listObservations(email);
    device.interceptNextRequest(POST_RECORD, async () => ({
      status: 201,
      body: Buffer.from(JSON.stringify(stored)),
    }));
    expect(device.getObservation(await saveAndSync(device)).syncState).toBe(
      'error',
    );
  });

  test('a clock that jumps back delays no retry and drops no edit', async () => {
    const {device, email} = await createSignedInDevice();
    const id = await saveAndSync(device);
    device.dependencies.clock.setTimeMs(Date.now() - 30 * DAY_MS);
    device.interceptNextRequest(/^PUT/, loseRequest);
    await editAndSync(device, id, {notes: 'edited'});
    device.dependencies.clock.setTimeMs(Date.now() - 60 * DAY_MS);
    await device.advanceTime(30_000);
    expect(await server.listObservations(email)).toMatchObject([
      {notes: 'edited'},
    ]);
  });
});

describe('refusals', () => {
  test('a 422 stays in error through downloads and launches, until Sync now', async () => {
    const {device} = await createSignedInDevice();
    device.interceptNextRequest(POST_RECORD, async () =>
      createErrorResponse(422, 'validation_failed'),
    );
    const id = await saveAndSync(device);
    await device.advanceTime(DAY_MS);
    await device.sync.resumeSync();
    await relaunchApp(device);
    expect(device.listRequests(POST_RECORD)).toHaveLength(1);
    expect(device.getObservation(id)).toMatchObject({
      syncState: 'error',
      syncFailure: {code: 'validation_failed', photoId: null, retryAtMs: null},
    });
    await device.sync.syncNow();
    expect(device.getObservation(id).syncState).toBe('synced');
  });

  test('a clock that is days fast is named, and no date is shifted', async () => {
    const {device} = await createSignedInDevice();
    const fastTimeMs = Date.now() + 5 * DAY_MS;
    device.dependencies.clock.setTimeMs(fastTimeMs);
    const observedAt = new Date(fastTimeMs).toISOString();
    const id = await saveAndSync(device, {observedAt});
    expect(device.getObservation(id)).toMatchObject({
      observedAt,
      syncFailure: {code: 'observed_in_future'},
    });
    await editAndSync(device, id, {observedAt: new Date().toISOString()});
    expect(device.getObservation(id).syncState).toBe('synced');
  });

  test.each([
    {notes: 'nest at -17.5388, -149.8295'},
    {details: {...LIVE_DETAILS, tagId: '-17.5388, -149.8295'}},
  ])('coordinates in text are caught before upload (%#)', async overrides => {
    const {device} = await createSignedInDevice();
    const id = await saveAndSync(device, overrides);
    expect(device.listRequests(POST_RECORD)).toEqual([]);
    expect(device.getObservation(id).syncFailure).toMatchObject({
      code: 'plaintext_coordinates',
      retryAtMs: null,
    });
  });

  test('excavations queued when the role is withdrawn say why, and upload when it returns', async () => {
    const {device, email} = await createSignedInDevice();
    server.instance.setRole(email, 'scientist');
    await relaunchApp(device);
    expect(device.session.account.user.role).toBe('scientist');
    server.instance.setRole(email, 'citizen');
    const {type, details} = buildPayload('excavation');
    const id = await saveAndSync(device, {type, details});
    expect(device.session.account.user.role).toBe('citizen');
    expect(device.getObservation(id)).toMatchObject({
      details,
      syncFailure: {code: 'scientist_required'},
    });
    server.instance.setRole(email, 'scientist');
    await device.sync.resumeSync();
    expect(await listServerIds(email)).toEqual([id]);
  });
});
