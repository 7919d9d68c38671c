import type {Tour} from '../tour';

export const adminTour: Tour = {
  name: 'admin',
  appOptions: {role: 'admin'},
  screens: [
    {
      name: 'settings-admin',
      expectedKey: 'settings.roles.admin',
      navigate: driver => driver.openTab('Settings'),
    },
    {
      name: 'requests-offline',
      expectedKey: 'errors.network_unreachable',
      async navigate(driver) {
        await driver.harness.createAccount('scientist_pending');
        await driver.harness.createAccount('scientist_pending');
        await driver.goOffline();
        await driver.pressRow('admin.title');
      },
    },
    {
      name: 'requests-loading',
      expectedKey: 'admin.loading',
      async navigate(driver) {
        await driver.suspendRequests('GET /admin');
        await driver.goOnline();
        await driver.pressButtons('common.retry');
      },
    },
    {
      name: 'requests',
      expectedKey: 'admin.approve',
      navigate: driver => driver.restoreRequests(),
    },
    {
      name: 'requests-error',
      expectedKey: 'errors.internal_error',
      async navigate(driver) {
        await driver.refuseRequests('POST /admin', 'internal_error');
        await driver.pressButtons('admin.approve');
      },
    },
    {
      name: 'requests-approved-toast',
      expectedKey: 'admin.approved',
      async navigate(driver) {
        await driver.restoreRequests();
        await driver.pressButtons('admin.approve');
      },
    },
    {
      name: 'requests-empty-toast',
      expectedKey: 'admin.empty.title',
      navigate: driver => driver.pressButtons('admin.reject'),
    },
  ],
};
