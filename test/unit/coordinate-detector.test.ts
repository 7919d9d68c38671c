import fc from 'fast-check';
import {findCoordinatesInText} from '../../models/coordinate-detector';
import {
  createCoordinatesMatcher,
  TYPED_POSITIONS,
  typedPositionArbitrary,
} from '../support/typed-positions';

const ORDINARY_NOTES = [
  'Female resting under the reef ledge',
  'CCL 85.5, CCW 78.2',
  'CCL/CCW 85.25, 78.10',
  '85.5, 78.2',
  '45,5 42,25',
  '85.5 x 78.2 cm',
  'Entre 1.254 y 1.312 huevos',
  'longitud 85,5 ancho 78,2',
  'long 85.5, long 86.1',
  'Weights 1.254, 1.312 kg',
  'Seen 12.03.2026, 14.03.2026',
  'Laid 2026-11-01, hatched 2026-12-26',
  '01-11-26 26-12-26',
  'From 12/03/2026 - 14/03/2026',
  'Patrol 21:30-23:45',
  'Patrol 21.30 - 23.45',
  'Ronde de 21.30, 23.45',
  '21:30:15 22:10:40',
  'Heading 21:30 north, 22:15 east',
  'Sand 28.5°, 29.1°',
  'Sable 28°5 29°2',
  'Water 28.5°C, air 31.25°C',
  'Tide -0.35, 1.25',
  'Depth -45.5, -62.0 cm',
  'Tags N1234 E5612',
  'Tags WA12345, WB12346',
  'PIT 985.121012345678 982.000123456789',
  'Stakes S12-3 W4-5',
  'Nest N12 E4',
  'Call +689 87 12 34 56',
  'Tél. 06.12.34.56.78 ou 40.50.60.70',
  'Call 305.555.1234, 305.555.4321',
  '+1 (305) 555-0134',
  'Counts 80, 10, 10, 5, 5',
  'Totals 1,200, 1,354',
  '3 sur 4 est vivant',
  '10 m N, 5 m E of the stake',
  '2.5 m north, 3.5 m west of the palm',
  'Entre 2,5 o 3,5 metros',
  'https://example.org/turtles/2026?page=12',
  'doi 10.1371/journal.pone.0213231',
];

describe('findCoordinatesInText', () => {
  test.each(TYPED_POSITIONS.filter(([text]) => !text.startsWith('- ')))(
    'finds %j in a sentence',
    (text, latitude, longitude) => {
      expect(
        findCoordinatesInText(`Nest at ${text} near the palm`)?.coordinates,
      ).toEqual(createCoordinatesMatcher(latitude, longitude));
    },
  );

  test.each([
    'https://maps.app.goo.gl/a1B2c3',
    'goo.gl/maps/abcDEF',
    '///index.home.raft',
    '06K 199600 8058600',
    '53JGF56C+F5',
    '-149.8295, -17.5388',
    '1732.328 S 14949.770 W',
    '173219S 1494946W',
    '17.32.19 S 149.49.46 W',
    '17.5388 - 149.8295',
    '-17.5388 and then -149.8295',
    'lat -17.539 (roughly), and lon -149.830',
    `17°32'19"S, and about 149°49'46"W`,
  ])('reports %j without coordinates', text => {
    expect(findCoordinatesInText(`See ${text}.`)).toEqual({
      startIndex: 4,
      endIndex: 4 + text.length,
      coordinates: null,
    });
  });

  test.each([
    'lon/lat -61.5331, 16.2411',
    'x=-61.5331 y=16.2411',
    'the point - 17.5388, 149.8295',
    'at - 17.5388, - 149.8295',
    'at 17.5388, 149.8295 W',
    'at -17. 5388, -149. 8295',
  ])('does not guess the signs, order or notation of %j', text => {
    expect(findCoordinatesInText(text)).toMatchObject({coordinates: null});
  });

  test.each(ORDINARY_NOTES)('ignores %j', text => {
    expect(findCoordinatesInText(text)).toBeNull();
  });

  test.each(['sur la plage', 'est vide', 's’est effondré', 'o cerca'])(
    'does not read %j as a hemisphere',
    words => {
      expect(findCoordinatesInText(`-12.5776, -38.0021 ${words}`)).toEqual({
        startIndex: 0,
        endIndex: 18,
        coordinates: {latitude: -12.5776, longitude: -38.0021},
      });
    },
  );

  test('returns the first of several positions', () => {
    const match = findCoordinatesInText(
      'Nest 12 16.2411 N 61.5331 W, geo:-17.5388,-149.8295',
    );
    expect(match).toEqual({
      startIndex: 8,
      endIndex: 27,
      coordinates: {latitude: 16.2411, longitude: -61.5331},
    });
  });

  test('delimits any position between ordinary notes', () => {
    const note = fc.constantFrom(...ORDINARY_NOTES);
    fc.assert(
      fc.property(
        note,
        typedPositionArbitrary,
        note,
        (before, {text, latitude, longitude}, after) => {
          const prefix = `${before}. Found at `;
          expect(
            findCoordinatesInText(`${prefix}${text} today. ${after}`),
          ).toEqual({
            startIndex: prefix.length,
            endIndex: prefix.length + text.length,
            coordinates: createCoordinatesMatcher(latitude, longitude),
          });
        },
      ),
      {seed: 3, numRuns: 2000},
    );
  });

  test('ignores any list of counts', () => {
    fc.assert(
      fc.property(
        fc.array(fc.nat(300), {maxLength: 12}),
        fc.constantFrom(' ', ', ', '/', '-', ' + '),
        (counts, separator) => {
          expect(findCoordinatesInText(counts.join(separator))).toBeNull();
        },
      ),
      {seed: 4, numRuns: 500},
    );
  });
});
