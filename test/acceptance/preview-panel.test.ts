import {TEST_LOGINS} from '../../dev/seed/test-logins';
import {
  fillFields,
  getSightingRow,
  getVisibleText,
  logSighting,
  openTab,
  pressButtons,
  selectOption,
  signIn,
} from '../support/app-actions';
import {setUpBrowserHarness} from '../support/browser-harness';

const harness = setUpBrowserHarness();

async function openPanel() {
  const app = await harness.openApp({viewport: {width: 1000, height: 900}});
  await app.page.goto(app.origin);
  return {...app, phone: app.page.frameLocator('iframe')};
}

test('the panel sets the backend, network and position, keeps them on reload, and resets the device', async () => {
  const {page, phone, getSentBytes, consoleErrors} = await openPanel();
  await selectOption(page, 'Fake API');
  await signIn(phone, TEST_LOGINS[0]);
  await getVisibleText(phone, 'Signed in as').waitFor();
  await selectOption(page, 'Offline');
  await fillFields(page, {Position: '21.6182 N, 158.0851 W'});
  await logSighting(phone);
  await getSightingRow(phone, 'Queued').waitFor();

  await page.reload();
  await openTab(phone, 'Logbook');
  expect(await page.getByLabel('Offline').isChecked()).toBe(true);
  await selectOption(page, 'Online');
  await getSightingRow(phone, 'Synced').click();
  await getVisibleText(phone, '21.62° North, 158.09° West').waitFor();

  await pressButtons(page, 'Reset device');
  await openTab(phone, 'Logbook');
  await getVisibleText(phone, 'No observations yet').waitFor();
  expect(getSentBytes()).toHaveLength(0);
  expect(consoleErrors).toEqual([]);
});

test('the inbox shows markup as text', async () => {
  const markup = '<b>Honu</b> & <i>co</i>';
  harness.server.inbox.mails.push({
    to: 'hina@example.org',
    from: 'honulog@example.org',
    subject: markup,
    text: markup,
    receivedAt: new Date().toISOString(),
  });

  const {page} = await openPanel();

  await page.getByText('hina@example.org').waitFor();
  expect(await page.getByText(markup).count()).toBe(2);
});
