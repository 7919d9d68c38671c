import {
  buildCarapaceGeometry,
  type CarapaceAnatomy,
  type CarapaceGeometry,
} from './carapace-geometry';
import {
  insetShape,
  intersectShapes,
  offsetShape,
  subtractShape,
} from './clipping';
import {
  createEllipse,
  createLens,
  measureBounds,
  projectPoint,
  scaleShape,
  translateShape,
  createCurve,
  interpolatePoint,
  measureAngle,
  measureDistance,
  type Point,
  type Shape,
} from './geometry';
import {
  drawEdgeShading,
  drawGradient,
  fillShape,
  HIGHLIGHT_COLOR,
  restrictLayers,
  drawSpeckles,
  SHADOW_COLOR,
  strokeShape,
  type BodyPart,
  type Layer,
  type RandomSource,
} from './layers';

/** Pigment streaks that radiate from the growth centre of each scute. */
interface StreakStyle {
  color: string;
  opacity: number;
  /** The count on a scute that measures 200 units across its diagonal. */
  count: number;
  width: number;
  /** A fraction of the distance from the growth centre to the scute's edge. */
  length: number;
}

export interface HardCarapaceStyle extends CarapaceAnatomy {
  colors: {base: string; center: string; marginal: string; seam: string};
  streaks: StreakStyle[];
  /** Low-domed, with an upturned rim. */
  isFlat?: boolean;
}

interface Scute {
  shape: Shape;
  growthCenter: Point;
  diagonal: number;
}

function createScute(region: Shape): Scute {
  const {
    center: [x, y],
    width,
    height,
  } = measureBounds(region);
  return {
    shape: insetShape(region, 1.7, 2.5),
    growthCenter: [
      x - Math.sign(Math.round(x)) * width * 0.2,
      y + height * (Math.round(x) === 0 ? 0.28 : 0.12),
    ],
    diagonal: Math.hypot(width, height),
  };
}

function createStreaks(
  {shape, growthCenter, diagonal}: Scute,
  style: Pick<StreakStyle, 'count' | 'width' | 'length'>,
  sampleRange: RandomSource,
): Shape {
  const boundary = createCurve(shape.flat());
  const count = Math.round(style.count * (diagonal / 200) ** 1.3);
  const streaks = Array.from({length: count}, (_, index) => {
    const target = boundary((index + sampleRange(0, 1)) / count);
    const start = interpolatePoint(
      growthCenter,
      target,
      sampleRange(0.05, 1.1 - style.length),
    );
    const length =
      measureDistance(growthCenter, target) *
        style.length *
        sampleRange(0.7, 1.5) +
      style.width;
    return createLens(
      start,
      projectPoint(start, measureAngle(growthCenter, target), length),
      style.width * sampleRange(0.4, 1.3),
    );
  });
  return intersectShapes(insetShape(streaks, 0, style.width / 9), shape);
}

/** The band of each scute that a copy displaced by `offset` leaves uncovered. */
function createBevels(scutes: Scute[], offset: Point): Shape {
  return scutes.flatMap(({shape}) =>
    subtractShape(shape, translateShape(shape, offset)),
  );
}

function drawOverlaps(scutes: Scute[]): Layer[] {
  return [
    ...drawGradient(SHADOW_COLOR, 0.8, 4, fraction =>
      scutes.flatMap(({shape}) =>
        subtractShape(translateShape(shape, [0, 20 * fraction]), shape),
      ),
    ),
    fillShape(createBevels(scutes, [0, -5]), '#ffe2a0', 0.85),
  ];
}

function drawUpturnedRim({outline, disc}: CarapaceGeometry): Layer[] {
  return [
    ...drawGradient(SHADOW_COLOR, 0.42, 7, fraction =>
      subtractShape(
        offsetShape(disc, 14 * fraction),
        translateShape(offsetShape(disc, -26 * fraction), [
          8 * fraction,
          -8 * fraction,
        ]),
      ),
    ),
    ...drawGradient(HIGHLIGHT_COLOR, 0.6, 4, fraction =>
      subtractShape(outline, offsetShape(outline, -18 * fraction)),
    ),
  ];
}

