import {getDistance} from 'geolib';
import {addDays, type CalendarDate} from './calendar-date';
import type {Coordinates, MeasuredLocation} from './location';
import type {NestHistory} from './nest-history';
import {
  computeNestProgress,
  getLatestLayDate,
  type NestProgress,
  type NestStage,
} from './nest-stage';
import {clampValue} from './numeric-range';
import type {ObservationSummary} from './observation-summary';

export interface ActiveNest<History extends NestHistory = NestHistory> {
  history: History;
  progress: NestProgress;
}

type LocatedNestHistory = NestHistory<
  ObservationSummary & {
    location: Coordinates | null;
    locAccuracyM: number | null;
  }
>;

/** The stages that need attention, most urgent first. */
const ACTIVE_STAGES: readonly NestStage[] = [
  'overdue',
  'ready_to_excavate',
  'due',
  'emerged',
  'incubating',
];

/** A nest older than this belongs to a past season, even if it was never excavated. */
const MAX_NEST_AGE_DAYS = 180;
/** Days after `excavationDate` for which a user who cannot excavate still sees the nest. */
const OBSERVER_RETENTION_DAYS = 14;

const MIN_LINK_DISTANCE_M = 20;
const MAX_LINK_DISTANCE_M = 100;

function selectActiveNests<History extends NestHistory>(
  histories: Iterable<History>,
  today: CalendarDate,
): ActiveNest<History>[] {
  const minLayDate = addDays(today, -MAX_NEST_AGE_DAYS);
  return [...histories]
    .filter(history => getLatestLayDate(history) >= minLayDate)
    .map(history => ({history, progress: computeNestProgress(history, today)}))
    .filter(({progress}) => ACTIVE_STAGES.includes(progress.stage));
}

/** Lists nests by the urgency of their stage, then by earliest `excavationDate`. */
export function listNestsNeedingAttention<History extends NestHistory>(
  histories: Iterable<History>,
  {today, canExcavate}: {today: CalendarDate; canExcavate: boolean},
): ActiveNest<History>[] {
  const minExcavationDate = addDays(today, -OBSERVER_RETENTION_DAYS);
  return selectActiveNests(histories, today)
    .filter(
      ({progress}) =>
        canExcavate || progress.excavationDate >= minExcavationDate,
    )
    .sort(
      ({progress: first}, {progress: second}) =>
        ACTIVE_STAGES.indexOf(first.stage) -
          ACTIVE_STAGES.indexOf(second.stage) ||
        Date.parse(first.excavationDate) - Date.parse(second.excavationDate),
    );
}

/**
 * Finds the closest nest that a record made at `location` on `date` could follow
 * up. A nest is in range within the sum of the two accuracies, clamped to
 * `MIN_LINK_DISTANCE_M` and `MAX_LINK_DISTANCE_M`.
 */
export function findNearestNest<History extends LocatedNestHistory>(
  histories: Iterable<History>,
  location: MeasuredLocation,
  date: CalendarDate,
): {history: History; distanceM: number} | null {
  let nearestNest: {history: History; distanceM: number} | null = null;
  for (const {history} of selectActiveNests(histories, date)) {
    const {nest} = history;
    if (!nest.location || (nest.details.laidOn ?? date) > date) {
      continue;
    }
    const distanceM = getDistance(location.coordinates, nest.location);
    const uncertaintyM = (location.accuracyM ?? 0) + (nest.locAccuracyM ?? 0);
    const rangeM = clampValue(
      uncertaintyM,
      MIN_LINK_DISTANCE_M,
      MAX_LINK_DISTANCE_M,
    );
    if (
      distanceM <= rangeM &&
      distanceM < (nearestNest?.distanceM ?? Infinity)
    ) {
      nearestNest = {history, distanceM};
    }
  }
  return nearestNest;
}
