import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {z} from 'zod';
import {
  createSeedObservation,
  type SeedObservationFields,
} from '../../dev/seed/seed-observation';
import {findCoordinatesInText} from '../../models/coordinate-detector';
import {createTypedSchema} from '../../models/field-schemas';
import {
  type FieldDescriptor,
  FIELDS_BY_TYPE,
  getFields,
  OBSERVATION_TYPES,
  type ObservationType,
} from '../../models/fields';
import {removeCoordinatesFromText} from '../../models/form-edits';
import {
  NOTES_FIELD,
  stepNumberInput,
  toggleOption,
} from '../../models/form-fields';
import {
  fillFromNest,
  fillFromTrack,
  linkNest,
  shouldOfferNest,
  unlinkNest,
} from '../../models/form-nest-links';
import {
  buildObservationInput,
  validateForm,
} from '../../models/form-validation';
import {
  createEditFormValues,
  createFormValues,
  type FormValues,
  parseFormValues,
} from '../../models/form-values';
import {buildNestHistories} from '../../models/nest-history';
import {observationContentShape} from '../../models/observation';
import storedFormV1 from '../fixtures/form-values-v1.json';

const NOW_MS = Date.parse('2026-12-30T12:00:00Z');
const POSITION_TEXT = '-17.5388, -149.8295';

function createValues(
  type: ObservationType,
  details: FormValues['details'] = {},
): FormValues {
  const values = createFormValues(randomUUID(), type, NOW_MS);
  return {
    ...values,
    observedAt: '2026-12-29T20:00:00-10:00',
    coordinateText: POSITION_TEXT,
    details: {...values.details, ...details},
  };
}

function createRecord(fields: SeedObservationFields) {
  return {...createSeedObservation(fields), photoScenes: undefined, photos: []};
}

describe('validateForm', () => {
  test.each([
    ['live', 'behaviour', null, 'choice_required'],
    ['live', 'ccl_cm', '9,9', 'out_of_range'],
    ['live', 'ccl_cm', '10', undefined],
    ['live', 'ccl_cm', '200', undefined],
    ['live', 'ccl_cm', '200.1', 'out_of_range'],
    ['live', 'ccl_cm', ' ', undefined],
    ['live', 'feedingItem', `algae at ${POSITION_TEXT}`, 'coordinates_in_text'],
    ['track', 'widthCm', '19', 'out_of_range'],
    ['track', 'widthCm', '251', 'out_of_range'],
    ['nest', 'markerCode', 'A'.repeat(41), 'too_long'],
    ['nest', 'laidOn', null, undefined],
    ['nest', 'laidOn', '2026-12-29', undefined],
    ['nest', 'laidOn', '2026-12-30', 'after_observation'],
    ['excavation', 'hatchedShells', ' ', 'number_required'],
    ['excavation', 'hatchedShells', '301', 'out_of_range'],
    ['emergence', 'countToSea', '-1', 'out_of_range'],
    ['emergence', 'countToSea', '12,5', 'not_an_integer'],
  ] as const)(
    '%s %s = %j gives the error %s',
    (type, name, input, expectedCode) => {
      expect(
        validateForm(createValues(type, {[name]: input}), NOW_MS)[name]?.code,
      ).toBe(expectedCode);
    },
  );

  test('limits notes to 1000 characters', () => {
    const validateNotes = (length: number) =>
      validateForm(
        {...createValues('emergence'), notes: 'a'.repeat(length)},
        NOW_MS,
      );
    expect(validateNotes(1000)).toEqual({});
    expect(validateNotes(1001)).toEqual({notes: {code: 'too_long', max: 1000}});
  });

  test('suggests only values within the range', () => {
    expect(
      validateForm(createValues('live', {ccl_cm: '85.125'}), NOW_MS).ccl_cm,
    ).toEqual({code: 'ambiguous_separator', suggestions: [85.125]});
  });

  test('lists errors in display order', () => {
    const photo = {
      id: randomUUID(),
      width: 4,
      height: 3,
      takenAt: null,
      location: null,
    };
    const values = {
      ...createValues('live', {ccl_cm: '5'}),
      photos: Array(7).fill(photo),
      observedAt: '2026-12-30T12:00:01Z',
      coordinateText: '',
      notes: POSITION_TEXT,
    };
    expect(Object.keys(validateForm(values, NOW_MS))).toEqual([
      'photos',
      'observedAt',
      'location',
      'behaviour',
      'ccl_cm',
      'notes',
    ]);
  });

  test('accepts an unchanged date after the clock jumps back', () => {
    const record = createRecord({
      type: 'emergence',
      details: {},
      observedAt: '2027-03-01T06:00:00Z',
    });
    expect(validateForm(createEditFormValues(record, NOW_MS), NOW_MS)).toEqual(
      {},
    );
  });
});

