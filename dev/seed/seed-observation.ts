import {randomUUID} from 'node:crypto';
import moment from 'moment';
import {z} from 'zod';
import {createTypedSchema} from '../../models/field-schemas';
import type {Details, ObservationType} from '../../models/fields';
import {observationContentShape} from '../../models/observation';
import {DEFAULT_DEVICE_CONTROLS} from '../device-controls';
import type {SeedObservation} from './seed-types';

const TAHITI_UTC_OFFSET = '-10:00';

const contentSchema = createTypedSchema(observationContentShape, {
  createObjectSchema: z.strictObject,
});

/** Only `type` and the type's required details must be given. */
export type SeedObservationFields = Partial<
  Omit<SeedObservation, 'type' | 'details'>
> &
  {
    [Type in ObservationType]: {type: Type; details: Partial<Details<Type>>};
  }[ObservationType];

export function getTahitiTime(timeMs: number): moment.Moment {
  return moment(timeMs).utcOffset(TAHITI_UTC_OFFSET);
}

/** Fills in the omitted fields; throws if the result is not a valid observation. */
export function createSeedObservation({
  id = randomUUID(),
  location = DEFAULT_DEVICE_CONTROLS.gpsPosition,
  photoScenes = [],
  ...content
}: SeedObservationFields): SeedObservation {
  return {
    ...contentSchema.parse({
      speciesCode: 'Cm',
      observedAt: getTahitiTime(Date.now()).subtract(1, 'hour').format(),
      dateSource: photoScenes.length > 0 ? 'photo' : 'device',
      locAccuracyM: DEFAULT_DEVICE_CONTROLS.gpsAccuracyM,
      ...content,
    }),
    id,
    location,
    photoScenes,
  };
}
