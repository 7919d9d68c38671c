import type {TrackPattern} from '../../models/species';
import {
  createArc,
  divideInterval,
  mirrorPolyline,
  translateShape,
  type Point,
  type Shape,
} from './geometry';
import {fillShape, strokePolylines, THEME_COLOR, type Layer} from './layers';

const STRIDE_LENGTH = 220;

/** Draws a crawl. The left flipper marks of an asymmetric one lag by half a stride. */
export function drawTrackDiagram(pattern: TrackPattern): Layer[] {
  const lag = pattern === 'asymmetric' ? STRIDE_LENGTH / 2 : 0;
  const repeatMark = (inner: Point, outer: Point, depth: number): Shape => {
    const mark = [
      ...createArc(inner, outer, -depth),
      ...createArc(outer, inner, -depth * 0.1),
    ];
    return [-1.5, -0.5, 0.5, 1.5].flatMap(stride => [
      ...translateShape([mark], [0, stride * STRIDE_LENGTH - lag / 2]),
      ...translateShape(
        [mirrorPolyline(mark)],
        [0, stride * STRIDE_LENGTH + lag / 2],
      ),
    ]);
  };
  const plastronDrag = divideInterval(70, 930, 80).map((y): Point => [
    lag * 0.12 * Math.sin((2 * Math.PI * y) / STRIDE_LENGTH),
    y,
  ]);
  return [
    strokePolylines([plastronDrag], THEME_COLOR, 80, 0.25),
    fillShape(repeatMark([66, 530], [190, 580], 36), THEME_COLOR, 0.5),
    fillShape(repeatMark([130, 455], [430, 540], 58), THEME_COLOR),
  ];
}
