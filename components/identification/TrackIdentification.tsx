import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FIELDS_BY_TYPE} from '../../models/fields';
import {
  identifyTrack,
  type TrackMeasurement,
} from '../../models/identification';
import {parseNumber} from '../../models/numbers';
import type {KnownSpeciesCode} from '../../models/species-codes';
import type {ButtonProps} from '../generic/Button';
import {TextField} from '../generic/TextField';
import {useFormatters} from '../generic/use-formatters';
import {formatMeasurements} from '../species/measurement-text';
import {useOrderedSpeciesCodes} from '../species/use-ordered-species-codes';
import {GaitPicker} from './GaitPicker';
import type {IdentificationProps} from './identification-props';
import {IdentificationResults} from './IdentificationResults';
import {IdentificationStep} from './IdentificationStep';

const WIDTH_FIELD = FIELDS_BY_TYPE.track[0] satisfies {name: 'widthCm'};

export function TrackIdentification({
  initialTrack,
  regionCode,
  onSelect,
  onClose,
}: IdentificationProps & {initialTrack: TrackMeasurement}): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const candidates = useOrderedSpeciesCodes(regionCode);
  const [widthText, setWidthText] = useState(
    initialTrack.widthCm === null ? '' : formatNumber(initialTrack.widthCm),
  );
  const [pattern, setPattern] = useState(initialTrack.pattern);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const width = parseNumber(widthText, WIDTH_FIELD);
  const result =
    isSubmitted && width.success
      ? identifyTrack({widthCm: width.data, pattern}, candidates)
      : null;

  function describeTrack(speciesCode: KnownSpeciesCode): string {
    const {trackWidth, gait} = formatMeasurements(speciesCode, t);
    return `${trackWidth} · ${gait}`;
  }

  function changeWidth(text: string): void {
    setWidthText(text);
    setIsSubmitted(false);
  }

  function clearTrack(): void {
    changeWidth('');
    setPattern(null);
  }

  const action: ButtonProps = result
    ? {label: t('identification.restart'), onPress: clearTrack}
    : {
        variant: 'primary',
        label: t('identification.showSpecies'),
        onPress: () => setIsSubmitted(true),
      };

  return (
    <IdentificationStep
      stepIndex={result ? 1 : 0}
      action={action}
      onBack={() => setIsSubmitted(false)}
      onClose={onClose}>
      {result ? (
        <IdentificationResults
          result={result}
          regionCode={regionCode}
          describeSpecies={describeTrack}
          onSelect={onSelect}
        />
      ) : (
        <>
          <TextField
            label={`${t('fields.labels.widthCm')} (${t('fields.units.cm')})`}
            hint={t('fields.hints.widthCm')}
            inputMode="decimal"
            value={widthText}
            onChangeText={changeWidth}
          />
          <GaitPicker value={pattern} onChange={setPattern} />
        </>
      )}
    </IdentificationStep>
  );
}
