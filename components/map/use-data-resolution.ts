import {useEffect, useState} from 'react';
import type {MapCamera} from '../../models/map-camera';
import {getCoastlineResolutionM} from '../../models/map-pin';
import {findTileResolutionM} from '../../services/tile-cache-service';
import {useDependencies} from '../app-context';
import type {MapSource} from './use-map-source';

/** The map view does not report when a tile has loaded, so its cache is polled. */
const TILE_POLL_INTERVAL_MS = 400;

/** The resolution of the data that is shown at the view's centre. */
export function useDataResolutionM(
  {kind}: MapSource,
  camera: MapCamera,
): number {
  const {clock, tileStore} = useDependencies();
  const [tileResolutionM, setTileResolutionM] = useState<number | null>(null);

  useEffect(() => {
    if (kind !== 'tiles') {
      setTileResolutionM(null);
      return;
    }
    let isCurrent = true;
    const pollCache = async (): Promise<void> => {
      const resolutionM = await findTileResolutionM(tileStore, camera).catch(
        () => null,
      );
      if (isCurrent) {
        setTileResolutionM(resolutionM);
        cancelTimer = clock.startTimer(pollCache, TILE_POLL_INTERVAL_MS);
      }
    };
    let cancelTimer = clock.startTimer(pollCache, TILE_POLL_INTERVAL_MS / 4);
    return () => {
      isCurrent = false;
      cancelTimer();
    };
  }, [kind, camera, clock, tileStore]);

  return kind === 'platform'
    ? 0
    : (tileResolutionM ?? getCoastlineResolutionM(camera));
}
