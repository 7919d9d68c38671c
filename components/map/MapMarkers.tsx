import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import styled, {useTheme} from 'styled-components/native';
import type {Coordinates, MeasuredLocation} from '../../models/location';
import {
  computeMetersPerDp,
  computeOffset,
  isOffsetVisible,
  type MapCamera,
  type Size,
} from '../../models/map-camera';

const PIN_WIDTH = 30;
const PIN_HEIGHT = 40;
const DOT_DIAMETER = 18;

interface MapAnchorProps {
  camera: MapCamera;
  size: Size;
  coordinates: Coordinates;
  /** The side of the square that is centred on `coordinates`, in dp. */
  diameter: number;
  isInteractive?: boolean;
  children: ReactNode;
}

interface LocationMarkerProps {
  camera: MapCamera;
  size: Size;
  location: MeasuredLocation;
}

const styles = StyleSheet.create({
  anchor: {position: 'absolute', left: 0, top: 0},
  inert: {pointerEvents: 'none'},
  pin: {alignSelf: 'center'},
});

const Disc = styled.View`
  flex: 1;
  border-radius: 9999px;
  border-width: 1px;
  border-color: ${({theme}) => theme.colors.primary};
  background-color: ${({theme}) => theme.colors.primary}26;
`;

const Dot = styled(Disc)`
  border-width: 3px;
  border-color: ${({theme}) => theme.colors.onPrimary};
  background-color: ${({theme}) => theme.colors.primary};
`;

/** Positions `children` on the map, or renders nothing when they are out of view. */
export function MapAnchor({
  camera,
  size,
  coordinates,
  diameter,
  isInteractive = false,
  children,
}: MapAnchorProps): ReactElement | null {
  const offset = computeOffset(camera, coordinates);
  if (!isOffsetVisible(offset, size, diameter / 2)) {
    return null;
  }
  const placement = {
    width: diameter,
    height: diameter,
    transform: [
      {translateX: offset.x + (size.width - diameter) / 2},
      {translateY: offset.y + (size.height - diameter) / 2},
    ],
  };
  return (
    <View style={[styles.anchor, !isInteractive && styles.inert, placement]}>
      {children}
    </View>
  );
}

function AccuracyCircle({
  camera,
  size,
  location,
}: LocationMarkerProps): ReactElement | null {
  const diameter = (2 * (location.accuracyM ?? 0)) / computeMetersPerDp(camera);
  // A circle that contains the whole view would only tint it.
  return diameter < 4 ||
    diameter > Math.hypot(size.width, size.height) ? null : (
    <MapAnchor
      camera={camera}
      size={size}
      coordinates={location.coordinates}
      diameter={diameter}>
      <Disc />
    </MapAnchor>
  );
}

/** A pin whose tip is at `location`, inside its accuracy circle. */
export function PinMarker({
  location,
  ...viewport
}: LocationMarkerProps): ReactElement {
  const {colors} = useTheme();
  return (
    <>
      <AccuracyCircle {...viewport} location={location} />
      <MapAnchor
        {...viewport}
        coordinates={location.coordinates}
        diameter={2 * PIN_HEIGHT}>
        <Svg width={PIN_WIDTH} height={PIN_HEIGHT} style={styles.pin}>
          <Path
            d="M15 39C12 30 1.5 23.5 1.5 14.5a13.5 13.5 0 0 1 27 0C28.5 23.5 18 30 15 39z"
            fill={colors.primary}
            stroke={colors.onPrimary}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          <Circle cx={15} cy={14.5} r={5} fill={colors.onPrimary} />
        </Svg>
      </MapAnchor>
    </>
  );
}

export function UserMarker({
  location,
  ...viewport
}: LocationMarkerProps): ReactElement {
  return (
    <>
      <AccuracyCircle {...viewport} location={location} />
      <MapAnchor
        {...viewport}
        coordinates={location.coordinates}
        diameter={DOT_DIAMETER}>
        <Dot />
      </MapAnchor>
    </>
  );
}
