import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import Svg, {Circle, Path, Text} from 'react-native-svg';
import styled, {useTheme} from 'styled-components/native';
import {FONTS} from '../../stylesheets/metrics';

const DIAL_SIZE = 240;
const CARDINAL_POINTS = ['N', 'E', 'S', 'W'] as const;

interface NestDialProps {
  /** The arrow's direction, clockwise from north; null hides it. */
  bearingDegrees: number | null;
  /** The direction of travel; null hides its dotted line. */
  courseDegrees: number | null;
  /** Drawn at the centre. */
  children?: ReactNode;
}

const Container = styled.View`
  align-self: center;
  align-items: center;
  justify-content: center;
`;

const Center = styled.View`
  position: absolute;
`;

function computeDialPoint(
  degrees: number,
  radius: number,
): [x: number, y: number] {
  const radians = (degrees * Math.PI) / 180;
  return [
    DIAL_SIZE / 2 + radius * Math.sin(radians),
    DIAL_SIZE / 2 - radius * Math.cos(radians),
  ];
}

/** Joins points given in polar coordinates. */
function buildPolarPath(
  ...points: [degrees: number, radius: number][]
): string {
  return `M${points
    .flatMap(point => computeDialPoint(...point))
    .map(value => value.toFixed(1))
    .join(' ')}`;
}

const TICKS_PATH = Array.from({length: 72}, (_, index) =>
  buildPolarPath([index * 5, 118], [index * 5, index % 9 === 0 ? 105 : 113]),
).join('');

export function NestDial({
  bearingDegrees,
  courseDegrees,
  children,
}: NestDialProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Container accessible role="img" aria-label={t('map.findNest.dialLabel')}>
      <Svg width={DIAL_SIZE} height={DIAL_SIZE}>
        <Circle
          cx={DIAL_SIZE / 2}
          cy={DIAL_SIZE / 2}
          r={118}
          fill={colors.surface}
          stroke={colors.outline}
          strokeWidth={1.5}
        />
        <Path d={TICKS_PATH} stroke={colors.outline} strokeWidth={1.2} />
        {CARDINAL_POINTS.map((point, index) => {
          const [x, y] = computeDialPoint(index * 90, 91);
          return (
            <Text
              key={point}
              x={x}
              y={y + 6.5}
              textAnchor="middle"
              fontFamily={FONTS.bold}
              fontSize={20}
              fill={point === 'N' ? colors.error : colors.textMuted}>
              {t(`map.cardinalLetters.${point}`)}
            </Text>
          );
        })}
        {courseDegrees !== null && (
          <Path
            d={buildPolarPath([0, 0], [courseDegrees, 79])}
            stroke={colors.text}
            strokeWidth={4}
            strokeLinecap="round"
            strokeDasharray="0.1 8.5"
          />
        )}
        {bearingDegrees !== null && (
          <Path
            d={`${buildPolarPath([bearingDegrees, 66], [bearingDegrees + 145, 54], [bearingDegrees + 180, 24], [bearingDegrees - 145, 54])}Z`}
            fill={colors.primary}
            stroke={colors.primary}
            strokeWidth={4}
            strokeLinejoin="round"
          />
        )}
      </Svg>
      <Center>{children}</Center>
    </Container>
  );
}
