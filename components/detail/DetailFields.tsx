import type {ReactElement} from 'react';
import {CLUTCH_FIELD_NAMES} from '../../models/excavation';
import {getDetailValue, getFields} from '../../models/fields';
import type {ObservationContent} from '../../models/observation';
import {Column} from '../../stylesheets/layout';
import {useFieldText} from '../generic/use-field-text';
import {InlineField} from './InlineField';

/** The notes and every field of the record's type, except those in the legend of `ClutchChart`. */
export function DetailFields({
  observation: {type, details, notes},
}: {
  observation: ObservationContent;
}): ReactElement {
  const {formatFieldValue, getFieldLabel} = useFieldText();
  return (
    <Column $gap={8}>
      {getFields(type)
        .filter(field => !CLUTCH_FIELD_NAMES.some(name => name === field.name))
        .map(field => (
          <InlineField
            key={field.name}
            label={getFieldLabel(field.name)}
            value={formatFieldValue(field, getDetailValue(details, field))}
          />
        ))}
      {notes !== '' && (
        <InlineField label={getFieldLabel('notes')} value={notes} />
      )}
    </Column>
  );
}
