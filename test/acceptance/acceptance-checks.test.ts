import sharp from 'sharp';
import {readAllBytes} from '../server/data-files';
import {
  fillFields,
  getButton,
  getSightingRow,
  getVisibleText,
  logSighting,
  openForm,
  openTab,
  pressButtons,
  selectOption,
  syncNow,
} from '../support/app-actions';
import {setUpBrowserHarness, type TestApp} from '../support/browser-harness';
import {decryptLocation} from '../support/location-keys';
import {createPhotoFixture} from '../support/photo-fixtures';
import {inspectAccount, readDocument} from './server-inspection';

const DEVICE_TIME = '2025-11-20T09:00:00-10:00';
const LOCATION = {latitude: -17.5388, longitude: -149.8295};
const LOCATION_TEXT = '17.53880° South, 149.82950° West';

const harness = setUpBrowserHarness();

async function attachGeotaggedPhoto(app: TestApp, size = {}) {
  await app.attachPhotos(
    getButton(app.page, 'Library'),
    await createPhotoFixture({
      location: LOCATION,
      takenAt: '2025-11-14T06:30:00-10:00',
      ...size,
    }),
  );
  await getVisibleText(app.page, LOCATION_TEXT).waitFor();
}

test('check 1, offline save: a sighting is queued, survives a restart and syncs on reconnection', async () => {
  const app = await harness.openApp({
    role: 'citizen',
    controls: {networkMode: 'offline'},
  });

  await logSighting(app.page);
  await getSightingRow(app.page, 'Queued').waitFor();
  await app.reloadApp();
  await openTab(app.page, 'Logbook');
  await getSightingRow(app.page, 'Queued').waitFor();
  expect((await inspectAccount(harness, app.account)).observations).toEqual([]);

  await app.goOnline();

  await getSightingRow(app.page, 'Synced').waitFor({timeout: 60_000});
  expect(
    (await inspectAccount(harness, app.account)).observations,
  ).toMatchObject([
    {type: 'live', speciesCode: 'Cm', details: {behaviour: 'swimming'}},
  ]);
});

test('check 2, photo auto-fill: a photo fills the location and the date', async () => {
  const app = await harness.openApp({time: DEVICE_TIME});
  await openForm(app.page, 'Live turtle');

  await attachGeotaggedPhoto(app);

  expect(await getButton(app.page, /^(Date|Time),/).allInnerTexts()).toEqual([
    '14 Nov 2025',
    '06:30',
  ]);
  expect(await getVisibleText(app.page, 'from photo').count()).toBe(2);
});

test('check 3, photo does not overwrite: an entered date stays', async () => {
  const app = await harness.openApp({time: DEVICE_TIME});
  await openForm(app.page, 'Live turtle');
  await pressButtons(app.page, /^Date,/);
  await app.page.getByRole('dialog').getByRole('textbox').fill('2025-11-18');
  await pressButtons(app.page, 'Done');

  await attachGeotaggedPhoto(app);

  expect(await getButton(app.page, /^Date,/).innerText()).toBe('18 Nov 2025');
  expect(await getVisibleText(app.page, 'from photo').count()).toBe(1);
});

test('check 4, encrypted location: the server holds no coordinate, and the private key recovers it', async () => {
  const app = await harness.openApp({
    role: 'citizen',
    controls: {gpsPosition: LOCATION},
  });
  await logSighting(app.page);
  await getSightingRow(app.page, 'Synced').waitFor();

  const [{id}] = (await inspectAccount(harness, app.account)).observations;
  const document = readDocument(harness, id);

  expect(document.regionCode).toBe('S18W150');
  expect(decryptLocation(document.locEncrypted)).toEqual({
    version: 1,
    id,
    ...LOCATION,
  });
  // The lookbehind excludes the seconds of a timestamp.
  const coordinatePattern = /latitude|longitude|(?<!\d:)17\.53|149\.8[23]/i;
  for (const bytes of [
    readAllBytes(harness.server.dataDirectory),
    app.getSentBytes(),
  ]) {
    const text = bytes.toString('latin1');
    expect(text.includes(document.locEncrypted)).toBe(true);
    expect(coordinatePattern.exec(text)?.[0]).toBeUndefined();
  }
});

test('check 5, stripped metadata: neither the upload nor the stored photo has any', async () => {
  const app = await harness.openApp({role: 'citizen', time: DEVICE_TIME});
  await openForm(app.page, 'Live turtle');
  await attachGeotaggedPhoto(app, {width: 3000, height: 1500});
  await selectOption(app.page, 'Green turtle');
  await selectOption(app.page, 'Swimming');
  await pressButtons(app.page, 'Save');
  await getSightingRow(app.page, 'Synced').waitFor();

  const {accountClient, observations} = await inspectAccount(
    harness,
    app.account,
  );
  const {data} = await accountClient.get(
    `/photos/${observations[0].photos[0].remoteKey}`,
    {responseType: 'arraybuffer'},
  );

  const {width, height, exif, xmp, iptc} = await sharp(data).metadata();
  expect({width, height, exif, xmp, iptc}).toEqual({width: 2048, height: 1024});
  expect(app.getSentBytes().includes('JFIF\0')).toBe(true);
  expect(app.getSentBytes().includes('Exif\0\0')).toBe(false);
});