describe('buildObservationInput', () => {
  const contentSchema = createTypedSchema(observationContentShape, {
    createObjectSchema: z.object,
  });

  function createInputArbitrary(field: FieldDescriptor) {
    switch (field.kind) {
      case 'choice':
        return fc.constantFrom(...field.options);
      case 'multipleChoice':
        return fc.subarray([...field.options]);
      case 'decimal':
      case 'integer':
        return fc
          .integer({min: field.min, max: field.max})
          .map(value => ` ${value},0 `);
      case 'text':
        return fc.constantFrom(null, ' ', ' A-12 ');
      case 'boolean':
        return fc.boolean();
      case 'date':
        return fc.constantFrom(null, '2026-11-01');
    }
  }

  test.each(OBSERVATION_TYPES)(
    'converts a valid %s form to content that the shared schema accepts',
    type => {
      const detailsArbitrary = fc.record(
        Object.fromEntries(
          getFields(type).map(field => [
            field.name,
            createInputArbitrary(field),
          ]),
        ),
      );
      fc.assert(
        fc.property(detailsArbitrary, details => {
          const values = createValues(type, details);
          expect(validateForm(values, NOW_MS)).toEqual({});
          const input = buildObservationInput(values);
          expect(input).toMatchObject(contentSchema.parse(input));
        }),
        {seed: 20270107, numRuns: 30},
      );
    },
  );

  test('returns an untouched record unchanged, after storing and restoring the form', () => {
    const record = createRecord({
      type: 'live',
      observedAt: '2026-11-10T20:55:12.345+10:00',
      location: {latitude: -17.538812345678, longitude: -149.829598765432},
      locAccuracyM: 4.7,
      notes: ' padded \n',
      details: {
        behaviour: 'dead',
        ccl_cm: 85.125,
        tagId: '',
        feedingItem: ' algae',
        injuries: ['other', 'boat_strike'],
      },
    });
    const values = parseFormValues(
      JSON.parse(JSON.stringify(createEditFormValues(record, NOW_MS))),
    )!;
    expect(validateForm(values, NOW_MS)).toEqual({});
    expect(buildObservationInput(values)).toEqual(record);
  });

  test('saves a form stored in format version 1, without the metadata of its photos', () => {
    const input = buildObservationInput(parseFormValues(storedFormV1)!);
    expect(input).toMatchObject({
      observedAt: '2026-11-10T20:55:12+10:00',
      location: {latitude: -24.7963, longitude: 152.4407},
      details: {behaviour: 'nesting', ccl_cm: 85.5},
    });
    expect(input.photos).toEqual([
      {id: storedFormV1.datePhotoId, width: 2048, height: 1536},
    ]);
  });
});

describe('input edits', () => {
  const [behaviour, , sizeClass, , injuries] = FIELDS_BY_TYPE.live;

  test('toggleOption clears only optional choices', () => {
    expect(toggleOption(behaviour, 'dead', 'dead')).toBe('dead');
    expect(toggleOption(sizeClass, 'small', 'small')).toBeNull();
    expect(toggleOption(injuries, ['other'], 'boat_strike')).toEqual([
      'boat_strike',
      'other',
    ]);
    expect(toggleOption(injuries, ['other'], 'other')).toEqual([]);
  });

  test.each([
    [null, 1, 1],
    [null, -1, 0],
    [' 41 ', 1, 42],
    [300, 1, 300],
  ])('stepNumberInput(%j, %d) is %d', (input, step, expected) => {
    expect(stepNumberInput(FIELDS_BY_TYPE.emergence[0], input, step)).toBe(
      expected,
    );
  });

  test.each([
    [`nest at ${POSITION_TEXT}`, 'nest at'],
    [`nest ${POSITION_TEXT} under a palm`, 'nest under a palm'],
    [`nest ${POSITION_TEXT}. Two dogs.`, 'nest. Two dogs.'],
  ])('removing the position from %j leaves %j', (notes, expected) => {
    const values = {...createValues('nest'), notes};
    expect(
      removeCoordinatesFromText(
        values,
        NOTES_FIELD,
        findCoordinatesInText(notes)!,
      ).notes,
    ).toBe(expected);
  });
});

describe('nest links', () => {
  const track = createRecord({
    type: 'track',
    speciesCode: 'Ei',
    observedAt: '2026-11-01T23:30:00-10:00',
    details: {pattern: 'asymmetric', outcome: 'nested'},
  });

  function createHistory(laidOn: string) {
    const nest = createRecord({
      type: 'nest',
      details: {status: 'intact', laidOn},
    });
    const emergence = createRecord({
      type: 'emergence',
      details: {},
      nestId: nest.id,
      observedAt: '2026-12-26T21:00:00-10:00',
    });
    return buildNestHistories([nest, emergence]).get(nest.id)!;
  }

  test('a nest fills species, location, nestId and incubationDays', () => {
    const history = createHistory('2026-11-01');
    const {id: nestId, speciesCode, location, locAccuracyM} = history.nest;
    const values = fillFromNest(createValues('excavation'), history);
    expect(buildObservationInput(values)).toMatchObject({
      nestId,
      speciesCode,
      location,
      locAccuracyM,
      details: {incubationDays: 55},
    });
    expect(unlinkNest(values)).toMatchObject({
      nestId: null,
      details: {incubationDays: null},
    });
  });

  test('linking and unlinking keep what the user entered', () => {
    const values: FormValues = {
      ...createValues('excavation', {incubationDays: '60'}),
      speciesCode: 'Dc',
    };
    expect(unlinkNest(linkNest(values, createHistory('2026-11-01')))).toEqual(
      values,
    );
  });

  test('incubationDays stays empty when the derived value is out of range', () => {
    expect(
      linkNest(createValues('excavation'), createHistory('2025-11-01')).details
        .incubationDays,
    ).toBeNull();
  });

  test('a track fills laidOn with its own date, but not past the observation', () => {
    const laterTrack = {...track, observedAt: '2026-12-30T06:00:00+10:00'};
    expect(fillFromTrack(createValues('nest'), track).details.laidOn).toBe(
      '2026-11-01',
    );
    expect(fillFromTrack(createValues('nest'), laterTrack).details.laidOn).toBe(
      '2026-12-29',
    );
  });

  test('a nested track offers its nest once, and only while unlinked', () => {
    expect(shouldOfferNest(track, null)).toBe(true);
    expect(shouldOfferNest(track, track)).toBe(false);
    expect(shouldOfferNest({...track, nestId: randomUUID()}, null)).toBe(false);
  });
});
