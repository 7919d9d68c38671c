import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getCalendarDate} from '../../models/calendar-date';
import {acceptPhotoDate, rejectPhotoDate} from '../../models/form-autofill';
import type {FormValues} from '../../models/form-values';
import {getLatestDate, type TimestampPart} from '../../models/timestamps';
import {useDependencies} from '../app-context';
import {Notice} from '../generic/Notice';
import {useAnnouncement} from '../generic/use-announcement';
import {useFormatters} from '../generic/use-formatters';
import {useFormActions} from './form-context';

type PhotoDateQuestionProps = NonNullable<FormValues['unconfirmedDate']> & {
  /** `part` is the part of `takenAt` that is in the future. */
  onCorrect(part: TimestampPart): void;
};

/** Inline, because iOS cannot present a dialog while a picker or the map is open. */
export function PhotoDateQuestion({
  takenAt,
  reason,
  onCorrect,
}: PhotoDateQuestionProps): ReactElement {
  const {t} = useTranslation();
  const {clock} = useDependencies();
  const {formatDateTime} = useFormatters();
  const {updateValues} = useFormActions();
  const title = t(`form.date.${reason}.title`);
  useAnnouncement(title);
  const correctDate = (): void =>
    onCorrect(
      getCalendarDate(takenAt) > getLatestDate(takenAt, clock.getTimeMs())
        ? 'date'
        : 'time',
    );
  return (
    <Notice
      severity="warning"
      icon={CalendarClock}
      title={title}
      message={t(`form.date.${reason}.message`, {
        date: formatDateTime(takenAt),
      })}
      actions={[
        {
          label: t('form.date.reject'),
          variant: 'text',
          onPress: () => updateValues(rejectPhotoDate),
        },
        {
          label: t(`form.date.${reason}.accept`),
          onPress:
            reason === 'old'
              ? () => updateValues(acceptPhotoDate)
              : correctDate,
        },
      ]}
    />
  );
}
