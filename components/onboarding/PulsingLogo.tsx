import {type ReactElement, useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';
import styled, {useTheme} from 'styled-components/native';
import Logo from '../../assets/brand/logo.svg';
import {useReducedMotion} from '../generic/ReducedMotionProvider';

const PULSE_DURATION_MS = 2400;
/** The core's diameter as a fraction of the halo's. */
const CORE_SCALE = 0.68;
/** The animation frame that is shown when the halo does not move. */
const STATIC_PROGRESS = 0.5;

const Container = styled.View<{$size: number}>`
  align-self: center;
  align-items: center;
  justify-content: center;
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
`;

const Core = styled(Container)`
  border-radius: ${({$size}) => $size / 2}px;
  background-color: ${({theme}) => theme.colors.brandSelected};
`;

const Halo = styled(Animated.View)<{$size: number}>`
  position: absolute;
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
  border-radius: ${({$size}) => $size / 2}px;
  background-color: ${({theme}) => theme.colors.onBrand};
`;

/** The logo in a halo, for screens on the brand color. */
export function PulsingLogo({size}: {size: number}): ReactElement {
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) {
      progress.setValue(STATIC_PROGRESS);
      return;
    }
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        easing: Easing.out(Easing.quad),
        isInteraction: false,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress]);

  const haloStyle = {
    opacity: progress.interpolate({inputRange: [0, 1], outputRange: [0.45, 0]}),
    transform: [
      {
        scale: progress.interpolate({
          inputRange: [0, 1],
          outputRange: [CORE_SCALE, 1],
        }),
      },
    ],
  };
  return (
    <Container aria-hidden $size={size}>
      <Halo $size={size} style={haloStyle} />
      <Core $size={size * CORE_SCALE}>
        <Logo width={size * 0.46} height={size * 0.46} color={colors.onBrand} />
      </Core>
    </Container>
  );
}
