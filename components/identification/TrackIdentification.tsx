import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FIELDS_BY_TYPE} from '../../models/fields';
import {parseFieldInput} from '../../models/form-fields';
import {
  identifyTrack,
  type TrackMeasurement,
} from '../../models/identification';
import type {KnownSpeciesCode} from '../../models/species-codes';
import {useErrorMessage} from '../form/use-error-message';
import {useNumberText} from '../form/use-number-text';
import type {ButtonProps} from '../generic/Button';
import {TextField} from '../generic/TextField';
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
  const {formatExactNumber, unitLabel} = useNumberText(WIDTH_FIELD);
  const candidates = useOrderedSpeciesCodes(regionCode);
  const [widthText, setWidthText] = useState(
    initialTrack.widthCm === null
      ? ''
      : formatExactNumber(initialTrack.widthCm),
  );
  const [pattern, setPattern] = useState(initialTrack.pattern);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const width = parseFieldInput(WIDTH_FIELD, widthText);
  const widthError = useErrorMessage(
    isSubmitted && !width.success ? width.error : undefined,
    WIDTH_FIELD,
  );
  const result =
    isSubmitted && width.success
      ? identifyTrack(
          {
            widthCm: typeof width.data === 'number' ? width.data : null,
            pattern,
          },
          candidates,
        )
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
            label={t('fields.labels.widthCm')}
            unit={unitLabel}
            hint={t('fields.hints.widthCm')}
            error={widthError}
            inputMode="decimal"
            enterKeyHint="done"
            value={widthText}
            onChangeText={changeWidth}
          />
          <GaitPicker value={pattern} onChange={setPattern} />
        </>
      )}
    </IdentificationStep>
  );
}
