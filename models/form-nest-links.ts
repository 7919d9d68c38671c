import {getCalendarDate} from './calendar-date';
import {getDetailValue, getFields} from './fields';
import {chooseLocation, setFieldInput} from './form-edits';
import {parseFieldInput} from './form-fields';
import type {FormValues} from './form-values';
import type {ObservationInput} from './local-observation';
import {computeIncubationDays, type NestHistory} from './nest-history';

/** Replaces `incubationDays` unless the user has entered it. */
function fillIncubationDays(
  values: FormValues,
  history: NestHistory | null,
): FormValues {
  const field = getFields(values.type).find(
    ({name}) => name === 'incubationDays',
  );
  if (
    !field ||
    getDetailValue(values.details, field) !== values.derivedIncubationDays
  ) {
    return values;
  }
  const dayCount = history && computeIncubationDays(history);
  const derivedIncubationDays = parseFieldInput(field, dayCount).success
    ? dayCount
    : null;
  return setFieldInput(
    {...values, derivedIncubationDays},
    field,
    derivedIncubationDays,
  );
}

export function linkNest(values: FormValues, history: NestHistory): FormValues {
  const {nest} = history;
  const speciesCode =
    values.speciesCode === 'unknown' ? nest.speciesCode : values.speciesCode;
  return fillIncubationDays({...values, nestId: nest.id, speciesCode}, history);
}

export function unlinkNest(values: FormValues): FormValues {
  return fillIncubationDays({...values, nestId: null}, null);
}

function copyLocation(
  values: FormValues,
  {location, locAccuracyM}: ObservationInput,
  source: 'nest' | 'track',
): FormValues {
  return location
    ? chooseLocation(values, {
        coordinates: location,
        accuracyM: locAccuracyM,
        source,
      })
    : values;
}

/** Prefills a record that follows up a nest. */
export function fillFromNest(
  values: FormValues,
  history: NestHistory<ObservationInput>,
): FormValues {
  return copyLocation(linkNest(values, history), history.nest, 'nest');
}

/** Prefills the nest at the end of `track`. */
export function fillFromTrack(
  values: FormValues,
  track: ObservationInput,
): FormValues {
  // In another UTC offset, the track's date can be later than the form's.
  const [laidOn = null] = [track.observedAt, values.observedAt]
    .map(getCalendarDate)
    .sort();
  return {
    ...copyLocation(values, track, 'track'),
    speciesCode: track.speciesCode,
    details: {...values.details, laidOn},
    sourceTrackId: track.id,
  };
}

function isNestedTrack(input: ObservationInput | null): boolean {
  return input?.type === 'track' && input.details.outcome === 'nested';
}

/** True when this save is the first to record that an unlinked track ends in a nest. */
export function shouldOfferNest(
  input: ObservationInput,
  initialInput: ObservationInput | null,
): boolean {
  return (
    isNestedTrack(input) &&
    !isNestedTrack(initialInput) &&
    input.nestId === null
  );
}
