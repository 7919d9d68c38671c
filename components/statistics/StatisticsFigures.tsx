import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import styled from 'styled-components/native';
import type {MeanSuccess, Statistics} from '../../models/statistics';
import {bottomDivider, FlexColumn, Row} from '../../stylesheets/layout';
import {
  BodyText,
  CaptionText,
  RowTitle,
  SectionTitle,
} from '../../stylesheets/typography';
import {useFieldText} from '../generic/use-field-text';
import {useFormatters} from '../generic/use-formatters';

interface FigureRowProps {
  label: string;
  value: string | number;
  caption?: string;
}

const Container = styled(Row)`
  padding: 8px 0px;
  ${bottomDivider}
`;

function FigureRow({label, value, caption}: FigureRowProps): ReactElement {
  const {formatNumber} = useFormatters();
  return (
    <Container accessible testID="figure" $gap={12}>
      <FlexColumn>
        <BodyText $color="primary">{label}</BodyText>
        {caption ? <CaptionText>{caption}</CaptionText> : null}
      </FlexColumn>
      <RowTitle $align="right">
        {typeof value === 'number' ? formatNumber(value) : value}
      </RowTitle>
    </Container>
  );
}

function SuccessRow({
  label,
  meanPct,
  nestCount,
}: MeanSuccess & {label: string}): ReactElement | null {
  const {t} = useTranslation();
  const {formatPercentage} = useFieldText();
  return meanPct === null ? null : (
    <FigureRow
      label={label}
      caption={t('statistics.nestCount', {count: nestCount})}
      value={formatPercentage(meanPct)}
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
      <View>
        <FigureRow
          label={t('statistics.labels.observations')}
          value={observationCount}
        />
        <FigureRow
          label={t('statistics.labels.fieldDays')}
          value={statistics.dayCount}
        />
        <FigureRow
          label={t('statistics.labels.species')}
          value={statistics.speciesCount}
        />
        {firstDate !== null && (
          <FigureRow
            label={t('statistics.labels.firstDate')}
            value={formatDate(firstDate)}
          />
        )}
      </View>
      <View>
        <SectionTitle>{t('statistics.sections.turtles')}</SectionTitle>
        <FigureRow
          label={t('statistics.labels.sightings')}
          value={statistics.sightingCount}
        />
        <FigureRow
          label={t('statistics.labels.injured')}
          value={statistics.injuredSightingCount}
        />
        <FigureRow
          label={t('statistics.labels.taggedTurtles')}
          value={statistics.taggedTurtleCount}
        />
        {maxCclCm !== null && (
          <FigureRow
            label={t('statistics.labels.longestShell')}
            value={`${formatNumber(maxCclCm)}\u00A0${t('fields.units.cm')}`}
          />
        )}
      </View>
      <View>
        <SectionTitle>{t('statistics.sections.nesting')}</SectionTitle>
        <FigureRow
          label={t('statistics.labels.tracks')}
          value={statistics.trackCount}
        />
        <FigureRow
          label={t('statistics.labels.falseCrawls')}
          value={statistics.falseCrawlCount}
        />
        <FigureRow
          label={t('statistics.labels.nests')}
          value={statistics.nestCount}
        />
        <FigureRow
          label={t('statistics.labels.hatchlings')}
          value={statistics.hatchlingCount}
        />
        {excavatedNestCount > 0 && (
          <FigureRow
            label={t('statistics.labels.excavatedNests')}
            value={excavatedNestCount}
          />
        )}
        <SuccessRow
          label={t('statistics.labels.hatchingSuccess')}
          {...statistics.hatchingSuccess}
        />
        <SuccessRow
          label={t('statistics.labels.emergenceSuccess')}
          {...statistics.emergenceSuccess}
        />
      </View>
    </>
  );
}
