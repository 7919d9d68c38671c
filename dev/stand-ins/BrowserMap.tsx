import {type ReactElement, useEffect, useState} from 'react';
import styled from 'styled-components/native';
import {CoastlineMap} from '../../components/map/CoastlineMap';
import type {MapComponentProps} from '../../components/map/map-types';
import {listVisibleTiles, type VisibleTile} from '../../models/map-tiles';
import {CaptionText} from '../../stylesheets/typography';
import {loadTile} from './tile-store';

interface TileImageProps {
  tile: VisibleTile;
  tileUrl: string;
  isOffline: boolean;
}

const PositionedImage = styled.Image`
  position: absolute;
  pointer-events: none;
`;

const StandInLabel = styled(CaptionText)`
  position: absolute;
  bottom: 4px;
  left: 8px;
  pointer-events: none;
`;

function TileImage({
  tile: {key, left, top, size},
  tileUrl,
  isOffline,
}: TileImageProps): ReactElement | null {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    const uriPromise = loadTile(tileUrl, key, isOffline).then(
      file => file && URL.createObjectURL(file),
    );
    uriPromise.then(setUri);
    return () => {
      uriPromise.then(objectUrl => objectUrl && URL.revokeObjectURL(objectUrl));
    };
  }, [tileUrl, key, isOffline]);
  return uri ? (
    <PositionedImage
      testID="map-tile"
      source={{uri}}
      style={{left, top, width: size, height: size}}
    />
  ) : null;
}

/** The detailed map in a browser: the tiles of `tileUrl`, if any, over the bundled coastline. */
export function BrowserMap({
  tileUrl,
  isOffline,
  ...mapProps
}: MapComponentProps): ReactElement {
  const {camera, size} = mapProps;
  const tileZoom = Math.max(Math.round(camera.zoom), 2);
  const tilesByKey = new Map(
    listVisibleTiles(camera, size, tileZoom).map(tile => [tile.key, tile]),
  );
  return (
    <CoastlineMap {...mapProps}>
      {tileUrl === null ? (
        <StandInLabel>
          Apple or Google imagery shows only on a phone
        </StandInLabel>
      ) : (
        [...tilesByKey.values()].map(tile => (
          <TileImage
            key={tile.key}
            tile={tile}
            tileUrl={tileUrl}
            isOffline={isOffline}
          />
        ))
      )}
    </CoastlineMap>
  );
}
