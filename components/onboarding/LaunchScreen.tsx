import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {ThemeProvider} from 'styled-components/native';
import {selectLanguage} from '../../models/language';
import type {LocaleProvider} from '../../services/dependencies';
import {FlexColumn, Page} from '../../stylesheets/layout';
import {createBrandTheme} from '../../stylesheets/themes';
import {createI18n} from '../../translation';
import {EmptyState} from '../generic/EmptyState';

interface LaunchFailureProps {
  localeProvider: LocaleProvider;
  onRetry(): void;
}

function LaunchFailure({
  localeProvider,
  onRetry,
}: LaunchFailureProps): ReactElement {
  const {t} = createI18n(selectLanguage(localeProvider.getLanguageCodes()));
  return (
    <FlexColumn $justify="center">
      <EmptyState
        icon={TriangleAlert}
        title={t('onboarding.launchFailure.title')}
        message={t('onboarding.launchFailure.message')}
        action={{label: t('common.retry'), onPress: onRetry}}
      />
    </FlexColumn>
  );
}

/** Continues the native launch screen until the stores, and so the settings, are loaded. */
export function LaunchScreen({
  hasFailed,
  ...failureProps
}: LaunchFailureProps & {hasFailed: boolean}): ReactElement {
  return (
    <ThemeProvider theme={createBrandTheme}>
      <Page>{hasFailed && <LaunchFailure {...failureProps} />}</Page>
    </ThemeProvider>
  );
}
