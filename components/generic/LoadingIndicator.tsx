import type {ReactElement} from 'react';
import styled from 'styled-components/native';
import {Column} from '../../stylesheets/layout';
import {BodyText} from '../../stylesheets/typography';
import {Spinner} from './Spinner';

const Container = styled(Column)`
  padding: 32px 12px;
`;

export function LoadingIndicator({label}: {label: string}): ReactElement {
  return (
    <Container role="status" $gap={12}>
      <Spinner size="large" />
      <BodyText $align="center" $color="textMuted">
        {label}
      </BodyText>
    </Container>
  );
}
