import {randomUUID} from 'node:crypto';
import {
  acceptPhotoDate,
  addPhoto,
  applyGpsFix,
  isFixLaterThanObservation,
  needsAutomaticFix,
  rejectPhotoDate,
  removePhoto,
} from '../../models/form-autofill';
import {
  choosePin,
  setCoordinateText,
  setObservedAt,
} from '../../models/form-edits';
import {
  buildObservationInput,
  validateForm,
} from '../../models/form-validation';
import {
  createEditFormValues,
  createFormValues,
  type FormPhoto,
  type FormValues,
  getFormLocation,
  hasUserChanges,
} from '../../models/form-values';
import {getLatestDate, replaceTimestampPart} from '../../models/timestamps';

const NOW_MS = Date.parse('2026-11-14T08:00:00-10:00');
const TAKEN_AT = '2026-11-10T20:55:12+10:00';
const FIX = {coordinates: {latitude: -17.5, longitude: -149.8}, accuracyM: 6};
const PIN = {coordinates: {latitude: 10.5, longitude: -83.5}, accuracyM: 250};
const PHOTO_LOCATION = {
  coordinates: {latitude: -24.8, longitude: 152.4},
  accuracyM: null,
};
const NEW_FORM = createFormValues(randomUUID(), 'emergence', NOW_MS);

function attachPhoto(values: FormValues, photo: Partial<FormPhoto> = {}) {
  return addPhoto(
    values,
    {
      id: randomUUID(),
      width: 4,
      height: 3,
      takenAt: TAKEN_AT,
      location: PHOTO_LOCATION,
      ...photo,
    },
    NOW_MS,
  );
}

describe('location precedence', () => {
  test('a photo replaces an automatic fix', () => {
    expect(
      getFormLocation(attachPhoto(applyGpsFix(NEW_FORM, FIX))),
    ).toMatchObject({...PHOTO_LOCATION, source: 'photo'});
  });

  test.each([
    ['photo', attachPhoto],
    ['map', (values: FormValues) => choosePin(values, PIN)],
    ['typed', (values: FormValues) => setCoordinateText(values, '10.5, -83.5')],
  ])(
    'source %s survives a late requested fix and a later photo',
    (source, setLocation) => {
      const values = setLocation({...NEW_FORM, isGpsRequested: true});
      const laterValues = attachPhoto(applyGpsFix(values, FIX), {
        location: FIX,
      });
      expect(getFormLocation(laterValues)).toEqual({
        ...getFormLocation(values),
        source,
      });
    },
  );

  test('a requested fix replaces typed coordinates and survives a photo', () => {
    const values = {
      ...setCoordinateText(NEW_FORM, '10.5, -83.5'),
      isGpsRequested: true,
    };
    expect(getFormLocation(attachPhoto(applyGpsFix(values, FIX)))).toEqual({
      ...FIX,
      source: 'gps',
    });
  });

  test('invalid typed coordinates do not fall back to the automatic fix', () => {
    const values = setCoordinateText(applyGpsFix(NEW_FORM, FIX), '17,53');
    expect(validateForm(values, NOW_MS)).toMatchObject({
      location: {cause: {code: 'ambiguous'}},
    });
    expect(getFormLocation(setCoordinateText(values, ' '))).toMatchObject(FIX);
  });

  test('neither a photo nor a fix fills an edited record that has no pin', () => {
    const record = {
      ...buildObservationInput(applyGpsFix(NEW_FORM, FIX)),
      location: null,
    };
    const values = applyGpsFix(
      attachPhoto(createEditFormValues(record, NOW_MS)),
      PIN,
    );
    expect(buildObservationInput(values)).toEqual({
      ...record,
      photos: [expect.anything()],
    });
  });

  test('an automatic fix is not a user change', () => {
    expect(hasUserChanges(applyGpsFix(NEW_FORM, FIX), NEW_FORM)).toBe(false);
    expect(hasUserChanges(choosePin(NEW_FORM, PIN), NEW_FORM)).toBe(true);
  });

  test('a restored form takes an automatic fix only if it is recent and has none', () => {
    expect(needsAutomaticFix(NEW_FORM, NOW_MS + 60_000)).toBe(true);
    expect(needsAutomaticFix(NEW_FORM, NOW_MS + 3_600_000)).toBe(false);
    expect(needsAutomaticFix(applyGpsFix(NEW_FORM, FIX), NOW_MS)).toBe(false);
  });

  test('flags an automatic fix beside the date of an earlier photo', () => {
    const values = applyGpsFix(NEW_FORM, FIX);
    expect(isFixLaterThanObservation(values)).toBe(false);
    expect(isFixLaterThanObservation(attachPhoto(values))).toBe(false);
    expect(
      isFixLaterThanObservation(attachPhoto(values, {location: null})),
    ).toBe(true);
  });
});

