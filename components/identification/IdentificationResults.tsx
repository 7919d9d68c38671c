import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {IdentificationResult} from '../../models/identification';
import type {KnownSpeciesCode} from '../../models/species-codes';
import {Column} from '../../stylesheets/layout';
import {
  BodyText,
  CaptionText,
  SectionTitle,
} from '../../stylesheets/typography';
import {useAnnouncement} from '../generic/use-announcement';
import {SpeciesRows} from '../species/SpeciesRows';
import {useSpeciesRegion} from '../species/use-species-region';
import type {IdentificationProps} from './identification-props';

interface IdentificationResultsProps extends Omit<
  IdentificationProps,
  'onClose'
> {
  result: IdentificationResult;
  describeSpecies(speciesCode: KnownSpeciesCode): string;
}

export function IdentificationResults({
  result: {match, speciesCodes},
  regionCode,
  describeSpecies,
  onSelect,
}: IdentificationResultsProps): ReactElement {
  const {t} = useTranslation();
  const region = useSpeciesRegion(regionCode);
  const title = t(`identification.results.${match}.title`);
  useAnnouncement(
    `${title}: ${speciesCodes.map(code => t(`species.names.${code}`)).join(', ')}`,
  );
  return (
    <Column $gap={4}>
      <SectionTitle>{title}</SectionTitle>
      <BodyText>{t(`identification.results.${match}.description`)}</BodyText>
      {region && speciesCodes.length > 1 && (
        <CaptionText>
          {t('species.list.regionalOrder', {
            region: t(`species.regions.${region.id}`),
          })}
        </CaptionText>
      )}
      <SpeciesRows
        speciesCodes={speciesCodes}
        region={region}
        renderDetails={code => (
          <CaptionText>{describeSpecies(code)}</CaptionText>
        )}
        onSelect={onSelect}
      />
    </Column>
  );
}
