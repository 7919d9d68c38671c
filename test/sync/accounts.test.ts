import {TEST_PASSWORD} from '../server/api-client';
import {createErrorResponse} from '../support/sync-server';
import {loseRequest} from '../support/test-device';
import {
  createDevice,
  createSignedInDevice,
  listServerIds,
  relaunchApp,
  saveAndSync,
  saveOffline,
  server,
} from './sync-harness';

async function persistForm(device) {
  const photo = await device.createPhoto();
  const form = {
    observationId: device.dependencies.crypto.randomUUID(),
    values: {notes: 'half filled'},
    photoIds: [photo.id],
  };
  await device.form.persistForm(form);
  return {form, photo};
}

async function expireSession(device) {
  await server.revokeToken(device.dependencies.tokenStorage.token);
  await device.sync.syncNow();
}

describe('ownership', () => {
  test("a guest's drafts and form are sent nowhere, and go to the account that signs in", async () => {
    const device = await createDevice();
    const id = await saveAndSync(device);
    const {form} = await persistForm(device);
    await device.sync.syncNow();
    expect(device.getObservation(id).syncState).toBe('draft');
    expect(device.requests).toEqual([]);

    await device.session.signUp({
      email: 'guest@example.org',
      password: TEST_PASSWORD,
    });
    expect(device.form.unfinishedForm).toEqual(form);
    await device.waitUntilIdle();
    expect(await listServerIds('guest@example.org')).toEqual([id]);
    await device.session.signOut();
    expect([device.listObservationIds(), device.form.unfinishedForm]).toEqual([
      [],
      null,
    ]);
  });

  test('three records queued before an offline sign-out upload only when the same address signs in', async () => {
    const {device, email} = await createSignedInDevice();
    const ids = [await saveAndSync(device), ...(await saveOffline(device, 3))];
    await device.session.signOut();
    expect(device.observations).toMatchObject({
      observationList: [],
      pendingCount: 0,
      hiddenCount: 4,
      hiddenUnsentCount: 3,
    });
    await device.setConnected(true);
    const otherEmail = await server.createAccount();
    await device.signIn(otherEmail);
    expect([
      device.listObservationIds(),
      await listServerIds(otherEmail),
    ]).toEqual([[], []]);
    await device.session.signOut();
    await device.signIn(` ${email.toUpperCase()} `);
    expect(await listServerIds(email)).toEqual(ids);
  });

  test.each([
    ['list', undefined],
    ['401', createErrorResponse(401, 'unauthenticated')],
  ])(
    "A's delayed %s neither shows to B nor signs B out",
    async (_, errorResponse) => {
      const {device, email} = await createSignedInDevice();
      await saveAndSync(await createDevice(email));
      const heldRequest = device.holdNextRequest(/^GET \/observations/);
      const delayedSync = device.sync.syncNow();
      const {forwardRequest, completeRequest} = await heldRequest;
      const response = errorResponse ?? (await forwardRequest());
      await device.session.signOut();
      const otherEmail = await server.createAccount();
      await device.signIn(otherEmail);
      const id = await saveAndSync(device);
      completeRequest(response);
      await delayedSync;
      await relaunchApp(device);
      expect(device.session.account.email).toBe(otherEmail);
      expect([
        device.listObservationIds(),
        await listServerIds(otherEmail),
      ]).toEqual([[id], [id]]);
    },
  );

  test.each([0, 1, 2, 3])(
    "a kill after write %d of B's sign-in never sends A's record to B",
    async writeCount => {
      const {device} = await createSignedInDevice();
      device.interceptNextRequest(/^POST \/observations/, loseRequest);
      await saveAndSync(device);
      const otherEmail = await server.createAccount();
      device.scheduleKill(writeCount, 'after');
      device.signIn(otherEmail);
      await device.waitForKill();
      await relaunchApp(device);
      expect(await listServerIds(otherEmail)).toEqual([]);
      expect(device.observations.hiddenUnsentCount).toBe(1);
    },
  );

  test("erasing hidden records removes their forms, photos and map tiles, and keeps a guest's drafts", async () => {
    const {device, email} = await createSignedInDevice();
    const id = await saveAndSync(device, {
      photos: [await device.createPhoto()],
    });
    await persistForm(device);
    await device.session.signOut();
    const draftId = await device.saveObservation();
    const removeAllTiles = jest.spyOn(
      device.dependencies.tileStore,
      'removeAllTiles',
    );
    await device.observations.eraseHiddenObservations();
    expect(removeAllTiles).toHaveBeenCalled();
    expect(device.observations.hiddenCount).toBe(0);
    expect([...device.dependencies.keyValueStorage.entries.keys()]).toEqual([
      expect.stringContaining(draftId),
    ]);
    expect(device.dependencies.fileSystem.photoFiles.size).toBe(0);
    await device.signIn(email);
    expect(await listServerIds(email)).toEqual([id, draftId]);
  });
});

