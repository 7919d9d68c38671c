import type {KnownSpeciesCode} from '../../models/species-codes';

export interface IdentificationProps {
  /** The cell that ranks the results. Null uses the home region. */
  regionCode: string | null;
  /** Does not also call `onClose`. */
  onSelect(speciesCode: KnownSpeciesCode): void;
  onClose(): void;
}
