// After raising FORMAT_VERSION, run: npx tsx test/sync/generate-format-fixture.ts
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {OBSERVATION_TYPES} from '../../models/fields';
import {FORMAT_VERSION} from '../../services/document-storage-service';
import {buildPayload} from '../support/observation-payloads';
import {createErrorResponse, SyncServer} from '../support/sync-server';
import {loseRequest, TestDevice} from '../support/test-device';
import {FIXTURE_DIRECTORY, readVisibleState} from './format-fixture';

/** Stores every observation type, every sync state, and every kind of key. */
async function populateDevice(server: SyncServer, device: TestDevice) {
  const saveAndSync: TestDevice['saveObservation'] = async overrides => {
    const id = await device.saveObservation(overrides);
    await device.waitUntilIdle();
    return id;
  };
  device.stores.settings.getState().updateSettings({
    language: 'fr',
    homeRegion: 'S18W150',
    hasCompletedOnboarding: true,
    isNightMode: true,
  });
  await device.signIn(await server.createAccount());
  await saveAndSync({notes: 'Hidden'});
  await device.session.signOut();

  const email = await server.createAccount();
  server.instance.setRole(email, 'scientist');
  const client = await server.getClient(email);
  await client.sendRequest(
    'POST',
    '/observations',
    buildPayload('live', {notes: 'From another phone'}),
  );
  await device.signIn(email);
  for (const type of OBSERVATION_TYPES) {
    await saveAndSync({type, notes: 'Près du récif, Mo’orea 🐢'});
  }
  const editedId = await saveAndSync({photos: [await device.createPhoto()]});
  const deletedIds = [await saveAndSync(), await saveAndSync()] as const;
  await device.observations.deleteObservation(deletedIds[0]);
  await device.waitUntilIdle();
  device.interceptNextRequest(/^POST \/observations/, async () =>
    createErrorResponse(413, 'quota_exceeded'),
  );
  await saveAndSync({notes: 'Refused'});
  device.interceptNextRequest(/^POST \/photos/, loseRequest);
  await saveAndSync({
    notes: 'Unsent photo',
    photos: [await device.createPhoto()],
  });

  await device.setConnected(false);
  await device.observations.deleteObservation(deletedIds[1]);
  await device.editObservation(editedId, {
    notes: 'Edited',
    location: {latitude: -16.5004, longitude: -151.7415},
  });
  await device.saveObservation({notes: 'Never sent', nestId: editedId});
  await device.form.persistForm({
    observationId: device.dependencies.crypto.randomUUID(),
    values: {notes: 'Half filled'},
    photoIds: [(await device.createPhoto()).id],
  });
}

async function generateFixture() {
  const server = await SyncServer.start();
  try {
    const device = new TestDevice(server);
    await device.launchApp();
    await populateDevice(server, device);
    const {keyValueStorage, fileSystem} = device.dependencies;
    const fixture = {
      entries: Object.fromEntries(keyValueStorage.entries),
      photoFileNames: [...fileSystem.photoFiles.keys()],
      expectedState: readVisibleState(device),
    };
    writeFileSync(
      path.join(FIXTURE_DIRECTORY, `device-v${FORMAT_VERSION}.json`),
      `${JSON.stringify(fixture, null, 2)}\n`,
      // A released fixture must not change.
      {flag: 'wx'},
    );
  } finally {
    await server.stop();
  }
}

generateFixture();
