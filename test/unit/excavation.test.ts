import {
  computeClutchSize,
  computeExcavationSuccess,
} from '../../models/excavation';
import {ZERO_COUNTS} from '../support/logged-observations';

test.each([
  [
    'subtracts the hatchlings left in the nest',
    {
      hatchedShells: 80,
      unhatchedNoEmbryo: 10,
      unhatchedEmbryo: 10,
      liveInNest: 5,
      deadInNest: 5,
    },
    80,
    70,
  ],
  [
    'counts pipped eggs in the clutch',
    {hatchedShells: 6, pippedLive: 1, pippedDead: 1},
    75,
    75,
  ],
  [
    'counts depredated eggs in the clutch',
    {hatchedShells: 30, unhatchedEmbryo: 10, depredatedEggs: 20},
    50,
    50,
  ],
  [
    'reads a null depredatedEggs as 0',
    {hatchedShells: 30, unhatchedEmbryo: 10, depredatedEggs: null},
    75,
    75,
  ],
  ['rounds 28.75 up', {hatchedShells: 23, unhatchedEmbryo: 57}, 28.8, 28.8],
  [
    'rounds thirds to 1 decimal',
    {hatchedShells: 2, unhatchedEmbryo: 1, deadInNest: 1},
    66.7,
    33.3,
  ],
  ['returns 0 when no egg hatched', {unhatchedNoEmbryo: 90}, 0, 0],
  ['returns null for an empty clutch', {liveInNest: 3}, null, null],
  [
    'returns a null emergence success when hatchlings exceed shells',
    {hatchedShells: 4, liveInNest: 3, deadInNest: 2},
    100,
    null,
  ],
])(
  'computeExcavationSuccess %s',
  (_title, counts, hatchingSuccessPct, emergenceSuccessPct) => {
    expect(computeExcavationSuccess({...ZERO_COUNTS, ...counts})).toEqual({
      hatchingSuccessPct,
      emergenceSuccessPct,
    });
  },
);

test('computeClutchSize excludes hatchlings, whose shells are already counted', () => {
  expect(
    computeClutchSize({
      ...ZERO_COUNTS,
      hatchedShells: 10,
      liveInNest: 3,
      deadInNest: 2,
    }),
  ).toBe(10);
});
