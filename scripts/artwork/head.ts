import {insetShape, subtractShape, uniteShapes} from './clipping';
import {
  createArc,
  createEllipse,
  divideInterval,
  measureBounds,
} from './geometry';
import {
  buildHeadGeometry,
  locateOnHead,
  parseHeadPath,
  type HeadAnatomy,
  type HeadGeometry,
} from './head-geometry';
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
import {tessellateShape} from './tessellation';

function drawNeckTexture(
  anatomy: HeadAnatomy,
  {neck, skull}: HeadGeometry,
  colors: SkinColors,
  sampleRange: RandomSource,
): Layer[] {
  const sites = divideInterval(88, 142, 8).flatMap(y =>
    divideInterval(-170, 170, 16).map(x =>
      locateOnHead(anatomy, [
        x + sampleRange(-8, 8),
        y + sampleRange(-2, 2) - (x / 90) ** 2,
      ]),
    ),
  );
  const granules = tessellateShape(subtractShape(neck, skull), sites).flatMap(
    cell => insetShape(cell, 0.9, 1.8),
  );
  const folds = [101, 108, 115, 122].map(y =>
    createArc(
      locateOnHead(anatomy, [sampleRange(-84, -60), y]),
      locateOnHead(anatomy, [sampleRange(60, 84), y]),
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
  sampleRange: RandomSource,
): BodyPart {
  const geometry = buildHeadGeometry(anatomy, prefrontalPairCount);
  const {skull, eyes} = geometry;
  const outline = uniteShapes([skull, geometry.neck]);
  const surfaceLayers =
    prefrontalPairCount === null
      ? [
          ...drawMottling(outline, sampleRange),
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
            sampleRange,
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
      ...drawNeckTexture(anatomy, geometry, colors, sampleRange),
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
