import fc from 'fast-check';
import {
  computeRegionCenter,
  computeRegionCode,
  regionCodeSchema,
} from '../../models/region';

test.each([
  [-17.5388, -149.8295, 'S18W150'],
  [22.35613, 120.38092, 'N22E120'],
  [-17, -149, 'S17W149'],
  [0, 0, 'N00E000'],
  [-0, -0, 'N00E000'],
  [-0.0001, -0.0001, 'S01W001'],
  [90, 180, 'N89W180'],
  [-90, -180, 'S90W180'],
  [5.9, 179.999, 'N05E179'],
])(
  'computeRegionCode maps %p, %p to %s',
  (latitude, longitude, expectedCode) => {
    expect(computeRegionCode({latitude, longitude})).toBe(expectedCode);
  },
);

test.each(['N90E000', 'S00E000', 'N00W000', 'N00E180', 's18w150', 'S18W15'])(
  'regionCodeSchema refuses %s',
  regionCode => {
    expect(regionCodeSchema.safeParse(regionCode).success).toBe(false);
  },
);

test('every position has a valid code whose centre is within half a degree', () => {
  fc.assert(
    fc.property(
      fc.double({min: -90, max: 90, noNaN: true}),
      fc.double({min: -180, max: 180, maxExcluded: true, noNaN: true}),
      (latitude, longitude) => {
        const center = computeRegionCenter(
          regionCodeSchema.parse(computeRegionCode({latitude, longitude})),
        );
        expect(Math.abs(center.latitude - latitude)).toBeLessThanOrEqual(0.5);
        expect(Math.abs(center.longitude - longitude)).toBeLessThanOrEqual(0.5);
      },
    ),
    {seed: 1},
  );
});
