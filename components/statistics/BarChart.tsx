import type {ReactElement} from 'react';
import Svg, {Rect} from 'react-native-svg';
import styled, {useTheme} from 'styled-components/native';
import {Column, FlexColumn, Row} from '../../stylesheets/layout';
import {
  BodyText,
  CaptionText,
  RowTitle,
  SectionTitle,
} from '../../stylesheets/typography';
import {useFormatters} from '../generic/use-formatters';

export interface ChartBar {
  label: string;
  count: number;
}

interface BarChartProps {
  title: string;
  bars: readonly ChartBar[];
  /** Vertical bars show only the initial of their label. */
  isVertical?: boolean;
}

interface BarProps {
  label: string;
  countText: string;
  /** The bar's length relative to the longest, from 0 to 1. */
  fraction: number;
}

const BAR_THICKNESS = 10;
const MAX_COLUMN_HEIGHT = 110;
/** Keeps a small count visible beside a large one. */
const MIN_FRACTION = 0.02;

const ColumnCount = styled(CaptionText)`
  font-size: 11px;
`;

function HorizontalBar({label, countText, fraction}: BarProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Column
      accessible
      role="img"
      aria-label={`${label}, ${countText}`}
      $gap={2}>
      <Row $gap={12} $justify="space-between">
        <BodyText>{label}</BodyText>
        <RowTitle>{countText}</RowTitle>
      </Row>
      <Svg width="100%" height={BAR_THICKNESS}>
        <Rect
          width="100%"
          height={BAR_THICKNESS}
          rx={2}
          fill={colors.surface}
        />
        <Rect
          width={`${fraction * 100}%`}
          height={BAR_THICKNESS}
          rx={2}
          fill={colors.primary}
        />
      </Svg>
    </Column>
  );
}

function VerticalBar({label, countText, fraction}: BarProps): ReactElement {
  const {colors} = useTheme();
  const height = Math.max(fraction * MAX_COLUMN_HEIGHT, 1);
  return (
    <FlexColumn accessible role="img" aria-label={`${label}, ${countText}`}>
      {fraction > 0 && (
        <ColumnCount
          $align="center"
          $color="text"
          $font="semiBold"
          numberOfLines={1}
          adjustsFontSizeToFit>
          {countText}
        </ColumnCount>
      )}
      <Svg width="100%" height={height}>
        <Rect
          x="8%"
          width="84%"
          height={height}
          rx={2}
          fill={fraction > 0 ? colors.primary : colors.divider}
        />
      </Svg>
      <CaptionText $align="center">
        {label.replace(/^’/, '').charAt(0).toUpperCase()}
      </CaptionText>
    </FlexColumn>
  );
}

export function BarChart({
  title,
  bars,
  isVertical = false,
}: BarChartProps): ReactElement {
  const {formatNumber} = useFormatters();
  const maxCount = Math.max(...bars.map(({count}) => count));
  const Bar = isVertical ? VerticalBar : HorizontalBar;
  const barElements = bars.map(({label, count}) => (
    <Bar
      key={label}
      label={label}
      countText={formatNumber(count)}
      fraction={count === 0 ? 0 : Math.max(count / maxCount, MIN_FRACTION)}
    />
  ));
  return (
    <Column $gap={8}>
      <SectionTitle>{title}</SectionTitle>
      {isVertical ? <Row $align="flex-end">{barElements}</Row> : barElements}
    </Column>
  );
}
