import {svgPathProperties as SvgPathProperties} from 'svg-path-properties';

/** Artwork coordinates: x from -500 to 500 about the midline, y from 0 to 1000. */
export type Point = [x: number, y: number];
export type Polyline = Point[];
/** Closed rings, filled by the non-zero rule. */
export type Shape = Polyline[];
/** Maps a fraction of arc length, from 0 to 1, to a point. */
export type Curve = (fraction: number) => Point;

export function interpolatePoint(
  from: Point,
  to: Point,
  fraction: number,
): Point {
  return [
    from[0] + (to[0] - from[0]) * fraction,
    from[1] + (to[1] - from[1]) * fraction,
  ];
}

export function measureDistance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function measureAngle(from: Point, to: Point): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0]);
}

export function projectPoint(
  [x, y]: Point,
  radians: number,
  distance: number,
): Point {
  return [x + Math.cos(radians) * distance, y + Math.sin(radians) * distance];
}

/** Flattens absolute SVG path data to one polyline per subpath. */
export function parsePath(pathData: string): Polyline[] {
  return pathData.split(/(?=M)/).map(subpathData =>
    new SvgPathProperties(subpathData)
      .getParts()
      .flatMap((part, index) =>
        divideInterval(0, part.length, Math.ceil(part.length / 4))
          .slice(index === 0 ? 0 : 1)
          .map(part.getPointAtLength),
      )
      .map(({x, y}) => [x, y]),
  );
}

export function listAdjacentPairs<Item>(
  items: readonly Item[],
): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}

export function createCurve(polyline: Polyline): Curve {
  const segments = listAdjacentPairs(polyline).map(([from, to]) => ({
    from,
    to,
    length: measureDistance(from, to),
  }));
  const totalLength = segments.reduce((sum, {length}) => sum + length, 0);
  return fraction => {
    let remainingLength = fraction * totalLength;
    for (const [index, {from, to, length}] of segments.entries()) {
      if (remainingLength < length || index === segments.length - 1) {
        return interpolatePoint(from, to, remainingLength / length);
      }
      remainingLength -= length;
    }
    throw new Error('polyline must have at least 2 points');
  };
}

/** Returns `intervalCount + 1` evenly spaced values from `start` to `end`. */
export function divideInterval(
  start: number,
  end: number,
  intervalCount: number,
): number[] {
  return Array.from(
    {length: intervalCount + 1},
    (_, index) => start + ((end - start) * index) / intervalCount,
  );
}

/** A parabolic arc whose midpoint is displaced by `sag`, clockwise from the chord. */
export function createArc(from: Point, to: Point, sag: number): Polyline {
  const normal = measureAngle(from, to) + Math.PI / 2;
  return divideInterval(0, 1, 10).map(fraction =>
    projectPoint(
      interpolatePoint(from, to, fraction),
      normal,
      4 * sag * fraction * (1 - fraction),
    ),
  );
}

/** A shape that tapers to a point at both ends. */
export function createLens(from: Point, to: Point, width: number): Polyline {
  return [
    ...createArc(from, to, -width / 2),
    ...createArc(to, from, -width / 2),
  ];
}

export function createEllipse(
  [x, y]: Point,
  radiusX: number,
  radiusY: number = radiusX,
): Polyline {
  return divideInterval(0, 2 * Math.PI, 48)
    .slice(1)
    .map(angle => [
      x + Math.cos(angle) * radiusX,
      y + Math.sin(angle) * radiusY,
    ]);
}

export function mapPoints(
  polylines: Polyline[],
  transform: (point: Point) => Point,
): Polyline[] {
  return polylines.map(polyline => polyline.map(transform));
}

export function translateShape(shape: Shape, [deltaX, deltaY]: Point): Shape {
  return mapPoints(shape, ([x, y]) => [x + deltaX, y + deltaY]);
}

export function scaleShape(shape: Shape, origin: Point, factor: number): Shape {
  return mapPoints(shape, point => interpolatePoint(origin, point, factor));
}

/** Reflects about the midline, preserving the winding direction. */
export function mirrorPolyline(polyline: Polyline): Polyline {
  return polyline.map(([x, y]): Point => [-x, y]).reverse();
}

export function addMirrorImages(polylines: Polyline[]): Polyline[] {
  return [...polylines, ...polylines.map(mirrorPolyline)];
}

/** Closes the right half of an outline with its reflection. */
export function createSymmetricShape(rightHalf: Polyline): Shape {
  return [[...rightHalf, ...mirrorPolyline(rightHalf)]];
}

interface Bounds {
  left: number;
  top: number;
  width: number;
  height: number;
  center: Point;
}

export function measureBounds(shape: Shape): Bounds {
  const xValues = shape.flat().map(([x]) => x);
  const yValues = shape.flat().map(([, y]) => y);
  const left = Math.min(...xValues);
  const top = Math.min(...yValues);
  const width = Math.max(...xValues) - left;
  const height = Math.max(...yValues) - top;
  return {
    left,
    top,
    width,
    height,
    center: [left + width / 2, top + height / 2],
  };
}
