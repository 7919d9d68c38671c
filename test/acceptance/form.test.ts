import type {Locator, Page} from 'playwright-core';
import {
  fillFields,
  getButton,
  getSightingRow,
  getVisibleText,
  openForm,
  openTab,
  pressButtons,
  selectOption,
} from '../support/app-actions';
import {setUpBrowserHarness, type TestApp} from '../support/browser-harness';
import {createPhotoFixture} from '../support/photo-fixtures';

const harness = setUpBrowserHarness();

function getLastPayload({requests}: TestApp, method: 'POST' | 'PUT') {
  return requests
    .findLast(
      request =>
        request.method() === method && request.url().includes('/observations'),
    )
    ?.postDataJSON();
}

async function pickDate(page: Page, date: string) {
  await pressButtons(page, /^Date,/);
  await page.locator('input[type=date]').fill(date);
  await pressButtons(page, 'Done');
}

/** Resolves once `locator` is the topmost element at its centre, without scrolling. */
async function waitUntilInViewport(locator: Locator) {
  await locator.page().waitForFunction(
    element => {
      const {x, y, width, height} = element!.getBoundingClientRect();
      return element!.contains(
        document.elementFromPoint(x + width / 2, y + height / 2),
      );
    },
    await locator.elementHandle(),
  );
}

test('a photo taken at 20:55 +10:00 and attached in Tahiti keeps that time through a kill, edits and syncs', async () => {
  const app = await harness.openApp({
    role: 'citizen',
    viewport: {width: 320, height: 568},
  });
  const photo = await createPhotoFixture({
    location: {latitude: -24.75, longitude: 152.5},
    takenAt: '2020-09-19T20:55:00+10:00',
  });
  await openForm(app.page, 'Live turtle');
  await app.attachPhotos(getButton(app.page, 'Library'), photo);
  await waitUntilInViewport(getButton(app.page, 'Use this date'));
  await app.reloadApp();
  await app.page.getByTestId('photo').waitFor();
  await pressButtons(app.page, 'Use this date');
  await selectOption(app.page, 'Green turtle');
  await selectOption(app.page, 'Nesting');
  await pressButtons(app.page, 'Save');
  await getSightingRow(app.page, 'Synced').waitFor();
  const {observedAt, locEncrypted} = getLastPayload(app, 'POST');
  expect(observedAt).toBe('2020-09-19T20:55:00+10:00');

  const secondApp = await harness.openApp({
    account: app.account,
    timeZone: 'Europe/Paris',
  });
  const {page} = secondApp;
  await openTab(page, 'Logbook');
  await getSightingRow(page, 'Synced').click();
  await pressButtons(page, 'Edit');
  await getVisibleText(page, /Its encrypted location is kept/).waitFor();
  await getButton(page, 'Time, 20:55 +10:00').waitFor();
  await pickDate(page, '2020-09-18');
  await fillFields(page, {Notes: 'The camera was a day fast'});
  await Promise.all([
    page.waitForResponse(
      response => response.request().method() === 'PUT' && response.ok(),
    ),
    pressButtons(page, 'Save'),
  ]);
  expect(getLastPayload(secondApp, 'PUT')).toMatchObject({
    observedAt: '2020-09-18T20:55:00+10:00',
    locEncrypted,
    regionCode: 'S25E152',
  });
  expect([...app.consoleErrors, ...secondApp.consoleErrors]).toEqual([]);
});

test('at 320 dp, a GPS fix moves no field, Save scrolls to the first error, and dates follow daylight saving time', async () => {
  const app = await harness.openApp({
    viewport: {width: 320, height: 568},
    controls: {gpsMode: 'searching'},
    timeZone: 'Europe/Paris',
    time: '2026-11-02T06:30:00+01:00',
  });
  const {page} = app;
  await openForm(page, 'Live turtle');
  const speciesGroup = page.getByRole('radiogroup', {name: 'Species'});
  const initialBox = await speciesGroup.boundingBox();
  await app.setControls({gpsMode: 'simulated'});
  await getVisibleText(page, /accurate to/).waitFor();
  expect(await speciesGroup.boundingBox()).toEqual(initialBox);

  await pressButtons(page, 'Save');
  await waitUntilInViewport(getVisibleText(page, 'Choose one of these.'));

  // An offset other than the device's would be shown after the time.
  await pickDate(page, '2026-10-01');
  await getButton(page, 'Date, 1 Oct 2026').waitFor();
  expect(await getButton(page, /^Time,/).innerText()).toMatch(/^06:3\d$/);
});
