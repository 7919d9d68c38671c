import moment from 'moment';
import {chooseLocation, hasDefaultDate} from './form-edits';
import type {FormPhoto, FormValues} from './form-values';
import type {MeasuredLocation} from './location';

/** After this long the user may have left the place of the observation. */
const MAX_FIX_DELAY_MS = 15 * 60 * 1000;

/** An automatic GPS fix counts as empty; the ciphertext of an edited record does not. */
export function isLocationEmpty({
  initialInput,
  chosenLocation,
  coordinateText,
}: FormValues): boolean {
  return (
    initialInput === null &&
    chosenLocation === null &&
    coordinateText.trim() === ''
  );
}

function fillDate(values: FormValues, nowMs: number): FormValues {
  const photo = values.photos.find(({takenAt}) => takenAt);
  if (!photo?.takenAt || !hasDefaultDate(values) || values.unconfirmedDate) {
    return values;
  }
  const {id: datePhotoId, takenAt} = photo;
  const isFuture = moment(takenAt).isAfter(nowMs);
  const isOld = moment(takenAt).add(1, 'year').isBefore(nowMs);
  return isFuture || isOld
    ? {
        ...values,
        datePhotoId,
        unconfirmedDate: {takenAt, reason: isFuture ? 'future' : 'old'},
      }
    : {...values, datePhotoId, observedAt: takenAt, dateSource: 'photo'};
}

function fillLocation(values: FormValues): FormValues {
  const photo = values.photos.find(({location}) => location);
  return photo?.location && isLocationEmpty(values)
    ? chooseLocation(values, {
        ...photo.location,
        source: 'photo',
        photoId: photo.id,
      })
    : values;
}

/** Attaches `photo`, and fills the date and the location if they are empty. */
export function addPhoto(
  values: FormValues,
  photo: FormPhoto,
  nowMs: number,
): FormValues {
  return fillLocation(
    fillDate({...values, photos: [...values.photos, photo]}, nowMs),
  );
}

/** Also reverts the values that the photo filled, and fills them from the other photos. */
export function removePhoto(
  values: FormValues,
  photoId: string,
  nowMs: number,
): FormValues {
  const revertedValues: FormValues = {
    ...values,
    photos: values.photos.filter(({id}) => id !== photoId),
    ...(values.chosenLocation?.photoId === photoId && {chosenLocation: null}),
    ...(values.datePhotoId === photoId && {
      observedAt: values.openedAt,
      dateSource: 'device',
      datePhotoId: null,
      unconfirmedDate: null,
    }),
  };
  return fillLocation(fillDate(revertedValues, nowMs));
}

export function acceptPhotoDate(values: FormValues): FormValues {
  return values.unconfirmedDate
    ? {
        ...values,
        observedAt: values.unconfirmedDate.takenAt,
        dateSource: 'photo',
        unconfirmedDate: null,
      }
    : values;
}

/** Applies to every attached photo, so that one selection asks once. */
export function rejectPhotoDate(values: FormValues): FormValues {
  return {
    ...values,
    photos: values.photos.map(photo => ({...photo, takenAt: null})),
    datePhotoId: null,
    unconfirmedDate: null,
  };
}

/** False for a restored form that has its fix, or that was opened long ago. */
export function needsAutomaticFix(values: FormValues, nowMs: number): boolean {
  return (
    isLocationEmpty(values) &&
    values.automaticLocation === null &&
    Math.abs(nowMs - Date.parse(values.openedAt)) <= MAX_FIX_DELAY_MS
  );
}

export function applyGpsFix(
  values: FormValues,
  fix: MeasuredLocation,
): FormValues {
  if (values.isGpsRequested) {
    return chooseLocation(values, {...fix, source: 'gps'});
  }
  return values.initialInput
    ? values
    : {...values, automaticLocation: {...fix, source: 'automatic'}};
}

/** True when the location is an automatic fix, taken long after `observedAt`. */
export function isFixLaterThanObservation(values: FormValues): boolean {
  return (
    isLocationEmpty(values) &&
    values.automaticLocation !== null &&
    Date.parse(values.openedAt) - Date.parse(values.observedAt) >
      MAX_FIX_DELAY_MS
  );
}
