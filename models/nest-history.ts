import {
  type CalendarDate,
  countDaysBetween,
  getCalendarDate,
} from './calendar-date';
import type {ObservationSummary, SummaryOfType} from './observation-summary';

export interface NestHistory<
  Item extends ObservationSummary = ObservationSummary,
> {
  nest: Item & SummaryOfType<'nest'>;
  /** The records whose `nestId` is `nest.id`, in input order. */
  linkedObservations: Item[];
}

/** Maps each nest's id to its history. A `nestId` that names no nest is ignored. */
export function buildNestHistories<Item extends ObservationSummary>(
  observations: readonly Item[],
): ReadonlyMap<string, NestHistory<Item>> {
  const histories = new Map<string, NestHistory<Item>>();
  for (const observation of observations) {
    if (isNest(observation)) {
      histories.set(observation.id, {
        nest: observation,
        linkedObservations: [],
      });
    }
  }
  for (const observation of observations) {
    if (observation.nestId !== null && observation.type !== 'nest') {
      histories.get(observation.nestId)?.linkedObservations.push(observation);
    }
  }
  return histories;
}

function isNest(
  observation: ObservationSummary,
): observation is SummaryOfType<'nest'> {
  return observation.type === 'nest';
}

export function findFirstEmergenceDate({
  linkedObservations,
}: NestHistory): CalendarDate | null {
  const [firstDate = null] = linkedObservations
    .filter(({type}) => type === 'emergence')
    .map(({observedAt}) => getCalendarDate(observedAt))
    .sort();
  return firstDate;
}

/**
 * Counts the days from `laidOn` to the first emergence. Null if either date is
 * unknown or the emergence is not later than `laidOn`.
 */
export function computeIncubationDays(history: NestHistory): number | null {
  const {laidOn} = history.nest.details;
  const emergedOn = findFirstEmergenceDate(history);
  return laidOn !== null && emergedOn !== null && emergedOn > laidOn
    ? countDaysBetween(laidOn, emergedOn)
    : null;
}
