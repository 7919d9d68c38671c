import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {LANGUAGES} from '../../models/language';
import {Row} from '../../stylesheets/layout';
import {LANGUAGE_NAMES} from '../../translation';
import {useSettings} from '../app-context';
import {Chip} from '../generic/Chip';
import {LabeledField} from '../generic/LabeledField';

const HalfWidthCell = styled.View`
  flex-grow: 1;
  flex-basis: 40%;
`;

export function LanguagePicker(): ReactElement {
  const {t} = useTranslation();
  const selectedLanguage = useSettings(state => state.language);
  const updateSettings = useSettings(state => state.updateSettings);
  return (
    <LabeledField label={t('settings.language')}>
      <Row role="radiogroup" aria-label={t('settings.language')} $gap={8} $wrap>
        {LANGUAGES.map(language => (
          <HalfWidthCell key={language}>
            <Chip
              label={LANGUAGE_NAMES[language]}
              isSelected={language === selectedLanguage}
              onPress={() => updateSettings({language})}
            />
          </HalfWidthCell>
        ))}
      </Row>
    </LabeledField>
  );
}
