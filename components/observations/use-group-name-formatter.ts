import {useTranslation} from 'react-i18next';
import type {ObservationGroup} from '../../models/observation-groups';
import {useFormatters} from '../generic/use-formatters';
import {useObservationText} from './use-observation-text';

export function useGroupNameFormatter(): (group: ObservationGroup) => string {
  const {t} = useTranslation();
  const {formatMonthAndYear} = useFormatters();
  const {getSpeciesName} = useObservationText();
  return ({dimension, key}) => {
    switch (dimension) {
      case 'year':
        return key;
      case 'month':
        return formatMonthAndYear(key).replace(/[^’]/, initial =>
          initial.toUpperCase(),
        );
      case 'species':
        return getSpeciesName(key);
      case 'type':
        return t(`fields.types.${key}`);
    }
  };
}
