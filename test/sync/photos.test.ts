import {createErrorResponse, createHtmlResponse} from '../support/sync-server';
import {loseRequest} from '../support/test-device';
import {
  createDevice,
  createSignedInDevice,
  editAndSync,
  listSyncStates,
  relaunchApp,
  saveAndSync,
  server,
} from './sync-harness';

const POST_PHOTO = /^POST \/photos/;

test('records go before photos, including one saved between two photos', async () => {
  const {device} = await createSignedInDevice();
  await device.setConnected(false);
  await device.saveObservation({
    photos: [await device.createPhoto(), await device.createPhoto()],
  });
  await device.saveObservation();
  device.interceptNextRequest(POST_PHOTO, async forwardRequest => {
    await device.saveObservation();
    return forwardRequest();
  });
  await device.setConnected(true);
  expect(device.listRequests(/^POST \/[op]/).map(({url}) => url)).toEqual([
    '/observations',
    '/observations',
    '/photos',
    '/observations',
    '/photos',
  ]);
});

test('after a kill that follows photo 1 of 3, photos 2 and 3 are sent before the record is synced', async () => {
  const {device} = await createSignedInDevice();
  const photos = await Promise.all([1, 2, 3].map(() => device.createPhoto()));
  device.interceptNextRequest(POST_PHOTO, forwardRequest => {
    device.scheduleKill(0, 'after');
    return forwardRequest();
  });
  const id = await saveAndSync(device, {photos});
  expect(device.isKilled).toBe(true);

  const uploads = [];
  device.interceptRequests(POST_PHOTO, (forwardRequest, {body}) => {
    uploads.push([
      photos.findIndex(photo => body.includes(photo.id)),
      device.getObservation(id).syncState,
    ]);
    return forwardRequest();
  });
  await relaunchApp(device);
  expect(uploads).toEqual([
    [1, 'queued'],
    [2, 'queued'],
  ]);
  expect(device.getObservation(id).syncState).toBe('synced');
});

test('failed photos leave their record queued, with one backoff', async () => {
  const {device} = await createSignedInDevice();
  const stopFailing = device.interceptRequests(POST_PHOTO, loseRequest);
  const photos = [await device.createPhoto(), await device.createPhoto()];
  const id = await saveAndSync(device, {photos});
  expect(device.getObservation(id)).toMatchObject({
    syncState: 'queued',
    syncFailure: {code: 'network_unreachable', photoId: photos[0].id},
  });
  stopFailing();
  await device.advanceTime(30_000);
  expect(device.getObservation(id)).toMatchObject({
    syncState: 'synced',
    syncFailure: null,
  });
});

test.each([
  ['photo_missing', null],
  ['photo_too_large', createErrorResponse(413, 'photo_too_large')],
  ['body_too_large', createHtmlResponse(413)],
])(
  '%s blocks no other record, and the record can be sent without the photo',
  async (code, response) => {
    const {device, email} = await createSignedInDevice();
    const failingPhoto = await device.createPhoto();
    if (response) {
      device.interceptNextRequest(POST_PHOTO, async () => response);
    } else {
      device.dependencies.fileSystem.photoFiles.clear();
    }
    const validPhoto = await device.createPhoto();
    const id = await saveAndSync(device, {photos: [failingPhoto, validPhoto]});
    const otherId = await saveAndSync(device, {
      photos: [await device.createPhoto()],
    });
    expect(listSyncStates(device, [id, otherId])).toEqual(['queued', 'synced']);
    expect(device.getObservation(id).syncFailure).toEqual({
      code,
      photoId: failingPhoto.id,
      retryAtMs: null,
    });

    await editAndSync(device, id, {photos: [validPhoto]});
    expect(device.observations.pendingCount).toBe(0);
    const [, stored] = await server.listObservations(email);
    expect(stored.photos).toEqual([
      {...validPhoto, remoteKey: expect.any(String)},
    ]);
  },
);

test('a photo that another phone removes during its upload is dropped without an error', async () => {
  const {device, email} = await createSignedInDevice();
  const heldRequest = device.holdNextRequest(POST_PHOTO);
  const id = await device.saveObservation({
    photos: [await device.createPhoto()],
  });
  const {completeRequest} = await heldRequest;
  const otherDevice = await createDevice(email);
  expect(otherDevice.observations.pendingCount).toBe(0);
  await editAndSync(otherDevice, id, {photos: []});
  completeRequest();
  await device.waitUntilIdle();
  expect(device.getObservation(id)).toMatchObject({
    photos: [],
    syncState: 'synced',
    syncFailure: null,
  });
  expect(device.dependencies.fileSystem.photoFiles.size).toBe(0);
});

test('photos show and upload after the documents directory moves and the cache is emptied', async () => {
  const {device} = await createSignedInDevice();
  const {fileSystem} = device.dependencies;
  await device.setConnected(false);
  const photo = await device.createPhoto();
  const id = await device.saveObservation({photos: [photo]});
  fileSystem.photoDirectoryUri = 'file:///updated/photos/';
  fileSystem.temporaryFiles.clear();
  await relaunchApp(device);
  expect(await device.observations.loadPhotoUri(id, photo.id, 'full')).toBe(
    `file:///updated/photos/${photo.id}.jpg`,
  );
  await device.setConnected(true);
  expect(device.getObservation(id).syncState).toBe('synced');
});

test('a new phone downloads a photo once, on demand, and stores nothing but a JPEG', async () => {
  const {device, email} = await createSignedInDevice();
  const photo = await device.createPhoto();
  const id = await saveAndSync(device, {photos: [photo]});
  const newDevice = await createDevice(email);
  const {fileSystem} = newDevice.dependencies;
  const loadPhotoUri = size =>
    newDevice.observations.loadPhotoUri(id, photo.id, size);

  for (const [code, response] of [
    ['unexpected_response', createHtmlResponse(200)],
    ['not_found', createErrorResponse(404, 'not_found')],
  ]) {
    newDevice.interceptNextRequest(/^GET \/photos/, async () => response);
    await expect(loadPhotoUri('full')).rejects.toMatchObject({code});
  }
  expect(fileSystem.photoFiles.size).toBe(0);

  newDevice.requests.length = 0;
  const uris = await Promise.all(
    ['thumbnail', 'full', 'thumbnail'].map(loadPhotoUri),
  );
  expect(uris.map(uri => fileSystem.readFile(uri)[0])).toEqual([
    0xff, 0xff, 0xff,
  ]);
  expect(newDevice.requests).toHaveLength(1);
  expect(newDevice.getObservation(id).syncState).toBe('synced');
});

test('the launch sweep removes only files that no record or form of any account lists', async () => {
  const {device} = await createSignedInDevice();
  const {photoFiles} = device.dependencies.fileSystem;
  await saveAndSync(device, {photos: [await device.createPhoto()]});
  await device.form.persistForm({
    observationId: 'form',
    values: {},
    photoIds: [(await device.createPhoto()).id],
  });
  await device.session.signOut();
  const listedFileNames = [...photoFiles.keys()];
  await device.createPhoto();

  await device.launchApp();
  const attachedPhoto = await device.createPhoto();
  await device.waitUntilIdle();
  expect([...photoFiles.keys()]).toEqual([
    ...listedFileNames,
    `${attachedPhoto.id}.jpg`,
    `${attachedPhoto.id}.thumbnail.jpg`,
  ]);
});
