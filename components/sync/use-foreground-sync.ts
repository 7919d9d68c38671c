import {useEffect} from 'react';
import {AppState} from 'react-native';
import type {AppStores} from '../../stores/store-types';

/** Syncs each time the app returns to the foreground. */
export function useForegroundSync(
  syncStore: AppStores['sync'] | undefined,
): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        syncStore?.getState().resumeSync();
      }
    });
    return () => subscription.remove();
  }, [syncStore]);
}