describe('date precedence', () => {
  test('only the first photo fills the default date', () => {
    const values = attachPhoto(attachPhoto(NEW_FORM), {
      takenAt: '2026-11-11T06:00:00Z',
    });
    expect(values).toMatchObject({observedAt: TAKEN_AT, dateSource: 'photo'});
  });

  test.each([NEW_FORM.observedAt, '2026-11-01T05:00:00-10:00'])(
    'a photo keeps the entered date %s',
    observedAt => {
      expect(attachPhoto(setObservedAt(NEW_FORM, observedAt))).toMatchObject({
        observedAt,
        dateSource: 'manual',
      });
    },
  );

  test.each([
    ['2025-11-14T07:59:59-10:00', 'old'],
    ['2025-11-14T08:00:00-10:00', undefined],
    ['2026-11-15T04:00:00+10:00', undefined],
    ['2026-11-14T08:00:01-10:00', 'future'],
  ])('takenAt %s needs the confirmation %s', (takenAt, reason) => {
    const values = attachPhoto(NEW_FORM, {takenAt});
    expect(values.unconfirmedDate?.reason).toBe(reason);
    expect(values.observedAt).toBe(reason ? NEW_FORM.observedAt : takenAt);
    expect(validateForm(values, NOW_MS).observedAt?.code).toBe(
      reason && 'unconfirmed_date',
    );
  });

  test('an old date applies only if it is accepted', () => {
    const takenAt = '2020-09-19T20:55:00+10:00';
    const values = attachPhoto(NEW_FORM, {takenAt});
    expect(acceptPhotoDate(values)).toMatchObject({
      observedAt: takenAt,
      dateSource: 'photo',
      unconfirmedDate: null,
    });
    expect(rejectPhotoDate(values)).toMatchObject({
      observedAt: NEW_FORM.observedAt,
      dateSource: 'device',
      unconfirmedDate: null,
    });
  });

  test.each([
    ['date', '2026-10-31', '2026-10-31T20:55:12+08:45'],
    ['time', '00:05', '2026-11-10T00:05:00+08:45'],
    ['time', '20:55', '2026-11-10T20:55:12.345+08:45'],
  ] as const)(
    'replacing the %s with %s keeps the UTC offset',
    (part, text, expected) => {
      expect(
        replaceTimestampPart('2026-11-10T20:55:12.345+08:45', part, text),
      ).toBe(expected);
    },
  );

  test.each([
    [TAKEN_AT, '2026-11-15'],
    ['2026-11-10T20:55:12-10:00', '2026-11-14'],
    ['2026-11-10T20:55:12Z', '2026-11-14'],
  ])('the latest date for %s is %s', (timestamp, expected) => {
    expect(getLatestDate(timestamp, NOW_MS)).toBe(expected);
  });
});

describe('removePhoto', () => {
  const id = randomUUID();

  test('reverts the date and location that the photo filled', () => {
    const values = applyGpsFix(NEW_FORM, FIX);
    expect(removePhoto(attachPhoto(values, {id}), id, NOW_MS)).toEqual(values);
  });

  test('refills them from the next photo', () => {
    const takenAt = '2026-11-11T06:00:00Z';
    const values = removePhoto(
      attachPhoto(attachPhoto(NEW_FORM, {id}), {takenAt, location: PIN}),
      id,
      NOW_MS,
    );
    expect(values).toMatchObject({observedAt: takenAt, chosenLocation: PIN});
  });

  test('keeps values that the user has since changed', () => {
    const observedAt = '2026-11-01T05:00:00-10:00';
    const values = choosePin(
      setObservedAt(attachPhoto(NEW_FORM, {id}), observedAt),
      PIN,
    );
    expect(removePhoto(values, id, NOW_MS)).toEqual({...values, photos: []});
  });
});
