import {type CalendarDate, getCalendarDate, MONTHS} from './calendar-date';
import {computeClutchSize, computeExcavationSuccess} from './excavation';
import type {Details} from './fields';
import {countByKey, type CountedGroup, listGroups} from './observation-groups';
import {
  compareObservedAt,
  type ObservationSummary,
  type SummaryOfType,
} from './observation-summary';
import {buildTagIndex, countTaggedTurtles} from './tagged-turtles';

export interface Totals {
  sightingCount: number;
  injuredSightingCount: number;
  maxCclCm: number | null;
  trackCount: number;
  falseCrawlCount: number;
  /** Records of type `nest`. The tracks and follow-ups of a nest add nothing. */
  nestCount: number;
  /** The sum of `countToSea`. A nest can emerge over several nights. */
  hatchlingCount: number;
}

/** The mean of per-nest percentages, over the `nestCount` nests that have one. */
export interface MeanSuccess {
  meanPct: number | null;
  nestCount: number;
}

export interface Statistics extends Totals {
  /** Distinct dates that have a record. */
  dayCount: number;
  firstDate: CalendarDate | null;
  /** Excludes `unknown`. */
  speciesCount: number;
  taggedTurtleCount: number;
  excavatedNestCount: number;
  hatchingSuccess: MeanSuccess;
  emergenceSuccess: MeanSuccess;
  /** One entry for each of `MONTHS`, over all years. */
  monthCounts: {key: string; count: number}[];
  yearGroups: CountedGroup[];
  speciesGroups: CountedGroup[];
  typeGroups: CountedGroup[];
  predatorCounts: {key: Details<'predator'>['predator']; count: number}[];
}

type Excavation = SummaryOfType<'excavation'>;

export function computeTotals(
  observations: readonly ObservationSummary[],
): Totals {
  const totals: Totals = {
    sightingCount: 0,
    injuredSightingCount: 0,
    maxCclCm: null,
    trackCount: 0,
    falseCrawlCount: 0,
    nestCount: 0,
    hatchlingCount: 0,
  };
  for (const {type, details} of observations) {
    switch (type) {
      case 'live':
        totals.sightingCount += 1;
        totals.injuredSightingCount += Number(details.injuries.length > 0);
        if ((details.ccl_cm ?? 0) > (totals.maxCclCm ?? 0)) {
          totals.maxCclCm = details.ccl_cm;
        }
        break;
      case 'track':
        totals.trackCount += 1;
        totals.falseCrawlCount += Number(details.outcome === 'false_crawl');
        break;
      case 'nest':
        totals.nestCount += 1;
        break;
      case 'emergence':
        totals.hatchlingCount += details.countToSea ?? 0;
        break;
    }
  }
  return totals;
}

/** Positive when `first` represents a nest better: it counted eggs, or else is later. */
function compareExcavations(first: Excavation, second: Excavation): number {
  return (
    Math.sign(computeClutchSize(first.details)) -
      Math.sign(computeClutchSize(second.details)) ||
    compareObservedAt(first, second)
  );
}

/** Keeps one excavation per `nestId`. An unlinked excavation is a nest of its own. */
function selectNestExcavations(
  observations: readonly ObservationSummary[],
): Excavation[] {
  const excavationsByNestId = new Map<string, Excavation>();
  for (const observation of observations) {
    if (observation.type === 'excavation') {
      const nestId = observation.nestId ?? observation.id;
      const otherExcavation = excavationsByNestId.get(nestId);
      if (
        !otherExcavation ||
        compareExcavations(observation, otherExcavation) > 0
      ) {
        excavationsByNestId.set(nestId, observation);
      }
    }
  }
  return [...excavationsByNestId.values()];
}

/** Sums integer tenths, so that the mean rounds half up to 1 decimal. */
function computeMeanSuccess(
  percentages: readonly (number | null)[],
): MeanSuccess {
  const values = percentages.filter(percentage => percentage !== null);
  const sumTenths = values.reduce(
    (sum, value) => sum + Math.round(value * 10),
    0,
  );
  return {
    meanPct:
      values.length > 0 ? Math.round(sumTenths / values.length) / 10 : null,
    nestCount: values.length,
  };
}

export function computeStatistics(
  observations: readonly ObservationSummary[],
): Statistics {
  const dateCounts = countByKey(observations, ({observedAt}) =>
    getCalendarDate(observedAt),
  );
  const monthCounts = MONTHS.map(key => ({key, count: 0}));
  let firstDate: CalendarDate | null = null;
  for (const {key: date, count} of dateCounts) {
    const monthCount = monthCounts[Number(date.slice(5, 7)) - 1];
    if (monthCount) {
      monthCount.count += count;
    }
    if (firstDate === null || date < firstDate) {
      firstDate = date;
    }
  }
  const speciesGroups = listGroups(observations, 'species');
  const results = selectNestExcavations(observations).map(({details}) =>
    computeExcavationSuccess(details),
  );
  return {
    ...computeTotals(observations),
    dayCount: dateCounts.length,
    firstDate,
    speciesCount: speciesGroups.filter(({key}) => key !== 'unknown').length,
    taggedTurtleCount: countTaggedTurtles(buildTagIndex(observations)),
    excavatedNestCount: results.length,
    hatchingSuccess: computeMeanSuccess(
      results.map(result => result.hatchingSuccessPct),
    ),
    emergenceSuccess: computeMeanSuccess(
      results.map(result => result.emergenceSuccessPct),
    ),
    monthCounts,
    yearGroups: listGroups(observations, 'year'),
    speciesGroups,
    typeGroups: listGroups(observations, 'type'),
    predatorCounts: countByKey(observations, ({type, details}) =>
      type === 'predator' ? details.predator : null,
    ),
  };
}
