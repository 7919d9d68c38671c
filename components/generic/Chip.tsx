import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';
import {BORDER_RADIUS} from '../../stylesheets/metrics';
import {BodyText} from '../../stylesheets/typography';
import {Icon, type IconComponent} from './Icon';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  /** A radio chip belongs inside a view with the role `radiogroup`. */
  role?: 'radio' | 'checkbox';
  icon?: IconComponent;
}

// Without an icon the padding absorbs the check mark's width, so that selecting
// a chip does not reflow its row.
const Container = styled(Touchable)<{$isSelected: boolean; $hasIcon: boolean}>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 4px;
  max-width: 100%;
  padding: 6px ${({$hasIcon}) => ($hasIcon ? 8 : 18)}px;
  border-width: 1px;
  border-radius: ${BORDER_RADIUS}px;
  border-color: ${({theme, $isSelected}) => theme.colors[$isSelected ? 'primary' : 'outline']};
  background-color: ${({theme, $isSelected}) => theme.colors[$isSelected ? 'primary' : 'background']};
`;

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  icon,
}: ChipProps): ReactElement {
  const visibleIcon = isSelected ? Check : icon;
  return (
    <Container
      role={role}
      aria-checked={isSelected}
      $isSelected={isSelected}
      $hasIcon={Boolean(visibleIcon)}
      onPress={() => onPress()}>
      {visibleIcon && (
        <Icon
          icon={visibleIcon}
          color={isSelected ? 'onPrimary' : 'primary'}
          size={16}
        />
      )}
      <BodyText $color={isSelected ? 'onPrimary' : 'text'}>{label}</BodyText>
    </Container>
  );
}
