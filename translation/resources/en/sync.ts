export const sync = {
  action: 'Sync',
  actionWithCount: 'Sync, {{count}} pending',
  now: 'Sync now',
  pending_one: '{{count}} observation waiting to be sent',
  pending_other: '{{count}} observations waiting to be sent',
  lastSynced: 'Last synced {{time}}',
  running: {
    title: 'Syncing',
    step: 'Step {{stepNumber}} of {{stepCount}}',
    count: '{{completedCount}} of {{totalCount}}',
    leave: 'Keep using the app',
  },
  steps: {
    account: 'Checking your account',
    records: 'Sending observations',
    download: 'Fetching changes',
    photos: 'Sending photos',
  },
  complete: {
    title: 'Everything is synced',
    message: 'Your observations are safe with the project.',
  },
  offline: {
    title: 'No connection',
    message:
      'Your observations are safe on this phone. They are sent as soon as the app is open with a signal.',
  },
  guest: {
    title: 'Sign in to sync',
    message:
      'Without an account, your observations stay on this phone as drafts.',
  },
  failed: {
    title: 'Sync did not finish',
    refused:
      'Some observations need your attention. Open those marked “Error” to see why.',
  },
};
