import Tag from 'lucide-react-native/icons/tag';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {
  computeGrowth,
  findEarlierSightings,
  getTagIndex,
  type Growth,
  type LengthMeasurement,
  type Sighting,
} from '../../models/tagged-turtles';
import {FlexColumn, Row, topDivider} from '../../stylesheets/layout';
import {BodyText, RowTitle} from '../../stylesheets/typography';
import {useObservations} from '../app-context';
import {DisclosureIcon} from '../generic/DisclosureIcon';
import {Notice} from '../generic/Notice';
import {Touchable} from '../generic/Touchable';
import {useFormatters} from '../generic/use-formatters';
import {useObservationText} from './use-observation-text';

interface TagHistoryProps extends LengthMeasurement {
  /** The record being shown or edited, which is not part of its own history. */
  observationId: string;
  tagId: string | null;
  /** Makes each sighting a button. */
  onOpenSighting?(observationId: string): void;
}

const MAX_ROW_COUNT = 4;

const SightingButton = styled(Touchable)`
  justify-content: center;
  ${topDivider}
`;

const SightingList = styled.View`
  margin-top: 6px;
`;

function SightingRow({
  sighting,
  onOpen,
}: {
  sighting: Sighting;
  onOpen?(observationId: string): void;
}): ReactElement {
  const {formatDate} = useFormatters();
  const {formatKeyFigure} = useObservationText();
  const content = (
    <Row $gap={8}>
      <FlexColumn>
        <BodyText $color={onOpen ? 'text' : 'textMuted'}>
          {formatDate(sighting.observedAt)}
        </BodyText>
      </FlexColumn>
      <RowTitle>{formatKeyFigure(sighting)}</RowTitle>
      {onOpen && <DisclosureIcon />}
    </Row>
  );
  return onOpen ? (
    <SightingButton onPress={() => onOpen(sighting.id)}>
      {content}
    </SightingButton>
  ) : (
    content
  );
}

function GrowthSummary({growth}: {growth: Growth}): ReactElement {
  const {t} = useTranslation();
  const {formatDate, formatNumber} = useFormatters();
  const values = {
    date: formatDate(growth.startedAt),
    change: formatNumber(growth.changeCm),
  };
  if (growth.changeCm <= 0) {
    return <BodyText>{t('observations.tagHistory.noGrowth', values)}</BodyText>;
  }
  return (
    <BodyText>
      {growth.cmPerYear === null
        ? t('observations.tagHistory.growth', values)
        : t('observations.tagHistory.growthWithRate', {
            ...values,
            rate: formatNumber(growth.cmPerYear, 1),
          })}
    </BodyText>
  );
}

/** The user's earlier sightings of a tagged turtle, and its growth. Empty if there are none. */
export function TagHistory({
  observationId,
  tagId,
  observedAt,
  cclCm,
  onOpenSighting,
}: TagHistoryProps): ReactElement | null {
  const {t} = useTranslation();
  const observationList = useObservations(state => state.observationList);
  const sightings = useMemo(
    () =>
      tagId
        ? findEarlierSightings(getTagIndex(observationList), {
            observationId,
            tagId,
            observedAt,
          })
        : [],
    [observationId, observationList, observedAt, tagId],
  );
  if (sightings.length === 0) {
    return null;
  }
  const growth = computeGrowth([
    {observedAt, cclCm},
    ...sightings.map(sighting => ({
      observedAt: sighting.observedAt,
      cclCm: sighting.details.ccl_cm,
    })),
  ]);
  return (
    <Notice
      icon={Tag}
      title={t('observations.tagHistory.title', {count: sightings.length})}>
      {growth && <GrowthSummary growth={growth} />}
      <SightingList>
        {sightings.slice(0, MAX_ROW_COUNT).map(sighting => (
          <SightingRow
            key={sighting.id}
            sighting={sighting}
            onOpen={onOpenSighting}
          />
        ))}
      </SightingList>
    </Notice>
  );
}
