import {containsPoint, offsetShape, subtractShape} from './clipping';
import {
  divideInterval,
  measureBounds,
  projectPoint,
  translateShape,
  type Point,
  type Polyline,
  type Shape,
} from './geometry';

export type DetailLevel = 'thumbnail' | 'full';

/** One SVG path. It is stroked if `strokeWidth` is set, and filled otherwise. */
export interface Layer {
  polylines: Polyline[];
  color: string;
  opacity: number;
  strokeWidth?: number;
  /** Restricts the layer to one detail level. */
  detailLevel?: DetailLevel;
}

/** A drawn body part and the area that it covers. */
export interface BodyPart {
  outline: Shape;
  layers: Layer[];
}

/** Returns a seeded, uniformly distributed number from `min` to `max`. */
export type RandomSource = (min: number, max: number) => number;

/** Resolves to the `color` prop of the SVG component. */
export const THEME_COLOR = 'currentColor';
export const SHADOW_COLOR = '#120d08';
export const HIGHLIGHT_COLOR = '#fffbea';

export function fillShape(
  shape: Shape,
  color: string,
  opacity: number = 1,
): Layer {
  return {polylines: shape, color, opacity};
}

export function strokePolylines(
  polylines: Polyline[],
  color: string,
  strokeWidth: number,
  opacity: number = 1,
): Layer {
  return {polylines, color, opacity, strokeWidth};
}

export function strokeShape(
  shape: Shape,
  color: string,
  strokeWidth: number,
  opacity: number = 1,
): Layer {
  return strokePolylines(
    shape.map(ring => [...ring, ...ring.slice(0, 1)]),
    color,
    strokeWidth,
    opacity,
  );
}

export function restrictLayers(
  detailLevel: DetailLevel,
  layers: Layer[],
): Layer[] {
  return layers.map(layer => ({...layer, detailLevel}));
}

/**
 * Approximates a gradient with stacked translucent fills of `createStep(fraction)`.
 * SVG gradients need ids, which collide between instances in a browser.
 */
export function drawGradient(
  color: string,
  opacity: number,
  stepCount: number,
  createStep: (fraction: number) => Shape,
): Layer[] {
  const drawSteps = (count: number): Layer[] =>
    divideInterval(0, 1, count)
      .slice(1)
      .map(fraction =>
        fillShape(createStep(fraction - 0.5 / count), color, opacity / count),
      );
  return [
    ...restrictLayers('full', drawSteps(stepCount)),
    ...restrictLayers('thumbnail', drawSteps(Math.ceil(stepCount / 5))),
  ];
}

/** Shades a convex surface that is lit from the upper left, to `depth` from its edge. */
export function drawEdgeShading(
  shape: Shape,
  depth: number,
  opacity: number,
  stepCount: number,
): Layer[] {
  return drawGradient(SHADOW_COLOR, opacity, stepCount, fraction => {
    const distance = depth * fraction ** 1.4;
    return subtractShape(
      shape,
      translateShape(offsetShape(shape, -distance), [
        -distance * 0.6,
        -distance * 0.5,
      ]),
    );
  });
}

/** Draws up to `count` dots inside `shape` as round-capped strokes, which serialize compactly. */
export function drawSpeckles(
  shape: Shape,
  count: number,
  paint: {color: string; strokeWidth: number; opacity: number},
  sampleRange: RandomSource,
): Layer {
  const interior = offsetShape(shape, -paint.strokeWidth);
  const {left, top, width, height} = measureBounds(shape);
  const centers = Array.from({length: count}, (): Point => [
    left + sampleRange(0, width),
    top + sampleRange(0, height),
  ]);
  return {
    ...paint,
    polylines: centers
      .filter(center => containsPoint(interior, center))
      .map(center => [
        center,
        projectPoint(
          center,
          sampleRange(0.6, 2.5),
          paint.strokeWidth * sampleRange(0.3, 0.6),
        ),
      ]),
  };
}
