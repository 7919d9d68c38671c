export const observations = {
  unknownSpecies: 'Unknown species',
  countToSea: '{{formattedCount}} to sea',
  eggCount_one: '{{count}} egg',
  eggCount_other: '{{count}} eggs',
  count_one: '{{formattedCount}} observation',
  count_other: '{{formattedCount}} observations',
  loading: 'Loading your observations…',
  map: 'Map',
  syncStates: {
    draft: 'Draft',
    queued: 'Queued',
    uploading: 'Uploading',
    synced: 'Synced',
    error: 'Error',
  },
  photoNotSent: 'Photo not sent',
  search: {
    label: 'Search',
    clear: 'Clear search',
  },
  sort: {
    title: 'Sort',
    orders: {
      newest: 'Newest first',
      oldest: 'Oldest first',
      added: 'Last added first',
    },
  },
  filter: {
    label: 'Filter by type',
    all: 'All',
    remove: 'Remove filter: {{name}}',
  },
  grouping: {
    title: 'Group by',
    dimensions: {
      year: 'Year',
      month: 'Month',
      species: 'Species',
      type: 'Type',
    },
    all: 'All observations',
  },
  empty: {
    title: 'No observations yet',
    message:
      'Turtles, tracks and nests that you log appear here, even without signal.',
  },
  hidden: {
    title: 'Your observations are hidden',
    message: 'They are safe on this phone. Sign in to see them again.',
  },
  noMatch: {
    title: 'No observation matches',
    message:
      'Try a species, a month, a tag, a marker code or a word from your notes.',
    action: 'Show all observations',
  },
  tagHistory: {
    title_one: '{{count}} earlier sighting of this turtle',
    title_other: '{{count}} earlier sightings of this turtle',
    growth: 'Its shell has grown {{change}} cm since {{date}}.',
    growthWithRate:
      'Its shell has grown {{change}} cm since {{date}}, about {{rate}} cm a year.',
    noGrowth: 'No growth measured since {{date}}.',
  },
  totals: {
    sightingCount_one: 'turtle sighting',
    sightingCount_other: 'turtle sightings',
    trackCount_one: 'track',
    trackCount_other: 'tracks',
    nestCount_one: 'nest',
    nestCount_other: 'nests',
    hatchlingCount_one: 'hatchling to sea',
    hatchlingCount_other: 'hatchlings to sea',
  },
};
