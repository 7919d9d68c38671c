import {useIsFocused, useNavigation} from '@react-navigation/native';
import Maximize from 'lucide-react-native/icons/maximize';
import {type ReactElement, useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {fitCamera, type MapCamera, type Size} from '../../models/map-camera';
import {
  type Cluster,
  clusterPoints,
  computeClusterZoom,
  computeExpansionCamera,
  listVisibleClusters,
  type ObservationPoint,
} from '../../models/map-clusters';
import {LOCALITY_ZOOM} from '../../models/map-pin';
import {MIN_TOUCH_SIZE} from '../../stylesheets/metrics';
import {ClusterMarker} from './ClusterMarker';
import {InteractiveMap} from './InteractiveMap';
import {MapButton} from './MapControls';
import {MapAnchor} from './MapMarkers';
import {useMapSource} from './use-map-source';

/** Keeps framed markers clear of the controls and the legend, in dp. */
const FRAME_PADDING = 80;

interface ObservationMapProps {
  /** At least one. */
  points: readonly ObservationPoint[];
  size: Size;
}

function subtractPadding({width, height}: Size): Size {
  return {width: width - 2 * FRAME_PADDING, height: height - 2 * FRAME_PADDING};
}

export function ObservationMap({
  points,
  size,
}: ObservationMapProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const source = useMapSource();
  const overviewCamera = useMemo(
    () => fitCamera(points, subtractPadding(size), LOCALITY_ZOOM),
    [points, size],
  );
  const [movedCamera, setMovedCamera] = useState<MapCamera | null>(null);
  const camera = movedCamera ?? overviewCamera;
  const clusterZoom = computeClusterZoom(camera.zoom);
  const clusters = useMemo(
    () => clusterPoints(points, clusterZoom),
    [points, clusterZoom],
  );

  const openCluster = useCallback(
    (cluster: Cluster) => {
      const expansionCamera = computeExpansionCamera(
        cluster,
        subtractPadding(size),
        clusterZoom,
      );
      if (expansionCamera) {
        setMovedCamera(expansionCamera);
      } else {
        navigation.navigate('ObservationDetail', {
          observationId: cluster[0].observation.id,
          observationIds: cluster.map(point => point.observation.id),
        });
      }
    },
    [navigation, size, clusterZoom],
  );

  return (
    <InteractiveMap
      source={source}
      camera={camera}
      size={size}
      isPaused={!isFocused}
      extraControl={
        <MapButton
          icon={Maximize}
          label={t('map.observations.showAll')}
          onPress={() => setMovedCamera(null)}
        />
      }
      onCameraChange={setMovedCamera}>
      {listVisibleClusters(clusters, camera, size).map(cluster => (
        <MapAnchor
          key={cluster[0].observation.id}
          camera={camera}
          size={size}
          coordinates={cluster[0].coordinates}
          diameter={MIN_TOUCH_SIZE}
          isInteractive>
          <ClusterMarker cluster={cluster} onPress={openCluster} />
        </MapAnchor>
      ))}
    </InteractiveMap>
  );
}
