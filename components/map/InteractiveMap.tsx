import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled, {ThemeProvider, useTheme} from 'styled-components/native';
import {clampZoom, MAX_ZOOM, MIN_ZOOM} from '../../models/map-camera';
import {frameLocation, LOCALITY_ZOOM} from '../../models/map-pin';
import type {GpsLocation} from '../../services/location-service';
import {FlexColumn, Panel} from '../../stylesheets/layout';
import {createFixedBarTheme} from '../../stylesheets/themes';
import {useDependencies, useSyncStatus} from '../app-context';
import {Dialog} from '../generic/Dialog';
import {StatusLabel} from '../generic/StatusLabel';
import {CoastlineMap} from './CoastlineMap';
import {DetailedMapButton} from './DetailedMapButton';
import type {BaseMapProps} from './map-types';
import {MapButton, MapControls} from './MapControls';
import {MapLegend} from './MapLegend';
import {UserMarker} from './MapMarkers';
import type {MapSource} from './use-map-source';
import {useUserLocation} from './use-user-location';

interface InteractiveMapProps extends BaseMapProps {
  source: MapSource;
  /** A `MapButton` to show with the standard ones. */
  extraControl?: ReactNode;
  /** Suspends the GPS while another screen covers the map. */
  isPaused?: boolean;
  /** Called when "My location" centres the map on a fix. */
  onLocate?(location: GpsLocation): void;
  /** The markers. */
  children: ReactNode;
}

const OfflineBanner = styled(Panel)`
  position: absolute;
  top: 44px;
  left: 8px;
  right: 64px;
  padding: 6px 8px;
  pointer-events: none;
`;

/** The selected base map with its markers, legend and controls. */
export function InteractiveMap({
  source,
  extraControl,
  isPaused = false,
  onLocate,
  children,
  camera,
  size,
  onCameraChange,
  onPress,
}: InteractiveMapProps): ReactElement {
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const {MapComponent, config} = useDependencies();
  const isOnline = useSyncStatus(state => state.isOnline);
  const [gpsState, setGpsState] = useState<'off' | 'locating' | 'tracking'>(
    'off',
  );

  function centerOnUser(location: GpsLocation): void {
    setGpsState('tracking');
    onCameraChange(
      frameLocation(location, size, Math.max(camera.zoom, LOCALITY_ZOOM)),
    );
    onLocate?.(location);
  }

  function changeZoom(delta: number): void {
    onCameraChange({...camera, zoom: clampZoom(camera.zoom + delta)});
  }

  const user = useUserLocation(gpsState !== 'off' && !isPaused, location => {
    if (gpsState === 'locating') {
      centerOnUser(location);
    }
  });
  const stopGps = (): void => setGpsState('off');
  // A late fix must not move a map, or a pin, that the user has since moved.
  const cancelCentering = (): void =>
    setGpsState(state => (state === 'locating' ? 'tracking' : state));
  const mapProps = {camera, size, onCameraChange, onPress};
  const markers = (
    <>
      {user.location && (
        <UserMarker camera={camera} size={size} location={user.location} />
      )}
      {children}
    </>
  );
  const credit = {
    coastline: t('map.coastlineCredit'),
    tiles: t('map.tileCredit', {provider: source.providerName}),
    platform: null,
  }[source.kind];

  return (
    <>
      <FlexColumn onTouchStart={cancelCentering}>
        {source.kind === 'coastline' ? (
          <CoastlineMap {...mapProps}>{markers}</CoastlineMap>
        ) : (
          <>
            <MapComponent
              {...mapProps}
              tileUrl={config.mapTileUrl}
              isOffline={!isOnline}
              isDark={isDark}
            />
            {markers}
          </>
        )}
      </FlexColumn>
      <MapLegend camera={camera} credit={credit} />
      {source.isDetailRequested && !isOnline && (
        <ThemeProvider theme={createFixedBarTheme}>
          <OfflineBanner role="status">
            <StatusLabel
              icon={WifiOff}
              color="text"
              label={t(
                `map.detailedMap.${source.kind === 'tiles' ? 'cachedOnly' : 'offline'}`,
              )}
            />
          </OfflineBanner>
        </ThemeProvider>
      )}
      <MapControls>
        <MapButton
          icon={Minus}
          label={t('map.zoomOut')}
          isDisabled={camera.zoom <= MIN_ZOOM}
          onPress={() => changeZoom(-1)}
        />
        <MapButton
          icon={Plus}
          label={t('map.zoomIn')}
          isDisabled={camera.zoom >= MAX_ZOOM}
          onPress={() => changeZoom(1)}
        />
        <MapButton
          icon={LocateFixed}
          label={t('map.myPosition')}
          isBusy={gpsState === 'locating' && !user.error}
          onPress={() =>
            user.location
              ? centerOnUser(user.location)
              : setGpsState('locating')
          }
        />
        {extraControl}
        <DetailedMapButton source={source} />
      </MapControls>
      {gpsState === 'locating' && user.error && (
        <Dialog
          title={t('map.myPosition')}
          message={user.error.message}
          actions={[
            ...user.error.actions,
            {label: t('common.close'), variant: 'text', onPress: stopGps},
          ]}
          onDismiss={stopGps}
        />
      )}
    </>
  );
}
