import {type CalendarDate, getCalendarDate, MONTHS} from './calendar-date';
import {computeClutchSize, computeExcavationSuccess} from './excavation';
import type {Details} from './fields';
import {countByKey, type CountedGroup, listGroups} from './observation-groups';
import {
  compareObservedAt,
  type ObservationSummary,
  type SummaryOfType,
} from './observation-summary';
import {countTaggedTurtles, getTagIndex} from './tagged-turtles';

interface Totals {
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
export function selectNestExcavations(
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

/** Reads a run of records with the same date as one, which is fast on a sorted list. */
function computeCalendarCounts(
  observations: readonly ObservationSummary[],
): Pick<Statistics, 'dayCount' | 'firstDate' | 'monthCounts' | 'yearGroups'> {
  const runs: {date: CalendarDate; count: number}[] = [];
  let currentRun: (typeof runs)[number] | undefined;
  for (const {observedAt} of observations) {
    if (!currentRun || !observedAt.startsWith(currentRun.date)) {
      currentRun = {date: getCalendarDate(observedAt), count: 0};
      runs.push(currentRun);
    }
    currentRun.count += 1;
  }
  const dates = new Set<CalendarDate>();
  const countsByYear = new Map<string, number>();
  const countsByMonth = new Map<string, number>();
  for (const {date, count} of runs) {
    const year = date.slice(0, 4);
    const month = date.slice(5, 7);
    dates.add(date);
    countsByYear.set(year, (countsByYear.get(year) ?? 0) + count);
    countsByMonth.set(month, (countsByMonth.get(month) ?? 0) + count);
  }
  return {
    dayCount: dates.size,
    firstDate: [...dates].sort()[0] ?? null,
    monthCounts: MONTHS.map(key => ({key, count: countsByMonth.get(key) ?? 0})),
    yearGroups: [...countsByYear]
      .sort(
        ([firstYear], [secondYear]) => Number(secondYear) - Number(firstYear),
      )
      .map(([key, count]) => ({dimension: 'year', key, count})),
  };
}

export function computeStatistics(
  observations: readonly ObservationSummary[],
): Statistics {
  const speciesGroups = listGroups(observations, 'species');
  const results = selectNestExcavations(observations).map(({details}) =>
    computeExcavationSuccess(details),
  );
  return {
    ...computeTotals(observations),
    ...computeCalendarCounts(observations),
    speciesCount: speciesGroups.filter(({key}) => key !== 'unknown').length,
    taggedTurtleCount: countTaggedTurtles(getTagIndex(observations)),
    excavatedNestCount: results.length,
    hatchingSuccess: computeMeanSuccess(
      results.map(result => result.hatchingSuccessPct),
    ),
    emergenceSuccess: computeMeanSuccess(
      results.map(result => result.emergenceSuccessPct),
    ),
    speciesGroups,
    typeGroups: listGroups(observations, 'type'),
    predatorCounts: countByKey(observations, ({type, details}) =>
      type === 'predator' ? details.predator : null,
    ),
  };
}
