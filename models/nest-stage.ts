import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  getCalendarDate,
} from './calendar-date';
import {findFirstEmergenceDate, type NestHistory} from './nest-history';
import type {NumericRange} from './numeric-range';
import {SPECIES_BY_CODE} from './species';
import type {SpeciesCode} from './species-codes';

export type NestStage =
  | 'incubating'
  /** Within the hatch window. */
  | 'due'
  /** Past the hatch window with no emergence, and before `excavationDate`. */
  | 'overdue'
  /** After an emergence, and before `excavationDate`. */
  | 'emerged'
  | 'ready_to_excavate'
  /** Excavated. */
  | 'finished'
  /** Poached, with no emergence. A predated or washed nest can still hatch. */
  | 'lost';

export interface NestProgress {
  stage: NestStage;
  /**
   * Inclusive. Without `laidOn` the eggs can hatch on any day, so `startDate` is
   * null and `endDate` counts from the day on which the nest was found.
   */
  hatchWindow: {startDate: CalendarDate | null; endDate: CalendarDate};
  emergenceDate: CalendarDate | null;
  /** The first day on which the nest may be excavated. */
  excavationDate: CalendarDate;
}

const EXCAVATION_DELAY_AFTER_EMERGENCE_DAYS = 3;
const MIN_EXCAVATION_AGE_DAYS = 70;
const MIN_LEATHERBACK_EXCAVATION_AGE_DAYS = 80;

const INCUBATION_RANGES = Object.values(SPECIES_BY_CODE).map(
  species => species.incubationDays,
);
const UNKNOWN_SPECIES_INCUBATION_DAYS: NumericRange = {
  min: Math.min(...INCUBATION_RANGES.map(range => range.min)),
  max: Math.max(...INCUBATION_RANGES.map(range => range.max)),
};

function getIncubationRange(speciesCode: SpeciesCode): NumericRange {
  return speciesCode === 'unknown'
    ? UNKNOWN_SPECIES_INCUBATION_DAYS
    : SPECIES_BY_CODE[speciesCode].incubationDays;
}

/** Returns `laidOn`, or else its upper bound: the day on which the nest was found. */
export function getLatestLayDate({nest}: NestHistory): CalendarDate {
  return nest.details.laidOn ?? getCalendarDate(nest.observedAt);
}

export function computeNestProgress(
  history: NestHistory,
  today: CalendarDate,
): NestProgress {
  const {speciesCode, details} = history.nest;
  const layDate = getLatestLayDate(history);
  const incubationDays = getIncubationRange(speciesCode);
  const emergenceDate = findFirstEmergenceDate(history);
  const minExcavationAgeDays =
    speciesCode === 'Dc'
      ? MIN_LEATHERBACK_EXCAVATION_AGE_DAYS
      : MIN_EXCAVATION_AGE_DAYS;
  const excavationDate = emergenceDate
    ? addDays(emergenceDate, EXCAVATION_DELAY_AFTER_EMERGENCE_DAYS)
    : addDays(layDate, Math.max(minExcavationAgeDays, incubationDays.max + 1));

  function determineStage(): NestStage {
    if (history.linkedObservations.some(({type}) => type === 'excavation')) {
      return 'finished';
    }
    if (details.status === 'poached' && !emergenceDate) {
      return 'lost';
    }
    if (today >= excavationDate) {
      return 'ready_to_excavate';
    }
    if (emergenceDate) {
      return 'emerged';
    }
    const ageDays = countDaysBetween(layDate, today);
    if (ageDays > incubationDays.max) {
      return 'overdue';
    }
    return ageDays >= incubationDays.min ? 'due' : 'incubating';
  }

  return {
    stage: determineStage(),
    hatchWindow: {
      startDate: details.laidOn && addDays(layDate, incubationDays.min),
      endDate: addDays(layDate, incubationDays.max),
    },
    emergenceDate,
    excavationDate,
  };
}
