import ScanSearch from 'lucide-react-native/icons/scan-search';
import {type ComponentProps, memo, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {parseValidDetails} from '../../models/form-validation';
import type {FormValues} from '../../models/form-values';
import type {SpeciesCode} from '../../models/species-codes';
import {BodyText, CaptionText} from '../../stylesheets/typography';
import {TileGrid} from '../generic/grids';
import {Icon} from '../generic/Icon';
import {IllustratedOption} from '../generic/IllustratedOption';
import {LabeledField} from '../generic/LabeledField';
import {Touchable} from '../generic/Touchable';
import {IdentificationModal} from '../identification/IdentificationModal';
import {SpeciesIllustration} from '../species/SpeciesIllustration';
import {useFormActions} from './form-context';
import {useStableSpeciesOrder} from './use-stable-species-order';

interface SpeciesFieldProps {
  speciesCode: SpeciesCode;
  regionCode: string | null;
}

type IdentificationRequest = Pick<
  ComponentProps<typeof IdentificationModal>,
  'subject' | 'initialTrack'
>;

// The touch target extends into the gaps above and below the label's row. Yoga
// would centre it without its margins.
const HelpButton = styled(Touchable)`
  align-self: flex-end;
  flex-direction: row;
  align-items: center;
  gap: 6px;
  max-width: 100%;
  margin: -20px 0px -6px;
  padding: 20px 0px 6px;
`;

function createIdentificationRequest(
  values: FormValues,
): IdentificationRequest {
  const {widthCm, pattern} = parseValidDetails(values);
  return {
    subject:
      values.type === 'track' || values.type === 'nest' ? 'track' : 'turtle',
    initialTrack: {
      widthCm: typeof widthCm === 'number' ? widthCm : null,
      pattern:
        pattern === 'symmetric' || pattern === 'asymmetric' ? pattern : null,
    },
  };
}

export const SpeciesField = memo(
  ({
    speciesCode: selectedCode,
    regionCode,
  }: SpeciesFieldProps): ReactElement => {
    const {t} = useTranslation();
    const {getValues, updateValues} = useFormActions();
    const {speciesCodes, isSettling, freezeOrder} = useStableSpeciesOrder(
      regionCode,
      selectedCode !== 'unknown',
    );
    const [identification, setIdentification] =
      useState<IdentificationRequest | null>(null);
    const label = t('fields.labels.speciesCode');
    const selectSpecies = (speciesCode: SpeciesCode): void => {
      setIdentification(null);
      updateValues(values => ({...values, speciesCode}));
    };
    return (
      <LabeledField
        label={label}
        labelAccessory={
          <HelpButton
            onPress={() =>
              setIdentification(createIdentificationRequest(getValues()))
            }>
            <Icon icon={ScanSearch} size={18} />
            <BodyText $color="primary">{t('identification.title')}</BodyText>
          </HelpButton>
        }>
        <TileGrid role="radiogroup" aria-label={label} minTileWidth={76}>
          {[...speciesCodes, 'unknown' as const].map(speciesCode => (
            <IllustratedOption
              key={speciesCode}
              isSelected={speciesCode === selectedCode}
              disabled={isSettling}
              onPressIn={freezeOrder}
              onPress={() => selectSpecies(speciesCode)}>
              <SpeciesIllustration speciesCode={speciesCode} size={60} />
              <CaptionText $align="center" $color="text">
                {t(`species.names.${speciesCode}`)}
              </CaptionText>
            </IllustratedOption>
          ))}
        </TileGrid>

        {identification && (
          <IdentificationModal
            {...identification}
            regionCode={regionCode}
            onSelect={selectSpecies}
            onClose={() => setIdentification(null)}
          />
        )}
      </LabeledField>
    );
  },
);
