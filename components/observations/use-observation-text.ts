import {useTranslation} from 'react-i18next';
import {
  computeClutchSize,
  computeExcavationSuccess,
} from '../../models/excavation';
import {
  type Details,
  getDetailValue,
  getFields,
  type ObservationType,
} from '../../models/fields';
import type {ObservationSummary} from '../../models/observation-summary';
import type {SpeciesCode} from '../../models/species-codes';
import {useFieldText} from '../generic/use-field-text';
import {useFormatters} from '../generic/use-formatters';

interface ObservationText {
  getSpeciesName(speciesCode: SpeciesCode): string;
  /** The label and formatted value of one field. `value` is null if the field is empty. */
  describeDetail<Type extends ObservationType>(
    observation: ObservationSummary & {type: Type},
    fieldName: keyof Details<Type> & string,
  ): {label: string; value: string | null};
  /** The value that best distinguishes a record from others of its type. */
  formatKeyFigure(observation: ObservationSummary): string | null;
  /** The type and its main qualifier, such as `Track · False crawl`. */
  formatTypeSummary(observation: ObservationSummary): string;
}

export function useObservationText(): ObservationText {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const {formatFieldValue, formatPercentage, getFieldLabel} = useFieldText();

  function formatDetail(
    {type, details}: ObservationSummary,
    fieldName: string,
  ): string | null {
    const field = getFields(type).find(({name}) => name === fieldName);
    const value = field ? getDetailValue(details, field) : null;
    return field && value !== null ? formatFieldValue(field, value) : null;
  }

  function formatKeyFigure(observation: ObservationSummary): string | null {
    switch (observation.type) {
      case 'live':
        return formatDetail(observation, 'ccl_cm');
      case 'track':
        return formatDetail(observation, 'widthCm');
      case 'nest':
        return formatDetail(observation, 'markerCode');
      case 'excavation':
        return formatPercentage(
          computeExcavationSuccess(observation.details).hatchingSuccessPct,
        );
      case 'emergence': {
        const {countToSea} = observation.details;
        return countToSea === null
          ? null
          : t('observations.countToSea', {
              formattedCount: formatNumber(countToSea),
            });
      }
      case 'predator':
        return null;
    }
  }

  function formatQualifier(observation: ObservationSummary): string | null {
    switch (observation.type) {
      case 'live':
        return formatDetail(observation, 'behaviour');
      case 'track':
        return observation.details.outcome === 'unknown'
          ? null
          : formatDetail(observation, 'outcome');
      case 'nest':
        return formatDetail(observation, 'status');
      case 'excavation':
        return t('observations.eggCount', {
          count: computeClutchSize(observation.details),
        });
      case 'emergence':
        return null;
      case 'predator':
        return formatDetail(observation, 'predator');
    }
  }

  return {
    getSpeciesName: speciesCode =>
      speciesCode === 'unknown'
        ? t('observations.unknownSpecies')
        : t(`species.names.${speciesCode}`),
    describeDetail: (observation, fieldName) => ({
      label: getFieldLabel(fieldName),
      value: formatDetail(observation, fieldName),
    }),
    formatKeyFigure,
    formatTypeSummary: observation =>
      [t(`fields.types.${observation.type}`), formatQualifier(observation)]
        .filter(Boolean)
        .join('\u00A0· '),
  };
}
