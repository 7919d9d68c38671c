import {createContext, useContext} from 'react';
import {useStore} from 'zustand';
import type {
  AppStores,
  ObservationsState,
  SessionState,
  SettingsState,
  SyncStatusState,
} from '../stores/store-types';
import type {AppDependencies} from './app-dependencies';

export interface AppContextValue {
  dependencies: AppDependencies;
  stores: AppStores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const context = useContext(AppContext);
  if (!context) {
    throw new Error('AppContext has no provider above this component');
  }
  return context;
}

export function useDependencies(): AppDependencies {
  return useAppContext().dependencies;
}

/** For reading state in callbacks without subscribing to it. */
export function useStores(): AppStores {
  return useAppContext().stores;
}

export function useSettings<Slice>(
  selector: (state: SettingsState) => Slice,
): Slice {
  return useStore(useStores().settings, selector);
}

export function useSession<Slice>(
  selector: (state: SessionState) => Slice,
): Slice {
  return useStore(useStores().session, selector);
}

export function useObservations<Slice>(
  selector: (state: ObservationsState) => Slice,
): Slice {
  return useStore(useStores().observations, selector);
}

export function useSyncStatus<Slice>(
  selector: (state: SyncStatusState) => Slice,
): Slice {
  return useStore(useStores().sync, selector);
}
