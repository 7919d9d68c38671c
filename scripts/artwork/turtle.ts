import {randomLcg} from 'd3-random';
import {SPECIES_BY_CODE} from '../../models/species';
import type {KnownSpeciesCode} from '../../models/species-codes';
import {intersectShapes, offsetShape, uniteShapes} from './clipping';
import {drawFlipperPair} from './flippers';
import {createEllipse, translateShape} from './geometry';
import {drawHardCarapace} from './hard-carapace';
import {drawHead} from './head';
import {
  drawEdgeShading,
  drawGradient,
  fillShape,
  SHADOW_COLOR,
  strokeShape,
  restrictLayers,
  type BodyPart,
  type RandomSource,
} from './layers';
import {drawLeatheryCarapace} from './leathery-carapace';
import {BODY_BY_SPECIES} from './species-bodies';
import {CARAPACE_BY_SPECIES} from './species-carapaces';

const RANDOM_SEED = 0.37;
/** Separates a dark animal from a dark page, and is invisible on a light one. */
const RIM_LIGHT_COLOR = '#f2f8fb';

/** Draws a species in dorsal view. The output is deterministic. */
export function drawTurtle(speciesCode: KnownSpeciesCode): BodyPart {
  const generateFraction = randomLcg(RANDOM_SEED);
  const sampleRange: RandomSource = (min, max) =>
    min + (max - min) * generateFraction();
  const {head, frontFlipper, rearFlipper, colors, clawCount} =
    BODY_BY_SPECIES[speciesCode];
  const flipperStyle = {colors, clawCount, hasScales: speciesCode !== 'Dc'};
  const softParts = [
    drawFlipperPair(rearFlipper, flipperStyle, sampleRange),
    drawFlipperPair(frontFlipper, flipperStyle, sampleRange),
    drawHead(
      head,
      SPECIES_BY_CODE[speciesCode].prefrontalScalePairs,
      colors,
      sampleRange,
    ),
  ];
  const carapace =
    speciesCode === 'Dc'
      ? drawLeatheryCarapace(sampleRange)
      : drawHardCarapace(CARAPACE_BY_SPECIES[speciesCode], sampleRange);
  const partsOutline = uniteShapes(softParts.map(part => part.outline));
  // A morphological closing rounds the notch between the neck and each flipper.
  const shoulders = intersectShapes(
    offsetShape(offsetShape(partsOutline, 45), -45),
    [createEllipse([0, frontFlipper.origin[1]], 200, 150)],
  );
  const softOutline = uniteShapes([partsOutline, shoulders]);
  const outline = uniteShapes([softOutline, carapace.outline]);
  return {
    outline,
    layers: [
      ...restrictLayers('full', [
        strokeShape(outline, RIM_LIGHT_COLOR, 7, 0.4),
      ]),
      ...restrictLayers('thumbnail', [
        strokeShape(outline, RIM_LIGHT_COLOR, 14, 0.4),
      ]),
      fillShape(shoulders, colors.skin),
      ...softParts.flatMap(part => part.layers),
      ...drawEdgeShading(softOutline, 26, 0.42, 6),
      strokeShape(softOutline, SHADOW_COLOR, 2, 0.7),
      ...drawGradient(SHADOW_COLOR, 0.5, 5, fraction =>
        intersectShapes(
          translateShape(offsetShape(carapace.outline, 20 * fraction), [
            3 * fraction,
            7 * fraction,
          ]),
          softOutline,
        ),
      ),
      ...carapace.layers,
    ],
  };
}
