import {type ComponentType, useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import type {default as MapView, Region, UrlTile} from 'react-native-maps';
import type {MapComponentProps} from '../components/map/map-types';
import {type MapCamera, MAX_ZOOM} from '../models/map-camera';
import {convertCameraToRegion, convertRegionToCamera} from './map-region';

const TILE_MAX_AGE_SECONDS = 30 * 24 * 60 * 60;

interface NativeMapOptions {
  MapView: typeof MapView;
  UrlTile: typeof UrlTile;
  tileCachePath: string;
  isAndroid: boolean;
}

export function createNativeMap({
  tileCachePath,
  isAndroid,
  ...library
}: NativeMapOptions): ComponentType<MapComponentProps> {
  return function NativeMap({
    camera,
    size,
    tileUrl,
    isOffline,
    isDark,
    onCameraChange,
    onPress,
  }) {
    const mapRef = useRef<MapView>(null);
    const [isReady, setIsReady] = useState(false);
    const [initialRegion] = useState(() => convertCameraToRegion(camera, size));
    // Applying a camera that the view itself reported would interrupt its gesture.
    const [reportedCameras] = useState(() => new WeakSet<MapCamera>());

    useEffect(() => {
      if (isReady && !reportedCameras.has(camera)) {
        mapRef.current?.animateToRegion(convertCameraToRegion(camera, size), 0);
      }
    }, [isReady, reportedCameras, camera, size]);

    function reportRegion(region: Region): void {
      // Until it is ready, the view can report its default region.
      if (isReady) {
        const reportedCamera = convertRegionToCamera(region, size, isAndroid);
        reportedCameras.add(reportedCamera);
        onCameraChange(reportedCamera);
      }
    }

    // iOS has no type "none"; there `shouldReplaceMapContent` hides the base map.
    const hiddenMapType = isAndroid ? 'none' : 'standard';
    return (
      <library.MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        // Imagery shows a beach and its vegetation, which a street map does not.
        mapType={tileUrl === null ? 'hybrid' : hiddenMapType}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        rotateEnabled={false}
        pitchEnabled={false}
        showsIndoors={false}
        toolbarEnabled={false}
        zoomControlEnabled={false}
        onMapReady={() => setIsReady(true)}
        onRegionChange={reportRegion}
        onRegionChangeComplete={reportRegion}
        onPress={event => onPress?.(event.nativeEvent.coordinate)}>
        {tileUrl !== null && (
          <library.UrlTile
            urlTemplate={tileUrl}
            maximumNativeZ={MAX_ZOOM}
            tileCachePath={tileCachePath}
            tileCacheMaxAge={TILE_MAX_AGE_SECONDS}
            offlineMode={isOffline}
            shouldReplaceMapContent
          />
        )}
      </library.MapView>
    );
  };
}
