import {readFileSync, rmSync} from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import {runCli} from '../server/server-process';
import {
  fillFields,
  getButton,
  getVisibleText,
  openForm,
  openTab,
  pressButtons,
  selectOption,
  syncNow,
} from '../support/app-actions';
import {setUpBrowserHarness} from '../support/browser-harness';
import {decryptLocation} from '../support/location-keys';
import {createTemporaryDirectory} from '../support/test-server';

const NEST_POSITION = {latitude: -17.4986, longitude: -149.7602};
/** 111 m south of the nest. */
const CAR_PARK_POSITION = {latitude: -17.4996, longitude: -149.7602};

const harness = setUpBrowserHarness();

function exportObservations() {
  const outputDirectory = createTemporaryDirectory();
  const outputPath = path.join(outputDirectory, 'observations.csv');
  try {
    const {status, stderr} = runCli(
      ['export-observations', '--output', outputPath],
      {DATA_DIR: harness.server.dataDirectory},
    );
    expect({status, stderr}).toMatchObject({status: 0});
    return Papa.parse<Record<string, string>>(
      readFileSync(outputPath, 'utf8'),
      {header: true, skipEmptyLines: true},
    ).data;
  } finally {
    rmSync(outputDirectory, {recursive: true});
  }
}

test('a nest is followed offline from its track to its excavation, then synced and exported', async () => {
  const app = await harness.openApp({
    role: 'scientist',
    time: '2025-11-01T05:30:00-10:00',
    controls: {networkMode: 'offline', gpsPosition: NEST_POSITION},
  });
  const {page} = app;

  async function saveForm() {
    await pressButtons(page, 'Save');
    const toast = getVisibleText(page, 'It will be sent once you have signal');
    await toast.waitFor();
    await openTab(page, 'Home');
    expect(await toast.count()).toBe(0);
  }

  /** Launches the app on `date`, and opens the nest from its row on Home. */
  async function openNest(date: string, expectedStatus: string) {
    await page.clock.setSystemTime(`${date}T06:00:00-10:00`);
    await app.reloadApp();
    await pressButtons(page, `Nest TEM-09 ${expectedStatus}`);
  }

  await openForm(page, 'Track');
  await fillFields(page, {'Track width': '104'});
  await selectOption(page, 'Symmetric');
  await selectOption(page, 'Nested');
  await selectOption(page, 'Green turtle');
  await pressButtons(page, 'Save', 'Log the nest');
  await selectOption(page, 'Intact');
  await fillFields(page, {'Marker code': 'TEM-09'});
  await saveForm();

  const hatchWindow = 'Hatch window: 16 December to 15 January';
  await app.setControls({gpsPosition: CAR_PARK_POSITION});
  await openNest('2025-11-20', `Incubating ${hatchWindow}`);
  await pressButtons(page, 'Log a predator');
  await selectOption(page, 'Dog');
  await selectOption(page, 'Nest dug up');
  await saveForm();

  await openNest('2025-12-26', `Due ${hatchWindow}`);
  await pressButtons(page, 'Find this nest');
  await getVisibleText(page, /^111\sm$/).waitFor();
  await getVisibleText(page, 'to the north (0°)').waitFor();
  await app.setControls({gpsPosition: NEST_POSITION});
  await getVisibleText(page, 'You have arrived').waitFor();
  await pressButtons(page, 'Back', 'Log an emergence');
  await fillFields(page, {'Hatchlings that reached the sea': '70'});
  await saveForm();

  await openNest(
    '2025-12-29',
    'Ready to excavate First emergence on 26 December',
  );
  await pressButtons(page, 'Log the excavation');
  expect(
    await page.getByRole('textbox', {name: 'Incubation'}).inputValue(),
  ).toBe('55');
  await fillFields(page, {
    'Hatched shells': '80',
    'Live in nest': '5',
    'Dead in nest': '5',
    'Unhatched, no embryo': '8',
    'Eggs taken by predators': '12',
  });
  await saveForm();
  await getButton(page, 'Sync, 5 pending').waitFor();

  await app.goOnline();
  await syncNow(page);
  await app.reloadApp();
  await getVisibleText(page, '5 observations in your logbook').waitFor();
  expect(await getVisibleText(page, 'Nests to watch').count()).toBe(0);

  const rows = exportObservations();
  const rowsByType = Object.fromEntries(rows.map(row => [row.type, row]));
  const nestId = rowsByType.nest.id;
  expect(rows).toHaveLength(5);
  expect(rowsByType).toMatchObject({
    track: {nestId, widthCm: '104', outcome: 'nested'},
    nest: {marked: 'true', markerCode: 'TEM-09', laidOn: '2025-11-01'},
    predator: {nestId, predator: 'dog', evidence: 'dug_nest'},
    emergence: {nestId, countToSea: '70'},
    excavation: {
      nestId,
      incubationDays: '55',
      depredatedEggs: '12',
      hatchingSuccessPct: '80',
      emergenceSuccessPct: '70',
    },
  });
  for (const row of rows) {
    expect(row).toMatchObject({speciesCode: 'Cm', regionCode: 'S18W150'});
    expect(decryptLocation(row.locEncrypted)).toMatchObject(NEST_POSITION);
  }
  expect(app.consoleErrors).toEqual([]);
});
