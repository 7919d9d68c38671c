import type {LoggedObservation} from './local-observation';
import type {Coordinates} from './location';
import {
  computePointOffset,
  computeWorldSize,
  fitCamera,
  isOffsetVisible,
  type MapCamera,
  MAX_ZOOM,
  type Point,
  projectCoordinates,
  type Size,
} from './map-camera';

/** A record that has a position on this device, with its projection. */
export interface ObservationPoint extends Point {
  coordinates: Coordinates;
  observation: LoggedObservation;
}

/** The marker is drawn at the first point, so it is always at a real position. */
export type Cluster = [ObservationPoint, ...ObservationPoint[]];

/** In dp. Larger than a touch target, so markers never overlap. */
const CLUSTER_SPACING = 50;

/** A pinch recomputes the clusters only at multiples of this. */
const CLUSTER_ZOOM_STEP = 0.5;
/** A native map reports a zoom slightly different from the one that it was given. */
const ZOOM_TOLERANCE = 0.02;
const NEIGHBOR_OFFSETS = [-1, 0, 1];

export function projectObservations(
  observations: readonly LoggedObservation[],
): ObservationPoint[] {
  const points: ObservationPoint[] = [];
  for (const observation of observations) {
    if (observation.location) {
      const {x, y} = projectCoordinates(observation.location);
      points.push({x, y, coordinates: observation.location, observation});
    }
  }
  return points;
}

export function computeClusterZoom(zoom: number): number {
  return (
    Math.floor((zoom + ZOOM_TOLERANCE) / CLUSTER_ZOOM_STEP) * CLUSTER_ZOOM_STEP
  );
}

/**
 * Clusters for one zoom level in a single pass, keeping the order of `points`.
 * A grid cell is `CLUSTER_SPACING` wide and holds at most one marker.
 */
export function clusterPoints(
  points: readonly ObservationPoint[],
  zoom: number,
): Cluster[] {
  const columnCount = Math.floor(computeWorldSize(zoom) / CLUSTER_SPACING);
  const clustersByCell = new Map<number, Cluster>();

  function computeCellIndex(
    {x, y}: Point,
    columnOffset: number,
    rowOffset: number,
  ): number {
    const column = Math.floor(x * columnCount) + columnOffset + columnCount;
    const row = Math.floor(y * columnCount) + rowOffset;
    return row * columnCount + (column % columnCount);
  }

  function findNeighborCluster(point: Point): Cluster | undefined {
    for (const rowOffset of NEIGHBOR_OFFSETS) {
      for (const columnOffset of NEIGHBOR_OFFSETS) {
        const cluster = clustersByCell.get(
          computeCellIndex(point, columnOffset, rowOffset),
        );
        if (cluster) {
          const {x, y} = computePointOffset(cluster[0], point, columnCount);
          if (Math.abs(x) < 1 && Math.abs(y) < 1) {
            return cluster;
          }
        }
      }
    }
    return undefined;
  }

  for (const point of points) {
    const cellIndex = computeCellIndex(point, 0, 0);
    const cluster = clustersByCell.get(cellIndex) ?? findNeighborCluster(point);
    if (cluster) {
      cluster.push(point);
    } else {
      clustersByCell.set(cellIndex, [point]);
    }
  }
  return [...clustersByCell.values()];
}

export function listVisibleClusters(
  clusters: readonly Cluster[],
  camera: MapCamera,
  size: Size,
): Cluster[] {
  const center = projectCoordinates(camera.center);
  const worldSize = computeWorldSize(camera.zoom);
  return clusters.filter(cluster =>
    isOffsetVisible(
      computePointOffset(center, cluster[0], worldSize),
      size,
      CLUSTER_SPACING / 2,
    ),
  );
}

/** A camera closer than `clusterZoom` at which `cluster` splits, or null when its records are at one spot. */
export function computeExpansionCamera(
  cluster: Cluster,
  size: Size,
  clusterZoom: number,
): MapCamera | null {
  const {center, zoom: fittedZoom} = fitCamera(cluster, size, MAX_ZOOM);
  const minZoom = Math.max(
    computeClusterZoom(fittedZoom),
    clusterZoom + CLUSTER_ZOOM_STEP,
  );
  for (let zoom = minZoom; zoom <= MAX_ZOOM; zoom += CLUSTER_ZOOM_STEP) {
    if (clusterPoints(cluster, zoom).length > 1) {
      return {center, zoom};
    }
  }
  return null;
}
