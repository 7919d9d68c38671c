import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {KnownSpeciesCode} from '../../models/species-codes';
import type {SpeciesRegion} from '../../models/species-regions';
import {StatusLabel} from '../generic/StatusLabel';
import {IllustratedRow} from './IllustratedRow';
import {SpeciesIllustration} from './SpeciesIllustration';

interface SpeciesRowsProps {
  speciesCodes: readonly KnownSpeciesCode[];
  /** A species without a rank in this region is marked as unusual. */
  region: SpeciesRegion | null;
  renderDetails(speciesCode: KnownSpeciesCode): ReactNode;
  onSelect(speciesCode: KnownSpeciesCode): void;
}

export function SpeciesRows({
  speciesCodes,
  region,
  renderDetails,
  onSelect,
}: SpeciesRowsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View>
      {speciesCodes.map(speciesCode => (
        <IllustratedRow
          key={speciesCode}
          illustration={
            <SpeciesIllustration speciesCode={speciesCode} size={90} />
          }
          title={t(`species.names.${speciesCode}`)}
          onPress={() => onSelect(speciesCode)}>
          {renderDetails(speciesCode)}
          {region && !region.speciesRanking.includes(speciesCode) && (
            <StatusLabel
              icon={MapPinOff}
              color="textMuted"
              label={t('species.list.unranked')}
            />
          )}
        </IllustratedRow>
      ))}
    </View>
  );
}
