import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {KnownSpeciesCode} from '../../models/species-codes';
import {Column} from '../../stylesheets/layout';
import {CaptionText, SectionTitle} from '../../stylesheets/typography';
import {ValueRow} from '../generic/ValueRow';
import {formatMeasurements} from './measurement-text';

export function SpeciesMeasurements({
  speciesCode,
}: {
  speciesCode: KnownSpeciesCode;
}): ReactElement {
  const {t} = useTranslation();
  const text = formatMeasurements(speciesCode, t);
  return (
    <Column $gap={8}>
      <View>
        <SectionTitle>{t('species.labels.measurements')}</SectionTitle>
        <ValueRow
          label={t('species.labels.adultLength')}
          value={text.adultLength}
        />
        <ValueRow label={t('fields.labels.widthCm')} value={text.trackWidth} />
        <ValueRow label={t('fields.labels.pattern')} value={text.gait} />
        <ValueRow
          label={t('species.labels.clutchSize')}
          value={text.clutchSize}
        />
        <ValueRow
          label={t('fields.labels.incubationDays')}
          value={text.incubation}
        />
      </View>
      <CaptionText>{t('species.measurementsNote')}</CaptionText>
    </Column>
  );
}
