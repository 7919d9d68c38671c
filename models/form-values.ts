import isEqual from 'fast-deep-equal';
import {z} from 'zod';
import {parseCoordinates} from './coordinates';
import {createTypedSchema} from './field-schemas';
import {
  type DetailValue,
  type FieldDescriptor,
  getFields,
  OBSERVATION_TYPES,
  type ObservationType,
} from './fields';
import type {ObservationInput} from './local-observation';
import {coordinatesSchema} from './location';
import {
  idSchema,
  observationContentShape,
  photoReferenceShape,
  timestampSchema,
} from './observation';
import {pickSharedContent} from './record-fields';
import {createLocalTimestamp} from './timestamps';

const measuredLocationSchema = z.object({
  coordinates: coordinatesSchema,
  accuracyM: z.number().nullable(),
});

const formLocationSchema = measuredLocationSchema.extend({
  /** `automatic` is a GPS fix that the user did not request. */
  source: z.enum([
    'automatic',
    'gps',
    'photo',
    'map',
    'typed',
    'nest',
    'track',
    'saved',
  ]),
  photoId: idSchema.optional(),
});

/** A photo with the metadata that re-encoding removed from its file. */
const formPhotoSchema = z.object({
  ...photoReferenceShape,
  takenAt: timestampSchema.nullable(),
  location: measuredLocationSchema.nullable(),
});

const observationInputSchema = z.lazy(() =>
  createTypedSchema(
    {
      ...observationContentShape,
      id: idSchema,
      location: coordinatesSchema.nullable(),
      photos: z.array(z.object(photoReferenceShape)),
    },
    {createObjectSchema: z.object},
  ),
);

/** The stored format of an unfinished form: a new key needs a default. */
const formValuesSchema = z.object({
  id: idSchema,
  type: z.enum(OBSERVATION_TYPES),
  openedAt: timestampSchema,
  /** The record as an edit opened it; null for a new record. */
  initialInput: observationInputSchema.nullable(),
  photos: z.array(formPhotoSchema),
  observedAt: timestampSchema,
  dateSource: observationContentShape.dateSource,
  /** The photo that `observedAt` or `unconfirmedDate` comes from. */
  datePhotoId: idSchema.nullable(),
  unconfirmedDate: z
    .object({takenAt: timestampSchema, reason: z.enum(['old', 'future'])})
    .nullable(),
  /** The next three keys hold the location, in order of precedence. */
  coordinateText: z.string(),
  chosenLocation: formLocationSchema.nullable(),
  automaticLocation: formLocationSchema.nullable(),
  /** While true, a GPS fix replaces any other location. */
  isGpsRequested: z.boolean(),
  speciesCode: observationContentShape.speciesCode,
  /** A number field holds a number until the user types in it, and text afterwards. */
  details: z.record(
    z.string(),
    z.union([
      z.string(),
      z.number(),
      z.boolean(),
      z.array(z.string()),
      z.null(),
    ]),
  ),
  notes: z.string(),
  nestId: idSchema.nullable(),
  /** The `incubationDays` that the linked nest provided. */
  derivedIncubationDays: z.number().nullable(),
  /** The track to link to this nest when it is saved. */
  sourceTrackId: idSchema.nullable(),
});

export type FormValues = z.infer<typeof formValuesSchema>;
export type FormLocation = z.infer<typeof formLocationSchema>;
export type FormPhoto = z.infer<typeof formPhotoSchema>;

function getInitialDetailValue(field: FieldDescriptor): DetailValue {
  switch (field.kind) {
    case 'choice':
      return field.initialOption ?? null;
    case 'multipleChoice':
      return [];
    case 'boolean':
      return false;
    case 'integer':
      return field.isRequired ? field.min : null;
    default:
      return null;
  }
}

export function createFormValues(
  id: string,
  type: ObservationType,
  nowMs: number,
): FormValues {
  const openedAt = createLocalTimestamp(nowMs);
  return {
    id,
    type,
    openedAt,
    initialInput: null,
    photos: [],
    observedAt: openedAt,
    dateSource: 'device',
    datePhotoId: null,
    unconfirmedDate: null,
    coordinateText: '',
    chosenLocation: null,
    automaticLocation: null,
    isGpsRequested: false,
    speciesCode: 'unknown',
    details: Object.fromEntries(
      getFields(type).map(field => [field.name, getInitialDetailValue(field)]),
    ),
    notes: '',
    nestId: null,
    derivedIncubationDays: null,
    sourceTrackId: null,
  };
}

export function createEditFormValues(
  observation: ObservationInput,
  nowMs: number,
): FormValues {
  const {
    id,
    type,
    location,
    observedAt,
    dateSource,
    speciesCode,
    details,
    notes,
    nestId,
  } = observation;
  return {
    ...createFormValues(id, type, nowMs),
    initialInput: {...pickSharedContent(observation), id, location},
    photos: observation.photos.map(photo => ({
      ...photo,
      takenAt: null,
      location: null,
    })),
    observedAt,
    dateSource,
    chosenLocation: location && {
      coordinates: location,
      accuracyM: observation.locAccuracyM,
      source: 'saved',
    },
    speciesCode,
    details,
    notes,
    nestId,
  };
}

/** Null when `storedValues` is not a valid form. */
export function parseFormValues(storedValues: unknown): FormValues | null {
  return formValuesSchema.safeParse(storedValues).data ?? null;
}

/** The location that the form would save. Invalid typed coordinates give null. */
export function getFormLocation(values: FormValues): FormLocation | null {
  const result = parseCoordinates(values.coordinateText);
  if (result.success) {
    return {coordinates: result.data, accuracyM: null, source: 'typed'};
  }
  return result.error.code === 'empty'
    ? (values.chosenLocation ?? values.automaticLocation)
    : null;
}

/** An automatic GPS fix is not a change. */
export function hasUserChanges(
  values: FormValues,
  initialValues: FormValues,
): boolean {
  const {automaticLocation, isGpsRequested} = initialValues;
  return !isEqual(
    {...values, automaticLocation, isGpsRequested},
    initialValues,
  );
}
