import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {MeanSuccess, Statistics} from '../../models/statistics';
import {SectionTitle} from '../../stylesheets/typography';
import {useFieldText} from '../generic/use-field-text';
import {useFormatters} from '../generic/use-formatters';
import {ValueRow} from '../generic/ValueRow';

function CountRow({
  label,
  value,
}: {
  label: string;
  value: number;
}): ReactElement {
  const {formatNumber} = useFormatters();
  return <ValueRow label={label} value={formatNumber(value)} />;
}

/** Gives the number of nests in the mean when some excavated nests have no percentage. */
function SuccessRow({
  label,
  meanPct,
  nestCount,
  excavatedNestCount,
}: MeanSuccess & {
  label: string;
  excavatedNestCount: number;
}): ReactElement | null {
  const {t} = useTranslation();
  const percentage = useFieldText().formatPercentage(meanPct);
  if (meanPct === null) {
    return null;
  }
  return (
    <ValueRow
      label={label}
      value={
        nestCount === excavatedNestCount
          ? percentage
          : t('statistics.partialMean', {percentage, count: nestCount})
      }
    />
  );
}

export function StatisticsFigures({
  statistics,
  observationCount,
}: {
  statistics: Statistics;
  observationCount: number;
}): ReactElement {
  const {t} = useTranslation();
  const {formatDate, formatNumber} = useFormatters();
  const {firstDate, maxCclCm, excavatedNestCount} = statistics;
  return (
    <>
      {/* The page has no control, and a keyboard needs a focus target to scroll it. */}
      <View tabIndex={0}>
        <CountRow
          label={t('statistics.labels.observations')}
          value={observationCount}
        />
        <CountRow
          label={t('statistics.labels.fieldDays')}
          value={statistics.dayCount}
        />
        <CountRow
          label={t('statistics.labels.species')}
          value={statistics.speciesCount}
        />
        {firstDate !== null && (
          <ValueRow
            label={t('statistics.labels.firstDate')}
            value={formatDate(firstDate)}
          />
        )}
      </View>
      <View>
        <SectionTitle>{t('statistics.sections.turtles')}</SectionTitle>
        <CountRow
          label={t('statistics.labels.sightings')}
          value={statistics.sightingCount}
        />
        <CountRow
          label={t('statistics.labels.injured')}
          value={statistics.injuredSightingCount}
        />
        <CountRow
          label={t('statistics.labels.taggedTurtles')}
          value={statistics.taggedTurtleCount}
        />
        {maxCclCm !== null && (
          <ValueRow
            label={t('statistics.labels.longestShell')}
            value={`${formatNumber(maxCclCm)}\u00A0${t('fields.units.cm')}`}
          />
        )}
      </View>
      <View>
        <SectionTitle>{t('statistics.sections.nesting')}</SectionTitle>
        <CountRow
          label={t('statistics.labels.tracks')}
          value={statistics.trackCount}
        />
        <CountRow
          label={t('statistics.labels.falseCrawls')}
          value={statistics.falseCrawlCount}
        />
        <CountRow
          label={t('statistics.labels.nests')}
          value={statistics.nestCount}
        />
        <CountRow
          label={t('statistics.labels.hatchlings')}
          value={statistics.hatchlingCount}
        />
        {excavatedNestCount > 0 && (
          <CountRow
            label={t('statistics.labels.excavatedNests')}
            value={excavatedNestCount}
          />
        )}
        <SuccessRow
          label={t('statistics.labels.hatchingSuccess')}
          {...statistics.hatchingSuccess}
          excavatedNestCount={excavatedNestCount}
        />
        <SuccessRow
          label={t('statistics.labels.emergenceSuccess')}
          {...statistics.emergenceSuccess}
          excavatedNestCount={excavatedNestCount}
        />
      </View>
    </>
  );
}
