import Earth from 'lucide-react-native/icons/earth';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {findSpeciesRegion, SPECIES_REGIONS} from '../../models/species-regions';
import {BodyText} from '../../stylesheets/typography';
import {useSettings} from '../app-context';
import {ListRow} from '../generic/ListRow';
import {ModalScreen} from '../generic/ModalScreen';

function HomeRegionModal({onClose}: {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const {homeRegion, language, updateSettings} = useSettings(state => state);
  const regionOptions = SPECIES_REGIONS.map(({id, regionCode}) => ({
    regionCode,
    name: t(`species.regions.${id}`),
  })).sort((first, second) => first.name.localeCompare(second.name, language));
  const title = t('settings.homeRegion.title');
  return (
    <ModalScreen title={title} onClose={onClose}>
      <BodyText>{t('settings.homeRegion.hint')}</BodyText>
      <View role="radiogroup" aria-label={title}>
        {[
          {regionCode: null, name: t('settings.homeRegion.none')},
          ...regionOptions,
        ].map(({regionCode, name}) => (
          <ListRow
            key={name}
            title={name}
            isSelected={regionCode === homeRegion}
            onPress={() => {
              updateSettings({homeRegion: regionCode});
              onClose();
            }}
          />
        ))}
      </View>
    </ModalScreen>
  );
}

export function HomeRegionRow(): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const region = findSpeciesRegion(useSettings(state => state.homeRegion));
  return (
    <>
      <ListRow
        icon={Earth}
        title={t('settings.homeRegion.title')}
        subtitle={
          region
            ? t(`species.regions.${region.id}`)
            : t('settings.homeRegion.hint')
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <HomeRegionModal onClose={() => setIsOpen(false)} />}
    </>
  );
}
