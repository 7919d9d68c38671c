import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createFieldText, type FieldText} from '../../translation/field-text';
import {useFormatters} from './use-formatters';

export function useFieldText(): FieldText {
  const {t} = useTranslation();
  const formatters = useFormatters();
  return useMemo(() => createFieldText(t, formatters), [formatters, t]);
}
