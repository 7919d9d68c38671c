import {useTranslation} from 'react-i18next';
import type {SummaryOfType} from '../../models/observation-summary';
import {useFormatters} from '../generic/use-formatters';

/** Names a nest by its marker code, or else by its date. */
export function useNestNameFormatter(): (
  nest: SummaryOfType<'nest'>,
) => string {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  return ({details, observedAt}) => {
    const markerCode = details.markerCode?.trim();
    return markerCode
      ? t('nests.nameWithMarker', {markerCode})
      : t('nests.nameWithDate', {
          date: formatDate(details.laidOn ?? observedAt),
        });
  };
}
