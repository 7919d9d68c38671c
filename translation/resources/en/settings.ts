export const settings = {
  language: 'Language',
  homeRegion: {
    title: 'Home region',
    none: 'No region',
    hint: 'The species most common there are listed first.',
  },
  sections: {
    account: 'Account',
    app: 'App',
  },
  roles: {
    citizen: 'Citizen observer',
    scientist_pending: 'Citizen observer',
    scientist: 'Validated scientist',
    admin: 'Project admin',
  },
  scientistRequest: {
    ask: 'Ask for scientist access',
    hint: 'To log nest excavations',
    pending: 'Scientist request pending',
    rejected: 'Your last request was rejected. You can send a new one.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message_zero:
      'Your observations stay on this phone, hidden until you sign in again.',
    message_one:
      '{{count}} observation has not been sent yet. It stays on this phone, hidden, and is sent when you sign in again.',
    message_other:
      '{{count}} observations have not been sent yet. They stay on this phone, hidden, and are sent when you sign in again.',
  },
  deleteAccount: {
    action: 'Delete account and data',
    title: 'Delete your account?',
    message:
      'Your account, observations and photos will be erased from the server and from this phone. This cannot be undone.',
    confirm: 'Delete everything',
    done: 'Your account and data are deleted.',
  },
  eraseHidden: {
    action: 'Erase signed-out accounts’ observations',
    count_one: '{{count}} hidden observation on this phone',
    count_other: '{{count}} hidden observations on this phone',
    title: 'Erase them from this phone?',
    message_zero:
      'All have been sent, and come back at sign-in, but without their map pins.',
    message_one:
      '{{count}} has not been sent and will be lost for good. Any others come back at sign-in, but without their map pins.',
    message_other:
      '{{count}} have not been sent and will be lost for good. Any others come back at sign-in, but without their map pins.',
    confirm: 'Erase',
  },
  privacy: {
    title: 'Privacy',
    topics: {
      position: {
        title: 'Exact locations are encrypted',
        text: 'Your phone encrypts each location before sending it. Only the project’s key holder can read it; the server sees an area about 100 km wide. Your phone keeps its own copy for your map, so keep it locked.',
      },
      content: {
        title: 'Photos and notes are not secret',
        text: 'Photos lose their GPS data before they are sent. The project’s team can see photos and notes, so leave out landmarks and directions to a nest.',
      },
      identity: {
        title: 'The dataset does not name you',
        text: 'Observations are stored and shared without your e-mail address. The server can still find yours, so that you can edit them, delete them and get them back on a new phone.',
      },
      control: {
        title: 'No advertising, no tracking',
        text: 'The app talks only to the project’s server, unless you ask for the detailed map. You can delete your account and its data in Settings; backups and datasets already shared keep their copy.',
      },
    },
  },
  about: {
    title: 'About Honulog',
    version: 'Version {{version}}',
    description:
      'Honu is Tahitian for turtle. Honulog is free software under the MIT licence.',
    fingerprint: 'Location key fingerprint',
    credits: {
      font: {
        title: 'Typeface',
        text: 'Source Sans 3 by Adobe, under the SIL Open Font License 1.1.',
      },
      icons: {
        title: 'Icons',
        text: 'Lucide, by its contributors, under the ISC licence.',
      },
      map: {
        title: 'Coastlines',
        text: '© OpenStreetMap contributors, under the Open Database License (openstreetmap.org/copyright).',
      },
      species: {
        title: 'Conservation status',
        text: 'The IUCN Red List of Threatened Species.',
      },
      translations: {
        title: 'Translations and regional order',
        text: 'Written by an AI model. No native speaker or biologist has checked them.',
      },
    },
  },
};
