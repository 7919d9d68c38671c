import type {ReactElement} from 'react';
import FiveCostals from '../../assets/identification/costals-five.svg';
import FourCostals from '../../assets/identification/costals-four.svg';
import SixOrMoreCostals from '../../assets/identification/costals-six-or-more.svg';
import OnePrefrontalPair from '../../assets/identification/prefrontals-one-pair.svg';
import TwoPrefrontalPairs from '../../assets/identification/prefrontals-two-pairs.svg';
import HardShell from '../../assets/identification/shell-hard.svg';
import LeatheryShell from '../../assets/identification/shell-leathery.svg';
import type {Trait} from '../../models/identification';
import type {KnownSpeciesCode} from '../../models/species-codes';
import {Artwork} from '../species/Artwork';
import type {SvgAsset} from '../species/artwork-types';
import {SpeciesIllustration} from '../species/SpeciesIllustration';

const ILLUSTRATION_SIZE = 124;

/** A diagram of the trait, or the species that typifies it. */
const SOURCE_BY_TRAIT: Record<Trait, SvgAsset | KnownSpeciesCode> = {
  hardShell: HardShell,
  leatheryShell: LeatheryShell,
  fourCostals: FourCostals,
  fiveCostals: FiveCostals,
  sixOrMoreCostals: SixOrMoreCostals,
  onePrefrontalPair: OnePrefrontalPair,
  twoPrefrontalPairs: TwoPrefrontalPairs,
  smallHead: 'Cm',
  largeHead: 'Cc',
  narrowBeak: 'Ei',
  roundShell: 'Lo',
  upturnedRim: 'Nd',
};

export function TraitIllustration({trait}: {trait: Trait}): ReactElement {
  const source = SOURCE_BY_TRAIT[trait];
  return typeof source === 'string' ? (
    <SpeciesIllustration speciesCode={source} size={ILLUSTRATION_SIZE} />
  ) : (
    <Artwork asset={source} size={ILLUSTRATION_SIZE} />
  );
}
