import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import type {ObservationSummary} from '../../models/observation-summary';
import {computeTotals} from '../../models/statistics';
import {Column, Row} from '../../stylesheets/layout';
import {PAGE_PADDING} from '../../stylesheets/metrics';
import {CaptionText, DisplayText, RowTitle} from '../../stylesheets/typography';
import {useFormatters} from '../generic/use-formatters';

const TOTAL_NAMES = [
  'sightingCount',
  'trackCount',
  'nestCount',
  'hatchlingCount',
] as const;

const Container = styled(Column)`
  padding: 20px ${PAGE_PADDING}px 28px;
`;

const Total = styled.View`
  width: 50%;
  padding: 4px;
`;

/** The totals of the listed records. */
export const ListTotals = memo(
  ({
    observations,
  }: {
    observations: readonly ObservationSummary[];
  }): ReactElement => {
    const {t} = useTranslation();
    const {formatNumber} = useFormatters();
    const totals = computeTotals(observations);
    const entries = TOTAL_NAMES.map(name => ({
      label: t(`observations.totals.${name}`, {count: totals[name]}),
      value: totals[name],
    })).filter(({value}) => value > 0);
    const count = observations.length;
    return (
      <Container $gap={6}>
        <RowTitle $align="center">
          {t('observations.count', {
            count,
            formattedCount: formatNumber(count),
          })}
        </RowTitle>
        <Row $align="flex-start" $justify="center" $wrap>
          {entries.map(({label, value}) => (
            <Total key={label} accessible>
              <DisplayText $align="center">{formatNumber(value)}</DisplayText>
              <CaptionText $align="center">{label}</CaptionText>
            </Total>
          ))}
        </Row>
      </Container>
    );
  },
);
