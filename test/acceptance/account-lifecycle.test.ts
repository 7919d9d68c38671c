import {existsSync} from 'node:fs';
import type {SeedObservationFields} from '../../dev/seed/seed-observation';
import {getPhotoPath} from '../../server/data-directory';
import {
  fillFields,
  getButton,
  getSightingRow,
  getVisibleText,
  logSighting,
  openTab,
  pressButtons,
  signIn,
} from '../support/app-actions';
import {setUpBrowserHarness} from '../support/browser-harness';
import {inspectAccount, readDocument} from './server-inspection';

const SIGHTING: SeedObservationFields = {
  type: 'live',
  notes: 'Resting under a coral head',
  details: {behaviour: 'basking'},
  photoScenes: ['greenTurtle'],
};

const harness = setUpBrowserHarness();

test("a guest's draft is assigned at sign-in and syncs", async () => {
  const account = await harness.createAccount('citizen');
  const {page, getSentBytes} = await harness.openApp();
  await logSighting(page);
  await getSightingRow(page, 'Draft').waitFor();
  expect(getSentBytes()).toHaveLength(0);

  await openTab(page, 'Home');
  await signIn(page, account);

  await openTab(page, 'Logbook');
  await getSightingRow(page, 'Synced').waitFor();
  expect((await inspectAccount(harness, account)).observations).toHaveLength(1);
});

test('the mailed code resets the password and signs the user in', async () => {
  const {email} = await harness.createAccount('citizen');
  const password = 'replacement password';
  const {page} = await harness.openApp();
  await pressButtons(page, 'Sign in', 'Forgot your password?');
  await fillFields(page, {'E-mail': ` ${email.toUpperCase()} `});
  await pressButtons(page, 'Send code');

  const [code] = /\d{8}/.exec(
    (await harness.server.inbox.waitForMail(email)).text,
  );
  await fillFields(page, {
    'Code from the e-mail': code,
    'New password': password,
  });
  await pressButtons(page, 'Set password and sign in');

  await getVisibleText(page, `Signed in as ${email}`).waitFor();
  expect(
    (await harness.client.post('/auth/login', {email, password})).status,
  ).toBe(200);
});

test('a new phone gets the records and photos back, without their pins', async () => {
  const {account} = await harness.openApp({
    role: 'citizen',
    observations: [SIGHTING],
  });
  const {page} = await harness.openApp();

  await signIn(page, account);
  await openTab(page, 'Logbook');
  await getSightingRow(page, 'Synced').click();

  await getVisibleText(page, SIGHTING.notes).waitFor();
  await getVisibleText(page, 'There is no pin').waitFor();
  const aspectRatio = await getButton(page, 'Photo 1 of 1')
    .locator('img')
    .evaluate((image: HTMLImageElement) =>
      image.decode().then(() => image.naturalWidth / image.naturalHeight),
    );
  expect(aspectRatio).toBeCloseTo(4 / 3);
});

test('deleting the account clears the server and the device', async () => {
  const {page, account} = await harness.openApp({
    role: 'citizen',
    observations: [SIGHTING],
  });
  const [{id, photos}] = (await inspectAccount(harness, account)).observations;
  async function findCopies() {
    const deviceStorage = JSON.stringify(
      await page.context().storageState({indexedDB: true}),
    );
    return {
      serverRecord: readDocument(harness, id) !== null,
      serverPhoto: existsSync(
        getPhotoPath(harness.server.dataDirectory, photos[0].remoteKey),
      ),
      deviceRecord: deviceStorage.includes(id),
      devicePhoto: deviceStorage.includes(photos[0].id),
      deviceEmail: deviceStorage.includes(account.email),
    };
  }
  expect(Object.values(await findCopies())).not.toContain(false);

  await openTab(page, 'Settings');
  await pressButtons(page, 'Delete account and data', 'Delete everything');

  await getVisibleText(page, 'Your account and data are deleted.').waitFor();
  expect(Object.values(await findCopies())).not.toContain(true);
  await expect(inspectAccount(harness, account)).rejects.toMatchObject({
    status: 401,
  });
});
