export const home = {
  title: 'Seen a turtle?',
  subtitle:
    'Every turtle, track and nest you log helps protect them. No signal needed.',
  observationCount_zero: 'Your logbook starts here',
  observationCount_one: '{{formattedCount}} observation in your logbook',
  observationCount_other: '{{formattedCount}} observations in your logbook',
  speciesSubtitle: 'Learn to tell the seven sea turtles apart',
  guestPrompt:
    'You can start without an account. Sign in to send your observations to the conservation project.',
  expiredPrompt:
    'You have been signed out. Sign in as {{email}} to see and send your observations: none is lost.',
  unreadable_one:
    '{{count}} observation on this phone cannot be read. It is kept as it is: update the app, and do not uninstall it.',
  unreadable_other:
    '{{count}} observations on this phone cannot be read. They are kept as they are: update the app, and do not uninstall it.',
};
