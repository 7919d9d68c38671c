import type {ReactElement} from 'react';
import {G, Path, Rect} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import type {SummaryOfType} from '../../../models/observation-summary';
import {EMPTY_VALUE_TEXT} from '../../../translation/field-text';
import {useObservationText} from '../../observations/use-observation-text';
import {CANVAS_WIDTH, DrawingCanvas} from './DrawingCanvas';
import {DimensionLine, GuideLine, SandGrains, Shoreline} from './shapes';

const MIDLINE_Y = 70;
const HALF_WIDTH = 52;
const STRIDE_LENGTH = 36;
const STRIDE_COUNT = 10;
const DIMENSION_X = 66;

/** The marks of one front and one rear flipper, below the midline. */
const FLIPPER_MARKS_PATH = `M8 22C9 36 0 48-16 ${HALF_WIDTH}C-8 43-3 34-2 23C0 19 6 18 8 22zM-4 7C-5 13-10 18-18 19C-15 15-13 11-12 7C-10 4-5 4-4 7z`;

export function TrackDrawing({
  track,
}: {
  track: SummaryOfType<'track'>;
}): ReactElement {
  const {colors} = useTheme();
  const {describeDetail} = useObservationText();
  const isSymmetric = track.details.pattern === 'symmetric';
  const {label, value} = describeDetail(track, 'widthCm');
  const topY = MIDLINE_Y - HALF_WIDTH;
  const bottomY = MIDLINE_Y + HALF_WIDTH;
  return (
    <DrawingCanvas
      background="sand"
      annotations={[
        {
          x: 60,
          y: 142,
          width: 130,
          isKeyFigure: true,
          label,
          value: value ?? EMPTY_VALUE_TEXT,
        },
        {
          x: 196,
          y: 142,
          width: 112,
          align: 'right',
          ...describeDetail(track, 'pattern'),
        },
      ]}>
      <SandGrains />
      <Rect
        y={MIDLINE_Y - 20}
        width={CANVAS_WIDTH}
        height={40}
        fill={colors.sandShade}
        fillOpacity={0.25}
      />
      {Array.from({length: STRIDE_COUNT}, (_, index) => (
        <G
          key={index}
          transform={`translate(${index * STRIDE_LENGTH + 16} ${MIDLINE_Y})`}
          fill={colors.sandShade}>
          <Path d={FLIPPER_MARKS_PATH} />
          <Path
            d={FLIPPER_MARKS_PATH}
            transform={`translate(${isSymmetric ? 0 : STRIDE_LENGTH / 2} 0) scale(1 -1)`}
          />
          <Path
            d={isSymmetric ? 'M0 0h22M29 0h0.5' : 'M-8 0q9-4 18 0t18 0'}
            fill="none"
            stroke={colors.sandShade}
            strokeWidth={2.5}
          />
        </G>
      ))}
      <Shoreline />
      {value !== null && (
        <>
          <GuideLine
            pathData={`M58 ${topY}h70M58 ${bottomY}h70M${DIMENSION_X} ${bottomY}v18`}
          />
          <DimensionLine
            placement={[DIMENSION_X, topY, 90]}
            length={2 * HALF_WIDTH}
          />
        </>
      )}
    </DrawingCanvas>
  );
}
