import {Children, type ReactElement} from 'react';
import {useWindowDimensions, type ViewProps} from 'react-native';
import styled from 'styled-components/native';
import {clampValue} from '../../models/numeric-range';
import {PAGE_PADDING} from '../../stylesheets/metrics';

type GridProps = Pick<ViewProps, 'role' | 'aria-label' | 'children'>;

interface CellProps {
  $columnCount: number;
}

const GAP = 8;
const MIN_CHIP_WIDTH = 108;

/** Rounds down, because a sum above 100 % wraps the last column. */
function computeCellWidth({$columnCount}: CellProps): string {
  return `${Math.floor(9999 / $columnCount) / 100}%`;
}

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  margin: ${-GAP / 2}px;
`;

const TileCell = styled.View<CellProps>`
  width: ${computeCellWidth};
  padding: ${GAP / 2}px;
`;

const ChipCell = styled.View<CellProps>`
  flex-grow: 1;
  min-width: ${computeCellWidth};
  max-width: 100%;
  padding: ${GAP / 2}px;
`;

/** `minCellWidth` is in dp at the default text size. */
function useColumnCount(minCellWidth: number, maxCount: number): number {
  const {width, fontScale} = useWindowDimensions();
  const fittingCount = Math.floor(
    (width - 2 * PAGE_PADDING + GAP) / (minCellWidth * fontScale + GAP),
  );
  return clampValue(fittingCount, 1, maxCount);
}

/** Fills the page's width with as many equal columns as fit. */
export function TileGrid({
  minTileWidth,
  children,
  ...viewProps
}: GridProps & {minTileWidth: number}): ReactElement {
  const columnCount = useColumnCount(minTileWidth, 4);
  return (
    <Grid {...viewProps}>
      {Children.map(children, child => (
        <TileCell $columnCount={columnCount}>{child}</TileCell>
      ))}
    </Grid>
  );
}

/** Stretches chips or buttons into full rows, with equal widths where their labels fit. */
export function ChipGrid({children, ...viewProps}: GridProps): ReactElement {
  const columnCount = useColumnCount(
    MIN_CHIP_WIDTH,
    [2, 4].includes(Children.count(children)) ? 2 : 3,
  );
  return (
    <Grid {...viewProps}>
      {Children.map(children, child => (
        <ChipCell $columnCount={columnCount}>{child}</ChipCell>
      ))}
    </Grid>
  );
}
