import {Delaunay} from 'd3-delaunay';
import {intersectShapes} from './clipping';
import type {Point, Polyline, Shape} from './geometry';

/** Returns the Voronoi cell of each site, clipped to `shape`, in the order of `sites`. */
export function tessellateShape(shape: Shape, sites: Point[]): Shape[] {
  const voronoi = Delaunay.from(sites).voronoi([-1000, -1000, 1000, 2000]);
  return sites.map((_, index) =>
    intersectShapes([voronoi.cellPolygon(index) as Polyline], shape),
  );
}
