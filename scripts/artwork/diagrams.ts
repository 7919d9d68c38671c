import {buildCarapaceGeometry} from './carapace-geometry';
import {
  expandStrokes,
  insetShape,
  intersectShapes,
  offsetShape,
  subtractShape,
  uniteShapes,
} from './clipping';
import {
  createEllipse,
  divideInterval,
  mapPoints,
  measureBounds,
  parsePath,
  projectPoint,
  scaleShape,
  translateShape,
  type Polyline,
  type Shape,
} from './geometry';
import {buildHeadGeometry, parseHeadPath} from './head-geometry';
import {
  fillShape,
  strokePolylines,
  strokeShape,
  THEME_COLOR,
  type Layer,
} from './layers';
import {LEATHERY_OUTLINE, RIDGES} from './leathery-carapace';
import {BODY_BY_SPECIES} from './species-bodies';
import {
  CARAPACE_BY_SPECIES,
  type HardShelledSpeciesCode,
} from './species-carapaces';
import {drawTurtle} from './turtle';

const TINT_OPACITY = 0.2;
/** The direction from a scute that is too small for its digit to that digit. */
const CALLOUT_RADIANS = -0.45;
/** Centre lines of the digits 1 to 7, 50 units high and centred on the origin. */
const DIGIT_PATHS = [
  'M-10 -16L3 -25V25',
  'M-14 -17C-4 -32 18 -25 13 -7C10 4 -6 15 -15 25H16',
  'M-13 -20C10 -35 27 -6 -3 -2C30 -1 14 38 -15 20',
  'M8 25V-25L-18 11H18',
  'M13 -25H-10L-12 -3C26 -16 22 40 -15 21',
  'M11 -24C-22 -30 -22 25 1 25C22 24 20 -18 -14 3',
  'M-15 -25H15Q-2 0 -4 25',
];
const QUESTION_MARK_PATH = 'M-84 450C-70 340 104 350 88 462C80 520 0 526 0 604';

/** Scales `layers` so that `subject` fills the view box. Stroke widths are kept. */
function fitLayers(subject: Shape, layers: Layer[]): Layer[] {
  const {center, width, height} = measureBounds(subject);
  const factor = 960 / Math.max(width, height);
  return layers.map(layer => ({
    ...layer,
    polylines: mapPoints(layer.polylines, ([x, y]) => [
      x * factor,
      500 + (y - center[1]) * factor,
    ]),
  }));
}

function separateScutes(scutes: Shape[]): Shape {
  return scutes.flatMap(scute => insetShape(scute, 3.5, 4));
}

export function drawHardShellDiagram(): Layer[] {
  const {outline, vertebrals, costals, marginals} = buildCarapaceGeometry(
    CARAPACE_BY_SPECIES.Cm,
  );
  return fitLayers(outline, [
    fillShape(outline, THEME_COLOR, TINT_OPACITY),
    strokeShape(
      [...vertebrals, ...costals, ...marginals].flat(),
      THEME_COLOR,
      14,
    ),
  ]);
}

export function drawLeatheryShellDiagram(): Layer[] {
  return fitLayers(LEATHERY_OUTLINE, [
    fillShape(LEATHERY_OUTLINE, THEME_COLOR, TINT_OPACITY),
    strokeShape(LEATHERY_OUTLINE, THEME_COLOR, 12),
    strokePolylines(
      RIDGES.map(ridge => divideInterval(0, 1, 40).map(ridge)),
      THEME_COLOR,
      14,
    ),
  ]);
}

/** Highlights and numbers the right costal scutes. */
export function drawCostalDiagram(
  speciesCode: HardShelledSpeciesCode,
): Layer[] {
  const {outline, vertebrals, costals, marginals} = buildCarapaceGeometry(
    CARAPACE_BY_SPECIES[speciesCode],
  );
  const rightCostals = costals.filter(scute => measureBounds(scute).left > 0);
  const otherScutes = [
    ...vertebrals,
    ...marginals,
    ...costals.filter(scute => !rightCostals.includes(scute)),
  ];
  const innerDigits: Polyline[] = [];
  const calloutStrokes: Polyline[] = [];
  rightCostals.forEach((scute, index) => {
    const digit = parsePath(DIGIT_PATHS[index] ?? '');
    const innerRadius = [38, 32, 27].find(
      radius => offsetShape(scute, -radius).length > 0,
    );
    if (innerRadius) {
      const {center} = measureBounds(offsetShape(scute, -innerRadius));
      innerDigits.push(
        ...translateShape(scaleShape(digit, [0, 0], innerRadius / 38), center),
      );
    } else {
      const {center} = measureBounds(scute);
      calloutStrokes.push(
        [center, projectPoint(center, CALLOUT_RADIANS, 72)],
        ...translateShape(digit, projectPoint(center, CALLOUT_RADIANS, 100)),
      );
    }
  });
  return fitLayers(
    [...outline, ...calloutStrokes],
    [
      fillShape(separateScutes(otherScutes), THEME_COLOR, TINT_OPACITY * 1.5),
      fillShape(
        subtractShape(
          separateScutes(rightCostals),
          expandStrokes(innerDigits, 8),
        ),
        THEME_COLOR,
      ),
      fillShape(expandStrokes(calloutStrokes, 8), THEME_COLOR),
    ],
  );
}

/** Highlights the prefrontal scales. */
export function drawPrefrontalDiagram(pairCount: number): Layer[] {
  const {head} = BODY_BY_SPECIES.Ei;
  const {skull, neck, scales, prefrontals, eyes, nostrils} = buildHeadGeometry(
    {...head, outlinePath: BODY_BY_SPECIES.Cm.head.outlinePath},
    pairCount,
  );
  const outline = uniteShapes([
    skull,
    intersectShapes(neck, parseHeadPath(head, 'M-200 0H200V120H-200')),
  ]);
  const enlargedEyes = offsetShape(eyes, 2);
  const separateScales = (shapes: Shape[]): Shape =>
    shapes.flatMap(scale =>
      insetShape(subtractShape(scale, offsetShape(enlargedEyes, 1.5)), 1, 1.5),
    );
  return fitLayers(outline, [
    fillShape(
      [...separateScales(scales), ...subtractShape(outline, skull)],
      THEME_COLOR,
      TINT_OPACITY,
    ),
    strokeShape(uniteShapes([outline, enlargedEyes]), THEME_COLOR, 12),
    strokeShape(enlargedEyes, THEME_COLOR, 10),
    fillShape(
      [...offsetShape(eyes, -1), ...nostrils, ...separateScales(prefrontals)],
      THEME_COLOR,
    ),
  ]);
}

export function drawUnknownSpecies(): Layer[] {
  const carapace = buildCarapaceGeometry(CARAPACE_BY_SPECIES.Cm).outline;
  const softParts = insetShape(
    subtractShape(drawTurtle('Cm').outline, offsetShape(carapace, 14)),
    0,
    10,
  );
  return [
    fillShape(softParts, THEME_COLOR, 0.45),
    fillShape(carapace, THEME_COLOR, 0.25),
    strokePolylines(parsePath(QUESTION_MARK_PATH), THEME_COLOR, 48),
    fillShape([createEllipse([0, 700], 32)], THEME_COLOR),
  ];
}
