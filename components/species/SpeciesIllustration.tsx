import {memo, type ReactElement} from 'react';
import {useTheme} from 'styled-components/native';
import UnknownSpecies from '../../assets/species/unknown.svg';
import type {SpeciesCode} from '../../models/species-codes';
import {Artwork} from './Artwork';
import {FULL_ARTWORK} from './full-artwork';
import {THUMBNAIL_ARTWORK} from './thumbnail-artwork';

interface SpeciesIllustrationProps {
  speciesCode: SpeciesCode;
  size: number;
}

const MAX_THUMBNAIL_SIZE = 128;

/** A decorative drawing of a species in dorsal view, `size` dp square. */
export const SpeciesIllustration = memo(
  ({speciesCode, size}: SpeciesIllustrationProps): ReactElement => {
    const variant = useTheme().name === 'night' ? 'night' : 'color';
    const artwork =
      size > MAX_THUMBNAIL_SIZE ? FULL_ARTWORK : THUMBNAIL_ARTWORK;
    return (
      <Artwork
        asset={
          speciesCode === 'unknown'
            ? UnknownSpecies
            : artwork[speciesCode][variant]
        }
        size={size}
      />
    );
  },
);
