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

const Container = styled(Column)<{$basis: number}>`
  flex: 1 1 ${({$basis}) => $basis}px;
`;

/** Text in a wrapping row. It takes a line of its own when its siblings leave less than `minWidth`. */
export function WrappingColumn({
  minWidth,
  ...props
}: WrappingColumnProps): ReactElement {
  const {fontScale} = useWindowDimensions();
  return <Container $basis={minWidth * fontScale} {...props} />;
}
