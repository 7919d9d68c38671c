import {MONTHS} from '../../models/calendar-date';
import {countByKey, listGroups} from '../../models/observation-groups';
import {getDefaultSeasonStartMonth} from './nesting-sites';
import type {ReportObservation} from './read-export';

export interface ReportPeriod {
  /** `YYYY-MM`. The report shows no finer date. */
  firstMonth: string;
  lastMonth: string;
  /** True when a month on the axis sums the same month of several years. */
  exceedsOneYear: boolean;
  /** The twelve `MONTHS`, in the order of the charts' axis. */
  axisMonths: string[];
}

/** Returns undefined if there is no observation. */
export function computeReportPeriod(
  observations: ReportObservation[],
  seasonStartMonth?: number,
): ReportPeriod | undefined {
  const months = listGroups(observations, 'month').map(({key}) => key);
  const [lastMonth, firstMonth] = [months[0], months.at(-1)];
  const [mainRegion] = countByKey(observations, ({regionCode}) => regionCode);
  if (!firstMonth || !lastMonth || !mainRegion) {
    return undefined;
  }
  const nextYear = String(Number(firstMonth.slice(0, 4)) + 1);
  const exceedsOneYear = lastMonth >= nextYear + firstMonth.slice(4);
  let startMonth = 1;
  if (exceedsOneYear) {
    startMonth = seasonStartMonth ?? getDefaultSeasonStartMonth(mainRegion.key);
  } else if (lastMonth >= nextYear) {
    startMonth = Number(firstMonth.slice(5));
  }
  return {
    firstMonth,
    lastMonth,
    exceedsOneYear,
    axisMonths: [
      ...MONTHS.slice(startMonth - 1),
      ...MONTHS.slice(0, startMonth - 1),
    ],
  };
}
