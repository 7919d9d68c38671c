import {insetShape, offsetShape, uniteShapes} from './clipping';
import {
  addMirrorImages,
  createArc,
  createCurve,
  divideInterval,
  interpolatePoint,
  mapPoints,
  measureAngle,
  measureDistance,
  parsePath,
  projectPoint,
  type Curve,
  type Point,
  type Polyline,
  type Shape,
} from './geometry';
import {
  drawGradient,
  fillShape,
  HIGHLIGHT_COLOR,
  restrictLayers,
  SHADOW_COLOR,
  strokePolylines,
  strokeShape,
  type BodyPart,
  type RandomSource,
} from './layers';
import {drawMottling, drawScales, type SkinColors} from './skin';
import {tessellateShape} from './tessellation';

/** A row of scales along a flipper, at `chord` from 0 (leading edge) to 1. */
interface ScaleRow {
  chord: number;
  count: number;
  /** The span, from 0 (base) to 1 (tip), at which the row ends. */
  endSpan: number;
}

/** A right flipper. Both edges run from its base, near the origin, to its tip. */
export interface FlipperTemplate {
  leadingEdgePath: string;
  trailingEdgePath: string;
  scaleRows: ScaleRow[];
  clawSpans: number[];
}

export interface FlipperPose {
  template: FlipperTemplate;
  origin: Point;
  scale: number;
  /** Clockwise. */
  rotationDegrees: number;
}

type Surface = (span: number, chord: number) => Point;

/** Scales start at this span. The base of the limb is soft skin. */
const FIRST_SCALE_SPAN = 0.25;

function createEdge(
  pathData: string,
  {origin, scale, rotationDegrees}: FlipperPose,
): Curve {
  const radians = (rotationDegrees * Math.PI) / 180;
  return createCurve(
    mapPoints(parsePath(pathData), point =>
      projectPoint(
        origin,
        measureAngle([0, 0], point) + radians,
        Math.hypot(...point) * scale,
      ),
    ).flat(),
  );
}

function createBand(
  surface: Surface,
  startChord: number,
  endChord: number,
): Shape {
  return [
    [
      ...divideInterval(0, 1, 80).map(span => surface(span, startChord)),
      ...divideInterval(1, 0, 80).map(span => surface(span, endChord)),
    ],
  ];
}

function createClaw(surface: Surface, span: number): Polyline {
  const base = surface(span, 0);
  const direction = measureAngle(base, surface(span + 0.02, 0));
  const tip = projectPoint(base, direction - 0.34, 22);
  const heel = projectPoint(base, direction + 0.45, 12);
  const root = projectPoint(base, direction + 2.4, 3);
  return [
    ...createArc(root, tip, -4),
    ...createArc(tip, heel, 1),
    ...createArc(heel, root, -3),
  ];
}

function drawScaledSkin(
  surface: Surface,
  rows: ScaleRow[],
  colors: SkinColors,
  sampleRange: RandomSource,
): BodyPart {
  const blade = createBand(surface, 0, 1);
  const scaleSites = rows.flatMap(({chord, count, endSpan}) =>
    divideInterval(0, 1, count - 1).map(fraction => {
      // Scales lengthen towards the tip.
      const span =
        FIRST_SCALE_SPAN +
        (endSpan - FIRST_SCALE_SPAN) * (0.62 * fraction + 0.38 * fraction ** 2);
      return surface(
        span + sampleRange(-0.011, 0.011),
        chord + sampleRange(-0.025, 0.025),
      );
    }),
  );
  const granuleSites = divideInterval(
    0.06,
    FIRST_SCALE_SPAN - 0.035,
    Math.round(measureDistance(surface(0, 0), surface(1, 0)) / 80),
  ).flatMap(span =>
    divideInterval(0.06, 0.94, 6).map(chord =>
      surface(
        span + sampleRange(-0.011, 0.011),
        chord + sampleRange(-0.05, 0.05),
      ),
    ),
  );
  const cells = tessellateShape(blade, [...scaleSites, ...granuleSites]);
  const scales = cells
    .slice(0, scaleSites.length)
    .flatMap(cell => insetShape(cell, 1.05, 2.8));
  const granules = cells
    .slice(scaleSites.length)
    .flatMap(cell => insetShape(cell, 1, 2));
  const scaledArea = offsetShape(offsetShape(scales, 6), -3.5);
  const outline = addMirrorImages(
    uniteShapes([scaledArea, offsetShape(blade, -1.5)]),
  );
  return {
    outline,
    layers: [
      ...restrictLayers('full', [
        fillShape(outline, colors.seam),
        fillShape(addMirrorImages(granules), colors.scale),
        ...drawScales(
          addMirrorImages(scales).map(ring => [ring]),
          colors,
          sampleRange,
        ),
      ]),
      ...restrictLayers('thumbnail', [
        fillShape(outline, colors.scale),
        strokeShape(
          addMirrorImages(
            tessellateShape(
              blade,
              scaleSites.filter((_, index) => index % 3 === 0),
            ).flat(),
          ),
          colors.seam,
          3.5,
          0.7,
        ),
      ]),
      // Fades the scales into the soft skin of the shoulder.
      ...drawGradient(colors.skin, 1.15, 9, fraction =>
        addMirrorImages(
          createBand(
            (span, chord) =>
              surface(span * (0.18 + fraction * (0.1 + 0.14 * chord)), chord),
            0,
            1,
          ),
        ),
      ),
    ],
  };
}

function drawSmoothSkin(
  surface: Surface,
  colors: SkinColors,
  sampleRange: RandomSource,
): BodyPart {
  const outline = addMirrorImages(insetShape(createBand(surface, 0, 1), 0, 4));
  const digitFolds = [0.3, 0.5, 0.7].map(chord =>
    divideInterval(0.3 + chord / 5, 0.97, 30).map(span => surface(span, chord)),
  );
  return {
    outline,
    layers: [
      fillShape(outline, colors.skin),
      ...restrictLayers('full', [
        strokePolylines(addMirrorImages(digitFolds), SHADOW_COLOR, 3, 0.22),
      ]),
      ...drawMottling(outline, sampleRange),
    ],
  };
}

interface FlipperStyle {
  colors: SkinColors;
  clawCount: number;
  hasScales: boolean;
}

export function drawFlipperPair(
  pose: FlipperPose,
  {colors, clawCount, hasScales}: FlipperStyle,
  sampleRange: RandomSource,
): BodyPart {
  const {template} = pose;
  const leadingEdge = createEdge(template.leadingEdgePath, pose);
  const trailingEdge = createEdge(template.trailingEdgePath, pose);
  const surface: Surface = (span, chord) =>
    interpolatePoint(leadingEdge(span), trailingEdge(span), chord);
  const {outline, layers} = hasScales
    ? drawScaledSkin(surface, template.scaleRows, colors, sampleRange)
    : drawSmoothSkin(surface, colors, sampleRange);
  const claws = addMirrorImages(
    template.clawSpans
      .slice(0, clawCount)
      .map(span => createClaw(surface, span)),
  );
  return {
    outline: uniteShapes([outline, claws]),
    layers: [
      ...layers,
      ...restrictLayers(
        'full',
        [0.08, 0.16, 0.24].map(spread =>
          fillShape(
            addMirrorImages(createBand(surface, 0.3 - spread, 0.3 + spread)),
            HIGHLIGHT_COLOR,
            0.03,
          ),
        ),
      ),
      fillShape(claws, '#efe0b8'),
      ...restrictLayers('full', [strokeShape(claws, SHADOW_COLOR, 1.5, 0.8)]),
    ],
  };
}
