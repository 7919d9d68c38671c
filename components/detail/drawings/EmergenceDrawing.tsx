import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Circle, G, Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import type {SummaryOfType} from '../../../models/observation-summary';
import {EMPTY_VALUE_TEXT} from '../../../translation/field-text';
import {DrawingCanvas} from './DrawingCanvas';
import {
  Hatchling,
  NestMound,
  type Placement,
  SandGrains,
  Shoreline,
} from './shapes';

const NEST_X = 206;
const NEST_Y = 76;

const SEAWARD_PLACEMENTS: readonly Placement[] = [
  [66, 70, -90],
  [104, 40, -72],
  [108, 104, -104],
  [28, 40, -80],
  [132, 72, -86],
  [62, 116, -102],
  [24, 96, -94],
  [68, 20, -74],
  [158, 46, -62],
  [160, 102, -116],
];
const LANDWARD_PLACEMENTS: readonly Placement[] = [
  [262, 58, 62],
  [272, 104, 118],
  [296, 78, 76],
];

export function EmergenceDrawing({
  emergence,
}: {
  emergence: SummaryOfType<'emergence'>;
}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {countToSea, disoriented, lightPollution} = emergence.details;
  const placements = [
    ...SEAWARD_PLACEMENTS.slice(0, countToSea ?? undefined),
    ...LANDWARD_PLACEMENTS.slice(0, disoriented ?? 0),
  ];
  const row = {y: 142, width: 122, isKeyFigure: true};
  return (
    <DrawingCanvas
      background="sand"
      annotations={[
        {
          ...row,
          x: 60,
          value: String(countToSea ?? EMPTY_VALUE_TEXT),
          label: t('detail.drawing.toSea'),
        },
        {
          ...row,
          x: 186,
          align: 'right',
          value: String(disoriented ?? EMPTY_VALUE_TEXT),
          label: t('detail.drawing.disoriented'),
        },
      ]}>
      <SandGrains />
      {placements.map(([x, y], index) => (
        <Path
          key={index}
          d={`M${NEST_X} ${NEST_Y}Q${(NEST_X + x) / 2} ${(NEST_Y + 3 * y) / 4} ${x} ${y}`}
          fill="none"
          stroke={colors.sandShade}
          strokeWidth={4}
          strokeLinecap="butt"
          strokeDasharray="1.2 3"
        />
      ))}
      <Shoreline />
      <NestMound placement={[NEST_X, NEST_Y, 0]} hollowScale={0.45} />
      {lightPollution && (
        <G transform="translate(294 24)" fill={colors.warning}>
          <Circle r={46} fillOpacity={0.08} />
          <Circle r={28} fillOpacity={0.1} />
          <Path
            d="M-3.5 6C-3.5 2-7 1-7-3a7 7 0 0 1 14 0c0 4-3.5 5-3.5 9zM-2.5 10h5M0-14v-4M-11-3h-4M11-3h4M-8-11l-3-3M8-11l3-3"
            fill="none"
            stroke={colors.warning}
            strokeWidth={1.8}
          />
        </G>
      )}
      {placements.map((placement, index) => (
        <Hatchling key={index} placement={placement} />
      ))}
    </DrawingCanvas>
  );
}
