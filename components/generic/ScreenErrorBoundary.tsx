import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement, ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';

function ScreenFailure({resetErrorBoundary}: FallbackProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title={t('common.screenFailure.title')}
        message={t('common.screenFailure.message')}
        action={{label: t('common.retry'), onPress: resetErrorBoundary}}
      />
    </Screen>
  );
}

/** Confines a render error to one screen: navigation and sync keep running. */
export function ScreenErrorBoundary({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={ScreenFailure}>{children}</ErrorBoundary>
  );
}
