import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import styled, {useTheme} from 'styled-components/native';
import {Column} from '../../stylesheets/layout';
import {BodyText} from '../../stylesheets/typography';

const Container = styled(Column)`
  padding: 32px 12px;
`;

export function LoadingIndicator({label}: {label: string}): ReactElement {
  const {colors} = useTheme();
  return (
    <Container role="status" $gap={12}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <BodyText $align="center" $color="textMuted">
        {label}
      </BodyText>
    </Container>
  );
}
