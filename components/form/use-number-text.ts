import {useTranslation} from 'react-i18next';
import type {FieldDescriptor} from '../../models/fields';
import {useFormatters} from '../generic/use-formatters';

interface NumberText {
  /** The field's unit in the plural; empty if it has none. */
  unitLabel: string;
  /** Neither rounds nor groups digits, so that the text can be edited and parsed. */
  formatExactNumber(value: number): string;
  formatQuantity(value: number): string;
}

export function useNumberText(field?: FieldDescriptor): NumberText {
  const {t} = useTranslation();
  const decimalSeparator = useFormatters().formatNumber(0.5).charAt(1);
  const unit = field && 'unit' in field ? field.unit : undefined;
  const formatExactNumber = (value: number): string =>
    String(value).replace('.', decimalSeparator);
  const formatUnit = (count: number): string =>
    unit ? t(`fields.units.${unit}`, {count}) : '';
  return {
    unitLabel: formatUnit(2),
    formatExactNumber,
    formatQuantity: value =>
      `${formatExactNumber(value)} ${formatUnit(value)}`.trim(),
  };
}
