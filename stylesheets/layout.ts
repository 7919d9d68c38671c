import {StyleSheet} from 'react-native';
import styled, {css} from 'styled-components/native';
import {BORDER_RADIUS} from './metrics';

interface FlexProps {
  $gap?: number;
  $align?: 'flex-start' | 'center' | 'flex-end' | 'stretch' | 'baseline';
  $justify?: 'center' | 'flex-end' | 'space-between';
}

export const Column = styled.View<FlexProps>`
  gap: ${({$gap = 0}) => $gap}px;
  align-items: ${({$align = 'stretch'}) => $align};
  justify-content: ${({$justify = 'flex-start'}) => $justify};
`;

/** A column that takes the space its siblings leave. */
export const FlexColumn = styled(Column)`
  flex: 1;
`;

/** Takes spare space, but never shrinks below its content: for use inside a scroll view. */
export const GrowingColumn = styled(Column)`
  flex-grow: 1;
`;

export const Row = styled(Column)<{$wrap?: boolean}>`
  flex-direction: row;
  flex-wrap: ${({$wrap}) => ($wrap ? 'wrap' : 'nowrap')};
  align-items: ${({$align = 'center'}) => $align};
`;

export const Page = styled.View`
  flex: 1;
  background-color: ${({theme}) => theme.colors.background};
`;

/** A flat, tinted box. */
export const Panel = styled(Column)`
  padding: 12px;
  border-radius: ${BORDER_RADIUS}px;
  background-color: ${({theme}) => theme.colors.surface};
`;

export const topDivider = css`
  border-top-width: ${StyleSheet.hairlineWidth}px;
  border-top-color: ${({theme}) => theme.colors.divider};
`;

export const bottomDivider = css`
  border-bottom-width: ${StyleSheet.hairlineWidth}px;
  border-bottom-color: ${({theme}) => theme.colors.divider};
`;
