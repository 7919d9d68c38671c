import type {CoordinateMatch} from './coordinate-detector';
import {type DetailValue, type FieldDescriptor, getDetailValue} from './fields';
import {NOTES_FIELD} from './form-fields';
import type {FormLocation, FormValues} from './form-values';
import type {Coordinates, MeasuredLocation} from './location';

export function setFieldInput(
  values: FormValues,
  field: FieldDescriptor,
  input: DetailValue,
): FormValues {
  return field === NOTES_FIELD
    ? {...values, notes: String(input ?? '')}
    : {
        ...values,
        details: {
          ...values.details,
          [field.name]: input === '' ? null : input,
          // A nest with a code on its stake is marked.
          ...(field.name === 'markerCode' &&
            String(input ?? '').trim() !== '' && {marked: true}),
        },
      };
}

export function chooseLocation(
  values: FormValues,
  chosenLocation: FormLocation,
): FormValues {
  return {
    ...values,
    chosenLocation,
    coordinateText: '',
    isGpsRequested: chosenLocation.source === 'gps',
  };
}

export function chooseTypedCoordinates(
  values: FormValues,
  coordinates: Coordinates,
): FormValues {
  return chooseLocation(values, {
    coordinates,
    accuracyM: null,
    source: 'typed',
  });
}

export function choosePin(
  values: FormValues,
  {coordinates, accuracyM}: MeasuredLocation,
): FormValues {
  return chooseLocation(values, {coordinates, accuracyM, source: 'map'});
}

export function setCoordinateText(
  values: FormValues,
  coordinateText: string,
): FormValues {
  return {...values, coordinateText, isGpsRequested: false};
}

/** Removes the position that `match` found in the text of `field`. */
export function removeCoordinatesFromText(
  values: FormValues,
  field: FieldDescriptor,
  match: CoordinateMatch,
): FormValues {
  const text =
    field === NOTES_FIELD
      ? values.notes
      : String(getDetailValue(values.details, field));
  const prefix = text.slice(0, match.startIndex);
  const suffix = text.slice(match.endIndex);
  const remainingText = /^[\s.,;]/.test(suffix)
    ? prefix.replace(/ $/, '') + suffix
    : prefix + suffix;
  return setFieldInput(values, field, remainingText.trim());
}

/** Confirming the default date makes it the user's; confirming any other changes nothing. */
export function setObservedAt(
  values: FormValues,
  observedAt: string,
): FormValues {
  return observedAt === values.observedAt && !hasDefaultDate(values)
    ? values
    : {
        ...values,
        observedAt,
        dateSource: 'manual',
        datePhotoId: null,
        unconfirmedDate: null,
      };
}

export function hasDefaultDate({
  initialInput,
  dateSource,
}: FormValues): boolean {
  return initialInput === null && dateSource === 'device';
}
