export const onboarding = {
  title: 'Welcome',
  tagline: 'Log sea turtles, tracks and nests, even without signal.',
  privacyTitle: 'Nests stay secret',
  privacySummary:
    'Exact locations are encrypted on your phone. Our server sees only an area about 100 km wide, and no other user sees where you were.',
  privacyLink: 'More about privacy',
  start: 'Get started',
  launchFailure: {
    title: 'Honulog could not read its data',
    message:
      'Nothing has been erased. Free some space or restart your phone, and do not uninstall the app.',
  },
};