test('check 6, citizen has no excavation: the Type screen hides it', async () => {
  const {page} = await harness.openApp({role: 'citizen'});

  await pressButtons(page, 'New observation');

  await getButton(page, /^Predator/).waitFor();
  expect(await getButton(page, /^Excavation/).count()).toBe(0);
});

test('check 7, scientist unlock: after approval and a restart, Excavation appears', async () => {
  const applicant = await harness.openApp({role: 'scientist_pending'});
  const admin = await harness.openApp({role: 'admin'});
  await pressButtons(applicant.page, 'New observation');
  await getButton(applicant.page, /^Predator/).waitFor();
  expect(await getButton(applicant.page, /^Excavation/).count()).toBe(0);

  await openTab(admin.page, 'Settings');
  await pressButtons(admin.page, /^Scientist requests/, 'Approve');
  await harness.server.inbox.waitForMail(applicant.account.email);
  await applicant.reloadApp();

  await pressButtons(applicant.page, 'New observation');
  await getButton(applicant.page, /^Excavation/).waitFor();
});

test('check 8, success formulas: hatching success is 80.0 and emergence success 70.0', async () => {
  const {page} = await harness.openApp({role: 'scientist'});
  await openForm(page, 'Excavation');

  await fillFields(page, {
    'Hatched shells': '80',
    'Unhatched, no embryo': '10',
    'Unhatched, with embryo': '10',
    'Live in nest': '5',
    'Dead in nest': '5',
  });

  expect(await page.locator('body').innerText()).toMatch(
    /Hatching success\s+80\.0\s*%\s+Emergence success\s+70\.0\s*%/,
  );
});

test('check 9, guest profiles: all seven open offline with their status', async () => {
  const {page} = await harness.openApp({controls: {networkMode: 'offline'}});
  await openTab(page, 'Species');

  for (const [name, expectedStatus] of Object.entries({
    'Green turtle': 'Least Concern',
    Loggerhead: 'Vulnerable',
    Hawksbill: 'Critically Endangered',
    'Olive ridley': 'Vulnerable',
    'Kemp’s ridley': 'Critically Endangered',
    Leatherback: 'Vulnerable',
    Flatback: 'Data Deficient',
  })) {
    await pressButtons(page, new RegExp(`^${name}`));
    await page.getByRole('heading', {name, level: 1}).waitFor();
    expect(await page.locator('body').innerText()).toMatch(
      new RegExp(`\\(IUCN \\d{4}\\)\\s+${expectedStatus}`),
    );
    await pressButtons(page, 'Back');
  }
});

test('check 10, language switch: labels become Tahitian, and missing ones stay English', async () => {
  const {page} = await harness.openApp();
  await openTab(page, 'Settings');

  await selectOption(page, 'Reo Tahiti');
  await openTab(page, 'Fa’ari’ira’a');

  await getButton(page, '’Ite ’āpī').waitFor();
  const text = await page.locator('body').innerText();
  expect(text).toContain(
    'Every turtle, track and nest you log helps protect them.',
  );
  expect(text).not.toMatch(/\b(common|home|settings)\.\w/);
});

test('check 11, delete synced record: it leaves the list and the server', async () => {
  const {page, account, observations} = await harness.openApp({
    role: 'citizen',
    observations: [{type: 'live', details: {behaviour: 'swimming'}}],
  });
  const [{id}] = observations;
  expect(readDocument(harness, id)).not.toBeNull();
  await openTab(page, 'Logbook');
  await getSightingRow(page, 'Synced').click();

  await pressButtons(page, 'Delete');
  await pressButtons(page.getByRole('dialog'), 'Delete');

  await getVisibleText(page, 'No observations yet').waitFor();
  await syncNow(page);
  expect(readDocument(harness, id)).toBeNull();
  expect((await inspectAccount(harness, account)).observations).toEqual([]);
});

test('check 12, validation: a shell length of 5 blocks Save with a range message', async () => {
  const app = await harness.openApp();
  await openForm(app.page, 'Live turtle');
  await selectOption(app.page, 'Swimming');
  await fillFields(app.page, {'Shell length': '5'});

  await pressButtons(app.page, 'Save');

  expect(await app.page.getByRole('alert').innerText()).toMatch(
    /between 10 and 200/,
  );
  expect(await app.page.getByLabel('Shell length').inputValue()).toBe('5');
  await pressButtons(app.page, 'Back', 'Finish later');
  await openTab(app.page, 'Logbook');
  await getVisibleText(app.page, 'No observations yet').waitFor();
});
