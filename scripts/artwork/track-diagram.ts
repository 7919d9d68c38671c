import type {TrackPattern} from '../../models/species';
import {insetShape} from './clipping';
import {
  mirrorPolyline,
  parsePath,
  translateShape,
  type Shape,
} from './geometry';
import {fillShape, THEME_COLOR, type Layer} from './layers';

const STRIDE_LENGTH = 256;
const SAND_PATH = 'M-470 10H470V990H-470';
const PLASTRON_DRAG_PATH = 'M-70 10H70V990H-70';
const FRONT_FLIPPER_MARK_PATH =
  'M130 470C130 410 200 396 270 424C340 452 396 500 420 560C350 520 280 510 200 520C156 524 130 504 130 470';
const REAR_FLIPPER_MARK_PATH =
  'M96 580C96 548 150 548 230 610C150 620 96 616 96 580';

/** Draws a crawl. The left flipper marks of an asymmetric one lag by half a stride. */
export function drawTrackDiagram(pattern: TrackPattern): Layer[] {
  const lag = pattern === 'asymmetric' ? STRIDE_LENGTH / 2 : 0;
  const repeatMark = (pathData: string): Shape => {
    const mark = parsePath(pathData);
    return [-1, 0, 1].flatMap(stride => [
      ...translateShape(mark, [0, stride * STRIDE_LENGTH - lag / 2]),
      ...translateShape(mark.map(mirrorPolyline), [
        0,
        stride * STRIDE_LENGTH + lag / 2,
      ]),
    ]);
  };
  return [
    fillShape(insetShape(parsePath(SAND_PATH), 0, 50), THEME_COLOR, 0.14),
    fillShape(parsePath(PLASTRON_DRAG_PATH), THEME_COLOR, 0.14),
    fillShape(repeatMark(REAR_FLIPPER_MARK_PATH), THEME_COLOR, 0.5),
    fillShape(repeatMark(FRONT_FLIPPER_MARK_PATH), THEME_COLOR),
  ];
}
