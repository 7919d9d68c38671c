import {randomBytes, randomUUID} from 'node:crypto';
import {z} from 'zod';
import {createTypedSchema} from '../../models/field-schemas';
import type {Details, ObservationType} from '../../models/fields';
import type {PhotoReference} from '../../models/observation';
import type {ObservationPayload} from '../../models/observation-api';

type PayloadOfType<Type extends ObservationType> = Extract<
  ObservationPayload,
  {type: Type}
>;

type PayloadOverrides<Type extends ObservationType> = Partial<
  Omit<ObservationPayload, 'type' | 'details'>
> & {
  details?: Partial<Details<Type>>;
};

const SAMPLE_VALUES_BY_TYPE: {
  [Type in ObservationType]: Partial<Details<Type>>;
} = {
  live: {
    behaviour: 'swimming',
    ccl_cm: 85.5,
    sizeClass: 'large',
    tagId: 'PF-1042',
    injuries: ['fishing_line'],
  },
  track: {widthCm: 95, pattern: 'symmetric', outcome: 'nested'},
  nest: {
    status: 'intact',
    laidOn: '2025-11-13',
    marked: true,
    markerCode: 'N-12',
    distanceToSeaM: 14.5,
  },
  excavation: {
    hatchedShells: 80,
    liveInNest: 5,
    deadInNest: 5,
    unhatchedNoEmbryo: 10,
    unhatchedEmbryo: 10,
    pippedLive: 0,
    pippedDead: 0,
    incubationDays: 58,
  },
  emergence: {countToSea: 72, disoriented: 3, lightPollution: true},
  predator: {predator: 'dog', evidence: 'tracks'},
};

const detailsSchema = createTypedSchema(
  {},
  {createObjectSchema: z.strictObject},
);

/** The schema gives each field without a sample value its empty value. */
const DETAILS_BY_TYPE = Object.fromEntries(
  Object.entries(SAMPLE_VALUES_BY_TYPE).map(([type, details]) => [
    type,
    detailsSchema.parse({type, details}).details,
  ]),
);

export function buildPhotoReference(): PhotoReference {
  return {id: randomUUID(), width: 2048, height: 1536};
}

/** Builds a valid body for `POST /observations`, with a random id and ciphertext. */
export function buildPayload<Type extends ObservationType = 'live'>(
  type: Type = 'live' as Type,
  {details, ...overrides}: PayloadOverrides<Type> = {},
): PayloadOfType<Type> {
  const payload: unknown = {
    id: randomUUID(),
    type,
    speciesCode: 'Cm',
    observedAt: '2025-11-14T06:30:00-10:00',
    dateSource: 'photo',
    locEncrypted: randomBytes(384).toString('base64'),
    locAccuracyM: 8,
    regionCode: 'S18W150',
    notes: '',
    nestId: null,
    updatedAt: '2025-11-14T16:42:10.512Z',
    details: {...DETAILS_BY_TYPE[type], ...details},
    photos: [],
    ...overrides,
  };
  return payload as PayloadOfType<Type>;
}
