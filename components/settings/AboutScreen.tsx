import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Column} from '../../stylesheets/layout';
import {BodyText, SectionTitle} from '../../stylesheets/typography';
import {Screen} from '../generic/Screen';

const CREDITS = ['map', 'species', 'font', 'icons', 'translations'] as const;

export function AboutScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('settings.about.title')}>
      <BodyText>{t('settings.about.description')}</BodyText>
      {CREDITS.map(credit => (
        <Column key={credit} $gap={4}>
          <SectionTitle>
            {t(`settings.about.credits.${credit}.title`)}
          </SectionTitle>
          <BodyText>{t(`settings.about.credits.${credit}.text`)}</BodyText>
        </Column>
      ))}
    </Screen>
  );
}
