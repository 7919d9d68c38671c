import {getDistance, getGreatCircleBearing} from 'geolib';
import type {Coordinates, MeasuredLocation} from './location';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
const MIN_SEARCH_RADIUS_M = 5;
/** A stake can be found by sight within this distance. */
const MAX_ARRIVAL_RADIUS_M = 30;

export interface NestGuidance {
  /** The `imprecise` states: inside the search radius, which is too large to search. */
  status: 'approaching' | 'arrived' | 'impreciseGps' | 'impreciseNest';
  distanceM: number;
  /** Clockwise from true north. */
  bearingDegrees: number;
  /** The combined uncertainty of both positions. */
  searchRadiusM: number;
}

/** The direction of travel, derived from successive fixes. */
export interface Course {
  origin: Coordinates;
  bearingDegrees: number | null;
}

function computeBearing(origin: Coordinates, destination: Coordinates): number {
  return Math.round(getGreatCircleBearing(origin, destination)) % 360;
}

export function getCompassPoint(
  bearingDegrees: number,
): (typeof COMPASS_POINTS)[number] {
  return COMPASS_POINTS[Math.round(bearingDegrees / 45)] ?? 'N';
}

export function computeNestGuidance(
  user: MeasuredLocation,
  nest: MeasuredLocation,
): NestGuidance {
  const userAccuracyM = user.accuracyM ?? 0;
  const nestAccuracyM = nest.accuracyM ?? 0;
  const distanceM = getDistance(user.coordinates, nest.coordinates);
  const searchRadiusM = Math.max(
    Math.ceil(Math.hypot(userAccuracyM, nestAccuracyM)),
    MIN_SEARCH_RADIUS_M,
  );
  const impreciseStatus =
    userAccuracyM > nestAccuracyM ? 'impreciseGps' : 'impreciseNest';
  const nearbyStatus =
    searchRadiusM <= MAX_ARRIVAL_RADIUS_M ? 'arrived' : impreciseStatus;
  return {
    status: distanceM > searchRadiusM ? 'approaching' : nearbyStatus,
    distanceM,
    bearingDegrees: computeBearing(user.coordinates, nest.coordinates),
    searchRadiusM,
  };
}

/** Ignores movement within the fix's accuracy, which can be noise. */
export function updateCourse(
  course: Course | null,
  {coordinates, accuracyM}: MeasuredLocation,
): Course {
  if (!course) {
    return {origin: coordinates, bearingDegrees: null};
  }
  return getDistance(course.origin, coordinates) >
    Math.max(accuracyM ?? 0, MIN_SEARCH_RADIUS_M)
    ? {
        origin: coordinates,
        bearingDegrees: computeBearing(course.origin, coordinates),
      }
    : course;
}