function drawStreaks(
  style: StreakStyle,
  scutes: Scute[],
  discScutes: Scute[],
  sampleRange: RandomSource,
): Layer[] {
  const drawLayer = (targets: Scute[], streak: StreakStyle): Layer =>
    fillShape(
      targets.flatMap(scute => createStreaks(scute, streak, sampleRange)),
      streak.color,
      streak.opacity,
    );
  const isVisibleInThumbnail = style.opacity > 0.3;
  return [
    ...restrictLayers('full', [drawLayer(scutes, style)]),
    ...restrictLayers(
      'thumbnail',
      isVisibleInThumbnail
        ? [
            drawLayer(discScutes, {
              ...style,
              count: style.count / 2,
              width: style.width * 1.5,
            }),
          ]
        : [],
    ),
  ];
}

function drawTexture(
  scutes: Scute[],
  discScutes: Scute[],
  outline: Shape,
  sampleRange: RandomSource,
): Layer[] {
  const createGrain = (): Shape =>
    discScutes.flatMap(scute =>
      createStreaks(scute, {count: 18, width: 3, length: 0.4}, sampleRange),
    );
  const growthRings = discScutes.flatMap(({shape, growthCenter}) =>
    [0.88, 0.75].flatMap(factor => scaleShape(shape, growthCenter, factor)),
  );
  return restrictLayers('full', [
    fillShape(createGrain(), SHADOW_COLOR, 0.12),
    fillShape(createGrain(), HIGHLIGHT_COLOR, 0.1),
    strokeShape(growthRings, SHADOW_COLOR, 1, 0.09),
    drawSpeckles(
      outline,
      260,
      {color: HIGHLIGHT_COLOR, strokeWidth: 2.5, opacity: 0.16},
      sampleRange,
    ),
    drawSpeckles(
      outline,
      260,
      {color: SHADOW_COLOR, strokeWidth: 4, opacity: 0.1},
      sampleRange,
    ),
    fillShape(createBevels(scutes, [2, 2.5]), HIGHLIGHT_COLOR, 0.18),
    fillShape(createBevels(scutes, [-2.5, -3]), SHADOW_COLOR, 0.24),
  ]);
}

export function drawHardCarapace(
  style: HardCarapaceStyle,
  sampleRange: RandomSource,
): BodyPart {
  const geometry = buildCarapaceGeometry(style);
  const {outline} = geometry;
  const {colors} = style;
  const {top, width, height} = measureBounds(outline);
  const discScutes = [...geometry.vertebrals, ...geometry.costals].map(
    createScute,
  );
  const marginalScutes = geometry.marginals.map(createScute);
  const scutes = [...discScutes, ...marginalScutes];
  return {
    outline,
    layers: [
      fillShape(outline, colors.marginal),
      fillShape(geometry.disc, colors.base),
      ...drawGradient(colors.center, 1, 8, fraction =>
        discScutes.flatMap(({shape, growthCenter, diagonal}) =>
          scaleShape(
            insetShape(shape, 0, diagonal * 0.12),
            growthCenter,
            0.25 + 0.75 * fraction,
          ),
        ),
      ),
      ...style.streaks.flatMap(streak =>
        drawStreaks(streak, scutes, discScutes, sampleRange),
      ),
      ...drawTexture(scutes, discScutes, outline, sampleRange),
      ...restrictLayers('full', [
        fillShape(
          subtractShape(
            outline,
            scutes.flatMap(({shape}) => shape),
          ),
          colors.seam,
        ),
      ]),
      ...restrictLayers('thumbnail', [
        strokeShape(geometry.marginals.flat(), colors.seam, 4),
        strokeShape(
          [...geometry.vertebrals, ...geometry.costals].flat(),
          colors.seam,
          8,
        ),
      ]),
      ...(style.isImbricate ? drawOverlaps(discScutes) : []),
      ...(style.isFlat
        ? drawUpturnedRim(geometry)
        : drawEdgeShading(outline, 105, 0.5, 15)),
      ...drawGradient(
        HIGHLIGHT_COLOR,
        style.isFlat ? 0.12 : 0.22,
        14,
        fraction =>
          intersectShapes(
            [
              createEllipse(
                [-width * 0.13, top + height * 0.33],
                width * 0.3 * fraction,
                height * 0.32 * fraction,
              ),
            ],
            outline,
          ),
      ),
      ...restrictLayers('full', [
        strokeShape(outline, SHADOW_COLOR, 2.5, 0.75),
      ]),
      ...restrictLayers('thumbnail', [
        strokeShape(outline, SHADOW_COLOR, 5, 0.6),
      ]),
    ],
  };
}
