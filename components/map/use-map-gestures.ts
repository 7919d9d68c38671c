import {type RefObject, useRef} from 'react';
import type {
  GestureResponderEvent,
  GestureResponderHandlers,
  View,
} from 'react-native';
import type {Coordinates} from '../../models/location';
import {
  applyTouchMove,
  clampZoom,
  computeCoordinatesAtOffset,
  type MapCamera,
  type Point,
} from '../../models/map-camera';
import type {BaseMapProps} from './map-types';

/** In dp. */
const MAX_TAP_DISTANCE = 8;
const MAX_DOUBLE_TAP_DISTANCE = 40;
const DOUBLE_TAP_INTERVAL_MS = 300;

interface Gesture {
  startCamera: MapCamera;
  /** In page coordinates. */
  startTouches: Point[];
  isTap: boolean;
}

interface Tap {
  offset: Point;
  coordinates: Coordinates;
  timestampMs: number;
}

function listTouches({nativeEvent}: GestureResponderEvent): Point[] {
  return nativeEvent.touches.map(({pageX, pageY}) => ({x: pageX, y: pageY}));
}

function isWithinDistance(
  first: Point | undefined,
  second: Point | undefined,
  distance: number,
): boolean {
  return (
    !!first &&
    !!second &&
    Math.hypot(first.x - second.x, first.y - second.y) <= distance
  );
}

/** Drag, pinch, tap and double tap for the view `viewRef`, also when a drag starts on a marker. */
export function useMapGestures(
  viewRef: RefObject<View | null>,
  {camera, size, onCameraChange, onPress}: BaseMapProps,
): GestureResponderHandlers {
  const gestureRef = useRef<Gesture>({
    startCamera: camera,
    startTouches: [],
    isTap: false,
  });
  const previousTapRef = useRef<Tap>(null);
  const pageCenterRef = useRef<Point>({x: 0, y: 0});
  // Several touch events can arrive before `camera` is rendered.
  const movedCameraRef = useRef(camera);

  function restartGesture(event: GestureResponderEvent): void {
    const startTouches = listTouches(event);
    gestureRef.current = {
      startCamera: movedCameraRef.current,
      startTouches,
      isTap: gestureRef.current.isTap && startTouches.length < 2,
    };
  }

  function isDrag(event: GestureResponderEvent): boolean {
    const {isTap, startTouches} = gestureRef.current;
    return (
      !isTap ||
      !isWithinDistance(
        startTouches[0],
        listTouches(event)[0],
        MAX_TAP_DISTANCE,
      )
    );
  }

  function convertToOffset({x, y}: Point): Point {
    return {x: x - pageCenterRef.current.x, y: y - pageCenterRef.current.y};
  }

  function handleTap({nativeEvent}: GestureResponderEvent): void {
    const previousTap = previousTapRef.current;
    const timestampMs = nativeEvent.timestamp;
    const offset = {
      x: nativeEvent.locationX - size.width / 2,
      y: nativeEvent.locationY - size.height / 2,
    };
    if (
      previousTap &&
      timestampMs - previousTap.timestampMs < DOUBLE_TAP_INTERVAL_MS &&
      isWithinDistance(previousTap.offset, offset, MAX_DOUBLE_TAP_DISTANCE)
    ) {
      onCameraChange({
        center: previousTap.coordinates,
        zoom: clampZoom(camera.zoom + 1),
      });
      return;
    }
    const coordinates = computeCoordinatesAtOffset(camera, offset);
    previousTapRef.current = {offset, coordinates, timestampMs};
    onPress?.(coordinates);
  }

  return {
    onStartShouldSetResponderCapture(event) {
      viewRef.current?.measure((_x, _y, width, height, pageX, pageY) => {
        pageCenterRef.current = {x: pageX + width / 2, y: pageY + height / 2};
      });
      movedCameraRef.current = camera;
      gestureRef.current.isTap = true;
      restartGesture(event);
      return false;
    },
    onStartShouldSetResponder: () => true,
    onMoveShouldSetResponderCapture: isDrag,
    onResponderTerminationRequest: () => false,
    onResponderStart: restartGesture,
    onResponderEnd: restartGesture,
    onResponderMove(event) {
      if (isDrag(event)) {
        const gesture = gestureRef.current;
        gesture.isTap = false;
        movedCameraRef.current = applyTouchMove(
          gesture.startCamera,
          gesture.startTouches.map(convertToOffset),
          listTouches(event).map(convertToOffset),
        );
        onCameraChange(movedCameraRef.current);
      }
    },
    onResponderRelease(event) {
      if (gestureRef.current.isTap) {
        handleTap(event);
      }
    },
  };
}
