import {type ReactElement, type ReactNode, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  computeWorldSize,
  projectCoordinates,
  unprojectPoint,
} from '../../models/map-camera';
import {CoastlineDrawing} from './CoastlineDrawing';
import type {BaseMapProps} from './map-types';
import {useMapGestures} from './use-map-gestures';

/** The drawing is rebuilt when the camera crosses one of these steps, and only transformed between them. */
const ZOOM_STEP = 0.25;
const PAN_STEP = 128;

const styles = StyleSheet.create({
  surface: {flex: 1},
  drawing: {position: 'absolute', pointerEvents: 'none'},
});

/** The default map: the bundled coastline with the app's own gestures. */
export function CoastlineMap({
  children,
  ...props
}: BaseMapProps & {children?: ReactNode}): ReactElement {
  const {camera, size} = props;
  const viewRef = useRef<View>(null);
  const gestureHandlers = useMapGestures(viewRef, props);

  const zoom = Math.round(camera.zoom / ZOOM_STEP) * ZOOM_STEP;
  const step = PAN_STEP / computeWorldSize(zoom);
  const center = projectCoordinates(camera.center);
  const anchorX = Math.round(center.x / step) * step;
  const anchor = unprojectPoint({
    x: anchorX,
    y: Math.round(center.y / step) * step,
  });
  const worldSize = computeWorldSize(camera.zoom);
  const addOverscan = (length: number): number =>
    Math.ceil(length * 2 ** (ZOOM_STEP / 2)) + PAN_STEP;
  const width = addOverscan(size.width);
  const height = addOverscan(size.height);
  const placement = {
    left: (size.width - width) / 2,
    top: (size.height - height) / 2,
    transform: [
      {translateX: (anchorX - center.x) * worldSize},
      {translateY: (projectCoordinates(anchor).y - center.y) * worldSize},
      {scale: 2 ** (camera.zoom - zoom)},
    ],
  };

  return (
    <View ref={viewRef} style={styles.surface} {...gestureHandlers}>
      <View aria-hidden style={[styles.drawing, placement]}>
        <CoastlineDrawing
          {...anchor}
          zoom={zoom}
          width={width}
          height={height}
        />
      </View>
      {children}
    </View>
  );
}
