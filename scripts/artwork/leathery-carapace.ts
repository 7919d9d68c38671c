import {intersectShapes} from './clipping';
import {
  createCurve,
  createLens,
  createSymmetricShape,
  divideInterval,
  parsePath,
  type Curve,
  type Point,
  type Shape,
} from './geometry';
import {
  drawEdgeShading,
  drawGradient,
  fillShape,
  SHADOW_COLOR,
  strokePolylines,
  strokeShape,
  type BodyPart,
  type RandomSource,
} from './layers';
import {drawMottling} from './skin';

const OUTLINE_PATH =
  'M0 222C22 222 40 214 58 204C84 222 130 232 164 268C204 312 214 400 212 480C208 640 140 760 62 862C38 894 20 930 8 958Q4 964 0 964';
const MEDIAN_RIDGE_PATH = 'M0 224L0 960';
const LATERAL_RIDGE_PATHS = [
  'M58 208C76 300 86 400 84 500C80 660 46 820 4 950',
  'M118 238C150 310 160 400 157 490C152 660 84 800 20 918',
  'M162 272C198 316 208 400 206 480C202 638 136 756 56 862',
];

export const LEATHERY_OUTLINE: Shape = createSymmetricShape(
  parsePath(OUTLINE_PATH).flat(),
);

export const RIDGES: Curve[] = [
  ...parsePath(MEDIAN_RIDGE_PATH),
  ...LATERAL_RIDGE_PATHS.flatMap(parsePath).flatMap(ridge => [
    ridge,
    ridge.map(([x, y]): Point => [-x, y]),
  ]),
].map(createCurve);

/** A band beside each ridge: on its right for a positive `width`, else on its left. */
function createSlopes(width: number): Shape {
  const fractions = divideInterval(0, 1, 40);
  return RIDGES.flatMap(ridge => {
    const foot = fractions.map((fraction): Point => {
      const [x, y] = ridge(fraction);
      return [
        x + width * Math.sin(Math.PI * (0.14 + 0.84 * fraction)) ** 0.7,
        y,
      ];
    });
    return intersectShapes(
      [[...fractions.map(ridge), ...foot.reverse()]],
      LEATHERY_OUTLINE,
    );
  });
}

export function drawLeatheryCarapace(sampleRange: RandomSource): BodyPart {
  const outline = LEATHERY_OUTLINE;
  const tubercles = RIDGES.flatMap(ridge =>
    divideInterval(0.01, 0.95, 30).map(fraction =>
      createLens(
        ridge(fraction),
        ridge(fraction + sampleRange(0.018, 0.03)),
        sampleRange(4.5, 8) * (1.1 - fraction * 0.4),
      ),
    ),
  );
  return {
    outline,
    layers: [
      fillShape(outline, '#2d353f'),
      ...drawGradient('#a9c0d4', 0.45, 9, fraction =>
        createSlopes(-44 * fraction),
      ),
      ...drawGradient('#05080c', 0.7, 9, fraction =>
        createSlopes(36 * fraction),
      ),
      ...drawMottling(outline, sampleRange),
      ...drawEdgeShading(outline, 70, 0.4, 10),
      strokeShape(outline, SHADOW_COLOR, 2.5, 0.75),
      strokePolylines(
        RIDGES.map(ridge => divideInterval(0, 1, 40).map(ridge)),
        '#9fb1bf',
        4,
      ),
      fillShape(tubercles, '#dde6eb', 0.9),
    ],
  };
}
