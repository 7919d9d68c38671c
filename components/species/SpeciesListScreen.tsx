import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SPECIES_BY_CODE} from '../../models/species';
import type {KnownSpeciesCode} from '../../models/species-codes';
import {CaptionText} from '../../stylesheets/typography';
import {Screen} from '../generic/Screen';
import {
  IdentificationModal,
  type IdentificationSubject,
} from '../identification/IdentificationModal';
import {IdentificationPrompt} from '../identification/IdentificationPrompt';
import {ConservationBadge} from './ConservationBadge';
import {SpeciesRows} from './SpeciesRows';
import {useOrderedSpeciesCodes} from './use-ordered-species-codes';
import {useSpeciesRegion} from './use-species-region';

function renderDetails(speciesCode: KnownSpeciesCode): ReactElement {
  return (
    <>
      <CaptionText $font="italic">
        {SPECIES_BY_CODE[speciesCode].scientificName}
      </CaptionText>
      <ConservationBadge speciesCode={speciesCode} />
    </>
  );
}

export function SpeciesListScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const region = useSpeciesRegion(null);
  const speciesCodes = useOrderedSpeciesCodes(null);
  const [subject, setSubject] = useState<IdentificationSubject | null>(null);

  function openProfile(speciesCode: KnownSpeciesCode): void {
    setSubject(null);
    navigation.navigate('SpeciesProfile', {speciesCode});
  }

  return (
    <>
      <Screen title={t('common.species')}>
        <IdentificationPrompt onStart={setSubject} />
        <View>
          <CaptionText>
            {region
              ? t('species.list.regionalOrder', {
                  region: t(`species.regions.${region.id}`),
                })
              : t('species.list.alphabeticalOrder')}
          </CaptionText>
          <SpeciesRows
            speciesCodes={speciesCodes}
            region={region}
            renderDetails={renderDetails}
            onSelect={openProfile}
          />
        </View>
      </Screen>
      {subject && (
        <IdentificationModal
          subject={subject}
          regionCode={null}
          onSelect={openProfile}
          onClose={() => setSubject(null)}
        />
      )}
    </>
  );
}
