import type {NumericRange} from './numeric-range';
import type {KnownSpeciesCode} from './species-codes';

export type IucnStatus = 'LC' | 'NT' | 'VU' | 'EN' | 'CR' | 'DD';
export type PopulationTrend =
  'increasing' | 'stable' | 'decreasing' | 'unknown';
export type TrackPattern = 'symmetric' | 'asymmetric';

/** Ranges are typical values, used as hints. They never reject a record. */
export interface Species {
  scientificName: string;
  /** The global IUCN Red List category, as assessed in `iucnYear`. */
  iucnStatus: IucnStatus;
  iucnYear: number;
  /** The category of the most threatened subpopulation, where the global one understates it. */
  regionalIucnStatus?: IucnStatus;
  trend: PopulationTrend;
  /** The taxon's id in the World Register of Marine Species. */
  aphiaId: number;
  /** Null for the leatherback, which has no scutes. */
  costalScutePairs: NumericRange | null;
  prefrontalScalePairs: number | null;
  adultCclCm: NumericRange;
  trackWidthCm: NumericRange;
  trackPatterns: readonly [TrackPattern, ...TrackPattern[]];
  clutchSize: NumericRange;
  incubationDays: NumericRange;
}

export const SPECIES_BY_CODE: Readonly<Record<KnownSpeciesCode, Species>> = {
  Cm: {
    scientificName: 'Chelonia mydas',
    iucnStatus: 'LC',
    iucnYear: 2025,
    regionalIucnStatus: 'EN',
    trend: 'increasing',
    aphiaId: 137206,
    costalScutePairs: {min: 4, max: 4},
    prefrontalScalePairs: 1,
    adultCclCm: {min: 80, max: 125},
    trackWidthCm: {min: 70, max: 130},
    trackPatterns: ['symmetric'],
    clutchSize: {min: 80, max: 130},
    incubationDays: {min: 45, max: 75},
  },
  Cc: {
    scientificName: 'Caretta caretta',
    iucnStatus: 'VU',
    iucnYear: 2015,
    trend: 'decreasing',
    aphiaId: 137205,
    costalScutePairs: {min: 5, max: 5},
    prefrontalScalePairs: 2,
    adultCclCm: {min: 65, max: 110},
    trackWidthCm: {min: 70, max: 100},
    trackPatterns: ['asymmetric'],
    clutchSize: {min: 100, max: 126},
    incubationDays: {min: 45, max: 70},
  },
  Ei: {
    scientificName: 'Eretmochelys imbricata',
    iucnStatus: 'CR',
    iucnYear: 2008,
    trend: 'decreasing',
    aphiaId: 137207,
    costalScutePairs: {min: 4, max: 4},
    prefrontalScalePairs: 2,
    adultCclCm: {min: 70, max: 100},
    trackWidthCm: {min: 70, max: 85},
    trackPatterns: ['asymmetric'],
    clutchSize: {min: 110, max: 180},
    incubationDays: {min: 50, max: 75},
  },
  Lo: {
    scientificName: 'Lepidochelys olivacea',
    iucnStatus: 'VU',
    iucnYear: 2008,
    trend: 'decreasing',
    aphiaId: 220293,
    costalScutePairs: {min: 5, max: 9},
    prefrontalScalePairs: 2,
    adultCclCm: {min: 60, max: 78},
    trackWidthCm: {min: 70, max: 80},
    trackPatterns: ['asymmetric'],
    clutchSize: {min: 110, max: 110},
    incubationDays: {min: 45, max: 65},
  },
  Lk: {
    scientificName: 'Lepidochelys kempii',
    iucnStatus: 'CR',
    iucnYear: 2019,
    trend: 'unknown',
    aphiaId: 137208,
    costalScutePairs: {min: 5, max: 5},
    prefrontalScalePairs: 2,
    adultCclCm: {min: 60, max: 75},
    trackWidthCm: {min: 70, max: 80},
    trackPatterns: ['asymmetric'],
    clutchSize: {min: 90, max: 130},
    incubationDays: {min: 45, max: 60},
  },
  Dc: {
    scientificName: 'Dermochelys coriacea',
    iucnStatus: 'VU',
    iucnYear: 2013,
    regionalIucnStatus: 'CR',
    trend: 'decreasing',
    aphiaId: 137209,
    costalScutePairs: null,
    prefrontalScalePairs: null,
    adultCclCm: {min: 123, max: 179},
    trackWidthCm: {min: 150, max: 230},
    trackPatterns: ['symmetric'],
    clutchSize: {min: 45, max: 105},
    incubationDays: {min: 55, max: 80},
  },
  Nd: {
    scientificName: 'Natator depressus',
    iucnStatus: 'DD',
    iucnYear: 1996,
    trend: 'unknown',
    aphiaId: 344093,
    costalScutePairs: {min: 4, max: 4},
    prefrontalScalePairs: 1,
    adultCclCm: {min: 80, max: 100},
    trackWidthCm: {min: 90, max: 100},
    trackPatterns: ['symmetric', 'asymmetric'],
    clutchSize: {min: 50, max: 50},
    incubationDays: {min: 45, max: 60},
  },
};
