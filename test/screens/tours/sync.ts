import {createFields} from '../../support/logged-observations';
import type {ScreenDriver} from '../screen-driver';
import type {Tour} from '../tour';

/** Makes every screen that formats a number throw while it renders. */
function breakNumberFormat({page}: ScreenDriver) {
  return page.evaluate(() => {
    Reflect.deleteProperty(Intl.NumberFormat.prototype, 'format');
  });
}

export const syncTour: Tour = {
  name: 'sync',
  appOptions: {
    role: 'citizen',
    shouldSync: false,
    controls: {networkMode: 'offline'},
    observations: [
      createFields('track', '2025-12-09', {outcome: 'nested', widthCm: 96}),
      createFields(
        'nest',
        '2025-12-08',
        {markerCode: 'TEM-07'},
        {photoScenes: ['nest']},
      ),
    ],
  },
  screens: [
    {name: 'home-offline', expectedKey: 'sync.pending_other'},
    {
      name: 'logbook-queued',
      expectedKey: 'observations.syncStates.queued',
      navigate: driver => driver.openTab('Observations'),
    },
    {
      name: 'sync-offline',
      expectedKey: 'sync.offline.title',
      navigate: driver => driver.pressButtons('sync.actionWithCount'),
    },
    {
      name: 'sync-error',
      expectedKey: 'errors.unavailable',
      navigate: driver => driver.setControls({networkMode: 'refusing'}),
    },
    {
      name: 'sync-refused',
      expectedKey: 'sync.failed.refused',
      async navigate(driver) {
        await driver.refuseRequests('POST /observations', 'observed_in_future');
        await driver.goOnline();
        await driver.pressButtons('common.retry');
      },
    },
    {
      name: 'logbook-error',
      expectedKey: 'observations.syncStates.error',
      navigate: driver => driver.pressButtons('common.myObservations'),
    },
    {
      name: 'detail-refused',
      expectedKey: 'detail.sync.recordFailed',
      navigate: driver => driver.pressRecord(/96\scm/),
    },
    {
      name: 'detail-photo-refused',
      expectedKey: 'detail.sync.photoFailed',
      async navigate(driver) {
        await driver.restoreRequests();
        await driver.refuseRequests('POST /photos', 'photo_too_large');
        await driver.pressButtons('common.retry', 'detail.next');
      },
    },
    {
      name: 'omit-photo-dialog',
      expectedKey: 'detail.sync.omitPhotoMessage',
      navigate: driver => driver.pressButtons('detail.sync.omitPhoto'),
    },
    {
      name: 'sync-running',
      expectedKey: 'sync.steps.photos',
      async navigate(driver) {
        await driver.restoreRequests();
        await driver.suspendRequests('POST /photos');
        await driver.pressButtons(
          'common.cancel',
          'common.back',
          'sync.actionWithCount',
        );
      },
    },
    {
      name: 'sync-complete',
      expectedKey: 'sync.complete.message',
      navigate: driver => driver.restoreRequests(),
    },
    {
      name: 'settings-citizen',
      expectedKey: 'settings.scientistRequest.ask',
      async navigate(driver) {
        await driver.pressButtons('common.done');
        await driver.openTab('Settings');
      },
    },
    {
      name: 'scientist-request',
      expectedKey: 'account.scientist.intro',
      navigate: driver => driver.pressRow('settings.scientistRequest.ask'),
    },
    {
      name: 'discard-request-dialog',
      expectedKey: 'account.scientist.unsent',
      async navigate(driver) {
        await driver.fillFields({
          'account.scientist.institution': 'Moorea Turtle Monitoring Group',
          'account.scientist.justification': 'Three seasons of night patrols.',
        });
        await driver.pressButtons('common.back');
      },
    },
    {
      name: 'scientist-request-toast',
      expectedKey: 'account.scientist.sent',
      navigate: driver =>
        driver.pressButtons('common.cancel', 'account.scientist.send'),
    },
    {
      name: 'sign-out-dialog',
      expectedKey: 'settings.signOut.title',
      navigate: driver => driver.pressButtons('settings.signOut.action'),
    },
    {
      name: 'find-nest-missing',
      expectedKey: 'map.findNest.missingTitle',
      async navigate(driver) {
        await driver.pressButtons('common.cancel');
        await driver.openTab('Home');
        await driver.pressRecord('TEM-07');
        await driver.pressButtons('nests.find');
        await driver.refuseRequests('GET /me', 'unauthenticated');
        await driver.goOffline();
        await driver.goOnline();
      },
    },
    {
      name: 'detail-missing',
      expectedKey: 'detail.missing.title',
      navigate: driver => driver.pressButtons('common.back'),
    },
    {
      name: 'home-expired',
      expectedKey: 'home.expiredPrompt',
      navigate: driver => driver.pressButtons('common.close'),
    },
    {
      name: 'logbook-expired',
      expectedKey: 'observations.hidden.title',
      navigate: driver => driver.openTab('Observations'),
    },
    {
      name: 'settings-hidden-records',
      expectedKey: 'settings.eraseHidden.count_other',
      navigate: driver => driver.openTab('Settings'),
    },
    {
      name: 'erase-hidden-dialog',
      expectedKey: 'settings.eraseHidden.title',
      navigate: driver => driver.pressRow('settings.eraseHidden.action'),
    },
    {
      name: 'logbook-loading-toast',
      expectedKey: 'observations.loading',
      async navigate(driver) {
        await driver.restoreRequests();
        await driver.suspendRequests('GET /observations');
        await driver.pressButtons('settings.eraseHidden.confirm');
        await driver.pressRow('account.signIn');
        await driver.fillFields({
          'account.email': driver.account.email,
          'account.password': driver.account.password,
        });
        await driver.pressButtons('account.signIn');
        await driver.openTab('Observations');
      },
    },
    {
      name: 'detail-without-pin',
      expectedKey: 'detail.location.noPin',
      async navigate(driver) {
        await driver.restoreRequests();
        await driver.pressRecord('TEM-07');
      },
    },
    {
      name: 'map-empty',
      expectedKey: 'map.observations.emptyTitle',
      navigate: driver =>
        driver.pressButtons('common.back', 'observations.map'),
    },
    {
      name: 'screen-error',
      expectedKey: 'common.screenFailure.title',
      async navigate(driver) {
        await driver.pressButtons('common.back');
        await breakNumberFormat(driver);
        await driver.pressButtons('statistics.title');
        await driver.waitForText('common.screenFailure.title');
        // React logs the error that the boundary caught.
        driver.consoleErrors.length = 0;
      },
    },
  ],
};
