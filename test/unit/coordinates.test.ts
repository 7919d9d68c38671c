import fc from 'fast-check';
import {parseCoordinates} from '../../models/coordinates';
import {coordinatesSchema} from '../../models/location';
import {
  createCoordinatesMatcher,
  TYPED_POSITIONS,
  typedPositionArbitrary,
} from '../support/typed-positions';

describe('parseCoordinates', () => {
  test.each([
    ...TYPED_POSITIONS,
    ['-17, -149', -17, -149],
    ['17 S 149 W', -17, -149],
    ['90, -180', 90, -180],
    ['Lat/Long: -17.5388, -149.8295', -17.5388, -149.8295],
    ['-17. 5388, -149. 8295', -17.5388, -149.8295],
    ['17. 32 S 149. 49 W', -17.32, -149.49],
  ])('reads %j', (text, latitude, longitude) => {
    expect(parseCoordinates(text)).toEqual({
      success: true,
      data: createCoordinatesMatcher(latitude, longitude),
    });
  });

  test.each([
    [' \u00a0', 'empty'],
    ['Temae beach', 'unrecognized'],
    ['1e1, 2e1', 'ambiguous'],
    ['x=-61.5331 y=16.2411', 'unrecognized'],
    ['1'.repeat(5000), 'unrecognized'],
    ['-17.5388', 'incomplete'],
    ['-17,5388', 'incomplete'],
    [`17°32'19.7"S`, 'incomplete'],
    ['S17 32.328', 'incomplete'],
    ['17,53', 'ambiguous'],
    ['17,53,149', 'ambiguous'],
    ['17 32.328', 'ambiguous'],
    ['17 32 149 49', 'ambiguous'],
    ['17.5388 - 149.8295', 'ambiguous'],
    ['-17.5388-149.8295', 'ambiguous'],
    ['17.5388 S 149.8295', 'ambiguous'],
    ['-17.5388, 149.829O', 'ambiguous'],
    ['17.32.19 S 149.49.46 W', 'ambiguous'],
    ['lon/lat -61.5331, 16.2411', 'ambiguous'],
    ['-61.5331,16.2411,0', 'ambiguous'],
    ['95, 190', 'out_of_range'],
    ['149.8295 S 17.5388 W', 'out_of_range'],
    ["17°62'S 149°49'W", 'invalid_minutes'],
    ['17.5 N 49.8 S', 'conflicting_hemispheres'],
    ['06K 199600 8058600', 'unsupported_grid'],
    ['06K SF 99600 58600', 'unsupported_grid'],
    ['F56C+F5 Moorea', 'unsupported_grid'],
    ['https://maps.app.goo.gl/a1B2c3', 'link_without_position'],
    ['0, 0', 'zero_position'],
  ])('refuses input %#', (text, code) => {
    expect([text, parseCoordinates(text)]).toEqual([
      text,
      {success: false, error: {code, suggestion: null}},
    ]);
  });

  test.each([
    ['-149.8295, -17.5388', 'swapped'],
    ['1732.328 S 14949.770 W', 'packed_degrees'],
    ['173219.7S 1494946.2W', 'packed_degrees'],
    ['-17.5388° N, -149.8295° E', 'conflicting_hemispheres'],
    [
      'https://www.google.com/maps/place/Plage/@-17.5388,-149.8295,14z',
      'link_without_position',
    ],
  ])('suggests a reading of %j', (text, code) => {
    expect(parseCoordinates(text)).toEqual({
      success: false,
      error: {code, suggestion: createCoordinatesMatcher(-17.5388, -149.8295)},
    });
  });

  test('reads any position in any notation', () => {
    fc.assert(
      fc.property(typedPositionArbitrary, ({text, latitude, longitude}) => {
        expect(parseCoordinates(text)).toEqual({
          success: true,
          data: createCoordinatesMatcher(latitude, longitude),
        });
      }),
      {seed: 1, numRuns: 2000},
    );
  });

  test('never throws or returns a position out of range', () => {
    const unit = fc.constantFrom(
      ...`0 1 17 95 149 . , ; - ° ' " S W e lat geo: % :`.split(' '),
      ' ',
    );
    fc.assert(
      fc.property(fc.string({unit, maxLength: 12}), text => {
        const result = parseCoordinates(text);
        const position = result.success ? result.data : result.error.suggestion;
        expect(coordinatesSchema.nullable().safeParse(position).success).toBe(
          true,
        );
      }),
      {seed: 2, numRuns: 3000},
    );
  });
});
