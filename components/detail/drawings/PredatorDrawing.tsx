import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import type {Details} from '../../../models/fields';
import type {SummaryOfType} from '../../../models/observation-summary';
import {useObservationText} from '../../observations/use-observation-text';
import {DrawingCanvas} from './DrawingCanvas';
import {
  Egg,
  formatTransform,
  NestMound,
  type Placement,
  SandGrains,
  Shoreline,
} from './shapes';

function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0z`;
}

/** Left footprints that point up. */
const FOOTPRINT_PATH_BY_PREDATOR: Record<
  Details<'predator'>['predator'],
  string
> = {
  dog:
    'M0-1c4 0 5 4 7 7s-1 6-4 5-3-1-6 0-6-2-4-5 3-7 7-7z' +
    drawEllipse(-3.5, -8, 2.4, 3.8) +
    drawEllipse(3.5, -8, 2.4, 3.8) +
    drawEllipse(-9, -2, 2.2, 3.3) +
    drawEllipse(9, -2, 2.2, 3.3),
  crab: 'M-9-13l7 2M-11-6l8 1M-11 1l8-1M-9 8l7-2M-6 15l6-3M3-8h1M3 0h1M4 8h1',
  bird: 'M0-13L1 5 0 12-1 5zM0 6L-11-6-1 3zM0 6L11-6 1 3z',
  pig:
    'M-2-12c-5 3-7 10-6 15 1 3 5 3 6 0zM2-12c5 3 7 10 6 15-1 3-5 3-6 0z' +
    drawEllipse(-8, 11, 1.2, 2.2) +
    drawEllipse(8, 11, 1.2, 2.2),
  rat: drawEllipse(0, 3, 2.4, 3.2) + 'M-4 0l-4-2M-2-3l-2-5M2-3l2-5M4 0l4-2',
  human:
    'M1-10c5 0 5 5 3 9s0 6 0 10-7 6-8 0-3-11-2-14 3-5 7-5z' +
    drawEllipse(3, -14.5, 1.7, 2.2) +
    drawEllipse(-1.2, -14, 0.9, 1.3) +
    drawEllipse(-4.2, -12.4, 0.8, 1.1) +
    drawEllipse(-6.6, -10.2, 0.6, 0.9) +
    drawEllipse(-8.2, -7.6, 0.4, 0.7),
  other: drawEllipse(0, 0, 4, 6),
};

const FOOTPRINT_PLACEMENTS: readonly Placement[] = [
  [78, 28, 130],
  [86, 62, 122],
  [120, 56, 112],
  [138, 86, 102],
  [170, 68, 94],
  [196, 92, 86],
  [224, 66, 76],
  [256, 78, 66],
  [270, 44, 56],
  [300, 42, 48],
];
/** The footprints that precede the nest. */
const APPROACH_FOOTPRINT_COUNT = 6;
const SHELL_PLACEMENTS: readonly Placement[] = [
  [248, 66, -30],
  [264, 78, 50],
  [232, 112, 150],
  [298, 100, -70],
  [288, 30, 20],
];

export function PredatorDrawing({
  visit,
}: {
  visit: SummaryOfType<'predator'>;
}): ReactElement {
  const {colors} = useTheme();
  const {describeDetail} = useObservationText();
  const isNestDug = visit.details.evidence === 'dug_nest';
  return (
    <DrawingCanvas
      background="sand"
      annotations={[
        {
          x: 60,
          y: 142,
          width: 116,
          isKeyFigure: true,
          ...describeDetail(visit, 'predator'),
        },
        {
          x: 178,
          y: 142,
          width: 130,
          align: 'right',
          ...describeDetail(visit, 'evidence'),
        },
      ]}>
      <SandGrains />
      <Shoreline />
      {isNestDug && (
        <>
          <NestMound placement={[256, 72, 0]} hollowScale={0.7} />
          {SHELL_PLACEMENTS.map((placement, index) => (
            <Egg key={index} placement={placement} isBroken />
          ))}
        </>
      )}
      {FOOTPRINT_PLACEMENTS.slice(
        0,
        isNestDug ? APPROACH_FOOTPRINT_COUNT : undefined,
      ).map((placement, index) => (
        <Path
          key={index}
          d={FOOTPRINT_PATH_BY_PREDATOR[visit.details.predator]}
          transform={`${formatTransform(placement)} scale(${index % 2 === 0 ? 1 : -1} 1)`}
          fill={colors.textMuted}
          stroke={colors.textMuted}
          strokeWidth={1.3}
        />
      ))}
    </DrawingCanvas>
  );
}
