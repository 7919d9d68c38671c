import {type ReactElement, useId} from 'react';
import {useTranslation} from 'react-i18next';
import Svg, {Defs, Path, Pattern, Rect} from 'react-native-svg';
import styled, {useTheme} from 'styled-components/native';
import {
  CLUTCH_FIELD_NAMES,
  computeClutchSize,
  type ExcavationCounts,
} from '../../models/excavation';
import {Column, FlexColumn, Row} from '../../stylesheets/layout';
import type {ColorToken} from '../../stylesheets/themes';
import {BodyText, RowTitle, SectionTitle} from '../../stylesheets/typography';
import {EMPTY_VALUE_TEXT} from '../../translation/field-text';
import {useFieldText} from '../generic/use-field-text';

type ClutchFieldName = (typeof CLUTCH_FIELD_NAMES)[number];

const TILE_SIZE = 6;

/** Each category has its own pattern, since the night theme has one hue. No `tilePath` is solid. */
const STYLE_BY_FIELD: Record<
  ClutchFieldName,
  {color: ColorToken; tilePath?: string}
> = {
  hatchedShells: {color: 'primary'},
  pippedLive: {color: 'success', tilePath: 'M0 3h6'},
  pippedDead: {color: 'text', tilePath: 'M-1-1l8 8M5-1l2 2M-1 5l2 2'},
  unhatchedEmbryo: {color: 'warning', tilePath: 'M-1 7l8-8M-1 1l2-2M5 7l2-2'},
  unhatchedNoEmbryo: {color: 'textMuted', tilePath: 'M2.2 3h1.6'},
  depredatedEggs: {color: 'error', tilePath: 'M0 0l6 6M0 6l6-6'},
};

const Swatch = styled.View<{$name: ClutchFieldName}>`
  width: 20px;
  height: 20px;
  overflow: hidden;
  border-width: 1px;
  border-radius: 3px;
  border-color: ${({theme, $name}) => theme.colors[STYLE_BY_FIELD[$name].color]};
`;

const Segment = styled(Swatch)<{$count: number}>`
  flex-grow: ${({$count}) => $count};
  flex-basis: 0px;
  min-width: 5px;
  height: 32px;
`;

function CategoryFill({name}: {name: ClutchFieldName}): ReactElement {
  const {colors} = useTheme();
  const patternId = useId();
  const {color, tilePath} = STYLE_BY_FIELD[name];
  return (
    <Svg width="100%" height="100%">
      {tilePath ? (
        <Defs>
          <Pattern
            id={patternId}
            width={TILE_SIZE}
            height={TILE_SIZE}
            patternUnits="userSpaceOnUse">
            <Path d={tilePath} stroke={colors[color]} strokeWidth={1.4} />
          </Pattern>
        </Defs>
      ) : null}
      <Rect
        width="100%"
        height="100%"
        fill={tilePath ? `url(#${patternId})` : colors[color]}
      />
    </Svg>
  );
}

/** The clutch as a stacked bar, above a legend with each count. */
export function ClutchChart({
  counts,
}: {
  counts: ExcavationCounts;
}): ReactElement {
  const {t} = useTranslation();
  const {getFieldLabel} = useFieldText();
  const clutchSize = computeClutchSize(counts);
  return (
    <Column $gap={8}>
      <Row $gap={8} $justify="space-between">
        <SectionTitle>{t('detail.excavation.clutch')}</SectionTitle>
        <RowTitle>{t('observations.eggCount', {count: clutchSize})}</RowTitle>
      </Row>
      {clutchSize > 0 && (
        <Row aria-hidden $gap={2}>
          {CLUTCH_FIELD_NAMES.map(name => {
            const count = counts[name] ?? 0;
            return (
              count > 0 && (
                <Segment key={name} $name={name} $count={count}>
                  <CategoryFill name={name} />
                </Segment>
              )
            );
          })}
        </Row>
      )}
      {CLUTCH_FIELD_NAMES.map(name => (
        <Row key={name} accessible testID="field" $gap={10}>
          <Swatch aria-hidden $name={name}>
            <CategoryFill name={name} />
          </Swatch>
          <FlexColumn>
            <BodyText>{getFieldLabel(name)}</BodyText>
          </FlexColumn>
          <RowTitle>{counts[name] ?? EMPTY_VALUE_TEXT}</RowTitle>
        </Row>
      ))}
    </Column>
  );
}
