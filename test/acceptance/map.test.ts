import sharp from 'sharp';
import {getButton, openForm, openTab} from '../support/app-actions';
import {type AppOptions, setUpBrowserHarness} from '../support/browser-harness';

const harness = setUpBrowserHarness();

async function openPicker(options: AppOptions) {
  const app = await harness.openApp(options);
  await openForm(app.page, 'Live turtle');
  await app.page.getByText(/accurate to 6\sm/).waitFor();
  await getButton(app.page, 'Choose on the map').click();
  // A click waits for the end of the opening animation.
  await app.page.getByText(/Accurate to about 6\sm/).click();
  return app;
}

test('pans, pinches and places a pin with no map view and no outside request', async () => {
  const {page, requests, origin, consoleErrors} = await openPicker({
    config: {isMapViewAvailable: false},
  });
  expect(await getButton(page, 'Show the detailed map').count()).toBe(0);

  await page.mouse.move(60, 400);
  await page.mouse.down();
  await page.mouse.move(160, 340, {steps: 4});
  await page.mouse.up();
  await page.getByText(/17\.5379°\sSouth, 149\.8289°\sWest/).waitFor();

  const session = await page.context().newCDPSession(page);
  const createTouches = (spread: number) =>
    [195 - spread, 195 + spread].map(x => ({x, y: 420}));
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: createTouches(20),
  });
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchMove',
    touchPoints: createTouches(80),
  });
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await page.getByRole('img', {name: /Scale: 1\skm/}).waitFor();

  await getButton(page, 'Use this location').click();
  await page.getByText(/Map pin · accurate to (1\skm|1,000\sm)/).waitFor();
  expect(
    requests.map(request => request.url()).filter(url => !url.includes(origin)),
  ).toEqual([]);
  expect(consoleErrors).toEqual([]);
});

test('requests tiles only after consent, and claims their accuracy only where they are cached', async () => {
  const app = await openPicker({
    config: {mapTileUrl: '/tiles/{z}/{x}/{y}.png'},
  });
  const {page} = app;
  const countTileRequests = () =>
    app.requests.filter(request => request.url().includes('/tiles/')).length;
  const body = await sharp({
    create: {width: 1, height: 1, channels: 3, background: 'tan'},
  })
    .png()
    .toBuffer();
  await page.route('**/tiles/**', route => route.fulfill({body}));

  for (let index = 0; index < 3; index++) {
    await getButton(page, 'Zoom in').click();
  }
  await page.mouse.click(150, 400);
  await page.getByText(/Accurate to about 1\skm/).waitFor();
  await getButton(page, 'Show the detailed map').click();
  await page.getByText(/which area you look at/).waitFor();
  expect(countTileRequests()).toBe(0);

  await getButton(page, 'Load the map').click();
  await page.getByText(/Accurate to about 50\sm/).waitFor();
  expect(countTileRequests()).toBeGreaterThan(0);

  await app.goOffline();
  await page.getByText(/only the areas you have already viewed/).waitFor();
  for (let index = 0; index < 2; index++) {
    await page.mouse.move(100, 680);
    await page.mouse.down();
    await page.mouse.move(100, 250);
    await page.mouse.up();
  }
  await page.getByText(/Accurate to about 1\skm/).waitFor();
});

test('leads from a cluster to a nest, and guides the user to it', async () => {
  const location = {latitude: -16.8, longitude: -179.9995};
  const app = await harness.openApp({
    controls: {gpsPosition: {latitude: -16.8, longitude: 179.9995}},
    observations: [
      {
        type: 'nest',
        location,
        details: {status: 'intact', markerCode: 'TAV-07'},
      },
      {
        type: 'live',
        location: {latitude: -16.8, longitude: 179.995},
        details: {behaviour: 'swimming'},
      },
    ],
  });
  const {page} = app;
  await openTab(page, 'Logbook');
  await getButton(page, 'Map').click();
  await getButton(page, '2 observations').click();
  await page.getByRole('button', {name: /^Nest, \d/}).click();
  await page.getByRole('img', {name: /Map with a pin near 16\.80°/}).waitFor();

  await getButton(page, 'Find this nest').click();
  await page.getByText('to the east (90°)').waitFor();
  await page.getByText(/^10[67]\sm$/).waitFor();
  await app.setControls({gpsPosition: location});
  await page.getByText('You have arrived').waitFor();
  await app.setControls({gpsMode: 'denied'});
  await getButton(page, 'Open phone settings').waitFor();
  expect(await page.getByText('You have arrived').count()).toBe(0);
  expect(app.consoleErrors).toEqual([]);
});

test('says why the records of another phone are not on the map', async () => {
  const {account} = await harness.openApp({
    role: 'citizen',
    observations: [{type: 'nest', details: {status: 'intact'}}],
  });
  const {page} = await harness.openApp({account});
  await openTab(page, 'Logbook');
  await getButton(page, 'Map').click();
  await page.getByText(/1 observation has no pin/).waitFor();
  expect(await getButton(page, 'Zoom in').count()).toBe(0);
});
