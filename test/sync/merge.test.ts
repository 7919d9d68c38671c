import {MAX_FIELD_VERSION_COUNT} from '../../models/field-versions';
import {LIVE_DETAILS} from '../support/observation-inputs';
import {buildPayload} from '../support/observation-payloads';
import {createErrorResponse} from '../support/sync-server';
import {loseRequest, loseResponse} from '../support/test-device';
import {
  createDevice,
  createSignedInDevice,
  editAndSync,
  listServerIds,
  relaunchApp,
  saveAndSync,
  server,
} from './sync-harness';

const GET_LIST = /^GET \/observations/;
const MOVED_LOCATION = {latitude: -16.5004, longitude: -151.7415};

/** Two phones of one account, with one synced record that `first` saved. */
async function createTwoDevices() {
  const {device: first, email} = await createSignedInDevice();
  const id = await saveAndSync(first, {notes: 'original'});
  return {first, second: await createDevice(email), email, id};
}

describe('a new phone', () => {
  test('gets all 200 records after a cut download, and sends no DELETE', async () => {
    const email = await server.createAccount();
    const client = await server.getClient(email);
    for (let count = 0; count < 200; count++) {
      await client.sendRequest('POST', '/observations', buildPayload());
    }
    const device = await createDevice();
    device.interceptNextRequest(/cursor=/, loseRequest);
    await device.signIn(email);
    expect(device.listObservationIds()).toHaveLength(100);
    expect(device.sync).toMatchObject({
      errorCode: 'network_unreachable',
      lastSyncedAtMs: null,
    });
    await device.sync.syncNow();
    expect(device.listObservationIds()).toHaveLength(200);
    expect(device.listRequests(/^(DELETE|PUT|POST) \/observations/)).toEqual(
      [],
    );
  });

  test('has no pin, and its edit keeps the ciphertext', async () => {
    const {first, second, email, id} = await createTwoDevices();
    const [{locEncrypted}] = await server.listObservations(email);
    expect(second.getObservation(id)).toMatchObject({
      location: null,
      regionCode: 'S18W150',
      syncState: 'synced',
    });
    await editAndSync(second, id, {notes: 'edited'});
    await first.sync.syncNow();
    expect(await server.listObservations(email)).toMatchObject([
      {locEncrypted},
    ]);
    expect(first.getObservation(id)).toMatchObject({
      notes: 'edited',
      location: {latitude: -17.5388},
    });
  });
});

