import type {ReactElement} from 'react';
import {Circle, G, Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {CANVAS_HEIGHT, CANVAS_WIDTH} from './DrawingCanvas';

/** A position in canvas units, and a clockwise rotation. */
export type Placement = readonly [x: number, y: number, degrees: number];

export function formatTransform([x, y, degrees]: Placement): string {
  return `translate(${x} ${y}) rotate(${degrees})`;
}

/** A double arrow that starts at `placement` and points right before rotation. */
export function DimensionLine({
  placement,
  length,
}: {
  placement: Placement;
  length: number;
}): ReactElement {
  const {colors} = useTheme();
  return (
    <Path
      transform={formatTransform(placement)}
      d={`M7 0H${length - 7}M1 0l7-3v6zM${length - 1} 0l-7-3v6z`}
      fill={colors.primary}
      stroke={colors.primary}
      strokeWidth={1.4}
    />
  );
}

/** Joins a feature to its dimension line or annotation. */
export function GuideLine({pathData}: {pathData: string}): ReactElement {
  const {colors} = useTheme();
  return (
    <Path
      d={pathData}
      fill="none"
      stroke={colors.primary}
      strokeDasharray="2 3.5"
    />
  );
}

export function Egg({
  placement,
  isBroken,
}: {
  placement: Placement;
  isBroken: boolean;
}): ReactElement {
  const {colors, isDark} = useTheme();
  return (
    <G
      transform={formatTransform(placement)}
      fill={colors.onBrand}
      fillOpacity={isDark ? 0.8 : 1}
      stroke={colors.sandShade}>
      {isBroken ? (
        <Path d="M-7.7-2l3.5 3 2.4-4.5 2.8 4.5 3-4 1.7 3 2-2A8 8 0 1 1-7.7-2z" />
      ) : (
        <Circle r={8} />
      )}
    </G>
  );
}

/** Heads up before rotation. */
export function Hatchling({placement}: {placement: Placement}): ReactElement {
  const {colors} = useTheme();
  return (
    <G transform={formatTransform(placement)} fill={colors.textMuted}>
      <Path d="M0-12.5c3 0 3.3 4.5 2 7.5h-4c-1.3-3-1-7.5 2-7.5zM2-5c4-4 9.5-2 10.5 4.5C9.5-3 7-3.5 4-1.5zM-2-5c-4-4-9.5-2-10.5 4.5C-9.5-3-7-3.5-4-1.5zM3.5 4c3 1 3.7 3.5 3 6C4 9.5 2.5 8.5 1.5 6.5zM-3.5 4c-3 1-3.7 3.5-3 6C-4 9.5-2.5 8.5-1.5 6.5z" />
      <Path
        d="M0-6.5C7-6.5 7.5 4 0 9-7.5 4-7-6.5 0-6.5z"
        stroke={colors.sand}
        strokeWidth={0.8}
      />
      <Path d="M0-4V6" stroke={colors.sand} strokeWidth={0.5} />
    </G>
  );
}

/** The sea along the left edge, seen from above. */
export function Shoreline(): ReactElement {
  const {colors} = useTheme();
  return (
    <>
      <Path
        d="M0 0h46c10 30-8 50-2 82s12 44 2 72-4 34 0 46H0z"
        fill={colors.sandShade}
        fillOpacity={0.35}
      />
      <Path
        d="M0 0h34c10 30-10 52-3 82s11 44 1 72-3 34 2 46H0z"
        fill={colors.mapSea}
      />
      <Path
        d="M0 0h20c7 32-10 50-3 84s8 42 0 70-2 34 2 46H0z"
        fill={colors.primary}
        fillOpacity={0.25}
      />
    </>
  );
}

/** A mound of sand with a central hollow, seen from above. */
export function NestMound({
  placement,
  hollowScale,
}: {
  placement: Placement;
  hollowScale: number;
}): ReactElement {
  const {colors} = useTheme();
  const outline = 'M2-36c18-1 35 13 35 33S24 35 3 36-37 23-37 2-18-35 2-36z';
  return (
    <G transform={formatTransform(placement)} fill={colors.sandShade}>
      <Path d={outline} fillOpacity={0.3} />
      <Path
        d={outline}
        fillOpacity={0.35}
        transform={`rotate(70) scale(${(1 + hollowScale) / 2})`}
      />
      {hollowScale > 0 && (
        <Path d={outline} transform={`rotate(150) scale(${hollowScale})`} />
      )}
    </G>
  );
}

/** Scatters dots from `top` to the bottom edge, deterministically. */
export function SandGrains({
  left = 0,
  top = 0,
}: {
  left?: number;
  top?: number;
}): ReactElement {
  const {colors} = useTheme();
  const dots = Array.from({length: 70}, (_, index) => {
    const x = left + ((index * index * 0.7549) % 1) * (CANVAS_WIDTH - left);
    const y = top + ((index * 0.5698) % 1) * (CANVAS_HEIGHT - top);
    return `M${Math.round(x)} ${Math.round(y)}h0.3`;
  });
  return (
    <Path
      d={dots.join('')}
      stroke={colors.sandShade}
      strokeOpacity={0.55}
      strokeWidth={1.3}
    />
  );
}
