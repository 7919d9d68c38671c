export const map = {
  hemispheres: {N: 'North', E: 'East', S: 'South', W: 'West'},
  cardinalLetters: {N: 'N', E: 'E', S: 'S', W: 'W'},
  directions: {
    N: 'to the north',
    NE: 'to the north-east',
    E: 'to the east',
    SE: 'to the south-east',
    S: 'to the south',
    SW: 'to the south-west',
    W: 'to the west',
    NW: 'to the north-west',
  },
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  myPosition: 'My location',
  locating: 'Looking for your location…',
  scale: 'Scale: {{distance}}',
  coastlineCredit: '© OpenStreetMap contributors',
  tileCredit: 'Map: {{provider}}',
  detailedMap: {
    show: 'Show the detailed map',
    hide: 'Back to the private map',
    consentTitle: 'Load the detailed map?',
    consentMessage:
      'This tells {{providers}} which area you look at, and so roughly where a nest is. The coastline map is stored on your phone and tells no one.',
    confirm: 'Load the map',
    cachedOnly: 'Offline: only the areas you have already viewed are shown.',
    offline:
      'The detailed map needs a connection. Coastlines are shown instead.',
  },
  gpsErrors: {
    permission_denied:
      'Honulog has no access to your location. Allow it, with precise location, in the phone’s settings.',
    unavailable:
      'Your location is unavailable. Check that precise location is turned on.',
    timeout: 'No GPS signal. Move away from trees and buildings.',
  },
  picker: {
    title: 'Place the pin',
    hint: 'Drag the map or tap the spot.',
    accuracy: 'Accurate to about {{distance}}',
    unknownAccuracy: 'Accuracy unknown',
    zoomRequired: 'Zoom in to place the pin',
    confirm: 'Use this location',
  },
  preview: 'Map with a pin near {{coordinates}}',
  observations: {
    count_one: '{{formattedCount}} observation on the map',
    count_other: '{{formattedCount}} observations on the map',
    privacy: 'Other users never see these locations.',
    withoutPin_one:
      '{{formattedCount}} observation has no pin: its location stays on the phone that logged it.',
    withoutPin_other:
      '{{formattedCount}} observations have no pin: their locations stay on the phone that logged them.',
    cluster: '{{formattedCount}} observations',
    showAll: 'Show all observations',
    emptyTitle: 'Nothing on the map yet',
    emptyMessage: 'Observations logged on this phone appear here.',
  },
  findNest: {
    title: 'Find this nest',
    dialLabel: 'Dial with north at the top',
    dialHint: 'North is at the top: the dial does not turn with the phone.',
    course: 'You are walking {{direction}} (dotted line).',
    gpsAccuracy: 'Your GPS accuracy',
    nestAccuracy: 'Nest location accuracy',
    unknownAccuracy: 'Unknown',
    arrivedTitle: 'You have arrived',
    arrivedMessage:
      'The nest is within about {{distance}}. Watch where you step.',
    impreciseTitle: 'You are in the area',
    impreciseGps:
      'The GPS signal is too weak to lead you closer. Wait a moment under open sky.',
    impreciseNest:
      'This nest’s location is too rough to lead you closer. Use its photos and notes.',
    noPinTitle: 'No location on this phone',
    noPinMessage:
      'To protect the nest, only the phone that logged it can show its location. Use that phone to find it.',
    missingTitle: 'This nest is no longer in your logbook',
    missingMessage: 'It may have been deleted on another phone.',
  },
};
