import {getCalendarDate} from './calendar-date';
import {parseCoordinates} from './coordinates';
import {CLUTCH_FIELD_NAMES, type ExcavationCounts} from './excavation';
import {
  type DetailValue,
  type FieldDescriptor,
  getDetailValue,
  getFields,
  type TypedDetails,
} from './fields';
import {
  type FieldResult,
  type FormError,
  NOTES_FIELD,
  parseFieldInput,
} from './form-fields';
import {type FormValues, getFormLocation} from './form-values';
import {MAX_PHOTO_COUNT} from './limits';
import type {ObservationInput} from './local-observation';

/** Keyed by `photos`, `observedAt`, `location`, `notes` or a descriptor's name, in display order. */
export type FormErrors = Partial<Record<string, FormError>>;

const COUNT_FIELD_NAMES = [...CLUTCH_FIELD_NAMES, 'liveInNest', 'deadInNest'];

function getError(result: FieldResult): FormError | undefined {
  return result.success ? undefined : result.error;
}

function parseDetail(values: FormValues, field: FieldDescriptor): FieldResult {
  const input = getDetailValue(values.details, field);
  return field.kind === 'date' &&
    input !== null &&
    input > getCalendarDate(values.observedAt)
    ? {success: false, error: {code: 'after_observation'}}
    : parseFieldInput(field, input);
}

function validatePhotos({photos}: FormValues): FormError | undefined {
  // Merging the edits of two devices can exceed the limit.
  return photos.length > MAX_PHOTO_COUNT
    ? {code: 'too_many_photos', max: MAX_PHOTO_COUNT}
    : undefined;
}

function validateDate(
  {observedAt, unconfirmedDate, initialInput}: FormValues,
  nowMs: number,
): FormError | undefined {
  if (unconfirmedDate) {
    return {code: 'unconfirmed_date'};
  }
  // A saved date stays valid after the clock jumps back.
  return observedAt !== initialInput?.observedAt &&
    Date.parse(observedAt) > nowMs
    ? {code: 'future_date'}
    : undefined;
}

function validateLocation(values: FormValues): FormError | undefined {
  const result = parseCoordinates(values.coordinateText);
  if (!result.success && result.error.code !== 'empty') {
    return {code: 'invalid_coordinates', cause: result.error};
  }
  // An edited record without a location keeps its ciphertext.
  return getFormLocation(values) || values.initialInput
    ? undefined
    : {code: 'location_required'};
}

export function validateForm(values: FormValues, nowMs: number): FormErrors {
  const errors: FormErrors = {
    photos: validatePhotos(values),
    observedAt: validateDate(values, nowMs),
    location: validateLocation(values),
    ...Object.fromEntries(
      getFields(values.type).map(field => [
        field.name,
        getError(parseDetail(values, field)),
      ]),
    ),
    notes: getError(parseFieldInput(NOTES_FIELD, values.notes)),
  };
  return Object.fromEntries(
    Object.entries(errors).filter(([, error]) => error),
  );
}

/** The values of the type-specific fields, without those that are invalid. */
export function parseValidDetails(
  values: FormValues,
): Partial<Record<string, DetailValue>> {
  return Object.fromEntries(
    getFields(values.type).flatMap(field => {
      const result = parseDetail(values, field);
      return result.success ? [[field.name, result.data]] : [];
    }),
  );
}

/** Null while any count of the excavation is invalid. */
export function parseExcavationCounts(
  values: FormValues,
): ExcavationCounts | null {
  const details = parseValidDetails(values);
  return COUNT_FIELD_NAMES.every(name => name in details)
    ? (details as ExcavationCounts)
    : null;
}

/** Requires `values` to be valid. What an edit left unchanged is not normalized. */
export function buildObservationInput(values: FormValues): ObservationInput {
  const {
    id,
    type,
    initialInput,
    speciesCode,
    observedAt,
    dateSource,
    notes,
    nestId,
  } = values;
  const location = getFormLocation(values);
  const unchangedDetails = Object.entries(initialInput?.details ?? {}).filter(
    ([name, value]) => values.details[name] === value,
  );
  const details = {
    ...parseValidDetails(values),
    ...Object.fromEntries(unchangedDetails),
  };
  return {
    // Each value has passed the schema of its descriptor in FIELDS_BY_TYPE[type].
    ...({type, details} as TypedDetails),
    id,
    speciesCode,
    observedAt,
    dateSource,
    location: location?.coordinates ?? null,
    locAccuracyM: location
      ? location.accuracyM
      : (initialInput?.locAccuracyM ?? null),
    notes: notes === initialInput?.notes ? notes : notes.trim(),
    nestId,
    photos: values.photos.map(photo => ({
      id: photo.id,
      width: photo.width,
      height: photo.height,
    })),
  };
}
