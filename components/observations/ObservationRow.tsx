import ImageOff from 'lucide-react-native/icons/image-off';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import styled, {css} from 'styled-components/native';
import type {LocalObservation} from '../../models/local-observation';
import {bottomDivider, FlexColumn, Row} from '../../stylesheets/layout';
import {BORDER_RADIUS, PAGE_PADDING} from '../../stylesheets/metrics';
import {CaptionText, RowTitle} from '../../stylesheets/typography';
import {useObservations} from '../app-context';
import {Icon} from '../generic/Icon';
import {Photo} from '../generic/Photo';
import {StatusLabel} from '../generic/StatusLabel';
import {Touchable} from '../generic/Touchable';
import {ICON_BY_TYPE} from '../generic/type-icons';
import {useFormatters} from '../generic/use-formatters';
import {SyncStateLabel} from './SyncStateLabel';
import {useObservationText} from './use-observation-text';

interface ObservationRowProps {
  observationId: string;
  onOpen(observationId: string): void;
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 9px ${PAGE_PADDING}px;
  ${bottomDivider}
`;

const pictureSize = css`
  width: 58px;
  height: 58px;
`;

const Thumbnail = styled(Photo)`
  ${pictureSize}
`;

const IconTile = styled.View`
  ${pictureSize}
  align-items: center;
  justify-content: center;
  border-radius: ${BORDER_RADIUS}px;
  background-color: ${({theme}) => theme.colors.surface};
`;

const IconBadge = styled(IconTile)`
  position: absolute;
  right: -3px;
  bottom: -3px;
  width: 24px;
  height: 24px;
`;

const Line = styled(Row).attrs({$justify: 'space-between', $wrap: true})`
  column-gap: 8px;
`;

function RowPicture({
  observation,
}: {
  observation: LocalObservation;
}): ReactElement {
  const [photo] = observation.photos;
  const icon = ICON_BY_TYPE[observation.type];
  return photo ? (
    <View>
      <Thumbnail
        observationId={observation.id}
        photoId={photo.id}
        size="thumbnail"
      />
      <IconBadge>
        <Icon icon={icon} size={17} />
      </IconBadge>
    </View>
  ) : (
    <IconTile>
      <Icon icon={icon} size={32} />
    </IconTile>
  );
}

/** Subscribes to its own record, so that a change of sync state renders no other row. */
export const ObservationRow = memo(
  ({observationId, onOpen}: ObservationRowProps): ReactElement | null => {
    const {t} = useTranslation();
    const {formatDateTime} = useFormatters();
    const {getSpeciesName, formatKeyFigure, formatTypeSummary} =
      useObservationText();
    const observation = useObservations(state =>
      state.observationsById.get(observationId),
    );
    if (!observation) {
      return null;
    }
    const keyFigure = formatKeyFigure(observation);
    return (
      <Container testID="observation-row" onPress={() => onOpen(observationId)}>
        <RowPicture observation={observation} />
        <FlexColumn>
          <Line>
            <RowTitle>{getSpeciesName(observation.speciesCode)}</RowTitle>
            {keyFigure !== null && (
              <RowTitle $color="primary" numberOfLines={1}>
                {keyFigure}
              </RowTitle>
            )}
          </Line>
          <Line>
            <CaptionText $color="text">
              {formatDateTime(observation.observedAt)}
            </CaptionText>
            <SyncStateLabel syncState={observation.syncState} />
          </Line>
          <CaptionText>{formatTypeSummary(observation)}</CaptionText>
          {observation.syncFailure?.photoId ? (
            <StatusLabel
              icon={ImageOff}
              color="error"
              label={t('observations.photoNotSent')}
            />
          ) : null}
        </FlexColumn>
      </Container>
    );
  },
);
