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

export interface RuntimeContextValue {
  dependencies: AppDependencies;
  stores: AppStores;
}

export const RuntimeContext = createContext<RuntimeContextValue | null>(null);

function useRuntimeContext(): RuntimeContextValue {
  const context = useContext(RuntimeContext);
  if (!context) {
    throw new Error('RuntimeContext has no provider above this component');
  }
  return context;
}

export function useDependencies(): AppDependencies {
  return useRuntimeContext().dependencies;
}

/** For reading state in callbacks without subscribing to it. */
export function useStores(): AppStores {
  return useRuntimeContext().stores;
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
