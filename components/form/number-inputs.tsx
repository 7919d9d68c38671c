import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type TextInputProps, useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';
import type {NumberField} from '../../models/fields';
import {stepNumberInput} from '../../models/form-fields';
import {Column, Row} from '../../stylesheets/layout';
import {MIN_TOUCH_SIZE} from '../../stylesheets/metrics';
import {CaptionText, RowTitle} from '../../stylesheets/typography';
import {FieldError} from '../generic/FieldError';
import {IconButton} from '../generic/IconButton';
import {InputBox} from '../generic/InputBox';
import {TextField} from '../generic/TextField';
import {WrappingColumn} from '../generic/WrappingColumn';
import {useFormActions} from './form-context';
import type {InputProps} from './input-props';
import {useNumberText} from './use-number-text';

/** Widths in dp at the default text size. */
const MIN_LABEL_WIDTH = 116;
const COUNT_TEXT_WIDTH = 60;

const Stepper = styled.View<{$fontScale: number}>`
  width: ${({$fontScale}) => 2 * MIN_TOUCH_SIZE + COUNT_TEXT_WIDTH * Math.max($fontScale, 1)}px;
`;

function useNumberBinding({
  field,
  input,
  onChange,
}: InputProps<NumberField>): Omit<TextInputProps, 'style'> {
  const {setFieldTouched} = useFormActions();
  const {formatExactNumber} = useNumberText(field);
  return {
    value:
      typeof input === 'number'
        ? formatExactNumber(input)
        : String(input ?? ''),
    inputMode: field.kind === 'integer' ? 'numeric' : 'decimal',
    // The iOS number pads have no return key; this adds a Done bar above them.
    enterKeyHint: 'done',
    onChangeText: onChange,
    onFocus: () => setFieldTouched(field.name, false),
    onBlur: () => setFieldTouched(field.name, true),
  };
}

export function DecimalInput(props: InputProps<NumberField>): ReactElement {
  const {field, label, hint, error} = props;
  const {unitLabel} = useNumberText(field);
  return (
    <TextField
      label={label}
      hint={hint}
      error={error}
      unit={unitLabel}
      {...useNumberBinding(props)}
    />
  );
}

/** The label beside the number, which has − and + buttons. */
export function CountInput(props: InputProps<NumberField>): ReactElement {
  const {field, input, label, hint, error, onChange} = props;
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const {unitLabel} = useNumberText(field);
  return (
    <Column $gap={6}>
      <Row $gap={8} $wrap>
        <WrappingColumn minWidth={MIN_LABEL_WIDTH}>
          <RowTitle $color="primary">
            {unitLabel ? `${label} (${unitLabel})` : label}
          </RowTitle>
        </WrappingColumn>
        <Stepper $fontScale={fontScale}>
          <InputBox
            label={label}
            isInvalid={Boolean(error)}
            textAlign="center"
            placeholder={field.isRequired ? undefined : '?'}
            selectTextOnFocus
            leading={
              <IconButton
                icon={Minus}
                label={t('form.decrease', {label})}
                onPress={() => onChange(stepNumberInput(field, input, -1))}
              />
            }
            trailing={
              <IconButton
                icon={Plus}
                label={t('form.increase', {label})}
                onPress={() => onChange(stepNumberInput(field, input, 1))}
              />
            }
            {...useNumberBinding(props)}
          />
        </Stepper>
      </Row>
      <FieldError message={error} />
      {hint && !error ? <CaptionText>{hint}</CaptionText> : null}
    </Column>
  );
}
