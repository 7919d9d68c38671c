import type {DetailValue, FieldDescriptor} from '../../models/fields';
import type {LabeledFieldProps} from '../generic/LabeledField';

/** The props of the input for one kind of field descriptor. */
export interface InputProps<
  Field extends FieldDescriptor,
> extends LabeledFieldProps {
  field: Field;
  input: DetailValue;
  onChange(input: DetailValue): void;
}