describe('two phones', () => {
  test("a photo and a moved pin survive the other phone's stale edit of the notes", async () => {
    const {first, second, email, id} = await createTwoDevices();
    const photos = [await second.createPhoto()];
    await editAndSync(second, id, {photos, location: MOVED_LOCATION});
    const [{locEncrypted}] = await server.listObservations(email);
    await editAndSync(first, id, {notes: 'edited'});
    const expected = {photos, notes: 'edited', regionCode: 'S17W152'};
    expect(await server.listObservations(email)).toMatchObject([
      {...expected, locEncrypted},
    ]);
    await second.sync.syncNow();
    expect(first.getObservation(id)).toMatchObject({
      ...expected,
      location: null,
    });
    expect(second.getObservation(id)).toMatchObject({
      ...expected,
      location: MOVED_LOCATION,
    });
  });

  test('details merge by field, and the later upload wins a shared field whatever the clocks say', async () => {
    const {first, second, email, id} = await createTwoDevices();
    second.dependencies.clock.setTimeMs(0);
    await editAndSync(first, id, {
      notes: 'first',
      details: {...LIVE_DETAILS, ccl_cm: 90},
    });
    await editAndSync(second, id, {
      notes: 'second',
      details: {...LIVE_DETAILS, tagId: 'PF1'},
    });
    expect(await server.listObservations(email)).toMatchObject([
      {notes: 'second', details: {ccl_cm: 90, tagId: 'PF1'}},
    ]);
  });

  test('a change that syncs while the form is open survives its save', async () => {
    const {first, second, id} = await createTwoDevices();
    const initialInput = first.getObservation(id);
    await editAndSync(second, id, {
      speciesCode: 'Ei',
      location: MOVED_LOCATION,
    });
    await first.sync.syncNow();
    await first.observations.saveObservation(
      {...initialInput, notes: 'edited'},
      initialInput,
    );
    expect(first.getObservation(id)).toMatchObject({
      notes: 'edited',
      speciesCode: 'Ei',
      regionCode: 'S17W152',
    });
  });

  test("a delete wins over the other phone's unsent edit", async () => {
    const {first, second, email, id} = await createTwoDevices();
    const initialInput = second.getObservation(id);
    await first.observations.deleteObservation(id);
    await first.waitUntilIdle();
    await editAndSync(second, id, {notes: 'edited'});
    expect(await listServerIds(email)).toEqual([]);
    expect(second.observations).toMatchObject({
      observationList: [],
      pendingCount: 0,
    });
    await expect(
      second.observations.saveObservation(initialInput, initialInput),
    ).rejects.toMatchObject({code: 'observation_deleted'});
  });

  test('a merge with more than six photos keeps them all until the user chooses', async () => {
    const {first, second, email, id} = await createTwoDevices();
    for (const device of [first, second]) {
      await editAndSync(device, id, {
        photos: await Promise.all([1, 2, 3, 4].map(() => device.createPhoto())),
      });
    }
    await relaunchApp(second);
    const {photos, syncFailure} = second.getObservation(id);
    expect([photos.length, syncFailure.code]).toEqual([8, 'too_many_photos']);
    await editAndSync(second, id, {photos: photos.slice(2)});
    expect(await server.listObservations(email)).toMatchObject([
      {photos: photos.slice(2)},
    ]);
    expect(second.observations.pendingCount).toBe(0);
  });

  test('an edit that is undone after its response was lost is undone on the server', async () => {
    const {first, email, id} = await createTwoDevices();
    first.interceptNextRequest(/^PUT/, loseResponse);
    first.interceptNextRequest(GET_LIST, loseRequest);
    await editAndSync(first, id, {notes: 'mistake'});
    await editAndSync(first, id, {notes: 'original'});
    expect(await server.listObservations(email)).toMatchObject([
      {notes: 'original', revision: 3},
    ]);
  });

  test('an edit by an API client that sends no field versions is kept', async () => {
    const {first, email, id} = await createTwoDevices();
    await editAndSync(first, id, {notes: 'from the app'});
    const client = await server.getClient(email);
    await client.sendRequest(
      'PUT',
      `/observations/${id}`,
      buildPayload('live', {id, notes: 'from a script'}),
    );
    await first.sync.syncNow();
    expect(first.getObservation(id)).toMatchObject({
      notes: 'from a script',
      syncState: 'synced',
    });
  });

  test('a record still syncs after more photo replacements than it can hold versions for', async () => {
    const {first, second, id} = await createTwoDevices();
    await first.setConnected(false);
    for (let count = 0; count <= MAX_FIELD_VERSION_COUNT; count++) {
      await first.editObservation(id, {photos: [await first.createPhoto()]});
    }
    await editAndSync(second, id, {notes: 'edited'});
    await first.setConnected(true);
    await second.sync.syncNow();
    expect(first.getObservation(id)).toMatchObject({
      notes: 'edited',
      syncState: 'synced',
    });
    expect(second.getObservation(id).photos).toEqual(
      first.getObservation(id).photos,
    );
  });

  test('a download overwrites no unreadable record, and its change arrives once that is readable', async () => {
    const {first, second, id} = await createTwoDevices();
    await editAndSync(second, id, {notes: 'edited'});
    const {entries} = first.dependencies.keyValueStorage;
    const [key, value] = [...entries].find(([name]) => name.endsWith(id));
    entries.set(key, 'unreadable');
    await relaunchApp(first);
    expect([...entries].filter(([name]) => name.endsWith(id))).toEqual([
      [key, 'unreadable'],
    ]);
    entries.set(key, value);
    await relaunchApp(first);
    expect(first.getObservation(id)).toMatchObject({
      notes: 'edited',
      location: {latitude: -17.5388},
    });
  });

  test('a refused cursor restarts the download', async () => {
    const {first, second, id} = await createTwoDevices();
    await editAndSync(second, id, {notes: 'edited'});
    first.interceptRequests(/cursor=/, async () =>
      createErrorResponse(422, 'validation_failed'),
    );
    await first.sync.syncNow();
    expect(first.getObservation(id).notes).toBe('edited');
  });
});

