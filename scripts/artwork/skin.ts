import {insetShape} from './clipping';
import {
  measureBounds,
  scaleShape,
  translateShape,
  type Shape,
} from './geometry';
import {
  fillShape,
  restrictLayers,
  drawSpeckles,
  type Layer,
  type RandomSource,
} from './layers';

const SPOT_COLOR = '#e3ebee';

export interface SkinColors {
  /** The neck and shoulders. */
  skin: string;
  /** The skin between scales. */
  seam: string;
  scale: string;
  scaleCenter: string;
}

export function drawScales(
  scales: Shape[],
  colors: SkinColors,
  sampleRange: RandomSource,
): Layer[] {
  const visibleScales = scales.filter(scale => scale.length > 0);
  const centers = visibleScales.flatMap(scale =>
    translateShape(
      scaleShape(
        insetShape(scale, 0, 6),
        measureBounds(scale).center,
        sampleRange(0.55, 0.8),
      ),
      [sampleRange(-1.5, 0.5), sampleRange(-1.5, 0.5)],
    ),
  );
  return [
    fillShape(visibleScales.flat(), colors.scale),
    ...restrictLayers('full', [fillShape(centers, colors.scaleCenter, 0.55)]),
  ];
}

/** The pale mottling of the leatherback's scaleless skin. */
export function drawMottling(shape: Shape, sampleRange: RandomSource): Layer[] {
  const {width, height} = measureBounds(shape);
  const area = width * height;
  return [
    drawSpeckles(
      shape,
      area / 1500,
      {color: SPOT_COLOR, strokeWidth: 6, opacity: 0.75},
      sampleRange,
    ),
    ...restrictLayers('full', [
      drawSpeckles(
        shape,
        area / 600,
        {color: SPOT_COLOR, strokeWidth: 3.5, opacity: 0.65},
        sampleRange,
      ),
      drawSpeckles(
        shape,
        area / 230,
        {color: SPOT_COLOR, strokeWidth: 2, opacity: 0.4},
        sampleRange,
      ),
    ]),
  ];
}
