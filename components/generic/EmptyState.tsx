import type {ReactElement} from 'react';
import styled from 'styled-components/native';
import {Column} from '../../stylesheets/layout';
import {BodyText, SectionTitle} from '../../stylesheets/typography';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconComponent} from './Icon';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  action?: ButtonProps;
}

const Container = styled(Column)`
  padding: 32px 16px;
`;

const IconCircle = styled.View`
  padding: 24px;
  border-radius: 52px;
  background-color: ${({theme}) => theme.colors.surface};
`;

export function EmptyState({
  icon,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Container $gap={16} $align="center">
      <IconCircle>
        <Icon icon={icon} size={56} />
      </IconCircle>
      <Column $gap={4}>
        <SectionTitle $align="center">{title}</SectionTitle>
        <BodyText $align="center" $color="textMuted">
          {message}
        </BodyText>
      </Column>
      {action && <Button {...action} />}
    </Container>
  );
}
