import {
  insetShape,
  intersectShapes,
  offsetShape,
  splitShape,
  subtractShape,
  tessellateShape,
  uniteShapes,
} from './clipping';
import {
  addMirrorImages,
  createArc,
  createEllipse,
  createLens,
  createSymmetricShape,
  divideInterval,
  mapPoints,
  measureBounds,
  parsePath,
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
  type Layer,
  type RandomSource,
} from './layers';
import {drawMottling, drawScales, type SkinColors} from './skin';

/** Head paths use x from 0 to 100 (`halfWidth`) and y from 0 to 100 (`length`). */
export interface HeadAnatomy {
  /** The right half of the skull, from the tip of the beak to the nape. */
  outlinePath: string;
  top: number;
  length: number;
  halfWidth: number;
}

interface HeadGeometry {
  skull: Shape;
  neck: Shape;
  beak: Shape;
  eyes: Shape;
  nostrils: Shape;
  /** Includes `prefrontals`. */
  scales: Shape[];
  prefrontals: Shape[];
}

const BEAK_PATH = 'M0 -30L120 -30L120 27L60 27C48 22 38 16 26 12Q12 11 0 13';
const NECK_PATH =
  'M0 70L88 70C90 90 85 98 89 106C96 120 128 128 156 131L190 190L0 190';
/** Prefrontal, frontal, supraocular, frontoparietal, temporal and parietal seams. */
const SCALE_SEAMS_PATH = [
  'M0 10L0 35L16 39L52 33L60 26',
  'M16 39L19 48L0 50',
  'M52 33Q54 44 68 51L110 53M19 48L40 57L68 51',
  'M40 57L42 70L26 81L0 83L0 110',
  'M42 70L72 75L110 72M68 51L77 62L72 75L68 86L80 100M77 62L110 62',
  'M26 81L38 90L34 110M38 90L68 86',
].join('');
const SECOND_PREFRONTAL_SEAM_PATH = 'M0 24L24 25L50 21';
const PREFRONTAL_REAR_LIMIT = 33;

function locateOnHead(
  {top, length, halfWidth}: HeadAnatomy,
  [x, y]: Point,
): Point {
  return [(x * halfWidth) / 100, top + (y * length) / 100];
}

function parseHeadPath(anatomy: HeadAnatomy, pathData: string): Polyline[] {
  return mapPoints(parsePath(pathData), point => locateOnHead(anatomy, point));
}

export function buildHeadGeometry(
  anatomy: HeadAnatomy,
  prefrontalPairCount: number | null,
): HeadGeometry {
  const locate = (point: Point): Point => locateOnHead(anatomy, point);
  const parseHalf = (pathData: string): Shape =>
    createSymmetricShape(parseHeadPath(anatomy, pathData).flat());
  const skull = parseHalf(anatomy.outlinePath);
  const locateOnEdge = (y: number): Point => [
    measureBounds(intersectShapes(skull, parseHalf(`M0 -30H200V${y}H0`)))
      .width /
      2 -
      anatomy.halfWidth * 0.055,
    locate([0, y])[1],
  ];
  const eyes = addMirrorImages([
    createLens(
      locateOnEdge(29),
      locateOnEdge(48),
      4 + anatomy.halfWidth * 0.09,
    ),
  ]);
  const beak = intersectShapes(skull, parseHalf(BEAK_PATH));
  const seams = parseHeadPath(
    anatomy,
    SCALE_SEAMS_PATH +
      (prefrontalPairCount === 2 ? SECOND_PREFRONTAL_SEAM_PATH : ''),
  );
  const scales = splitShape(
    subtractShape(skull, parseHalf(BEAK_PATH)),
    addMirrorImages(seams),
  );
  return {
    skull,
    neck: parseHalf(NECK_PATH),
    beak,
    eyes,
    nostrils: addMirrorImages([
      createEllipse(
        locate([9, 8]),
        anatomy.length * 0.014,
        anatomy.length * 0.018,
      ),
    ]),
    scales,
    prefrontals: scales.filter(
      scale =>
        measureBounds(scale).center[1] < locate([0, PREFRONTAL_REAR_LIMIT])[1],
    ),
  };
}

function drawNeckTexture(
  anatomy: HeadAnatomy,
  {neck, skull}: HeadGeometry,
  colors: SkinColors,
  random: RandomSource,
): Layer[] {
  const sites = divideInterval(88, 142, 8).flatMap(y =>
    divideInterval(-170, 170, 16).map(x =>
      locateOnHead(anatomy, [
        x + random(-8, 8),
        y + random(-2, 2) - (x / 90) ** 2,
      ]),
    ),
  );
  const granules = tessellateShape(subtractShape(neck, skull), sites).flatMap(
    cell => insetShape(cell, 0.9, 1.8),
  );
  const folds = [101, 108, 115, 122].map(y =>
    createArc(
      locateOnHead(anatomy, [random(-84, -60), y]),
      locateOnHead(anatomy, [random(60, 84), y]),
      7,
    ),
  );
  return restrictLayers('full', [
    fillShape(granules, colors.scale, 0.3),
    strokePolylines(folds, SHADOW_COLOR, 1.5, 0.3),
  ]);
}

/** A null `prefrontalPairCount` draws the scaleless head of the leatherback. */
export function drawHead(
  anatomy: HeadAnatomy,
  prefrontalPairCount: number | null,
  colors: SkinColors & {beak: string},
  random: RandomSource,
): BodyPart {
  const geometry = buildHeadGeometry(anatomy, prefrontalPairCount);
  const {skull, eyes} = geometry;
  const outline = uniteShapes([skull, geometry.neck]);
  const surfaceLayers =
    prefrontalPairCount === null
      ? [
          ...drawMottling(outline, random),
          // The pink pineal spot.
          fillShape(
            parseHeadPath(
              anatomy,
              'M-2 50Q10 48 11 55Q24 58 13 63Q14 72 2 69Q-10 74 -11 65Q-24 60 -12 56Q-12 50 -2 50',
            ),
            '#d9aaaa',
            0.9,
          ),
        ]
      : [
          fillShape(skull, colors.seam),
          fillShape(geometry.beak, colors.beak),
          ...drawScales(
            geometry.scales.map(scale => insetShape(scale, 0.8, 2.5)),
            colors,
            random,
          ),
        ];
  const glints = eyes.map(eye => {
    const [x, y] = measureBounds([eye]).center;
    return createEllipse([x * 0.97, y - 3], 1.4, 2.6);
  });
  return {
    outline,
    layers: [
      fillShape(outline, colors.skin),
      ...drawNeckTexture(anatomy, geometry, colors, random),
      ...surfaceLayers,
      ...drawGradient(HIGHLIGHT_COLOR, 0.14, 5, fraction => [
        createEllipse(
          locateOnHead(anatomy, [-16, 52]),
          anatomy.halfWidth * 0.55 * fraction,
          anatomy.length * 0.38 * fraction,
        ),
      ]),
      ...restrictLayers('full', [
        strokeShape(eyes, SHADOW_COLOR, 7, 0.55),
        strokeShape(eyes, colors.skin, 4),
      ]),
      fillShape([...eyes, ...geometry.nostrils], '#0b0907'),
      ...restrictLayers('full', [fillShape(glints, HIGHLIGHT_COLOR, 0.85)]),
    ],
  };
}
