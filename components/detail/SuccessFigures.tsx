import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';
import {
  computeEmergedCount,
  computeExcavationSuccess,
  type ExcavationCounts,
  SUCCESS_FIELD_NAMES,
} from '../../models/excavation';
import {Column, Panel, Row} from '../../stylesheets/layout';
import {CaptionText, DisplayText} from '../../stylesheets/typography';
import {Notice} from '../generic/Notice';
import {useFieldText} from '../generic/use-field-text';

const MIN_FIGURE_WIDTH = 120;

const Figure = styled(Panel)<{$minWidth: number}>`
  flex-grow: 1;
  flex-basis: ${({$minWidth}) => $minWidth}px;
  padding: 10px 6px;
`;

/** Both percentages of an excavation, and a notice when its counts conflict. */
export function SuccessFigures({
  counts,
}: {
  counts: ExcavationCounts;
}): ReactElement {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const {formatPercentage, getFieldLabel} = useFieldText();
  const success = computeExcavationSuccess(counts);
  return (
    <Column $gap={8}>
      <Row $gap={8} $align="stretch" $wrap>
        {SUCCESS_FIELD_NAMES.map(name => (
          <Figure
            key={name}
            accessible
            testID="field"
            $minWidth={MIN_FIGURE_WIDTH * fontScale}>
            <CaptionText $align="center">{getFieldLabel(name)}</CaptionText>
            <DisplayText $align="center">
              {formatPercentage(success[name])}
            </DisplayText>
          </Figure>
        ))}
      </Row>
      {computeEmergedCount(counts) < 0 && (
        <Notice
          severity="warning"
          message={t('detail.excavation.conflict', {
            hatchlingCount: counts.liveInNest + counts.deadInNest,
            shellCount: counts.hatchedShells,
          })}
        />
      )}
    </Column>
  );
}
