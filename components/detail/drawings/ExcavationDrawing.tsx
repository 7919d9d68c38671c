import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {
  computeClutchSize,
  computeEmergedCount,
  type ExcavationCounts,
} from '../../../models/excavation';
import {EMPTY_VALUE_TEXT} from '../../../translation/field-text';
import {useFormatters} from '../../generic/use-formatters';
import {DrawingCanvas} from './DrawingCanvas';
import {CHAMBER_CAPACITY, EggChamber} from './EggChamber';
import {GuideLine, Hatchling, type Placement, SandGrains} from './shapes';

const EMERGED_PLACEMENTS: readonly Placement[] = [
  [166, 68, -15],
  [146, 46, -50],
  [118, 54, -80],
];

export function ExcavationDrawing({
  counts,
}: {
  counts: ExcavationCounts;
}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatNumber} = useFormatters();
  const clutchSize = computeClutchSize(counts);
  const emergedCount = computeEmergedCount(counts);
  const remainingCount = counts.liveInNest + counts.deadInNest;
  const unhatchedCount = clutchSize - counts.hatchedShells;
  const drawnEggCount = Math.min(clutchSize, CHAMBER_CAPACITY);
  const wholeEggCount =
    unhatchedCount &&
    Math.max(Math.round((unhatchedCount / clutchSize) * drawnEggCount), 1);
  const left = {x: 12, width: 98, isKeyFigure: true};
  const right = {...left, x: 210, align: 'right'} as const;
  return (
    <DrawingCanvas
      background="surface"
      annotations={[
        {
          ...left,
          y: 12,
          label: t('detail.drawing.emerged'),
          value:
            emergedCount < 0 ? EMPTY_VALUE_TEXT : formatNumber(emergedCount),
        },
        {
          ...right,
          y: 12,
          label: t('detail.drawing.remaining'),
          value: formatNumber(remainingCount),
        },
        {
          ...left,
          y: 140,
          label: t('detail.drawing.hatched'),
          value: formatNumber(counts.hatchedShells),
        },
        {
          ...right,
          y: 140,
          label: t('detail.drawing.unhatched'),
          value: formatNumber(unhatchedCount),
        },
      ]}>
      <Path
        d="M0 66C70 70 90 26 160 26S250 70 320 66V100H0z"
        fill={colors.sand}
        fillOpacity={0.6}
      />
      <Path
        d="M-1 82H321V201H-1z"
        fill={colors.sand}
        stroke={colors.sandShade}
      />
      <SandGrains top={88} />
      <EggChamber
        x={160}
        y={82}
        isDugOpen={false}
        wholeEggCount={wholeEggCount}
        brokenEggCount={drawnEggCount - wholeEggCount}
      />
      {EMERGED_PLACEMENTS.slice(0, Math.max(emergedCount, 0)).map(
        (placement, index) => (
          <Hatchling key={index} placement={placement} />
        ),
      )}
      {remainingCount > 0 && (
        <>
          <Hatchling placement={[160, 116, 10]} />
          <GuideLine pathData="M168 106L214 40H280" />
        </>
      )}
      {counts.hatchedShells > 0 && <GuideLine pathData="M50 169H88L132 140" />}
      {unhatchedCount > 0 && <GuideLine pathData="M270 169H222L180 178" />}
    </DrawingCanvas>
  );
}
