import type {ReactElement} from 'react';
import {Path, Rect} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import type {SummaryOfType} from '../../../models/observation-summary';
import {useObservationText} from '../../observations/use-observation-text';
import {DrawingCanvas} from './DrawingCanvas';
import {CHAMBER_CAPACITY, EggChamber} from './EggChamber';
import {DimensionLine, Egg, GuideLine, SandGrains} from './shapes';

const CHAMBER_BY_STATUS = {
  intact: {
    isDugOpen: false,
    wholeEggCount: CHAMBER_CAPACITY,
    brokenEggCount: 0,
  },
  washed: {
    isDugOpen: false,
    wholeEggCount: CHAMBER_CAPACITY,
    brokenEggCount: 0,
  },
  predated: {isDugOpen: true, wholeEggCount: 7, brokenEggCount: 4},
  poached: {isDugOpen: true, wholeEggCount: 0, brokenEggCount: 0},
};

const WATERLINE_X = 46;
const CHAMBER_X = 216;
const BEACH_PROFILE_PATH = 'M0 122C46 108 70 82 150 82H320';

export function NestDrawing({
  nest,
}: {
  nest: SummaryOfType<'nest'>;
}): ReactElement {
  const {colors} = useTheme();
  const {describeDetail} = useObservationText();
  const {status, marked, markerCode, distanceToSeaM} = nest.details;
  return (
    <DrawingCanvas
      background="surface"
      annotations={[
        {
          x: WATERLINE_X,
          y: 8,
          width: CHAMBER_X - WATERLINE_X,
          align: 'center',
          isKeyFigure: true,
          ...describeDetail(nest, 'distanceToSeaM'),
        },
        {x: 14, y: 148, width: 150, ...describeDetail(nest, 'status')},
        {x: 234, y: 18, width: 76, align: 'center', value: markerCode},
      ]}>
      <Path
        d="M0 102q8-5 16 0t16 0 16 0 16 0v30H0z"
        fill={colors.primary}
        fillOpacity={0.45}
      />
      <Path d={`${BEACH_PROFILE_PATH}V200H0z`} fill={colors.sand} />
      <Path d={BEACH_PROFILE_PATH} fill="none" stroke={colors.sandShade} />
      <SandGrains left={60} top={104} />
      <EggChamber x={CHAMBER_X} y={82} {...CHAMBER_BY_STATUS[status]} />
      {status === 'predated' && (
        <>
          <Egg placement={[138, 75, -40]} isBroken />
          <Egg placement={[294, 74, 30]} isBroken />
        </>
      )}
      {status === 'washed' && (
        <Path
          d="M0 72q15-7 30 0t30 0 30 0 30 0 30 0 30 0 30 0 30 0q18-4 28 10H150C70 82 46 108 0 122z"
          fill={colors.primary}
          fillOpacity={0.3}
        />
      )}
      {marked || markerCode ? (
        <Path d="M272 26V98" stroke={colors.outline} strokeWidth={3.5} />
      ) : null}
      {markerCode ? (
        <Rect
          x={231}
          y={16}
          width={82}
          height={30}
          rx={3}
          fill={colors.background}
          stroke={colors.outline}
          strokeWidth={1.2}
        />
      ) : (
        marked && <Path d="M274 26l28 9-28 9z" fill={colors.primary} />
      )}
      {distanceToSeaM !== null && (
        <>
          <GuideLine pathData={`M${WATERLINE_X} 51v48M${CHAMBER_X} 51v30`} />
          <DimensionLine
            placement={[WATERLINE_X, 57, 0]}
            length={CHAMBER_X - WATERLINE_X}
          />
        </>
      )}
    </DrawingCanvas>
  );
}
