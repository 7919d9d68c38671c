import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';
import type {LocalObservation} from '../../models/local-observation';
import {SPECIES_BY_CODE} from '../../models/species';
import {Column, Panel, Row} from '../../stylesheets/layout';
import {
  BodyText,
  CaptionText,
  PageTitle,
  RowTitle,
} from '../../stylesheets/typography';
import {useFormatters} from '../generic/use-formatters';
import {WrappingColumn} from '../generic/WrappingColumn';
import {useNestNameFormatter} from '../nests/use-nest-name-formatter';
import {SyncStateLabel} from '../observations/SyncStateLabel';
import {useObservationText} from '../observations/use-observation-text';

/** With less room than this at the user's font scale, the date panel wraps below. */
const MIN_TITLE_WIDTH = 140;

const DatePanel = styled(Panel)<{$maxWidth: number}>`
  max-width: ${({$maxWidth}) => $maxWidth}px;
  padding: 8px 12px;
`;

export function DetailHeading({
  observation,
}: {
  observation: LocalObservation;
}): ReactElement {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const {formatDate, formatTime, formatWeekday} = useFormatters();
  const {getSpeciesName} = useObservationText();
  const formatNestName = useNestNameFormatter();
  const {speciesCode, observedAt} = observation;
  return (
    <Row $gap={8} $align="flex-start" $wrap>
      <WrappingColumn $gap={4} minWidth={MIN_TITLE_WIDTH}>
        <Column>
          <PageTitle>
            {observation.type === 'nest' && observation.details.markerCode
              ? formatNestName(observation)
              : t(`fields.types.${observation.type}`)}
          </PageTitle>
          <RowTitle>{getSpeciesName(speciesCode)}</RowTitle>
          {speciesCode !== 'unknown' && (
            <CaptionText $font="italic">
              {SPECIES_BY_CODE[speciesCode].scientificName}
            </CaptionText>
          )}
        </Column>
        <SyncStateLabel syncState={observation.syncState} />
      </WrappingColumn>
      <DatePanel accessible $maxWidth={MIN_TITLE_WIDTH * fontScale}>
        <CaptionText $align="center">{formatWeekday(observedAt)}</CaptionText>
        <RowTitle $align="center" $color="primary">
          {formatDate(observedAt)}
        </RowTitle>
        <BodyText $align="center">{formatTime(observedAt)}</BodyText>
      </DatePanel>
    </Row>
  );
}
