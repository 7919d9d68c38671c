import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SPECIES_BY_CODE} from '../../models/species';
import {Column} from '../../stylesheets/layout';
import {BodyText, PageTitle, SectionTitle} from '../../stylesheets/typography';
import {Notice} from '../generic/Notice';
import {Screen} from '../generic/Screen';
import {ValueRow} from '../generic/ValueRow';
import type {ScreenProps} from '../navigation-types';
import {AnnotatedIllustration} from './AnnotatedIllustration';
import {ConservationBadge} from './ConservationBadge';
import {SpeciesMeasurements} from './SpeciesMeasurements';

export function SpeciesProfileScreen({
  route,
}: ScreenProps<'SpeciesProfile'>): ReactElement {
  const {t} = useTranslation();
  const {speciesCode} = route.params;
  const species = SPECIES_BY_CODE[speciesCode];
  return (
    <Screen>
      <Column $gap={6}>
        <View>
          <PageTitle>{t(`species.names.${speciesCode}`)}</PageTitle>
          <BodyText $font="italic" $color="textMuted">
            {species.scientificName}
          </BodyText>
        </View>
        <ConservationBadge speciesCode={speciesCode} />
      </Column>
      <AnnotatedIllustration speciesCode={speciesCode} />
      <Notice
        title={t('species.labels.comparison')}
        message={t(`species.profiles.${speciesCode}.comparison`)}
      />
      {(['habitats', 'diet'] as const).map(topic => (
        <Column key={topic} $gap={4}>
          <SectionTitle>{t(`species.labels.${topic}`)}</SectionTitle>
          <BodyText>{t(`species.profiles.${speciesCode}.${topic}`)}</BodyText>
        </Column>
      ))}
      <Column $gap={10}>
        <View>
          <SectionTitle>{t('species.labels.conservation')}</SectionTitle>
          <ValueRow
            label={t('species.labels.status', {year: species.iucnYear})}
            value={t(`species.statuses.${species.iucnStatus}`)}
          />
          <ValueRow
            label={t('species.labels.trend')}
            value={t(`species.trends.${species.trend}`)}
          />
        </View>
        <BodyText>{t(`species.profiles.${speciesCode}.statusNote`)}</BodyText>
      </Column>
      <SpeciesMeasurements speciesCode={speciesCode} />
    </Screen>
  );
}
