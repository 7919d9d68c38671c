import Calendar from 'lucide-react-native/icons/calendar';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {addDays, type CalendarDate} from '../../models/calendar-date';
import type {DateField} from '../../models/fields';
import {useDependencies, useSettings} from '../app-context';
import {Chip} from '../generic/Chip';
import {ChipGrid} from '../generic/grids';
import {LabeledField} from '../generic/LabeledField';
import {useFormatters} from '../generic/use-formatters';
import type {InputProps} from './input-props';

interface DateInputProps extends InputProps<DateField> {
  maximumDate: CalendarDate;
}

/** An optional date. `maximumDate` and the day before it take one tap. */
export function DateInput({
  input,
  maximumDate,
  label,
  hint,
  error,
  onChange,
}: DateInputProps): ReactElement {
  const {t} = useTranslation();
  const {DateTimePickerComponent} = useDependencies();
  const language = useSettings(state => state.language);
  const {formatDate, formatDayAndMonth} = useFormatters();
  const [isPicking, setIsPicking] = useState(false);
  const recentDates = [maximumDate, addDays(maximumDate, -1)];
  const otherDate =
    typeof input === 'string' && !recentDates.includes(input) ? input : null;
  return (
    <LabeledField label={label} hint={hint} error={error}>
      <ChipGrid role="radiogroup" aria-label={label}>
        {recentDates.map(date => (
          <Chip
            key={date}
            label={formatDayAndMonth(date)}
            isSelected={input === date}
            onPress={() => onChange(date)}
          />
        ))}
        <Chip
          label={t('form.date.unknown')}
          isSelected={input === null}
          onPress={() => onChange(null)}
        />
        <Chip
          icon={Calendar}
          label={otherDate ? formatDate(otherDate) : t('form.date.other')}
          isSelected={otherDate !== null}
          onPress={() => setIsPicking(true)}
        />
      </ChipGrid>
      {isPicking && (
        <DateTimePickerComponent
          mode="date"
          title={label}
          language={language}
          value={otherDate && otherDate < maximumDate ? otherDate : maximumDate}
          maximumDate={maximumDate}
          onCancel={() => setIsPicking(false)}
          onConfirm={date => {
            setIsPicking(false);
            onChange(date);
          }}
        />
      )}
    </LabeledField>
  );
}
