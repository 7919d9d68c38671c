import {useTranslation} from 'react-i18next';
import type {FieldDescriptor} from '../../models/fields';
import type {FormError} from '../../models/form-fields';
import {useFieldText} from '../generic/use-field-text';
import {useNumberText} from './use-number-text';

/** Translates `error`. A number's errors need `field`, for its label and unit. */
export function useErrorMessage(
  error: FormError | undefined,
  field?: FieldDescriptor,
): string | undefined {
  const {t} = useTranslation();
  const {getFieldLabel} = useFieldText();
  const {unitLabel, formatExactNumber, formatQuantity} = useNumberText(field);
  switch (error?.code) {
    case undefined:
      return undefined;
    case 'out_of_range':
      return t('form.errors.out_of_range', {
        label: field && getFieldLabel(field.name),
        min: formatExactNumber(error.min),
        max: formatQuantity(error.max),
      });
    case 'other_unit':
      return t('form.errors.other_unit', {unit: unitLabel});
    case 'too_long':
    case 'too_many_photos':
      return t(`form.errors.${error.code}`, {max: error.max});
    case 'invalid_coordinates':
      return error.cause.code === 'empty'
        ? t('form.errors.location_required')
        : t(`form.coordinateErrors.${error.cause.code}`);
    default:
      return error && t(`form.errors.${error.code}`);
  }
}
