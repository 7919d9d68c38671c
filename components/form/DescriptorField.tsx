import isEqual from 'fast-deep-equal';
import {memo, type ReactElement} from 'react';
import type {CalendarDate} from '../../models/calendar-date';
import type {DetailValue, FieldDescriptor} from '../../models/fields';
import {setFieldInput} from '../../models/form-edits';
import type {FormError} from '../../models/form-fields';
import {Checkbox} from '../generic/Checkbox';
import {useFieldText} from '../generic/use-field-text';
import {ChoiceInput} from './ChoiceInput';
import {DateInput} from './DateInput';
import {ErrorFixes} from './ErrorFixes';
import {FieldContainer} from './FieldContainer';
import {useFormActions} from './form-context';
import {FreeTextInput} from './FreeTextInput';
import {CountInput, DecimalInput} from './number-inputs';
import {useErrorMessage} from './use-error-message';

interface DescriptorFieldProps {
  field: FieldDescriptor;
  input: DetailValue;
  observedOn: CalendarDate;
  error: FormError | undefined;
}

function DescriptorInput({
  field,
  input,
  observedOn,
  error,
}: DescriptorFieldProps): ReactElement {
  const {getFieldLabel, getFieldHint} = useFieldText();
  const {updateValues} = useFormActions();
  const props = {
    input,
    label: getFieldLabel(field.name),
    hint: getFieldHint(field.name),
    error: useErrorMessage(error, field),
    onChange: (newInput: DetailValue): void =>
      updateValues(values => setFieldInput(values, field, newInput)),
  };
  switch (field.kind) {
    case 'choice':
    case 'multipleChoice':
      return <ChoiceInput field={field} {...props} />;
    case 'decimal':
      return <DecimalInput field={field} {...props} />;
    case 'integer':
      return <CountInput field={field} {...props} />;
    case 'text':
      return <FreeTextInput field={field} {...props} />;
    case 'date':
      return <DateInput field={field} maximumDate={observedOn} {...props} />;
    case 'boolean':
      return (
        <Checkbox
          label={props.label}
          isChecked={input === true}
          onChange={props.onChange}
        />
      );
  }
}

/** The input, error and offered fixes of any field descriptor. */
export const DescriptorField = memo(
  (props: DescriptorFieldProps): ReactElement => (
    <FieldContainer fieldName={props.field.name}>
      <DescriptorInput {...props} />
      {props.error && <ErrorFixes error={props.error} field={props.field} />}
    </FieldContainer>
  ),
  isEqual,
);
