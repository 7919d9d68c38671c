import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AsymmetricTrack from '../../assets/identification/track-asymmetric.svg';
import SymmetricTrack from '../../assets/identification/track-symmetric.svg';
import type {TrackPattern} from '../../models/species';
import {Column} from '../../stylesheets/layout';
import {BodyText} from '../../stylesheets/typography';
import {Chip} from '../generic/Chip';
import {ChipGrid} from '../generic/grids';
import {IllustratedOption} from '../generic/IllustratedOption';
import {LabeledField} from '../generic/LabeledField';
import {Artwork} from '../species/Artwork';

interface GaitPickerProps {
  /** Null for "Not sure". */
  value: TrackPattern | null;
  onChange(pattern: TrackPattern | null): void;
}

const GAIT_OPTIONS = [
  {pattern: 'symmetric', diagram: SymmetricTrack},
  {pattern: 'asymmetric', diagram: AsymmetricTrack},
] as const;

export function GaitPicker({value, onChange}: GaitPickerProps): ReactElement {
  const {t} = useTranslation();
  const label = t('fields.labels.pattern');
  return (
    <LabeledField label={label} hint={t('fields.hints.pattern')}>
      <Column role="radiogroup" aria-label={label} $gap={8}>
        <ChipGrid>
          {GAIT_OPTIONS.map(({pattern, diagram}) => (
            <IllustratedOption
              key={pattern}
              isSelected={pattern === value}
              onPress={() => onChange(pattern)}>
              <Artwork asset={diagram} size={84} />
              <BodyText>{t(`fields.options.pattern.${pattern}`)}</BodyText>
            </IllustratedOption>
          ))}
        </ChipGrid>
        <Chip
          label={t('identification.notSure')}
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
      </Column>
    </LabeledField>
  );
}
