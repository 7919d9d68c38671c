import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';
import type {Coordinates, MeasuredLocation} from '../../models/location';
import {
  computePinLocation,
  frameHomeRegion,
  frameLocation,
  LOCALITY_ZOOM,
} from '../../models/map-pin';
import {bottomDivider, Column} from '../../stylesheets/layout';
import {PAGE_PADDING} from '../../stylesheets/metrics';
import {CaptionText, PageTitle, RowTitle} from '../../stylesheets/typography';
import {useSettings} from '../app-context';
import {Button} from '../generic/Button';
import {ModalScreen} from '../generic/ModalScreen';
import {StatusLabel} from '../generic/StatusLabel';
import {InteractiveMap} from './InteractiveMap';
import {MapFrame} from './MapFrame';
import {PinMarker} from './MapMarkers';
import {useCoordinateFormatter} from './use-coordinate-formatter';
import {useDataResolutionM} from './use-data-resolution';
import {useDistanceFormatter} from './use-distance-formatter';
import {useMapSource} from './use-map-source';

/** A tap on a map that is too coarse for a pin also zooms in, by this many levels. */
const TAP_ZOOM_DELTA = 3;

interface LocationPickerModalProps {
  initialLocation: MeasuredLocation | null;
  onConfirm(location: MeasuredLocation): void;
  onClose(): void;
}

const Heading = styled.View`
  padding: 8px ${PAGE_PADDING}px;
  ${bottomDivider}
`;

/** Picks a position by moving the map under a fixed pin. Open while mounted. */
export function LocationPickerModal({
  initialLocation,
  onConfirm,
  onClose,
}: LocationPickerModalProps): ReactElement {
  const {t} = useTranslation();
  const formatCoordinates = useCoordinateFormatter();
  const formatDistance = useDistanceFormatter();
  const homeRegion = useSettings(state => state.homeRegion);
  const {width} = useWindowDimensions();
  const [camera, setCamera] = useState(() =>
    initialLocation
      ? frameLocation(initialLocation, {width, height: width}, LOCALITY_ZOOM)
      : frameHomeRegion(homeRegion, {width, height: width}),
  );
  const [knownLocations, setKnownLocations] = useState(
    initialLocation ? [initialLocation] : [],
  );
  const source = useMapSource();
  const dataResolutionM = useDataResolutionM(source, camera);
  const location = computePinLocation(camera, dataResolutionM, knownLocations);

  function movePin(center: Coordinates): void {
    setCamera({center, zoom: camera.zoom + (location ? 0 : TAP_ZOOM_DELTA)});
  }

  function describeAccuracy({accuracyM}: MeasuredLocation): string {
    return accuracyM === null
      ? t('map.picker.unknownAccuracy')
      : t('map.picker.accuracy', {distance: formatDistance(accuracyM)});
  }

  const footer = (
    <>
      <Column>
        <RowTitle>
          {formatCoordinates(location?.coordinates ?? camera.center, 4)}
        </RowTitle>
        {location ? (
          <StatusLabel
            icon={CircleDashed}
            color="textMuted"
            label={describeAccuracy(location)}
          />
        ) : (
          <StatusLabel
            icon={ZoomIn}
            color="warning"
            label={t('map.picker.zoomRequired')}
          />
        )}
      </Column>
      <Button
        label={t('map.picker.confirm')}
        isDisabled={!location}
        onPress={() => location && onConfirm(location)}
      />
    </>
  );

  return (
    <ModalScreen
      title={t('map.picker.title')}
      isScrollable={false}
      footer={footer}
      onClose={onClose}>
      <Heading>
        <PageTitle maxFontSizeMultiplier={1.2}>
          {t('map.picker.title')}
        </PageTitle>
        <CaptionText maxFontSizeMultiplier={1.4}>
          {t('map.picker.hint')}
        </CaptionText>
      </Heading>
      <MapFrame>
        {size => (
          <InteractiveMap
            source={source}
            camera={camera}
            size={size}
            onCameraChange={setCamera}
            onPress={movePin}
            onLocate={fix => setKnownLocations([fix, ...knownLocations])}>
            <PinMarker
              camera={camera}
              size={size}
              location={{
                coordinates: camera.center,
                accuracyM: location?.accuracyM ?? null,
              }}
            />
          </InteractiveMap>
        )}
      </MapFrame>
    </ModalScreen>
  );
}
