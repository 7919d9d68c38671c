import {TEST_PASSWORD} from '../../../dev/seed/test-logins';
import type {ScreenDriver} from '../screen-driver';
import type {Tour} from '../tour';

function storeUnreadableRecord({page}: ScreenDriver) {
  return page.evaluate(
    () =>
      new Promise<void>(resolve => {
        const request = indexedDB.open('honulog-server-key-values');
        request.onsuccess = () => {
          const transaction = request.result.transaction(
            'key-values',
            'readwrite',
          );
          transaction
            .objectStore('key-values')
            .put('{', `observation:000000001:${crypto.randomUUID()}`);
          transaction.oncomplete = () => resolve();
        };
      }),
  );
}

export const accountTour: Tour = {
  name: 'account',
  appOptions: {hasCompletedOnboarding: false},
  screens: [
    {name: 'onboarding', expectedKey: 'onboarding.tagline'},
    {
      name: 'privacy',
      expectedKey: 'settings.privacy.topics.position.title',
      navigate: driver => driver.pressButtons('onboarding.privacyLink'),
    },
    {
      name: 'home-region',
      expectedKey: 'settings.homeRegion.none',
      async navigate(driver) {
        await driver.pressButtons('common.back');
        await driver.pressRow('settings.homeRegion.title');
      },
    },
    {
      name: 'home-guest',
      expectedKey: 'home.guestPrompt',
      navigate: driver =>
        driver.pressButtons('common.close', 'onboarding.start'),
    },
    {
      name: 'logbook-empty',
      expectedKey: 'observations.empty.title',
      navigate: driver => driver.openTab('Observations'),
    },
    {
      name: 'settings-guest',
      expectedKey: 'settings.about.version',
      navigate: driver => driver.openTab('Settings'),
    },
    {
      name: 'about',
      expectedKey: 'settings.about.description',
      navigate: driver => driver.pressRow('settings.about.title'),
    },
    {
      name: 'sync-guest',
      expectedKey: 'sync.guest.title',
      navigate: driver => driver.pressButtons('common.back', 'sync.action'),
    },
    {
      name: 'sign-in',
      expectedKey: 'account.forgotPassword',
      async navigate(driver) {
        await driver.pressButtons('common.back');
        await driver.pressRow('account.signIn');
      },
    },
    {
      name: 'sign-in-invalid',
      expectedKey: 'account.validation.email',
      async navigate(driver) {
        await driver.fillFields({'account.email': 'moana'});
        await driver.pressButtons('account.signIn');
      },
    },
    {
      name: 'sign-in-busy',
      expectedKey: 'account.forgotPassword',
      async navigate(driver) {
        await driver.suspendRequests('POST /auth');
        await driver.fillFields({
          'account.email': 'moana.teriitahi@example.org',
          'account.password': TEST_PASSWORD,
        });
        await driver.pressButtons('account.signIn');
      },
    },
    {
      name: 'sign-in-error',
      expectedKey: 'errors.invalid_credentials',
      navigate: driver => driver.restoreRequests(),
    },
    {
      name: 'reset-request-offline',
      expectedKey: 'errors.network_unreachable',
      async navigate(driver) {
        await driver.goOffline();
        await driver.pressButtons(
          'account.forgotPassword',
          'account.reset.sendCode',
        );
      },
    },
    {
      name: 'reset-confirmation',
      expectedKey: 'account.reset.codeSent',
      async navigate(driver) {
        await driver.goOnline();
        await driver.pressButtons('account.reset.sendCode');
      },
    },
    {
      name: 'sign-up',
      expectedKey: 'account.haveAccount',
      navigate: driver =>
        driver.pressButtons(
          'account.reset.resend',
          'account.reset.backToSignIn',
          'account.signUp',
        ),
    },
    {
      name: 'sign-up-scientist-invalid',
      expectedKey: 'account.validation.tooShort',
      async navigate(driver) {
        await driver.toggleCheckbox('account.scientist.checkbox');
        await driver.fillFields({
          'account.password': TEST_PASSWORD,
          'account.scientist.institution': 'Moorea Turtle Monitoring Group',
          'account.scientist.justification': 'Patrols',
        });
        await driver.pressButtons('account.signUp');
      },
    },
    {
      name: 'sign-up-request-error',
      expectedKey: 'errors.unavailable',
      async navigate(driver) {
        await driver.refuseRequests('POST /scientist-requests', 'unavailable');
        await driver.fillFields({
          'account.scientist.justification': 'Three seasons of night patrols.',
        });
        await driver.pressButtons('account.signUp');
      },
    },
    {
      name: 'settings-pending-toast',
      expectedKey: 'settings.scientistRequest.pending',
      async navigate(driver) {
        await driver.restoreRequests();
        await driver.pressButtons('account.scientist.send');
      },
    },
    {
      name: 'delete-account-dialog',
      expectedKey: 'settings.deleteAccount.title',
      navigate: driver => driver.pressRow('settings.deleteAccount.action'),
    },
    {
      name: 'delete-account-offline',
      expectedKey: 'errors.network_unreachable',
      async navigate(driver) {
        await driver.goOffline();
        await driver.pressButtons('settings.deleteAccount.confirm');
      },
    },
    {
      name: 'delete-account-toast',
      expectedKey: 'settings.deleteAccount.done',
      async navigate(driver) {
        await driver.goOnline();
        await driver.pressButtons('settings.deleteAccount.confirm');
      },
    },
    {
      name: 'launch-error',
      expectedKey: 'onboarding.launchFailure.title',
      async navigate(driver) {
        await driver.setControls({storageMode: 'unreadable'});
        await driver.reloadApp();
      },
    },
    {
      name: 'home-unreadable',
      expectedKey: 'home.unreadable_one',
      async navigate(driver) {
        await storeUnreadableRecord(driver);
        await driver.setControls({storageMode: 'available'});
        await driver.pressButtons('common.retry');
      },
    },
  ],
};
