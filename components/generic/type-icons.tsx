import PawPrint from 'lucide-react-native/icons/paw-print';
import Shovel from 'lucide-react-native/icons/shovel';
import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import type {ObservationType} from '../../models/fields';
import type {IconComponent, IconGlyphProps} from './Icon';

/** Draws `pathData` on Lucide's 24-unit grid, with its stroke style. */
function createOutlineIcon(pathData: string): IconComponent {
  return function OutlineIcon({
    size,
    color,
    strokeWidth,
  }: IconGlyphProps): ReactElement {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={pathData}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };
}

export const ICON_BY_TYPE: Record<ObservationType, IconComponent> = {
  live: createOutlineIcon(
    'M12 7c3 0 4.8 2.3 4.8 5.6S14.6 19 12 20.5C9.4 19 7.2 15.9 7.2 12.6S9 7 12 7z' +
      'M10.2 7.2C9.4 4.6 10.2 2 12 2s2.6 2.6 1.8 5.2' +
      'M8.4 8.6C5.4 6.4 2.4 8.6 1.6 13.6c1.9-1.7 3.5-2.2 5.6-1.8' +
      'M15.6 8.6c3-2.2 6 0 6.8 5-1.9-1.7-3.5-2.2-5.6-1.8' +
      'M8.5 17.2c-1.7 1-2.4 2.7-2.2 4.7 1.8-.2 3-1.1 3.8-2.6' +
      'M15.5 17.2c1.7 1 2.4 2.7 2.2 4.7-1.8-.2-3-1.1-3.8-2.6',
  ),
  track: createOutlineIcon(
    'M12 3v2.5M12 10.7v2.6M12 18.5V21' +
      'M8.5 3.5C6 3.5 4 4.8 3 7M8.5 10.2C6 10.2 4 11.5 3 13.7M8.5 17C6 17 4 18.3 3 20.5' +
      'M15.5 3.5C18 3.5 20 4.8 21 7M15.5 10.2c2.5 0 4.5 1.3 5.5 3.5M15.5 17c2.5 0 4.5 1.3 5.5 3.5',
  ),
  nest: createOutlineIcon(
    'M2 3h4.5C8.5 3 8.6 5.2 7 6.6 4.6 8.6 3.4 10.8 3.4 13.8 3.4 18.8 7 22 12 22s8.6-3.2 8.6-8.2c0-3-1.2-5.2-3.6-7.2C15.4 5.2 15.5 3 17.5 3H22' +
      'M14.2 11a2.2 2.2 0 1 1-4.4 0 2.2 2.2 0 0 1 4.4 0z' +
      'M11.3 15.9a2.2 2.2 0 1 1-4.4 0 2.2 2.2 0 0 1 4.4 0z' +
      'M17.1 15.9a2.2 2.2 0 1 1-4.4 0 2.2 2.2 0 0 1 4.4 0z',
  ),
  excavation: Shovel,
  emergence: createOutlineIcon(
    'M5 13.5l3.5 2.3L12 13l3.5 2.8 3.5-2.3c0 5-2.8 8.5-7 8.5s-7-3.5-7-8.5z' +
      'M9.6 8.2C8.4 5.2 9.6 2 12 2s3.6 3.2 2.4 6.2' +
      'M9.6 8.2C6.8 6 3.6 6.6 1.8 10c2.4-.6 4.4-.1 6 1.8' +
      'M14.4 8.2c2.8-2.2 6-1.6 7.8 1.8-2.4-.6-4.4-.1-6 1.8',
  ),
  predator: PawPrint,
};
