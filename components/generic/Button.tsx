import type {ReactElement} from 'react';
import styled from 'styled-components/native';
import {BORDER_RADIUS} from '../../stylesheets/metrics';
import type {ColorToken} from '../../stylesheets/themes';
import {RowTitle} from '../../stylesheets/typography';
import {Icon, type IconComponent} from './Icon';
import {Spinner} from './Spinner';
import {Touchable} from './Touchable';

interface ButtonColors {
  content: ColorToken;
  border?: ColorToken;
  fill?: ColorToken;
}

const COLORS_BY_VARIANT = {
  primary: {content: 'onPrimary', border: 'primary', fill: 'primary'},
  secondary: {content: 'primary', border: 'primary'},
  destructive: {content: 'error', border: 'error'},
  text: {content: 'primary'},
} satisfies Record<string, ButtonColors>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof COLORS_BY_VARIANT;
  icon?: IconComponent;
  isBusy?: boolean;
  isDisabled?: boolean;
}

const Container = styled(Touchable)<{$colors: ButtonColors}>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 8px;
  max-width: 100%;
  padding: 8px 14px;
  border-width: 1px;
  border-radius: ${BORDER_RADIUS}px;
  border-color: ${({theme, $colors}) => ($colors.border ? theme.colors[$colors.border] : 'transparent')};
  background-color: ${({theme, $colors}) => ($colors.fill ? theme.colors[$colors.fill] : 'transparent')};
`;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const colors: ButtonColors = COLORS_BY_VARIANT[variant];
  return (
    <Container
      $colors={colors}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}>
      {isBusy ? (
        <Spinner color={colors.content} />
      ) : (
        icon && <Icon icon={icon} color={colors.content} size={20} />
      )}
      <RowTitle $color={colors.content} $align="center">
        {label}
      </RowTitle>
    </Container>
  );
}
