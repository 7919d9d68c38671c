import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import Logo from '../../assets/brand/logo.svg';
import type {SpeciesCode} from '../../models/species-codes';

interface SpeciesIllustrationProps {
  speciesCode: SpeciesCode;
  size: number;
}

export const SpeciesIllustration = memo(
  ({size}: SpeciesIllustrationProps): ReactElement => (
    <View aria-hidden>
      <Logo width={size} height={size} />
    </View>
  ),
);