describe('the unfinished form', () => {
  test('comes back after a kill, with its photo', async () => {
    const {device} = await createSignedInDevice();
    const {form, photo} = await persistForm(device);
    await relaunchApp(device);
    expect(device.form.unfinishedForm).toEqual(form);
    expect(
      await device.observations.loadPhotoUri(
        form.observationId,
        photo.id,
        'full',
      ),
    ).toContain(photo.id);
    expect(device.listRequests(/^POST \/(observations|photos)/)).toEqual([]);
  });

  test.each([
    ['discarded', 0],
    ['saved', 2],
  ])(
    'when %s and cleared leaves %d photo files',
    async (outcome, fileCount) => {
      const device = await createDevice();
      const {form, photo} = await persistForm(device);
      if (outcome === 'saved') {
        await device.saveObservation({id: form.observationId, photos: [photo]});
      }
      await device.form.clearForm(form.observationId);
      expect(device.dependencies.fileSystem.photoFiles.size).toBe(fileCount);
      await relaunchApp(device);
      expect(device.form.unfinishedForm).toBeNull();
    },
  );

  test('is not replaced by a later form', async () => {
    const device = await createDevice();
    const {form} = await persistForm(device);
    await persistForm(device);
    await relaunchApp(device);
    expect(device.form.findForm(form.observationId)).toEqual(form);
    await device.form.clearForm();
    expect(device.form.unfinishedForm).toEqual(form);
  });

  test('that is unchanged at a 401 still saves to its account', async () => {
    const {device} = await createSignedInDevice();
    const id = device.dependencies.crypto.randomUUID();
    device.form.registerForm(id);
    await expireSession(device);
    await device.saveObservation({id});
    await device.signIn(await server.createAccount());
    expect(device.observations).toMatchObject({
      observationList: [],
      hiddenUnsentCount: 1,
    });
  });

  test('and a record saved from it stay with their account after a 401', async () => {
    const {device, email} = await createSignedInDevice();
    const {form, photo} = await persistForm(device);
    await expireSession(device);
    const updatedForm = {...form, values: {notes: 'typed after the 401'}};
    await device.form.persistForm(updatedForm);
    await device.saveObservation({id: form.observationId, photos: [photo]});

    await relaunchApp(device);
    await device.signIn(await server.createAccount());
    expect([device.listObservationIds(), device.form.unfinishedForm]).toEqual([
      [],
      null,
    ]);
    await device.session.signOut();
    await device.signIn(email);
    expect(device.form.unfinishedForm).toEqual(updatedForm);
    expect(await listServerIds(email)).toEqual([form.observationId]);
  });
});

