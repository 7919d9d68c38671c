import {type CalendarDate, getCalendarDate} from '../../models/calendar-date';
import {compareObservedAt} from '../../models/observation-summary';
import {computeRegionCenter} from '../../models/region';
import type {SpeciesCode} from '../../models/species-codes';
import {groupByKey} from './group-by-key';
import type {ReportObservation} from './read-export';

/**
 * A nest with the records that link to it, or one unlinked nesting record. All
 * of a site's records count in one season, species and beach.
 */
export interface NestingSite {
  /** The nest's own record first, then the others from earliest to latest. */
  observations: [ReportObservation, ...ReportObservation[]];
  speciesCode: SpeciesCode;
  /** `2025`, or `2025–26` for a season that runs across the new year. */
  season: string;
}

/** Seasons change in midwinter: July south of the equator, January north of it. */
export function getDefaultSeasonStartMonth(regionCode: string): number {
  return computeRegionCenter(regionCode).latitude < 0 ? 7 : 1;
}

function formatSeason(date: CalendarDate, startMonth: number): string {
  const year = Number(date.slice(0, 4));
  if (startMonth === 1) {
    return String(year);
  }
  const startYear = Number(date.slice(5, 7)) < startMonth ? year - 1 : year;
  return `${startYear}–${String(startYear + 1).slice(-2)}`;
}

export function buildNestingSites(
  allObservations: ReportObservation[],
  seasonStartMonth?: number,
): NestingSite[] {
  const groups = groupByKey(
    allObservations.filter(({type, nestId}) => type !== 'live' || nestId),
    ({type, id, nestId}) => (type === 'nest' ? id : (nestId ?? id)),
  );
  return Array.from(groups.values(), observations => {
    const [mainRecord] = observations.sort(
      (first, second) =>
        Number(second.type === 'nest') - Number(first.type === 'nest') ||
        compareObservedAt(first, second),
    );
    const laidOn =
      mainRecord.type === 'nest' ? mainRecord.details.laidOn : null;
    return {
      observations,
      speciesCode:
        observations.find(({speciesCode}) => speciesCode !== 'unknown')
          ?.speciesCode ?? 'unknown',
      season: formatSeason(
        laidOn ?? getCalendarDate(mainRecord.observedAt),
        seasonStartMonth ?? getDefaultSeasonStartMonth(mainRecord.regionCode),
      ),
    };
  });
}

/** Lists the seasons from earliest to latest, each with its sites. */
export function groupBySeason<Site extends NestingSite>(
  sites: Site[],
): [season: string, sites: Site[]][] {
  return [...groupByKey(sites, site => site.season)].sort(([first], [second]) =>
    first.localeCompare(second, 'en'),
  );
}
