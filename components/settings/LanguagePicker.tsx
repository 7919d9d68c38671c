import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LANGUAGES} from '../../models/language';
import {Column} from '../../stylesheets/layout';
import {SectionTitle} from '../../stylesheets/typography';
import {LANGUAGE_NAMES} from '../../translation';
import {useSettings} from '../app-context';
import {Chip} from '../generic/Chip';
import {ChipGrid} from '../generic/grids';

export function LanguagePicker(): ReactElement {
  const {t} = useTranslation();
  const selectedLanguage = useSettings(state => state.language);
  const updateSettings = useSettings(state => state.updateSettings);
  return (
    <Column $gap={8}>
      <SectionTitle>{t('settings.language')}</SectionTitle>
      <ChipGrid role="radiogroup" aria-label={t('settings.language')}>
        {LANGUAGES.map(language => (
          <Chip
            key={language}
            label={LANGUAGE_NAMES[language]}
            isSelected={language === selectedLanguage}
            onPress={() => updateSettings({language})}
          />
        ))}
      </ChipGrid>
    </Column>
  );
}
