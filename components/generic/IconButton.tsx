import type {ReactElement, ReactNode} from 'react';
import styled from 'styled-components/native';
import type {ColorToken} from '../../stylesheets/themes';
import {Icon, type IconComponent} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorToken;
  isDisabled?: boolean;
  /** An absolutely positioned overlay, such as a badge. */
  children?: ReactNode;
}

const Container = styled(Touchable)`
  align-items: center;
  justify-content: center;
`;

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
  children,
}: IconButtonProps): ReactElement {
  return (
    <Container
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}>
      <Icon icon={icon} color={color} size={24} />
      {children}
    </Container>
  );
}
