import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';
import {RowTitle} from '../../stylesheets/typography';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 10px;
`;

export function Checkbox({
  label,
  isChecked,
  onChange,
}: CheckboxProps): ReactElement {
  return (
    <Container
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}>
      <Icon
        icon={isChecked ? SquareCheck : Square}
        color={isChecked ? 'primary' : 'outline'}
        size={28}
      />
      <RowTitle>{label}</RowTitle>
    </Container>
  );
}
