import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import styled from 'styled-components/native';
import {BORDER_RADIUS} from '../../stylesheets/metrics';
import {Icon, type IconComponent} from '../generic/Icon';
import {Spinner} from '../generic/Spinner';
import {Touchable} from '../generic/Touchable';

interface MapButtonProps {
  icon: IconComponent;
  label: string;
  onPress(): void;
  isActive?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    top: 8,
    right: 8,
    bottom: 32,
    left: 8,
    flexDirection: 'column-reverse',
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    gap: 6,
    pointerEvents: 'box-none',
  },
});

const Container = styled(Touchable)<{$isActive: boolean}>`
  align-items: center;
  justify-content: center;
  border-width: 1px;
  border-radius: ${BORDER_RADIUS}px;
  border-color: ${({theme}) => theme.colors.outline};
  background-color: ${({theme, $isActive}) => theme.colors[$isActive ? 'primary' : 'background']};
`;

/** A column from the bottom right corner upward, which wraps on a short map. */
export function MapControls({children}: {children: ReactNode}): ReactElement {
  return <View style={styles.controls}>{children}</View>;
}

export function MapButton({
  icon,
  label,
  onPress,
  isActive = false,
  isBusy = false,
  isDisabled,
}: MapButtonProps): ReactElement {
  return (
    <Container
      $isActive={isActive}
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}>
      {isBusy ? (
        <Spinner />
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
