import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import type {ColorToken} from '../../stylesheets/themes';

interface SpinnerProps {
  color?: ColorToken;
  size?: 'small' | 'large';
}

/** A decorative spinner. On a phone, `ActivityIndicator` itself ignores `aria-*` props. */
export function Spinner({color = 'primary', size}: SpinnerProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <ActivityIndicator size={size} color={colors[color]} />
    </View>
  );
}
