import type {
  ObservationSummary,
  SummaryOfType,
} from '../../../models/observation-summary';
import {DAY_MS} from '../../time';

/** Exceeds the longest incubation. A 1° cell can hold a single atoll. */
export const EMBARGO_DAYS = 120;

function isNestingRecord(observation: ObservationSummary): boolean {
  return (
    observation.type !== 'live' ||
    observation.details.behaviour === 'nesting' ||
    observation.nestId !== null
  );
}

function isRecent(observation: ObservationSummary, nowMs: number): boolean {
  const laidOn = observation.type === 'nest' && observation.details.laidOn;
  return [observation.observedAt, laidOn].some(
    date => date && nowMs - Date.parse(date) < EMBARGO_DAYS * DAY_MS,
  );
}

/**
 * True if publishing `observation` could reveal eggs that are still in the sand.
 * `laidOn` and the dates of `linkedNest` count too, since `observedAt` can come
 * from a camera whose clock is wrong.
 */
export function isEmbargoed(
  observation: ObservationSummary,
  linkedNest: SummaryOfType<'nest'> | undefined,
  nowMs: number,
): boolean {
  return (
    isNestingRecord(observation) &&
    [observation, linkedNest].some(record => record && isRecent(record, nowMs))
  );
}
