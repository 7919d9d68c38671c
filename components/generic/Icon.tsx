import type {ComponentType, ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from 'styled-components/native';
import type {ColorToken} from '../../stylesheets/themes';

export interface IconGlyphProps {
  size: number;
  color: string;
}

/** A component from `lucide-react-native/icons/*`, or one drawn to match. */
export type IconComponent = ComponentType<IconGlyphProps>;

interface IconProps {
  icon: IconComponent;
  color?: ColorToken;
  size?: number;
}

/** A decorative icon: adjacent text or the parent's label carries its meaning. */
export function Icon({
  icon: Glyph,
  color = 'primary',
  size = 22,
}: IconProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
