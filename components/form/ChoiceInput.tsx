import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AsymmetricTrack from '../../assets/identification/track-asymmetric.svg';
import SymmetricTrack from '../../assets/identification/track-symmetric.svg';
import type {ChoiceField, MultipleChoiceField} from '../../models/fields';
import {toggleOption} from '../../models/form-fields';
import {BodyText, CaptionText} from '../../stylesheets/typography';
import {Chip} from '../generic/Chip';
import {ChipGrid} from '../generic/grids';
import {IllustratedOption} from '../generic/IllustratedOption';
import {LabeledField} from '../generic/LabeledField';
import {useFieldText} from '../generic/use-field-text';
import {Artwork} from '../species/Artwork';
import type {InputProps} from './input-props';

/** Keyed by `<field name>.<option>`. */
const DIAGRAM_BY_OPTION: Partial<Record<string, typeof SymmetricTrack>> = {
  'pattern.symmetric': SymmetricTrack,
  'pattern.asymmetric': AsymmetricTrack,
};

export function ChoiceInput({
  field,
  input,
  onChange,
  ...labelProps
}: InputProps<ChoiceField | MultipleChoiceField>): ReactElement {
  const {t} = useTranslation();
  const {getOptionLabel} = useFieldText();
  const isSingleChoice = field.kind === 'choice';
  const needsAnswer =
    isSingleChoice && field.isRequired && !field.initialOption;

  function renderOption(option: string): ReactElement {
    const label = getOptionLabel(field.name, option);
    const diagram = DIAGRAM_BY_OPTION[`${field.name}.${option}`];
    const props = {
      isSelected: [input].flat().includes(option),
      onPress: (): void => onChange(toggleOption(field, input, option)),
    };
    return diagram ? (
      <IllustratedOption key={option} {...props}>
        <Artwork asset={diagram} size={72} color="primary" />
        <BodyText>{label}</BodyText>
      </IllustratedOption>
    ) : (
      <Chip
        key={option}
        role={isSingleChoice ? 'radio' : 'checkbox'}
        label={label}
        {...props}
      />
    );
  }

  return (
    <LabeledField
      {...labelProps}
      labelAccessory={
        needsAnswer && <CaptionText>{t('form.required')}</CaptionText>
      }>
      <ChipGrid
        role={isSingleChoice ? 'radiogroup' : 'group'}
        aria-label={labelProps.label}>
        {field.options.map(renderOption)}
      </ChipGrid>
    </LabeledField>
  );
}
