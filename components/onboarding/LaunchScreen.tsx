import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ThemeProvider} from 'styled-components/native';
import {selectLanguage} from '../../models/language';
import type {LocaleProvider} from '../../services/dependencies';
import {Page} from '../../stylesheets/layout';
import {PAGE_PADDING} from '../../stylesheets/metrics';
import {THEMES} from '../../stylesheets/themes';
import {createI18n} from '../../translation';
import {EmptyState} from '../generic/EmptyState';

interface LaunchFailureProps {
  localeProvider: LocaleProvider;
  onRetry(): void;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: PAGE_PADDING,
  },
});

function LaunchFailure({
  localeProvider,
  onRetry,
}: LaunchFailureProps): ReactElement {
  const {top, bottom} = useSafeAreaInsets();
  const {t} = createI18n(selectLanguage(localeProvider.getLanguageCodes()));
  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        {paddingTop: top, paddingBottom: bottom},
      ]}>
      <EmptyState
        icon={TriangleAlert}
        title={t('onboarding.launchFailure.title')}
        message={t('onboarding.launchFailure.message')}
        action={{label: t('common.retry'), onPress: onRetry}}
      />
    </ScrollView>
  );
}

/**
 * Continues the native launch screen until the stores are loaded. Until then,
 * night mode may be on, so both are black.
 */
export function LaunchScreen({
  hasFailed,
  ...failureProps
}: LaunchFailureProps & {hasFailed: boolean}): ReactElement {
  return (
    <ThemeProvider theme={THEMES.night}>
      <Page>{hasFailed && <LaunchFailure {...failureProps} />}</Page>
    </ThemeProvider>
  );
}
