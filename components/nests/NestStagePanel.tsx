import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Svg, {Rect} from 'react-native-svg';
import styled, {useTheme} from 'styled-components/native';
import {type CalendarDate, countDaysBetween} from '../../models/calendar-date';
import type {NestProgress} from '../../models/nest-stage';
import {Panel, Row} from '../../stylesheets/layout';
import {
  BodyText,
  CaptionText,
  RowTitle,
  SectionTitle,
} from '../../stylesheets/typography';
import {Icon} from '../generic/Icon';
import {useFormatters} from '../generic/use-formatters';
import {useCanExcavate} from './use-can-excavate';
import {useStageDescription} from './use-stage-description';

interface NestStagePanelProps {
  progress: NestProgress;
  laidOn: CalendarDate | null;
  today: CalendarDate;
}

const Stage = styled(Row)`
  max-width: 100%;
`;

/** The days from laying to excavation, with the hatch window as a band and the elapsed days filled. */
function IncubationBar({
  progress,
  laidOn,
  today,
}: NestStagePanelProps & {laidOn: CalendarDate}): ReactElement {
  const {colors} = useTheme();
  const {hatchWindow, excavationDate} = progress;
  const dayWidthPct = 100 / countDaysBetween(laidOn, excavationDate);
  const computeSpan = (
    startDate: CalendarDate,
    endDate: CalendarDate,
  ): {x: string; width: string} => ({
    x: `${countDaysBetween(laidOn, startDate) * dayWidthPct}%`,
    width: `${countDaysBetween(startDate, endDate) * dayWidthPct}%`,
  });
  return (
    <Svg aria-hidden width="100%" height={20}>
      <Rect
        {...computeSpan(hatchWindow.startDate ?? laidOn, hatchWindow.endDate)}
        y={1}
        height={18}
        rx={4}
        fill={colors.sand}
        stroke={colors.outline}
      />
      <Rect
        {...computeSpan(laidOn, excavationDate)}
        y={9}
        height={2}
        fill={colors.outline}
      />
      <Rect
        {...computeSpan(laidOn, today)}
        y={6}
        height={8}
        rx={2}
        fill={colors.primary}
      />
    </Svg>
  );
}

export function NestStagePanel({
  progress,
  laidOn,
  today,
}: NestStagePanelProps): ReactElement {
  const {t} = useTranslation();
  const {formatDayAndMonth} = useFormatters();
  const canExcavate = useCanExcavate();
  const {icon, color, label, schedule} = useStageDescription(progress);
  const {stage} = progress;
  const hasDayCount =
    laidOn !== null &&
    laidOn <= today &&
    (stage === 'incubating' || stage === 'due' || stage === 'overdue');
  return (
    <Panel $gap={6}>
      <Row $gap={8} $justify="space-between" $wrap>
        <Stage $gap={8}>
          <Icon icon={icon} color={color} />
          <SectionTitle $color={color}>{label}</SectionTitle>
        </Stage>
        {hasDayCount && (
          <RowTitle>
            {t('nests.day', {dayNumber: countDaysBetween(laidOn, today)})}
          </RowTitle>
        )}
      </Row>
      {hasDayCount && (
        <IncubationBar progress={progress} laidOn={laidOn} today={today} />
      )}
      {schedule !== null && <BodyText>{schedule}</BodyText>}
      {stage === 'lost' && <BodyText>{t('nests.advice.lost')}</BodyText>}
      {canExcavate &&
        (stage === 'due' || stage === 'overdue' || stage === 'emerged') && (
          <CaptionText>
            {t('nests.advice.wait', {
              date: formatDayAndMonth(progress.excavationDate),
            })}
          </CaptionText>
        )}
      {!canExcavate && stage === 'ready_to_excavate' && (
        <CaptionText>{t('nests.advice.scientistOnly')}</CaptionText>
      )}
    </Panel>
  );
}
