import type {ReactElement} from 'react';
import styled from 'styled-components/native';
import {Button, type ButtonProps} from './Button';

const Container = styled.View`
  flex-grow: 1;
  max-width: 100%;
`;

/** A button that takes the spare width of a wrapping row. */
export function FlexButton(props: ButtonProps): ReactElement {
  return (
    <Container>
      <Button {...props} />
    </Container>
  );
}
