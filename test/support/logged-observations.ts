import {
  createSeedObservation,
  type SeedObservationFields,
} from '../../dev/seed/seed-observation';
import type {Details, ObservationType} from '../../models/fields';
import type {LoggedObservation} from '../../models/local-observation';

export const ZERO_COUNTS = {
  hatchedShells: 0,
  liveInNest: 0,
  deadInNest: 0,
  unhatchedNoEmbryo: 0,
  unhatchedEmbryo: 0,
  pippedLive: 0,
  pippedDead: 0,
};

const REQUIRED_DETAILS_BY_TYPE = {
  live: {behaviour: 'swimming'},
  track: {pattern: 'symmetric', outcome: 'unknown'},
  nest: {status: 'intact'},
  excavation: ZERO_COUNTS,
  emergence: {},
  predator: {predator: 'dog', evidence: 'seen'},
};

let lastSequenceNumber = 0;

/** The seed fields of a record made on the morning of `date` in Tahiti. */
export function createFields<Type extends ObservationType>(
  type: Type,
  date: string,
  details: Partial<Details<Type>> = {},
  commonFields: Omit<SeedObservationFields, 'type' | 'details'> = {},
) {
  return {
    id: crypto.randomUUID(),
    type,
    observedAt: `${date}T06:00:00-10:00`,
    details: {...REQUIRED_DETAILS_BY_TYPE[type], ...details},
    ...commonFields,
  } as SeedObservationFields & {id: string};
}

export function createObservation<Type extends ObservationType>(
  ...parameters: Parameters<typeof createFields<Type>>
): LoggedObservation {
  return {
    ...createSeedObservation(createFields(...parameters)),
    photos: [],
    regionCode: 'S18W150',
    sequenceNumber: ++lastSequenceNumber,
  };
}
