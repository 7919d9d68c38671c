import {type ReactElement, type ReactNode, type Ref, useState} from 'react';
import type {TextInput, TextInputProps} from 'react-native';
import styled, {useTheme} from 'styled-components/native';
import {Row} from '../../stylesheets/layout';
import {BORDER_RADIUS, FONTS, MIN_TOUCH_SIZE} from '../../stylesheets/metrics';
import type {ColorToken} from '../../stylesheets/themes';
import {BodyText} from '../../stylesheets/typography';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  /** Read by screen readers. */
  label: string;
  isInvalid?: boolean;
  /** Rendered inside the border, before and after the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown after the text, such as `cm`. */
  unit?: string;
  ref?: Ref<TextInput>;
}

const Frame = styled(Row)<{$color: ColorToken; $isEmphasized: boolean}>`
  padding: ${({$isEmphasized}) => ($isEmphasized ? 0 : 1)}px;
  border-width: ${({$isEmphasized}) => ($isEmphasized ? 2 : 1)}px;
  border-radius: ${BORDER_RADIUS}px;
  border-color: ${({theme, $color}) => theme.colors[$color]};
  background-color: ${({theme}) => theme.colors.inputBackground};
`;

const Input = styled.TextInput`
  flex: 1;
  min-width: ${MIN_TOUCH_SIZE}px;
  min-height: ${({multiline}) => MIN_TOUCH_SIZE * (multiline ? 2 : 1)}px;
  padding: 10px;
  outline-width: 0px;
  outline-style: solid;
  color: ${({theme}) => theme.colors.text};
  font-family: ${FONTS.regular};
  font-size: 17px;
  text-align: ${({textAlign = 'left'}) => textAlign};
`;

const UnitLabel = styled(BodyText)`
  padding-right: 12px;
`;

/** A themed text input without a visible label. Forms use `TextField`. */
export function InputBox({
  label,
  isInvalid = false,
  leading,
  trailing,
  unit,
  ...inputProps
}: InputBoxProps): ReactElement {
  const {colors, isDark, maxFontScale} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validColor = isFocused ? 'primary' : 'outline';
  return (
    <Frame
      $color={isInvalid ? 'error' : validColor}
      $isEmphasized={isFocused || isInvalid}>
      {leading}
      <Input
        aria-label={label}
        maxFontSizeMultiplier={maxFontScale}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.inputSelection}
        cursorColor={colors.text}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
      />
      {unit ? <UnitLabel $color="textMuted">{unit}</UnitLabel> : null}
      {trailing}
    </Frame>
  );
}