describe('the session', () => {
  test('a 401 signs out, keeps the records, and remembers the address', async () => {
    const {device, email} = await createSignedInDevice();
    await server.revokeToken(device.dependencies.tokenStorage.token);
    const id = await saveAndSync(device);
    await relaunchApp(device);
    expect(device.session).toMatchObject({account: null, expiredEmail: email});
    await device.signIn(email);
    expect(device.session.expiredEmail).toBeNull();
    expect(await listServerIds(email)).toEqual([id]);
  });

  test('sign-out revokes the token', async () => {
    const {device} = await createSignedInDevice();
    const heldRequest = device.holdNextRequest(/logout/);
    await device.session.signOut();
    expect(device.dependencies.tokenStorage.token).toBeNull();
    await (await heldRequest).forwardRequest();
    expect(
      (await server.sendRequest(device.listRequests(/^GET \/me/)[0])).status,
    ).toBe(401);
  });

  test('a token left by an earlier installation is cleared and never used', async () => {
    const {device} = await createSignedInDevice();
    device.dependencies.keyValueStorage.entries.clear();
    device.requests.length = 0;
    await relaunchApp(device);
    expect([
      device.session.account,
      device.dependencies.tokenStorage.token,
      device.requests,
    ]).toEqual([null, null, []]);
  });

  test('a failed keystore read deletes nothing, and sync resumes when it is readable', async () => {
    const {device, email} = await createSignedInDevice();
    device.dependencies.tokenStorage.isLocked = true;
    await relaunchApp(device);
    const id = await saveAndSync(device);
    expect([device.session.account.email, device.sync.errorCode]).toEqual([
      email,
      'storage_failed',
    ]);
    device.dependencies.tokenStorage.isLocked = false;
    await device.advanceTime(30_000);
    expect(await listServerIds(email)).toEqual([id]);
  });

  test('a stored account without a token is asked to sign in again', async () => {
    const {device, email} = await createSignedInDevice();
    device.dependencies.tokenStorage.token = null;
    await relaunchApp(device);
    expect(device.session).toMatchObject({account: null, expiredEmail: email});
  });

  test('a wrong password is reported, and a mailed reset code signs in', async () => {
    const email = await server.createAccount();
    const device = await createDevice();
    const password = 'a new password';
    await expect(
      device.session.signIn({email, password}),
    ).rejects.toMatchObject({code: 'invalid_credentials'});
    await device.session.requestPasswordReset(email);
    const {text} = await server.instance.inbox.waitForMail(email);
    await device.session.confirmPasswordReset({
      email,
      password,
      code: text.match(/\d{4} ?\d{4}/)[0],
    });
    expect(device.session.account.email).toBe(email);
  });

  test('language and home region reach the server once, and a new phone takes the region', async () => {
    const {device, email} = await createSignedInDevice();
    device.stores.settings
      .getState()
      .updateSettings({language: 'fr', homeRegion: 'S18W150'});
    await device.waitUntilIdle();
    await relaunchApp(device);
    await device.sync.syncNow();
    expect(device.session.account.user).toMatchObject({
      language: 'fr',
      homeRegion: 'S18W150',
    });
    expect(device.listRequests(/^PATCH/)).toHaveLength(1);
    expect(
      (await createDevice(email)).stores.settings.getState().homeRegion,
    ).toBe('S18W150');
  });

  test("an admin's approval reaches the applicant at the next sync", async () => {
    const {device, email} = await createSignedInDevice();
    await device.session.requestScientistRole({
      institution: 'CRIOBE',
      justification: 'I monitor nests on Tetiaroa.',
    });
    expect(device.session.account).toMatchObject({
      user: {role: 'scientist_pending'},
      scientistRequest: {status: 'pending'},
    });
    const admin = await createSignedInDevice();
    server.instance.setRole(admin.email, 'admin');
    const [request] = await admin.device.session.listPendingRequests();
    expect(request.email).toBe(email);
    await admin.device.session.decideRequest(request.id, 'approve');
    await device.sync.resumeSync();
    expect(device.session.account.user.role).toBe('scientist');
  });
});

describe('account deletion', () => {
  test('during an upload leaves nothing of the account on the device or the server', async () => {
    const {device} = await createSignedInDevice();
    const hiddenId = await saveAndSync(device);
    await device.session.signOut();
    await device.signIn(await server.createAccount());
    const syncedId = await saveAndSync(device, {
      photos: [await device.createPhoto()],
    });
    await persistForm(device);
    const heldRequest = device.holdNextRequest(/^POST \/observations/);
    const uploadingId = await device.saveObservation();
    const upload = await heldRequest;
    device.interceptNextRequest(/^DELETE \/me/, async forwardRequest => {
      const response = await forwardRequest();
      // The upload's 401 arrives before the response to the deletion.
      upload.completeRequest(await upload.forwardRequest());
      await device.waitUntilBlocked();
      return response;
    });
    await device.session.deleteAccount();

    const {keyValueStorage, fileSystem, tokenStorage} = device.dependencies;
    expect(device.session).toMatchObject({account: null, expiredEmail: null});
    expect([...keyValueStorage.entries.keys()]).toEqual([
      expect.stringContaining(hiddenId),
    ]);
    expect([fileSystem.photoFiles.size, tokenStorage.token]).toEqual([0, null]);
    expect(
      server.instance.queryDatabase(
        'SELECT id FROM observations WHERE id IN (?, ?)',
        syncedId,
        uploadingId,
      ),
    ).toEqual([]);
  });

  test('from another phone removes what this one sent, and stops it from uploading', async () => {
    const {device, email} = await createSignedInDevice();
    const initialFileCount = server.countPhotoFiles();
    const syncedId = await saveAndSync(device, {
      photos: [await device.createPhoto()],
    });
    expect(server.countPhotoFiles()).toBe(initialFileCount + 1);
    const [unsentId] = await saveOffline(device, 1);
    await (await createDevice(email)).session.deleteAccount();
    await device.setConnected(true);
    expect(device.session.account).toBeNull();
    expect(
      server.instance.queryDatabase(
        'SELECT id FROM observations WHERE id IN (?, ?)',
        syncedId,
        unsentId,
      ),
    ).toEqual([]);
    expect(server.countPhotoFiles()).toBe(initialFileCount);
  });

  test('that fails erases nothing', async () => {
    const {device} = await createSignedInDevice();
    const ids = await saveOffline(device, 1);
    await expect(device.session.deleteAccount()).rejects.toMatchObject({
      code: 'network_unreachable',
    });
    expect(device.listObservationIds()).toEqual(ids);
  });
});
