import type {KnownSpeciesCode} from './species-codes';

/** Whole degrees. A box includes its south and west edges only. */
interface BoundingBox {
  south: number;
  north: number;
  west: number;
  east: number;
}

export interface SpeciesRegionDefinition<Id extends string = string> {
  id: Id;
  /** The fixed 1° cell that is stored as `homeRegion` for this region. */
  regionCode: string;
  boxes: readonly BoundingBox[];
  /** Most abundant first. A species that is absent has no rank here. */
  speciesRanking: readonly KnownSpeciesCode[];
}

/**
 * Model-labelled estimates, not survey results. Where boxes overlap, the first
 * region takes precedence.
 */
export const SPECIES_REGION_DEFINITIONS = [
  {
    id: 'french_polynesia',
    regionCode: 'S18W145',
    boxes: [{south: -28, north: -7, west: -155, east: -134}],
    speciesRanking: ['Cm', 'Ei', 'Lo', 'Cc', 'Dc'],
  },
  {
    id: 'hawaii',
    regionCode: 'N23W166',
    boxes: [{south: 18, north: 29, west: -179, east: -154}],
    speciesRanking: ['Cm', 'Ei', 'Lo', 'Dc', 'Cc'],
  },
  {
    id: 'southeast_us',
    regionCode: 'N30W079',
    boxes: [
      {south: 24, north: 31, west: -88, east: -80},
      {south: 26, north: 28, west: -80, east: -79},
      {south: 28, north: 37, west: -82, east: -74},
    ],
    speciesRanking: ['Cc', 'Cm', 'Lk', 'Dc', 'Ei'],
  },
  {
    id: 'yucatan',
    regionCode: 'N22W090',
    boxes: [{south: 18, north: 23, west: -92, east: -86}],
    speciesRanking: ['Cm', 'Ei', 'Cc', 'Lk', 'Dc'],
  },
  {
    id: 'gulf_of_mexico',
    regionCode: 'N25W093',
    boxes: [
      {south: 18, north: 31, west: -98, east: -88},
      {south: 23, north: 24, west: -88, east: -81},
    ],
    speciesRanking: ['Cm', 'Lk', 'Cc', 'Ei', 'Dc'],
  },
  {
    id: 'east_pacific_tropical',
    regionCode: 'N06W100',
    boxes: [
      {south: -5, north: 18, west: -120, east: -92},
      {south: 18, north: 23, west: -120, east: -102},
      {south: -5, north: 15, west: -92, east: -85},
      {south: -5, north: 11, west: -85, east: -84},
      {south: -5, north: 10, west: -84, east: -83},
      {south: -5, north: 9, west: -83, east: -78},
      {south: -5, north: 7, west: -78, east: -77},
    ],
    speciesRanking: ['Lo', 'Cm', 'Ei', 'Dc', 'Cc'],
  },
  {
    id: 'caribbean',
    regionCode: 'N15W074',
    boxes: [
      {south: 9, north: 28, west: -89, east: -59},
      {south: 7, north: 9, west: -78, east: -75},
    ],
    speciesRanking: ['Cm', 'Ei', 'Cc', 'Dc', 'Lo', 'Lk'],
  },
  {
    id: 'california_baja',
    regionCode: 'N30W122',
    boxes: [{south: 23, north: 49, west: -130, east: -105}],
    speciesRanking: ['Cm', 'Lo', 'Cc', 'Dc', 'Ei'],
  },
  {
    id: 'southeast_pacific',
    regionCode: 'S20W082',
    boxes: [{south: -45, north: -5, west: -112, east: -70}],
    speciesRanking: ['Cm', 'Lo', 'Cc', 'Dc', 'Ei'],
  },
  {
    id: 'southwest_atlantic',
    regionCode: 'S15W034',
    boxes: [{south: -42, north: 9, west: -63, east: -25}],
    speciesRanking: ['Cm', 'Cc', 'Lo', 'Ei', 'Dc'],
  },
  {
    id: 'northwest_atlantic',
    regionCode: 'N41W064',
    boxes: [{south: 37, north: 55, west: -78, east: -45}],
    speciesRanking: ['Cc', 'Lk', 'Dc', 'Cm'],
  },
  {
    id: 'mediterranean',
    regionCode: 'N35E018',
    boxes: [
      {south: 30, north: 41, west: -6, east: 0},
      {south: 30, north: 46, west: 0, east: 37},
    ],
    speciesRanking: ['Cc', 'Cm', 'Dc'],
  },
  {
    id: 'northeast_atlantic',
    regionCode: 'N40W018',
    boxes: [
      {south: 26, north: 62, west: -45, east: 0},
      {south: 14, north: 26, west: -45, east: -20},
    ],
    speciesRanking: ['Cc', 'Dc', 'Cm', 'Lk', 'Ei', 'Lo'],
  },
  {
    id: 'west_africa',
    regionCode: 'N00W002',
    boxes: [{south: -30, north: 26, west: -20, east: 17}],
    speciesRanking: ['Cm', 'Lo', 'Dc', 'Ei', 'Cc'],
  },
  {
    id: 'northwest_indian',
    regionCode: 'N17E061',
    boxes: [{south: 12, north: 31, west: 32, east: 66}],
    speciesRanking: ['Cm', 'Ei', 'Cc', 'Lo', 'Dc'],
  },
  {
    id: 'southwest_indian',
    regionCode: 'S13E055',
    boxes: [
      {south: -36, north: 12, west: 17, east: 66},
      {south: -10, north: 8, west: 66, east: 75},
    ],
    speciesRanking: ['Cm', 'Ei', 'Cc', 'Lo', 'Dc'],
  },
  {
    id: 'south_asia',
    regionCode: 'N14E086',
    boxes: [{south: 5, north: 26, west: 66, east: 95}],
    speciesRanking: ['Lo', 'Cm', 'Ei', 'Dc', 'Cc'],
  },
  {
    id: 'north_australia',
    regionCode: 'S14E139',
    boxes: [
      {south: -22, north: -11, west: 115, east: 143},
      {south: -11, north: -9, west: 130, east: 144},
    ],
    speciesRanking: ['Cm', 'Nd', 'Ei', 'Lo', 'Cc', 'Dc'],
  },
  {
    id: 'west_east_australia',
    regionCode: 'S19E153',
    boxes: [{south: -44, north: -9, west: 110, east: 155}],
    speciesRanking: ['Cm', 'Cc', 'Ei', 'Nd', 'Dc', 'Lo'],
  },
  {
    id: 'west_pacific',
    regionCode: 'N15E135',
    boxes: [
      {south: -35, north: 42, west: 95, east: 180},
      {south: -28, north: 18, west: -180, east: -155},
    ],
    speciesRanking: ['Cm', 'Ei', 'Cc', 'Lo', 'Dc'],
  },
] as const satisfies readonly SpeciesRegionDefinition[];
