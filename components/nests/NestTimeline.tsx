import Egg from 'lucide-react-native/icons/egg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import styled from 'styled-components/native';
import {getCalendarDate} from '../../models/calendar-date';
import {compareObservedAt} from '../../models/observation-summary';
import {Column, FlexColumn, Row} from '../../stylesheets/layout';
import {
  CaptionText,
  RowTitle,
  SectionTitle,
} from '../../stylesheets/typography';
import {DisclosureIcon} from '../generic/DisclosureIcon';
import {Icon, type IconComponent} from '../generic/Icon';
import {Touchable} from '../generic/Touchable';
import {ICON_BY_TYPE} from '../generic/type-icons';
import {useFormatters} from '../generic/use-formatters';
import {useObservationOpener} from '../observations/use-observation-opener';
import {useObservationText} from '../observations/use-observation-text';
import {useNestHistories} from './use-nest-histories';

interface TimelineEvent {
  icon: IconComponent;
  title: string;
  caption: string;
  /** The record that the event opens. */
  observationId?: string;
}

const Rail = styled(Column)`
  align-self: stretch;
`;

const Connector = styled.View<{$isVisible: boolean}>`
  flex-grow: 1;
  width: 2px;
  min-height: 9px;
  background-color: ${({theme, $isVisible}) => ($isVisible ? theme.colors.divider : 'transparent')};
`;

const Marker = styled.View`
  padding: 8px;
  border-radius: 18px;
  background-color: ${({theme}) => theme.colors.surface};
`;

function EventRow({
  icon,
  title,
  caption,
  observationId,
  isFirst,
  isLast,
}: TimelineEvent & {isFirst: boolean; isLast: boolean}): ReactElement {
  const openObservation = useObservationOpener();
  const content = (
    <Row testID="timeline-event" $gap={12}>
      <Rail $align="center">
        <Connector $isVisible={!isFirst} />
        <Marker>
          <Icon icon={icon} size={20} />
        </Marker>
        <Connector $isVisible={!isLast} />
      </Rail>
      <FlexColumn>
        <RowTitle>{title}</RowTitle>
        <CaptionText>{caption}</CaptionText>
      </FlexColumn>
      {observationId ? <DisclosureIcon /> : null}
    </Row>
  );
  return observationId ? (
    <Touchable onPress={() => openObservation(observationId)}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

/** The lay date, the nest's own record and its linked records, earliest first. */
export function NestTimeline({nestId}: {nestId: string}): ReactElement | null {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {formatKeyFigure, formatTypeSummary} = useObservationText();
  const history = useNestHistories().get(nestId);
  if (!history) {
    return null;
  }
  const {nest, linkedObservations} = history;
  const observations = [nest, ...linkedObservations].sort(compareObservedAt);
  const events = observations.map((observation): TimelineEvent => {
    const icon = ICON_BY_TYPE[observation.type];
    const date = formatDate(observation.observedAt);
    return observation === nest
      ? {icon, title: t('nests.logged'), caption: date}
      : {
          icon,
          title: formatTypeSummary(observation),
          caption: [date, formatKeyFigure(observation)]
            .filter(Boolean)
            .join(' · '),
          observationId: observation.id,
        };
  });
  const {laidOn} = nest.details;
  if (laidOn) {
    const earlierCount = observations.filter(
      ({observedAt}) => getCalendarDate(observedAt) < laidOn,
    ).length;
    events.splice(earlierCount, 0, {
      icon: Egg,
      title: t('nests.laid'),
      caption: formatDate(laidOn),
    });
  }
  return (
    <View>
      <SectionTitle>{t('nests.timeline')}</SectionTitle>
      {events.map((event, index) => (
        <EventRow
          key={event.observationId ?? event.title}
          {...event}
          isFirst={index === 0}
          isLast={index === events.length - 1}
        />
      ))}
    </View>
  );
}
