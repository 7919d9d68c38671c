import Check from 'lucide-react-native/icons/check';
import type {ReactElement, ReactNode} from 'react';
import type {PressableProps} from 'react-native';
import styled from 'styled-components/native';
import {BORDER_RADIUS} from '../../stylesheets/metrics';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface IllustratedOptionProps extends Pick<
  PressableProps,
  'disabled' | 'onPress' | 'onPressIn'
> {
  isSelected: boolean;
  /** A drawing and its label. */
  children: ReactNode;
}

const Tile = styled(Touchable)<{$isSelected: boolean}>`
  flex-grow: 1;
  align-items: center;
  gap: 2px;
  padding: ${({$isSelected}) => ($isSelected ? '5px 1px' : '6px 2px')};
  border-width: ${({$isSelected}) => ($isSelected ? 2 : 1)}px;
  border-color: ${({theme, $isSelected}) => theme.colors[$isSelected ? 'primary' : 'divider']};
  border-radius: ${BORDER_RADIUS}px;
  background-color: ${({theme, $isSelected}) => theme.colors[$isSelected ? 'surface' : 'background']};
`;

const CheckBadge = styled.View`
  position: absolute;
  top: 0px;
  right: 0px;
  padding: 2px;
  border-bottom-left-radius: ${BORDER_RADIUS}px;
  background-color: ${({theme}) => theme.colors.primary};
`;

/** A radio button as a tile. */
export function IllustratedOption({
  isSelected,
  children,
  ...pressableProps
}: IllustratedOptionProps): ReactElement {
  return (
    <Tile
      role="radio"
      aria-checked={isSelected}
      $isSelected={isSelected}
      {...pressableProps}>
      {children}
      {isSelected && (
        <CheckBadge>
          <Icon icon={Check} color="onPrimary" size={14} />
        </CheckBadge>
      )}
    </Tile>
  );
}
