import type {ReactElement} from 'react';
import {InputBox, type InputBoxProps} from './InputBox';
import {LabeledField, type LabeledFieldProps} from './LabeledField';

type TextFieldProps = LabeledFieldProps & Omit<InputBoxProps, 'isInvalid'>;

export function TextField({
  label,
  hint,
  error,
  labelAccessory,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <LabeledField
      label={label}
      hint={hint}
      error={error}
      labelAccessory={labelAccessory}>
      <InputBox label={label} isInvalid={Boolean(error)} {...inputProps} />
    </LabeledField>
  );
}
