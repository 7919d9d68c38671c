import {type ReactElement, useEffect, useState} from 'react';
import {type Metrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {AppNavigator} from './components';
import {
  RuntimeContext,
  type RuntimeContextValue,
} from './components/app-context';
import type {AppDependencies} from './components/app-dependencies';
import {AppearanceProvider} from './components/generic/AppearanceProvider';
import {ToastProvider} from './components/generic/Toast';
import {TranslationProvider} from './components/generic/TranslationProvider';
import {LaunchScreen} from './components/onboarding/LaunchScreen';
import {useForegroundSync} from './components/sync/use-foreground-sync';
import {createAppStores} from './stores/create-app-stores';

interface AppProps {
  dependencies: AppDependencies;
  /** Lets the first render proceed before the safe area is measured. */
  initialMetrics?: Metrics | null;
}

export default function App({
  dependencies,
  initialMetrics,
}: AppProps): ReactElement {
  const [context, setContext] = useState<RuntimeContextValue>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) {
      return;
    }
    const storesPromise = createAppStores(dependencies).then(
      stores => {
        setContext({dependencies, stores});
        return stores;
      },
      () => setHasFailed(true),
    );
    return () => {
      storesPromise.then(stores => stores?.dispose());
    };
  }, [dependencies, hasFailed]);

  useForegroundSync(context?.stores.sync);

  return (
    <SafeAreaProvider initialMetrics={initialMetrics}>
      {context ? (
        <RuntimeContext value={context}>
          <TranslationProvider>
            <AppearanceProvider>
              <ToastProvider>
                <AppNavigator />
              </ToastProvider>
            </AppearanceProvider>
          </TranslationProvider>
        </RuntimeContext>
      ) : (
        <LaunchScreen
          localeProvider={dependencies.localeProvider}
          hasFailed={hasFailed}
          onRetry={() => setHasFailed(false)}
        />
      )}
    </SafeAreaProvider>
  );
}
