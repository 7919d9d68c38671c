import {Children, type ReactElement} from 'react';
import {useWindowDimensions, type ViewProps} from 'react-native';
import styled from 'styled-components/native';
import {PAGE_PADDING} from '../../stylesheets/metrics';

interface TileGridProps extends Pick<
  ViewProps,
  'role' | 'aria-label' | 'children'
> {
  /** In dp at the default text size. */
  minTileWidth: number;
}

const GAP = 8;
const MAX_COLUMN_COUNT = 4;

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  margin: ${-GAP / 2}px;
`;

// The percentage is rounded down, because a sum above 100 wraps the last column.
const Cell = styled.View<{$columnCount: number}>`
  width: ${({$columnCount}) => Math.floor(10_000 / $columnCount) / 100}%;
  padding: ${GAP / 2}px;
`;

/** Fills the page's width with as many equal columns as fit. */
export function TileGrid({
  minTileWidth,
  children,
  ...viewProps
}: TileGridProps): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const fittingCount = Math.floor(
    (width - 2 * PAGE_PADDING + GAP) / (minTileWidth * fontScale + GAP),
  );
  const columnCount = Math.min(Math.max(fittingCount, 1), MAX_COLUMN_COUNT);
  return (
    <Grid {...viewProps}>
      {Children.map(children, child => (
        <Cell $columnCount={columnCount}>{child}</Cell>
      ))}
    </Grid>
  );
}
