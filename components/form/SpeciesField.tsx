import Check from 'lucide-react-native/icons/check';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import {type ComponentProps, memo, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {parseValidDetails} from '../../models/form-validation';
import type {FormValues} from '../../models/form-values';
import type {SpeciesCode} from '../../models/species-codes';
import {BORDER_RADIUS} from '../../stylesheets/metrics';
import {CaptionText} from '../../stylesheets/typography';
import {Button} from '../generic/Button';
import {Icon} from '../generic/Icon';
import {LabeledField} from '../generic/LabeledField';
import {Touchable} from '../generic/Touchable';
import {IdentificationModal} from '../identification/IdentificationModal';
import {SpeciesIllustration} from '../species/SpeciesIllustration';
import {useFormActions} from './form-context';
import {TileGrid} from './TileGrid';
import {useStableSpeciesOrder} from './use-stable-species-order';

interface SpeciesFieldProps {
  speciesCode: SpeciesCode;
  regionCode: string | null;
}

type IdentificationSubject = Pick<
  ComponentProps<typeof IdentificationModal>,
  'subject' | 'initialTrack'
>;

const Tile = styled(Touchable)<{$isSelected: boolean}>`
  flex-grow: 1;
  align-items: center;
  gap: 2px;
  padding: ${({$isSelected}) => ($isSelected ? '5px 0px' : '6px 1px')};
  border-width: ${({$isSelected}) => ($isSelected ? 2 : 1)}px;
  border-color: ${({theme, $isSelected}) => theme.colors[$isSelected ? 'primary' : 'divider']};
  border-radius: ${BORDER_RADIUS}px;
  background-color: ${({theme, $isSelected}) => theme.colors[$isSelected ? 'surface' : 'background']};
`;

const CheckBadge = styled.View`
  position: absolute;
  top: 0px;
  right: 0px;
  padding: 2px;
  border-bottom-left-radius: ${BORDER_RADIUS}px;
  background-color: ${({theme}) => theme.colors.primary};
`;

function getIdentificationSubject(values: FormValues): IdentificationSubject {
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
      useState<IdentificationSubject | null>(null);
    const label = t('fields.labels.speciesCode');
    const selectSpecies = (speciesCode: SpeciesCode): void => {
      setIdentification(null);
      updateValues(values => ({...values, speciesCode}));
    };
    return (
      <LabeledField label={label}>
        <TileGrid role="radiogroup" aria-label={label} minTileWidth={76}>
          {[...speciesCodes, 'unknown' as const].map(speciesCode => {
            const isSelected = speciesCode === selectedCode;
            return (
              <Tile
                key={speciesCode}
                role="radio"
                aria-checked={isSelected}
                disabled={isSettling}
                $isSelected={isSelected}
                onPressIn={freezeOrder}
                onPress={() => selectSpecies(speciesCode)}>
                <SpeciesIllustration speciesCode={speciesCode} size={60} />
                <CaptionText
                  $align="center"
                  $color={isSelected ? 'primary' : 'text'}>
                  {t(`species.names.${speciesCode}`)}
                </CaptionText>
                {isSelected && (
                  <CheckBadge>
                    <Icon icon={Check} color="onPrimary" size={14} />
                  </CheckBadge>
                )}
              </Tile>
            );
          })}
        </TileGrid>
        <Button
          variant="text"
          icon={ScanSearch}
          label={t('identification.title')}
          onPress={() =>
            setIdentification(getIdentificationSubject(getValues()))
          }
        />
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
