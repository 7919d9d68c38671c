import type {ReactElement} from 'react';
import {G, Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {Egg, type Placement} from './shapes';

interface EggChamberProps {
  /** The centre of the shaft at ground level. */
  x: number;
  y: number;
  isDugOpen: boolean;
  wholeEggCount: number;
  brokenEggCount: number;
}

/** From the bottom of the chamber upward. */
const EGG_PLACEMENTS: readonly Placement[] = [
  [16, 96, -30],
  [0, 98, -10],
  [-16, 96, 20],
  [25, 83, -35],
  [8, 84, 15],
  [-8, 83, -20],
  [-25, 83, 40],
  [-32, 69, 25],
  [-16, 69, -15],
  [0, 70, 30],
  [16, 69, 0],
  [32, 69, -30],
  [-23, 55, 15],
  [-7, 55, -25],
  [9, 55, 20],
  [24, 55, -20],
];

export const CHAMBER_CAPACITY = EGG_PLACEMENTS.length;

/** A flask-shaped nest in cross-section, 108 units deep. */
export function EggChamber({
  x,
  y,
  isDugOpen,
  wholeEggCount,
  brokenEggCount,
}: EggChamberProps): ReactElement {
  const {colors} = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path
        d="M-40 0C-22 4-15 14-16 32H16C15 14 22 4 40 0z"
        fill={colors.sandShade}
        fillOpacity={isDugOpen ? 1 : 0.4}
      />
      <Path
        d="M-16 30C-18 42-43 44-43 71C-43 94-24 108 0 108S43 94 43 71C43 44 18 42 16 30Q0 25-16 30z"
        fill={colors.sandShade}
      />
      {isDugOpen && (
        <>
          <Path d="M-32-1C-16 4-12 17 0 17S16 4 32-1z" fill={colors.surface} />
          <Path
            d="M-68 1q16-16 30-1zM38 0q14-13 28 1z"
            fill={colors.sandShade}
          />
        </>
      )}
      {EGG_PLACEMENTS.slice(0, wholeEggCount + brokenEggCount).map(
        (placement, index) => (
          <Egg
            key={index}
            placement={placement}
            isBroken={index >= wholeEggCount}
          />
        ),
      )}
    </G>
  );
}
