import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {memoizeByIdentity} from '../../models/memoize';
import type {CountedGroup} from '../../models/observation-groups';
import {computeStatistics} from '../../models/statistics';
import {useObservations} from '../app-context';
import {Screen} from '../generic/Screen';
import {useFieldText} from '../generic/use-field-text';
import {useFormatters} from '../generic/use-formatters';
import {NoObservations} from '../observations/NoObservations';
import {useGroupNameFormatter} from '../observations/use-group-name-formatter';
import {BarChart, type ChartBar} from './BarChart';
import {StatisticsFigures} from './StatisticsFigures';

const getStatistics = memoizeByIdentity(computeStatistics);

function StatisticsContent(): ReactElement {
  const {t} = useTranslation();
  const {formatMonth} = useFormatters();
  const {getOptionLabel} = useFieldText();
  const formatGroupName = useGroupNameFormatter();
  const observationList = useObservations(state => state.observationList);
  const statistics = getStatistics(observationList);
  const {monthCounts, yearGroups, speciesGroups, typeGroups, predatorCounts} =
    statistics;
  const createBar = (group: CountedGroup): ChartBar => ({
    label: formatGroupName(group),
    count: group.count,
  });
  return (
    <>
      <StatisticsFigures
        statistics={statistics}
        observationCount={observationList.length}
      />
      <BarChart
        isVertical
        title={t('statistics.charts.month')}
        bars={monthCounts.map(({key, count}) => ({
          label: formatMonth(`2000-${key}`),
          count,
        }))}
      />
      {yearGroups.length > 1 && (
        <BarChart
          title={t('statistics.charts.year')}
          bars={yearGroups.map(createBar)}
        />
      )}
      <BarChart
        title={t('statistics.charts.species')}
        bars={speciesGroups.map(createBar)}
      />
      <BarChart
        title={t('statistics.charts.type')}
        bars={typeGroups.map(createBar)}
      />
      {predatorCounts.length > 0 && (
        <BarChart
          title={t('statistics.charts.predators')}
          bars={predatorCounts.map(({key, count}) => ({
            label: getOptionLabel('predator', key),
            count,
          }))}
        />
      )}
    </>
  );
}

export function StatisticsScreen(): ReactElement {
  const {t} = useTranslation();
  // Figures computed from a partly loaded list would be wrong.
  const hasAllRecords = useObservations(
    state => !state.isLoading && state.observationList.length > 0,
  );
  return (
    <Screen title={t('statistics.title')}>
      {hasAllRecords ? <StatisticsContent /> : <NoObservations />}
    </Screen>
  );
}
