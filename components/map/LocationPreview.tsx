import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import type {MeasuredLocation} from '../../models/location';
import {frameLocation} from '../../models/map-pin';
import {BORDER_RADIUS} from '../../stylesheets/metrics';
import {CoastlineDrawing} from './CoastlineDrawing';
import {MapFrame} from './MapFrame';
import {MapLegend} from './MapLegend';
import {PinMarker} from './MapMarkers';
import {useCoordinateFormatter} from './use-coordinate-formatter';

/** About 150 m per dp: the pin shows the stretch of coast, not the spot on the beach. */
const PREVIEW_ZOOM = 10;

const Container = styled.View`
  height: 180px;
  overflow: hidden;
  border-width: 1px;
  border-color: ${({theme}) => theme.colors.divider};
  border-radius: ${BORDER_RADIUS}px;
  pointer-events: none;
`;

/** A static coastline map with the pin and its accuracy circle. */
export function LocationPreview({
  location,
}: {
  location: MeasuredLocation;
}): ReactElement {
  const {t} = useTranslation();
  const formatCoordinates = useCoordinateFormatter();
  const coordinates = formatCoordinates(location.coordinates, 2);
  return (
    <Container
      accessible
      role="img"
      aria-label={t('map.preview', {coordinates})}>
      <MapFrame>
        {size => {
          const camera = frameLocation(location, size, PREVIEW_ZOOM);
          return (
            <>
              <CoastlineDrawing
                {...camera.center}
                {...size}
                zoom={camera.zoom}
              />
              <PinMarker camera={camera} size={size} location={location} />
              <MapLegend camera={camera} credit={t('map.coastlineCredit')} />
            </>
          );
        }}
      </MapFrame>
    </Container>
  );
}
