import ClipperLib from 'clipper-lib';
import type {Point, Polyline, Shape} from './geometry';

const {
  Clipper,
  ClipperOffset,
  ClipType,
  EndType,
  JoinType,
  PolyFillType,
  PolyType,
} = ClipperLib;

/** Clipper computes on integers. */
const INTEGER_SCALE = 100;
const ARC_TOLERANCE = 0.08 * INTEGER_SCALE;

function encodePoint([x, y]: Point): ClipperLib.IntPoint {
  return {X: Math.round(x * INTEGER_SCALE), Y: Math.round(y * INTEGER_SCALE)};
}

function encodePaths(polylines: Polyline[]): ClipperLib.Paths {
  return polylines.map(polyline => polyline.map(encodePoint));
}

function decodePaths(paths: ClipperLib.Paths): Shape {
  return paths.map(path =>
    path.map(({X, Y}) => [X / INTEGER_SCALE, Y / INTEGER_SCALE]),
  );
}

function clipShape(
  clipType: ClipperLib.ClipType,
  subject: Shape,
  clip: Shape,
): Shape {
  const clipper = new Clipper();
  const solution: ClipperLib.Paths = [];
  clipper.AddPaths(encodePaths(subject), PolyType.ptSubject, true);
  clipper.AddPaths(encodePaths(clip), PolyType.ptClip, true);
  clipper.Execute(
    clipType,
    solution,
    PolyFillType.pftNonZero,
    PolyFillType.pftNonZero,
  );
  return decodePaths(solution);
}

export function intersectShapes(subject: Shape, clip: Shape): Shape {
  return clipShape(ClipType.ctIntersection, subject, clip);
}

export function subtractShape(subject: Shape, clip: Shape): Shape {
  return clipShape(ClipType.ctDifference, subject, clip);
}

export function uniteShapes(shapes: Shape[]): Shape {
  return shapes.reduce(
    (union, shape) => clipShape(ClipType.ctUnion, union, shape),
    [],
  );
}

export function containsPoint(shape: Shape, point: Point): boolean {
  return (
    encodePaths(shape).filter(
      ring => Clipper.PointInPolygon(encodePoint(point), ring) !== 0,
    ).length %
      2 ===
    1
  );
}

function offsetPaths(
  polylines: Polyline[],
  distance: number,
  endType: ClipperLib.EndType,
): Shape {
  const offsetter = new ClipperOffset(2, ARC_TOLERANCE);
  const solution: ClipperLib.Paths = [];
  offsetter.AddPaths(encodePaths(polylines), JoinType.jtRound, endType);
  offsetter.Execute(solution, distance * INTEGER_SCALE);
  return decodePaths(solution);
}

/** Dilates `shape`, or erodes it when `distance` is negative. */
export function offsetShape(shape: Shape, distance: number): Shape {
  return offsetPaths(shape, distance, EndType.etClosedPolygon);
}

/** Converts open polylines to the area that a round stroke of `width` covers. */
export function expandStrokes(polylines: Polyline[], width: number): Shape {
  return offsetPaths(polylines, width / 2, EndType.etOpenRound);
}

/** Erodes `shape` by `distance` and rounds its convex corners to `radius`. */
export function insetShape(
  shape: Shape,
  distance: number,
  radius: number,
): Shape {
  return offsetShape(offsetShape(shape, -distance - radius), radius);
}

/** Returns the connected parts that remain after cutting `shape` along `seams`. */
export function splitShape(shape: Shape, seams: Polyline[]): Shape[] {
  return insetShape(
    subtractShape(shape, expandStrokes(seams, 0.8)),
    0,
    0.6,
  ).map(ring => [ring]);
}