describe('a server restored from an older backup', () => {
  async function signInAgain(device, email) {
    await device.sync.syncNow();
    expect(device.session).toMatchObject({account: null, expiredEmail: email});
    await device.signIn(email);
  }

  test('gets the records, edits, photos and deletions that it lacks after sign-in', async () => {
    const {device, email} = await createSignedInDevice();
    const unchangedId = await saveAndSync(device);
    const editedId = await saveAndSync(device, {
      photos: [await device.createPhoto()],
    });
    const deletedId = await saveAndSync(device);
    device.interceptNextRequest(/^POST \/photos/, loseRequest);
    await saveAndSync(device, {photos: [await device.createPhoto()]});
    const backup = await server.createBackup();

    await device.observations.deleteObservation(deletedId);
    await device.editObservation(editedId, {
      notes: 'edited',
      location: MOVED_LOCATION,
      photos: [await device.createPhoto()],
    });
    await device.saveObservation({photos: [await device.createPhoto()]});
    await device.sync.syncNow();
    const readServerContent = async () =>
      Object.fromEntries(
        (await server.listObservations(email)).map(
          ({id, notes, locEncrypted, photos}) => [
            id,
            {
              notes,
              locEncrypted,
              photos: photos.map(photo => [photo.id, photo.remoteKey !== null]),
            },
          ],
        ),
      );
    const expectedContent = await readServerContent();

    await server.restoreBackup(backup);
    expect(await readServerContent()).not.toEqual(expectedContent);
    device.requests.length = 0;
    await signInAgain(device, email);
    expect(await readServerContent()).toEqual(expectedContent);
    expect(device.getObservation(editedId).location).toEqual(MOVED_LOCATION);
    expect(device.observations.pendingCount).toBe(0);
    expect(
      device.requests.filter(({body}) => body?.includes(unchangedId)),
    ).toEqual([]);
  });

  test.each([1, 2, 3])(
    'gets a lost edit back beside %d newer edits that reuse its revisions',
    async editCount => {
      const {first, second, email, id} = await createTwoDevices();
      const backup = await server.createBackup();
      await editAndSync(first, id, {notes: 'lost'});
      await editAndSync(first, id, {speciesCode: 'Ei'});
      await server.restoreBackup(backup);
      await signInAgain(second, email);
      for (let count = 1; count <= editCount; count++) {
        await editAndSync(second, id, {
          details: {...LIVE_DETAILS, tagId: `PF${count}`},
        });
      }
      await first.editObservation(id, {location: MOVED_LOCATION});
      await signInAgain(first, email);
      expect(await server.listObservations(email)).toMatchObject([
        {
          notes: 'lost',
          speciesCode: 'Ei',
          regionCode: 'S17W152',
          details: {tagId: `PF${editCount}`},
        },
      ]);
    },
  );

  test('gets a lost record with no sign-in if a disk snapshot kept the tokens', async () => {
    const {device, email} = await createSignedInDevice();
    const ids = [await saveAndSync(device), await saveAndSync(device)];
    await device.sync.syncNow();
    server.instance.executeSql(`
      UPDATE owners SET last_change_number = 1
        WHERE owner_id = (SELECT owner_id FROM observations WHERE id = '${ids[1]}');
      DELETE FROM observations WHERE id = '${ids[1]}'`);
    expect(await listServerIds(email)).toEqual([ids[0]]);
    await device.sync.syncNow();
    expect(await listServerIds(email)).toEqual(ids);
  });

  test('gets the records of an account that it lacks when the address signs up again', async () => {
    const backup = await server.createBackup();
    const {first, second, email, id} = await createTwoDevices();
    const photo = await first.createPhoto();
    await editAndSync(first, id, {photos: [photo]});
    await second.sync.syncNow();
    await second.observations.loadPhotoUri(id, photo.id, 'full');
    await server.restoreBackup(backup);
    await server.createAccount(email);
    await signInAgain(second, email);
    expect(await server.listObservations(email)).toMatchObject([
      {id, photos: [{remoteKey: expect.any(String)}]},
    ]);
  });
});
