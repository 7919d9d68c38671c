import isEqual from 'fast-deep-equal';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import {memo, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {setObservedAt} from '../../models/form-edits';
import type {FormError} from '../../models/form-fields';
import type {FormValues} from '../../models/form-values';
import {
  getLatestDate,
  getTimestampPart,
  replaceTimestampPart,
  type TimestampPart,
} from '../../models/timestamps';
import {Row} from '../../stylesheets/layout';
import {BORDER_RADIUS} from '../../stylesheets/metrics';
import {BodyText} from '../../stylesheets/typography';
import {useDependencies, useSettings} from '../app-context';
import {Icon} from '../generic/Icon';
import {LabeledField} from '../generic/LabeledField';
import {Touchable} from '../generic/Touchable';
import {useFormatters} from '../generic/use-formatters';
import {FieldContainer} from './FieldContainer';
import {useFormActions} from './form-context';
import {FromPhotoChip} from './FromPhotoChip';
import {PhotoDateQuestion} from './PhotoDateQuestion';
import {useErrorMessage} from './use-error-message';

interface DateTimeFieldProps extends Pick<
  FormValues,
  'observedAt' | 'dateSource' | 'unconfirmedDate'
> {
  error: FormError | undefined;
}

interface PickerTarget {
  timestamp: string;
  part: TimestampPart;
}

const PartButton = styled(Touchable)`
  flex-grow: 1;
  flex-direction: row;
  align-items: center;
  gap: 8px;
  max-width: 100%;
  padding: 8px 12px;
  border-width: 1px;
  border-color: ${({theme}) => theme.colors.outline};
  border-radius: ${BORDER_RADIUS}px;
`;

/** Sets `observedAt` to `timestamp` with another date or time. */
function TimestampPicker({
  timestamp,
  part,
  onClose,
}: PickerTarget & {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const {DateTimePickerComponent, clock} = useDependencies();
  const language = useSettings(state => state.language);
  const {updateValues} = useFormActions();
  const text = getTimestampPart(timestamp, part);
  const maximumDate =
    part === 'date' ? getLatestDate(timestamp, clock.getTimeMs()) : undefined;
  return (
    <DateTimePickerComponent
      mode={part}
      title={t(`form.date.parts.${part}`)}
      language={language}
      value={maximumDate && maximumDate < text ? maximumDate : text}
      maximumDate={maximumDate}
      onCancel={onClose}
      onConfirm={newText => {
        onClose();
        updateValues(values =>
          setObservedAt(values, replaceTimestampPart(timestamp, part, newText)),
        );
      }}
    />
  );
}

export const DateTimeField = memo(
  ({
    observedAt,
    dateSource,
    unconfirmedDate,
    error,
  }: DateTimeFieldProps): ReactElement => {
    const {t} = useTranslation();
    const {formatDate, formatTime} = useFormatters();
    const [pickerTarget, setPickerTarget] = useState<PickerTarget | null>(null);
    const parts = [
      {part: 'date', icon: Calendar, text: formatDate(observedAt)},
      {part: 'time', icon: Clock, text: formatTime(observedAt)},
    ] as const;
    return (
      <FieldContainer fieldName="observedAt">
        <LabeledField
          label={t('fields.labels.observedAt')}
          labelAccessory={dateSource === 'photo' && <FromPhotoChip />}
          error={useErrorMessage(error)}>
          <Row $gap={8} $wrap>
            {parts.map(({part, icon, text}) => (
              <PartButton
                key={part}
                aria-label={`${t(`form.date.parts.${part}`)}, ${text}`}
                onPress={() => setPickerTarget({timestamp: observedAt, part})}>
                <Icon icon={icon} size={20} />
                <BodyText>{text}</BodyText>
              </PartButton>
            ))}
          </Row>
        </LabeledField>
        {unconfirmedDate && (
          <PhotoDateQuestion
            {...unconfirmedDate}
            onCorrect={part =>
              setPickerTarget({timestamp: unconfirmedDate.takenAt, part})
            }
          />
        )}
        {pickerTarget && (
          <TimestampPicker
            {...pickerTarget}
            onClose={() => setPickerTarget(null)}
          />
        )}
      </FieldContainer>
    );
  },
  isEqual,
);
