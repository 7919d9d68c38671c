import type {Coordinates} from '../../models/location';
import type {SpeciesCode} from '../../models/species-codes';
import type {SeedObservationFields} from './seed-observation';

export type SeasonEntry = SeedObservationFields & {
  daysAgo: number;
  /** `HH:mm` in Tahiti. */
  time: string;
};

interface NestHistory {
  speciesCode: SpeciesCode;
  location: Coordinates;
  /** Null when the nest was found only at hatching. */
  laidDaysAgo: number | null;
  nest: SeasonEntry & {type: 'nest'};
  linkedEntries: SeasonEntry[];
}

// The records are invented: no position here is that of a real nest.
const OPUNOHU_PASS = {latitude: -17.48712, longitude: -149.86034};
const TIAHURA_LAGOON = {latitude: -17.48655, longitude: -149.90412};
const TEMAE_LAGOON = {latitude: -17.50121, longitude: -149.75893};
const PUNAAUIA_REEF = {latitude: -17.60874, longitude: -149.62139};
const VAIARE_PASS = {latitude: -17.52893, longitude: -149.76271};

const RESIDENT_TURTLE_TAGS = 'PF2041, PF2042';

export const NEST_HISTORIES: NestHistory[] = [
  // Raided, hatched and excavated.
  {
    speciesCode: 'Cm',
    location: {latitude: -17.49731, longitude: -149.75872},
    laidDaysAgo: 96,
    nest: {
      type: 'nest',
      daysAgo: 96,
      time: '06:10',
      photoScenes: ['nest'],
      notes: 'Under the second ironwood tree, above the high-tide line.',
      details: {
        status: 'predated',
        marked: true,
        markerCode: 'TEM-01',
        distanceToSeaM: 14,
      },
    },
    linkedEntries: [
      {
        type: 'track',
        daysAgo: 96,
        time: '05:55',
        photoScenes: ['track'],
        details: {widthCm: 108, pattern: 'symmetric', outcome: 'nested'},
      },
      {
        type: 'predator',
        daysAgo: 71,
        time: '06:25',
        photoScenes: ['raidedNest'],
        notes:
          'Dug on the landward side. Covered again and laid a mesh over it.',
        details: {predator: 'dog', evidence: 'dug_nest'},
      },
      {
        type: 'emergence',
        daysAgo: 39,
        time: '19:20',
        details: {countToSea: 71, disoriented: 3},
      },
      {
        type: 'excavation',
        daysAgo: 36,
        time: '16:40',
        photoScenes: ['eggshells'],
        notes: 'Live hatchlings released at dusk.',
        details: {
          hatchedShells: 80,
          liveInNest: 4,
          deadInNest: 2,
          unhatchedNoEmbryo: 7,
          unhatchedEmbryo: 4,
          pippedLive: 1,
          pippedDead: 2,
          depredatedEggs: 12,
          incubationDays: 57,
        },
      },
    ],
  },
  // Found at hatching, then excavated.
  {
    speciesCode: 'Cm',
    location: {latitude: -17.02214, longitude: -149.59361},
    laidDaysAgo: null,
    nest: {
      type: 'nest',
      daysAgo: 27,
      time: '05:40',
      details: {status: 'intact', distanceToSeaM: 9.5},
    },
    linkedEntries: [
      {
        type: 'emergence',
        daysAgo: 27,
        time: '05:45',
        details: {countToSea: 18},
      },
      {
        type: 'predator',
        daysAgo: 27,
        time: '05:50',
        details: {predator: 'crab', evidence: 'seen'},
      },
      {
        type: 'excavation',
        daysAgo: 24,
        time: '17:05',
        details: {
          hatchedShells: 91,
          liveInNest: 1,
          deadInNest: 0,
          unhatchedNoEmbryo: 3,
          unhatchedEmbryo: 2,
          pippedLive: 0,
          pippedDead: 1,
        },
      },
    ],
  },
  // Past its hatch window.
  {
    speciesCode: 'Lo',
    location: {latitude: -17.49544, longitude: -149.75701},
    laidDaysAgo: 67,
    nest: {
      type: 'nest',
      daysAgo: 67,
      time: '06:30',
      notes: 'A rare visitor. The swell reached the stake twice.',
      details: {
        status: 'intact',
        marked: true,
        markerCode: 'TEM-02',
        distanceToSeaM: 6,
      },
    },
    linkedEntries: [
      {
        type: 'track',
        daysAgo: 67,
        time: '06:20',
        details: {widthCm: 74, pattern: 'asymmetric', outcome: 'nested'},
      },
    ],
  },
  // Hatched, and ready to excavate.
  {
    speciesCode: 'Cm',
    location: {latitude: -17.49797, longitude: -149.75938},
    laidDaysAgo: 60,
    nest: {
      type: 'nest',
      daysAgo: 60,
      time: '06:05',
      details: {
        status: 'intact',
        marked: true,
        markerCode: 'TEM-03',
        distanceToSeaM: 18,
      },
    },
    linkedEntries: [
      {
        type: 'emergence',
        daysAgo: 4,
        time: '18:50',
        photoScenes: ['hatchlings'],
        notes: 'Eleven headed for the car park lights and were turned back.',
        details: {countToSea: 84, disoriented: 11, lightPollution: true},
      },
    ],
  },
  // Within its hatch window.
  {
    speciesCode: 'Cm',
    location: {latitude: -17.49935, longitude: -149.76148},
    laidDaysAgo: 52,
    nest: {
      type: 'nest',
      daysAgo: 52,
      time: '23:35',
      photoScenes: ['nest', 'track'],
      details: {
        status: 'intact',
        marked: true,
        markerCode: 'TEM-04',
        distanceToSeaM: 11.5,
      },
    },
    linkedEntries: [
      {
        type: 'live',
        daysAgo: 52,
        time: '22:45',
        notes: 'Measured under red light once she had begun to cover the eggs.',
        details: {
          behaviour: 'nesting',
          ccl_cm: 103,
          sizeClass: 'large',
          tagId: 'PF1877',
        },
      },
    ],
  },
  // Incubating.
  {
    speciesCode: 'Ei',
    location: {latitude: -17.48931, longitude: -149.91287},
    laidDaysAgo: 16,
    nest: {
      type: 'nest',
      daysAgo: 15,
      time: '07:15',
      details: {
        status: 'intact',
        marked: true,
        markerCode: 'TIA-01',
        distanceToSeaM: 8,
      },
    },
    linkedEntries: [
      {
        type: 'predator',
        daysAgo: 8,
        time: '06:45',
        details: {predator: 'rat', evidence: 'tracks'},
      },
    ],
  },
];

