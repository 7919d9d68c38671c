import type {ComponentType, ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from 'styled-components/native';
import type {ColorToken} from '../../stylesheets/themes';

export interface IconGlyphProps {
  size: number;
  color: string;
  strokeWidth: number;
}

/** A component from `lucide-react-native/icons/*`, or one drawn to match. */
export type IconComponent = ComponentType<IconGlyphProps>;

interface IconProps {
  icon: IconComponent;
  color?: ColorToken;
  size?: number;
}

/** Above this size the stroke keeps its width in dp, so that a large icon is not heavy. */
const MAX_PROPORTIONAL_SIZE = 40;
const STROKE_WIDTH = 1.9;

/** A decorative icon: adjacent text or the parent's label carries its meaning. */
export function Icon({
  icon: Glyph,
  color = 'primary',
  size = 22,
}: IconProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        strokeWidth={STROKE_WIDTH * Math.min(MAX_PROPORTIONAL_SIZE / size, 1)}
      />
    </View>
  );
}
