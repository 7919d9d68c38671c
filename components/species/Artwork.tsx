import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import type {SvgAsset} from './artwork-types';

interface ArtworkProps {
  asset: SvgAsset;
  size: number;
}

// react-native-svg would otherwise hit-test every path on each touch.
const styles = StyleSheet.create({container: {pointerEvents: 'none'}});

/** A square, decorative SVG asset whose `currentColor` is the primary color. */
export function Artwork({asset: Asset, size}: ArtworkProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Asset width={size} height={size} color={colors.primary} />
    </View>
  );
}
