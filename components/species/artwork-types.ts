import type {FC} from 'react';
import type {SvgProps} from 'react-native-svg';
import type {KnownSpeciesCode} from '../../models/species-codes';

export type SvgAsset = FC<SvgProps>;

/** The `night` variant has the same paths, in shades of red only. */
export type SpeciesArtwork = Record<
  KnownSpeciesCode,
  {color: SvgAsset; night: SvgAsset}
>;
