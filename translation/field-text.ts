import type {TFunction} from 'i18next';
import type {DetailValue, FieldDescriptor} from '../models/fields';
import type {Formatters} from './formatters';

/** Stands for a value that is unknown or undefined. */
export const EMPTY_VALUE_TEXT = '—';

/** The user-facing text of the fields in `FIELDS_BY_TYPE`. */
export interface FieldText {
  getFieldLabel(fieldName: string): string;
  getFieldHint(fieldName: string): string | undefined;
  getOptionLabel(fieldName: string, option: string): string;
  formatFieldValue(field: FieldDescriptor, value: DetailValue): string;
  /** Formats to 1 decimal, such as `80.0 %`. */
  formatPercentage(value: number | null): string;
}

export function createFieldText(
  t: TFunction,
  {formatDate, formatNumber}: Formatters,
): FieldText {
  const hints: Partial<Record<string, string>> = t('fields.hints', {
    returnObjects: true,
  });

  function getOptionLabel(fieldName: string, option: string): string {
    return t(`fields.options.${fieldName}.${option}`, {defaultValue: option});
  }

  function formatFieldValue(
    field: FieldDescriptor,
    value: DetailValue,
  ): string {
    if (value === null) {
      return EMPTY_VALUE_TEXT;
    }
    switch (field.kind) {
      case 'choice':
      case 'multipleChoice':
        return (
          [value]
            .flat()
            .map(option => getOptionLabel(field.name, String(option)))
            .join(', ') || EMPTY_VALUE_TEXT
        );
      case 'decimal':
      case 'integer': {
        const count = Number(value);
        return field.unit
          ? `${formatNumber(count)}\u00A0${t(`fields.units.${field.unit}`, {count})}`
          : formatNumber(count);
      }
      case 'boolean':
        return value ? t('common.yes') : t('common.no');
      case 'date':
        return formatDate(String(value));
      case 'text':
        return String(value);
    }
  }

  return {
    getFieldLabel: fieldName =>
      t(`fields.labels.${fieldName}`, {defaultValue: fieldName}),
    getFieldHint: fieldName => hints[fieldName],
    getOptionLabel,
    formatFieldValue,
    formatPercentage: value =>
      value === null ? EMPTY_VALUE_TEXT : `${formatNumber(value, 1)}\u202F%`,
  };
}
