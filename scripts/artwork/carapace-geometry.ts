import {splitShape, subtractShape} from './clipping';
import {
  addMirrorImages,
  createArc,
  createCurve,
  createSymmetricShape,
  divideInterval,
  interpolatePoint,
  listAdjacentPairs,
  measureAngle,
  measureBounds,
  measureDistance,
  parsePath,
  projectPoint,
  type Curve,
  type Point,
  type Polyline,
  type Shape,
} from './geometry';

/**
 * A vertex of the seam between the vertebral and the right costal scutes. With
 * `rimFraction`, an intercostal seam joins it to that fraction of the rim;
 * without, an intervertebral seam joins it to the midline.
 */
type SeamJunction = [x: number, y: number, rimFraction?: number];

export interface CarapaceAnatomy {
  /** The right half of the outline, from the nuchal notch to the rear tip. */
  outlinePath: string;
  marginalWidths: {front: number; side: number; rear: number};
  /** The height of the teeth on the rear marginals. */
  serration: number;
  /** The fractions of the rim at which the first and last vertebrals end. */
  vertebralRimFractions: [front: number, rear: number];
  junctions: SeamJunction[];
  isImbricate?: boolean;
}

export interface CarapaceGeometry {
  outline: Shape;
  /** The area inside the marginals. */
  disc: Shape;
  /** Ordered from front to rear, as are `costals`. */
  vertebrals: Shape[];
  costals: Shape[];
  /** Includes the nuchal scute. */
  marginals: Shape[];
}

const NUCHAL_RIM_FRACTION = 0.052;
/** Eleven marginals and one supracaudal on each side. */
const MARGINAL_SEAM_FRACTIONS = divideInterval(NUCHAL_RIM_FRACTION, 1, 12);

function createSerratedEdge(edge: Curve, serration: number): Polyline {
  const marginalEdges = listAdjacentPairs(MARGINAL_SEAM_FRACTIONS).flatMap(
    ([start, end]) =>
      divideInterval(0, 1, 12)
        .slice(1)
        .map(phase => {
          const fraction = start + (end - start) * phase;
          const toothHeight =
            serration * Math.min(1, Math.max(0, (fraction - 0.36) * 3.5));
          const toothProfile = Math.min(phase * 1.2, (1 - phase) * 6);
          const normal =
            measureAngle(edge(fraction - 0.005), edge(fraction)) - Math.PI / 2;
          const bulge = projectPoint(
            edge(fraction),
            normal,
            1.6 * Math.sin(phase * Math.PI),
          );
          return projectPoint(bulge, normal + 0.45, toothHeight * toothProfile);
        }),
  );
  return [
    ...divideInterval(0, NUCHAL_RIM_FRACTION, 6).map(edge),
    ...marginalEdges,
  ];
}

function createDiscSeams(
  {junctions, vertebralRimFractions, isImbricate}: CarapaceAnatomy,
  rim: Curve,
): Polyline[] {
  const vertices = [
    rim(vertebralRimFractions[0]),
    ...junctions.map(([x, y]): Point => [x, y]),
    rim(vertebralRimFractions[1]),
  ];
  const longitudinalSeams = listAdjacentPairs(vertices).map(([from, to]) =>
    createArc(from, to, measureDistance(from, to) * -0.04),
  );
  const transverseSeams = junctions.map(([x, y, rimFraction]) => {
    if (rimFraction !== undefined) {
      return createArc([x, y], rim(rimFraction), isImbricate ? 19 : -5);
    }
    return isImbricate
      ? createArc([x, y], [0, y + 44], 3)
      : createArc([x, y], [0, y - 5], 1.5);
  });
  return addMirrorImages([...longitudinalSeams, ...transverseSeams]);
}

function sortFrontToRear(scutes: Shape[]): Shape[] {
  const measureOrder = (scute: Shape): number => measureBounds(scute).center[1];
  return [...scutes].sort(
    (left, right) => measureOrder(left) - measureOrder(right),
  );
}

function isOnMidline(scute: Shape): boolean {
  return Math.abs(measureBounds(scute).center[0]) < 1;
}

/** Cuts the carapace into scutes along its seams. */
export function buildCarapaceGeometry(
  anatomy: CarapaceAnatomy,
): CarapaceGeometry {
  const halfOutline = parsePath(anatomy.outlinePath);
  const {top, width, height} = measureBounds(halfOutline);
  const {front, side, rear} = anatomy.marginalWidths;
  const edge = createCurve(halfOutline.flat());
  const rim: Curve = fraction => {
    const [x, y] = edge(fraction);
    return [
      x * (1 - side / width),
      top + front + (y - top) * (1 - (front + rear) / height),
    ];
  };
  const crossMarginals = (fraction: number, depth: number): Point =>
    interpolatePoint(rim(fraction), edge(fraction), depth);

  const outline = createSymmetricShape(
    createSerratedEdge(edge, anatomy.serration),
  );
  const disc = createSymmetricShape(divideInterval(0, 1, 120).map(rim));
  // Seams overshoot the boundary so that each cut is complete.
  const discScutes = sortFrontToRear(
    splitShape(
      disc,
      createDiscSeams(anatomy, fraction => crossMarginals(fraction, 0.03)),
    ),
  );
  const marginalSeams = MARGINAL_SEAM_FRACTIONS.map(fraction => [
    crossMarginals(fraction, -0.1),
    crossMarginals(fraction, 1.02),
  ]);
  return {
    outline,
    disc,
    vertebrals: discScutes.filter(isOnMidline),
    costals: discScutes.filter(scute => !isOnMidline(scute)),
    marginals: splitShape(
      subtractShape(outline, disc),
      addMirrorImages(marginalSeams),
    ),
  };
}