export const UNLINKED_ENTRIES: SeasonEntry[] = [
  {
    type: 'live',
    daysAgo: 410,
    time: '10:20',
    location: OPUNOHU_PASS,
    dateSource: 'manual',
    locAccuracyM: null,
    notes: 'Tagged on both front flippers.',
    details: {
      behaviour: 'swimming',
      ccl_cm: 58.5,
      sizeClass: 'medium',
      tagId: RESIDENT_TURTLE_TAGS,
    },
  },
  {
    type: 'live',
    daysAgo: 112,
    time: '09:05',
    location: TIAHURA_LAGOON,
    notes: 'Line removed from the left front flipper.',
    details: {
      behaviour: 'basking',
      ccl_cm: 61,
      sizeClass: 'medium',
      tagId: RESIDENT_TURTLE_TAGS,
      injuries: ['fishing_line'],
    },
  },
  {
    type: 'track',
    daysAgo: 98,
    time: '05:50',
    location: {latitude: -17.49642, longitude: -149.75779},
    notes: 'Turned back at the sea wall.',
    details: {widthCm: 106, pattern: 'symmetric', outcome: 'false_crawl'},
  },
  {
    type: 'live',
    daysAgo: 83,
    time: '14:30',
    speciesCode: 'Ei',
    location: VAIARE_PASS,
    locAccuracyM: 12,
    photoScenes: ['hawksbill'],
    details: {
      behaviour: 'feeding',
      sizeClass: 'medium',
      feedingItem: 'Sponges',
    },
  },
  {
    type: 'live',
    daysAgo: 74,
    time: '11:10',
    speciesCode: 'Dc',
    location: {latitude: -17.31248, longitude: -149.66815},
    locAccuracyM: 25,
    notes: 'Surfaced twice beside the boat on the way to Tetiaroa.',
    details: {behaviour: 'swimming', sizeClass: 'large'},
  },
  {
    type: 'live',
    daysAgo: 45,
    time: '08:15',
    speciesCode: 'Cc',
    location: PUNAAUIA_REEF,
    notes: 'Collected by the care centre within the hour.',
    details: {
      behaviour: 'stranded',
      ccl_cm: 72.5,
      sizeClass: 'medium',
      injuries: ['boat_strike', 'missing_flipper'],
    },
  },
  {
    type: 'track',
    daysAgo: 26,
    time: '06:35',
    speciesCode: 'unknown',
    location: {latitude: -16.98873, longitude: -149.58142},
    notes: 'Mostly erased by the rain.',
    details: {pattern: 'asymmetric', outcome: 'unknown'},
  },
  {
    type: 'live',
    daysAgo: 12,
    time: '15:45',
    speciesCode: 'Ei',
    location: OPUNOHU_PASS,
    details: {behaviour: 'swimming', sizeClass: 'small'},
  },
  {
    type: 'track',
    daysAgo: 2,
    time: '05:45',
    location: {latitude: -17.50012, longitude: -149.76279},
    photoScenes: ['track'],
    details: {widthCm: 97, pattern: 'symmetric', outcome: 'false_crawl'},
  },
  {
    type: 'live',
    daysAgo: 1,
    time: '09:40',
    location: TEMAE_LAGOON,
    photoScenes: ['greenTurtle'],
    notes: 'The flipper has healed well.',
    details: {
      behaviour: 'feeding',
      ccl_cm: 62.5,
      sizeClass: 'medium',
      tagId: RESIDENT_TURTLE_TAGS,
      feedingItem: 'Turbinaria algae',
    },
  },
];
