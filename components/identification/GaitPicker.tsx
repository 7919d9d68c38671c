import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import AsymmetricTrack from '../../assets/identification/track-asymmetric.svg';
import SymmetricTrack from '../../assets/identification/track-symmetric.svg';
import type {TrackPattern} from '../../models/species';
import {Column, Row} from '../../stylesheets/layout';
import {BORDER_RADIUS} from '../../stylesheets/metrics';
import {BodyText} from '../../stylesheets/typography';
import {Chip} from '../generic/Chip';
import {Icon} from '../generic/Icon';
import {LabeledField} from '../generic/LabeledField';
import {Touchable} from '../generic/Touchable';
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

const Tile = styled(Touchable)<{$isSelected: boolean}>`
  flex-grow: 1;
  min-width: 48%;
  align-items: center;
  gap: 4px;
  padding: 8px;
  border-width: 1px;
  border-radius: ${BORDER_RADIUS}px;
  border-color: ${({theme, $isSelected}) => theme.colors[$isSelected ? 'primary' : 'outline']};
  background-color: ${({theme, $isSelected}) => theme.colors[$isSelected ? 'primary' : 'background']};
`;

export function GaitPicker({value, onChange}: GaitPickerProps): ReactElement {
  const {t} = useTranslation();
  const label = t('fields.labels.pattern');
  return (
    <LabeledField label={label} hint={t('fields.hints.pattern')}>
      <Column role="radiogroup" aria-label={label} $gap={8}>
        <Row $gap={8} $wrap>
          {GAIT_OPTIONS.map(({pattern, diagram}) => {
            const isSelected = pattern === value;
            return (
              <Tile
                key={pattern}
                role="radio"
                aria-checked={isSelected}
                $isSelected={isSelected}
                onPress={() => onChange(pattern)}>
                <Artwork
                  asset={diagram}
                  size={84}
                  color={isSelected ? 'onPrimary' : 'primary'}
                />
                <Row $gap={6}>
                  {isSelected && (
                    <Icon icon={Check} color="onPrimary" size={18} />
                  )}
                  <BodyText $color={isSelected ? 'onPrimary' : 'text'}>
                    {t(`fields.options.pattern.${pattern}`)}
                  </BodyText>
                </Row>
              </Tile>
            );
          })}
        </Row>
        <Chip
          label={t('identification.notSure')}
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
      </Column>
    </LabeledField>
  );
}
