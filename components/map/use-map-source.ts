import {useEffect, useState} from 'react';
import {Platform} from 'react-native';
import {useTheme} from 'styled-components/native';
import {pruneTileCache} from '../../services/tile-cache-service';
import {useDependencies, useSyncStatus} from '../app-context';

/** The vendor of the map SDK, which also runs under custom tiles. */
export const SDK_VENDOR_NAME = Platform.OS === 'ios' ? 'Apple' : 'Google';

export interface MapSource {
  kind: 'coastline' | 'tiles' | 'platform';
  /** Who serves the detailed map; null when it cannot be offered. */
  providerName: string | null;
  isDetailRequested: boolean;
  setIsDetailRequested(isRequested: boolean): void;
}

function getProviderName(tileUrl: string | null): string {
  if (tileUrl === null) {
    return SDK_VENDOR_NAME;
  }
  return tileUrl.replace(/^\w+:\/\/(?:[^/]*@)?|[:/?].*$/g, '');
}

/** Decides which map is shown. A request for the detailed map lasts until the map closes. */
export function useMapSource(): MapSource {
  const {config, tileStore} = useDependencies();
  const theme = useTheme();
  const isOnline = useSyncStatus(state => state.isOnline);
  const [isRequested, setIsDetailRequested] = useState(false);
  // Third-party imagery cannot be drawn red on black.
  const isOffered = config.isMapViewAvailable && theme.name !== 'night';
  const isDetailRequested = isOffered && isRequested;

  let kind: MapSource['kind'] = 'coastline';
  if (isDetailRequested && config.mapTileUrl !== null) {
    kind = 'tiles';
  } else if (isDetailRequested && isOnline) {
    kind = 'platform';
  }

  useEffect(() => {
    if (kind !== 'tiles') {
      return;
    }
    const pruneCache = (): void => {
      // A failure is harmless: pruning runs again whenever the tiles are shown or hidden.
      pruneTileCache(tileStore).catch(() => {});
    };
    pruneCache();
    return pruneCache;
  }, [kind, tileStore]);

  return {
    kind,
    providerName: isOffered ? getProviderName(config.mapTileUrl) : null,
    isDetailRequested,
    setIsDetailRequested,
  };
}
