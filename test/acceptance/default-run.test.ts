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
} from '../support/app-actions';
import {setUpBrowserHarness} from '../support/browser-harness';
import {createPhotoFixture} from '../support/photo-fixtures';

const harness = setUpBrowserHarness();

test('with a GPS fix, a sighting takes at most five taps from Home', async () => {
  const {page} = await harness.openApp({role: 'citizen'});
  const taps = await page.evaluateHandle(() => {
    const events: Event[] = [];
    window.addEventListener('pointerdown', event => events.push(event), true);
    return events;
  });

  await logSighting(page);

  await getSightingRow(page, 'Synced').waitFor();
  expect(await taps.evaluate(events => events.length)).toBeLessThanOrEqual(5);
});

test("a full run with default settings contacts only the project's server and requests no tile", async () => {
  const app = await harness.openApp({hasCompletedOnboarding: false});
  const {page} = app;

  await pressButtons(page, 'Get started', 'Sign in', 'Create account');
  await fillFields(page, {
    'E-mail': 'hina@example.org',
    Password: 'long enough',
  });
  await pressButtons(page, 'Create account');

  await openForm(page, 'Nest');
  await app.attachPhotos(
    getButton(page, 'Library'),
    await createPhotoFixture(),
  );
  // The import moves the fields below it, so a press during it can miss.
  await getButton(page, 'Remove photo 1').waitFor();
  await pressButtons(page, 'Choose on the map', 'Zoom in', 'Use this location');
  await selectOption(page, 'Green turtle');
  await selectOption(page, 'Intact');
  await pressButtons(page, 'Save');
  await getSightingRow(page, 'Synced').click();
  await page
    .getByRole('img', {name: 'Map with a pin'})
    .scrollIntoViewIfNeeded();
  await pressButtons(page, 'Back', 'Map', 'Zoom in', 'Zoom out', 'Back');
  await pressButtons(page, 'Statistics', 'Back');
  await openTab(page, 'Species');
  await pressButtons(page, /^Hawksbill/, 'Back');
  await openTab(page, 'Settings');
  await pressButtons(page, 'About Honulog');
  await getVisibleText(page, 'Honu is Tahitian for turtle').waitFor();

  const urls = app.requests
    .map(request => new URL(request.url()))
    .filter(({protocol}) => protocol !== 'blob:');
  const expectedPathPattern =
    /^\/(app\.html$|assets\/|preview\/|api\/(auth|me|observations|photos)\b)/;
  expect(new Set(urls.map(url => url.origin))).toEqual(new Set([app.origin]));
  expect(
    urls
      .map(url => url.pathname)
      .filter(path => !expectedPathPattern.test(path)),
  ).toEqual([]);
  expect(app.consoleErrors).toEqual([]);
});
