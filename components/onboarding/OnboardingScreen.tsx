import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Column} from '../../stylesheets/layout';
import {BodyText, PageTitle} from '../../stylesheets/typography';
import {useSettings} from '../app-context';
import {Button} from '../generic/Button';
import {Notice} from '../generic/Notice';
import type {ScreenProps} from '../navigation-types';
import {HomeRegionRow} from '../settings/HomeRegionRow';
import {LanguagePicker} from '../settings/LanguagePicker';
import {BrandScreen} from './BrandScreen';
import {PulsingLogo} from './PulsingLogo';

export function OnboardingScreen({
  navigation,
}: ScreenProps<'Onboarding'>): ReactElement {
  const {t} = useTranslation();
  const updateSettings = useSettings(state => state.updateSettings);
  return (
    <BrandScreen
      startAction={null}
      footer={
        <Button
          label={t('onboarding.start')}
          onPress={() => updateSettings({hasCompletedOnboarding: true})}
        />
      }>
      <Column $gap={4}>
        <PulsingLogo size={150} />
        <PageTitle $align="center">{t('onboarding.title')}</PageTitle>
        <BodyText $align="center">{t('onboarding.tagline')}</BodyText>
      </Column>
      <Column $gap={8}>
        <LanguagePicker />
        <HomeRegionRow />
      </Column>
      <Column>
        <Notice
          icon={ShieldCheck}
          title={t('onboarding.privacyTitle')}
          message={t('onboarding.privacySummary')}
        />
        <Button
          variant="text"
          label={t('onboarding.privacyLink')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Column>
    </BrandScreen>
  );
}
