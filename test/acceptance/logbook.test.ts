import {openTab, pressButtons} from '../support/app-actions';
import {setUpBrowserHarness} from '../support/browser-harness';
import {createFields} from '../support/logged-observations';

const harness = setUpBrowserHarness();

test('swiping moves between records, and between the photos of one record', async () => {
  const {page, consoleErrors} = await harness.openApp({
    observations: [
      createFields('track', '2026-11-03'),
      createFields('live', '2026-11-02'),
      createFields(
        'nest',
        '2026-11-01',
        {markerCode: 'TEM-01'},
        {photoScenes: ['nest', 'track']},
      ),
    ],
  });
  const {width, height} = page.viewportSize();

  async function swipePage(direction) {
    await page.mouse.move(width / 2, height / 2);
    await page.mouse.wheel(direction * width, 0);
  }

  async function waitUntilInViewport(locator) {
    await page.waitForFunction(
      element => {
        const {left, right} = element.getBoundingClientRect();
        return left >= 0 && right <= innerWidth;
      },
      await locator.elementHandle(),
    );
  }

  await openTab(page, 'Logbook');
  await page.getByTestId('observation-row').nth(1).click();
  await waitUntilInViewport(page.getByRole('heading', {name: 'Live turtle'}));
  await swipePage(1);
  await waitUntilInViewport(page.getByRole('heading', {name: 'Nest TEM-01'}));

  await pressButtons(page, 'Photo 2 of 2');
  await page.getByRole('img', {name: 'Photo 2 of 2'}).hover();
  await swipePage(-1);
  await waitUntilInViewport(page.getByRole('img', {name: 'Photo 1 of 2'}));
  await pressButtons(page, 'Close', 'Previous observation');
  await waitUntilInViewport(page.getByRole('heading', {name: 'Live turtle'}));
  expect(await page.getByText('2 of 3').count()).toBe(1);
  expect(consoleErrors).toEqual([]);
});
