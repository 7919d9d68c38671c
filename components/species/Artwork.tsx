import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import type {ColorToken} from '../../stylesheets/themes';
import type {SvgAsset} from './artwork-types';

interface ArtworkProps {
  asset: SvgAsset;
  size: number;
  /** The value of `currentColor`. */
  color?: ColorToken;
}

// react-native-svg would otherwise hit-test every path on each touch.
const styles = StyleSheet.create({container: {pointerEvents: 'none'}});

/** A square, decorative SVG asset. */
export function Artwork({
  asset: Asset,
  size,
  color = 'primary',
}: ArtworkProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Asset width={size} height={size} color={colors[color]} />
    </View>
  );
}
