import type {ReactElement} from 'react';
import type {ChoiceField, MultipleChoiceField} from '../../models/fields';
import {toggleOption} from '../../models/form-fields';
import {Row} from '../../stylesheets/layout';
import {Chip} from '../generic/Chip';
import {LabeledField} from '../generic/LabeledField';
import {useFieldText} from '../generic/use-field-text';
import type {InputProps} from './input-props';

export function ChoiceInput({
  field,
  input,
  onChange,
  ...labelProps
}: InputProps<ChoiceField | MultipleChoiceField>): ReactElement {
  const {getOptionLabel} = useFieldText();
  const isSingleChoice = field.kind === 'choice';
  return (
    <LabeledField {...labelProps}>
      <Row
        role={isSingleChoice ? 'radiogroup' : 'group'}
        aria-label={labelProps.label}
        $gap={8}
        $wrap>
        {field.options.map(option => (
          <Chip
            key={option}
            role={isSingleChoice ? 'radio' : 'checkbox'}
            label={getOptionLabel(field.name, option)}
            isSelected={[input].flat().includes(option)}
            onPress={() => onChange(toggleOption(field, input, option))}
          />
        ))}
      </Row>
    </LabeledField>
  );
}
