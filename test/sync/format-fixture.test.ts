import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {pickSharedContent} from '../../models/record-fields';
import {FORMAT_VERSION} from '../../services/document-storage-service';
import {createPhotoFixture} from '../support/photo-fixtures';
import {FIXTURE_DIRECTORY, readVisibleState} from './format-fixture';
import {createDevice, relaunchApp, server} from './sync-harness';

const fileNames = readdirSync(FIXTURE_DIRECTORY).filter(name =>
  name.startsWith('device-v'),
);

test('the current format has a fixture', () => {
  expect(fileNames).toContain(`device-v${FORMAT_VERSION}.json`);
});

test.each(fileNames)('%s opens whole, and uploads whole', async fileName => {
  const {entries, photoFileNames, expectedState} = JSON.parse(
    readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8'),
  );
  const emptyBackup = await server.createBackup();
  const device = await createDevice();
  await device.setConnected(false);
  const {keyValueStorage, fileSystem} = device.dependencies;
  await keyValueStorage.setMany(entries);
  for (const name of photoFileNames) {
    await fileSystem.writePhotoFile(name, await createPhotoFixture());
  }

  await relaunchApp(device);
  expect(readVisibleState(device)).toMatchObject(expectedState);
  expect(fileSystem.photoFiles.size).toBe(photoFileNames.length);

  const email = await server.createAccount(expectedState.account.email);
  server.instance.setRole(email, 'scientist');
  await device.setConnected(true);
  await device.signIn(email);
  await device.sync.syncNow();
  expect(device.observations.pendingCount).toBe(0);
  const storedObservations = await server.listObservations(email);
  expect(storedObservations.map(({id}) => id).sort()).toEqual(
    Object.keys(expectedState.observationsById).sort(),
  );
  for (const stored of storedObservations) {
    expect(stored).toMatchObject(
      pickSharedContent(expectedState.observationsById[stored.id]),
    );
  }
  await server.restoreBackup(emptyBackup);
});
