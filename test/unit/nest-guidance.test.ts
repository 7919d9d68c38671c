import {
  computeNestGuidance,
  getCompassPoint,
  updateCourse,
} from '../../models/nest-guidance';

const METERS_PER_DEGREE = 111_300;

function createLocation(northM: number, accuracyM: number | null) {
  return {
    coordinates: {latitude: -17 + northM / METERS_PER_DEGREE, longitude: -149},
    accuracyM,
  };
}

test.each([
  [100, 6, 8, 'approaching'],
  [9, 6, 8, 'arrived'],
  [4, 1, null, 'arrived'],
  [100, 300, 8, 'impreciseGps'],
  [100, 6, 1000, 'impreciseNest'],
])(
  '%d m away, with accuracies of %d m and %s m, the status is %s',
  (distanceM, gpsAccuracyM, nestAccuracyM, status) => {
    expect(
      computeNestGuidance(
        createLocation(distanceM, gpsAccuracyM),
        createLocation(0, nestAccuracyM),
      ),
    ).toMatchObject({status, distanceM, bearingDegrees: 180});
  },
);

test('guides across the antimeridian', () => {
  const [user, nest] = [179.9995, -179.9995].map(longitude => ({
    coordinates: {latitude: -16.8, longitude},
    accuracyM: 5,
  }));
  expect(computeNestGuidance(user, nest)).toMatchObject({
    distanceM: expect.closeTo(106.5, -1),
    bearingDegrees: 90,
  });
});

test('names the nearest compass point', () => {
  expect([0, 22, 23, 180, 290, 359].map(getCompassPoint)).toEqual([
    'N',
    'N',
    'NE',
    'S',
    'W',
    'N',
  ]);
});

test('derives a course only from movement beyond the accuracy', () => {
  const course = updateCourse(
    updateCourse(null, createLocation(0, 8)),
    createLocation(-7, 8),
  );
  expect(course.bearingDegrees).toBeNull();
  expect(updateCourse(course, createLocation(-12, 8)).bearingDegrees).toBe(180);
});
