import {intersectShapes, splitShape, subtractShape} from './clipping';
import {
  addMirrorImages,
  createEllipse,
  createLens,
  createSymmetricShape,
  mapPoints,
  measureBounds,
  parsePath,
  type Point,
  type Polyline,
  type Shape,
} from './geometry';

/** Head paths use x from 0 to 100 (`halfWidth`) and y from 0 to 100 (`length`). */
export interface HeadAnatomy {
  /** The right half of the skull, from the tip of the beak to the nape. */
  outlinePath: string;
  top: number;
  length: number;
  halfWidth: number;
}

export interface HeadGeometry {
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

export function locateOnHead(
  {top, length, halfWidth}: HeadAnatomy,
  [x, y]: Point,
): Point {
  return [(x * halfWidth) / 100, top + (y * length) / 100];
}

export function parseHeadPath(
  anatomy: HeadAnatomy,
  pathData: string,
): Polyline[] {
  return mapPoints(parsePath(pathData), point => locateOnHead(anatomy, point));
}

export function buildHeadGeometry(
  anatomy: HeadAnatomy,
  prefrontalPairCount: number | null,
): HeadGeometry {
  const locatePoint = (point: Point): Point => locateOnHead(anatomy, point);
  const parseHalf = (pathData: string): Shape =>
    createSymmetricShape(parseHeadPath(anatomy, pathData).flat());
  const skull = parseHalf(anatomy.outlinePath);
  const locateOnEdge = (y: number): Point => [
    measureBounds(intersectShapes(skull, parseHalf(`M0 -30H200V${y}H0`)))
      .width /
      2 -
      anatomy.halfWidth * 0.055,
    locatePoint([0, y])[1],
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
        locatePoint([9, 8]),
        anatomy.length * 0.014,
        anatomy.length * 0.018,
      ),
    ]),
    scales,
    prefrontals: scales.filter(
      scale =>
        measureBounds(scale).center[1] <
        locatePoint([0, PREFRONTAL_REAR_LIMIT])[1],
    ),
  };
}
