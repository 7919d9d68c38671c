import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import styled, {useTheme} from 'styled-components/native';
import {BORDER_RADIUS} from '../../stylesheets/metrics';
import {Icon, type IconComponent} from '../generic/Icon';
import {Touchable} from '../generic/Touchable';

interface MapButtonProps {
  icon: IconComponent;
  label: string;
  onPress(): void;
  isActive?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

/** A column from the bottom right corner upward, which wraps on a short map. */
export const MapControls = styled.View.attrs({pointerEvents: 'box-none'})`
  position: absolute;
  top: 8px;
  right: 8px;
  bottom: 32px;
  left: 8px;
  flex-direction: column-reverse;
  flex-wrap: wrap-reverse;
  align-content: flex-start;
  gap: 6px;
`;

const Container = styled(Touchable)<{$isActive: boolean}>`
  align-items: center;
  justify-content: center;
  border-width: 1px;
  border-radius: ${BORDER_RADIUS}px;
  border-color: ${({theme}) => theme.colors.outline};
  background-color: ${({theme, $isActive}) => theme.colors[$isActive ? 'primary' : 'background']};
`;

export function MapButton({
  icon,
  label,
  onPress,
  isActive = false,
  isBusy = false,
  isDisabled,
}: MapButtonProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Container
      $isActive={isActive}
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon
          icon={icon}
          color={isActive ? 'onPrimary' : 'primary'}
          size={24}
        />
      )}
    </Container>
  );
}
