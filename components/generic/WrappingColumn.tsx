import type {ComponentProps, ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';
import {Column} from '../../stylesheets/layout';

interface WrappingColumnProps extends Pick<
  ComponentProps<typeof Column>,
  '$gap' | 'children'
> {
  /** In dp, at the default text size. */
  minWidth: number;
}

// Yoga ignores the basis of a row's only child that both grows and shrinks.
const Container = styled(Column)<{$basis: number}>`
  flex: 1 0 ${({$basis}) => $basis}px;
  max-width: 100%;
`;

/** Text in a wrapping row. It takes a line of its own when its siblings leave less than `minWidth`. */
export function WrappingColumn({
  minWidth,
  ...props
}: WrappingColumnProps): ReactElement {
  const {fontScale} = useWindowDimensions();
  return <Container $basis={minWidth * fontScale} {...props} />;
}
