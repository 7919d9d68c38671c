import {countDaysBetween, getCalendarDate} from './calendar-date';
import {memoizeByIdentity} from './memoize';
import {
  compareObservedAt,
  type ObservationSummary,
  type SummaryOfType,
} from './observation-summary';
import {parseTags} from './tags';

export type Sighting = SummaryOfType<'live'>;

/** Maps each parsed tag to the sightings that list it. */
type TagIndex = ReadonlyMap<string, readonly Sighting[]>;

export interface LengthMeasurement {
  observedAt: string;
  cclCm: number | null;
}

export interface Growth {
  /** The `observedAt` of the first measurement. */
  startedAt: string;
  /** Rounded to 1 decimal. Measurement error can make it negative. */
  changeCm: number;
  /** Null when the period is too short to extrapolate, or `changeCm` is not positive. */
  cmPerYear: number | null;
}

const DAYS_PER_YEAR = 365.25;
const MIN_GROWTH_RATE_PERIOD_DAYS = 180;

export const getSightingTags = memoizeByIdentity((sighting: Sighting) =>
  parseTags(sighting.details.tagId ?? ''),
);

function buildTagIndex(observations: readonly ObservationSummary[]): TagIndex {
  const index = new Map<string, Sighting[]>();
  for (const observation of observations) {
    if (observation.type === 'live' && observation.details.tagId) {
      for (const tag of getSightingTags(observation)) {
        const sightings = index.get(tag) ?? [];
        sightings.push(observation);
        index.set(tag, sightings);
      }
    }
  }
  return index;
}

export const getTagIndex = memoizeByIdentity(buildTagIndex);

/** Adds every tag seen together with one of `initialTags`, transitively: tags get replaced. */
function collectTurtleTags(
  index: TagIndex,
  initialTags: readonly string[],
): Set<string> {
  const tags = new Set(initialTags);
  // A Set iterator also visits the values added during iteration.
  for (const tag of tags) {
    for (const sighting of index.get(tag) ?? []) {
      getSightingTags(sighting).forEach(otherTag => tags.add(otherTag));
    }
  }
  return tags;
}

/** Lists the other sightings of the turtle with `tagId` up to `observedAt`, latest first. */
export function findEarlierSightings(
  index: TagIndex,
  {
    observationId,
    tagId,
    observedAt,
  }: {observationId: string; tagId: string; observedAt: string},
): Sighting[] {
  const tags = collectTurtleTags(index, parseTags(tagId));
  const observedAtMs = Date.parse(observedAt);
  return [...new Set([...tags].flatMap(tag => index.get(tag) ?? []))]
    .filter(
      sighting =>
        sighting.id !== observationId &&
        Date.parse(sighting.observedAt) <= observedAtMs,
    )
    .sort((first, second) => compareObservedAt(second, first));
}

export function countTaggedTurtles(index: TagIndex): number {
  const visitedTags = new Set<string>();
  let turtleCount = 0;
  for (const tag of index.keys()) {
    if (!visitedTags.has(tag)) {
      collectTurtleTags(index, [tag]).forEach(turtleTag =>
        visitedTags.add(turtleTag),
      );
      turtleCount += 1;
    }
  }
  return turtleCount;
}

/** Compares the latest and earliest lengths of `measurements`, which are latest first. */
export function computeGrowth(
  measurements: readonly LengthMeasurement[],
): Growth | null {
  const [latest, ...earlierMeasurements] = measurements.flatMap(
    ({observedAt, cclCm}) => (cclCm === null ? [] : [{observedAt, cclCm}]),
  );
  const earliest = earlierMeasurements.pop();
  if (!latest || !earliest) {
    return null;
  }
  const changeCm = Math.round((latest.cclCm - earliest.cclCm) * 10) / 10;
  const periodDays = countDaysBetween(
    getCalendarDate(earliest.observedAt),
    getCalendarDate(latest.observedAt),
  );
  return {
    startedAt: earliest.observedAt,
    changeCm,
    cmPerYear:
      changeCm > 0 && periodDays >= MIN_GROWTH_RATE_PERIOD_DAYS
        ? (changeCm * DAYS_PER_YEAR) / periodDays
        : null,
  };
}
